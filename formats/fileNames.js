// 55 code points of at most 4 UTF-8 bytes leave room for a suffix and an extension within a 255-byte name.
const MAX_BASE_NAME_LENGTH = 55;
const DEFAULT_BASE_NAME = 'Untitled';

// Path separators, characters that Windows refuses, URI delimiters, control characters and unpaired surrogates.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%\p{Cc}\p{Cf}\p{Cs}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

const trimDotsAndSpaces = (text) => text.replace(/^[. ]+|[. ]+$/g, '');

function buildBaseName(title) {
  const safeTitle = trimDotsAndSpaces(title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' '));
  const shortTitle = Array.from(safeTitle).slice(0, MAX_BASE_NAME_LENGTH).join('');
  const baseName = trimDotsAndSpaces(shortTitle) || DEFAULT_BASE_NAME;
  return WINDOWS_DEVICE_NAME.test(baseName) ? `_${baseName}` : baseName;
}

/**
 * Builds a file name that is valid on Android, iOS, Windows and macOS and holds no path.
 *
 * @param {string} title - any text, such as a project name
 * @param {string} extension - without the dot
 * @returns {string}
 */
export function buildFileName(title, extension) {
  return `${buildBaseName(title)}.${extension}`;
}

/**
 * @param {string} fileName - may include directories
 * @returns {{baseName: string, extension: string}} the extension is in lower case, without the dot, or empty
 */
export function splitFileName(fileName) {
  const match = /^(.*)\.([^./\\]+)$/s.exec(fileName);
  if (!match) return { baseName: fileName, extension: '' };
  return { baseName: match[1], extension: match[2].toLowerCase() };
}

/**
 * @param {{name: string}} project - a long name is shortened, so that `contentName` is always kept
 * @param {string} contentName - the app's own text, such as "Flags"
 * @param {string} extension - without the dot
 * @returns {string} such as "Cedar Run - Flags.csv"
 */
export function buildProjectFileName(project, contentName, extension) {
  return `${buildBaseName(project.name)} - ${contentName}.${extension}`;
}

/**
 * Creates a `buildFileName` for one directory or archive, which numbers repeats: "SP-1.pdf", "SP-1 (2).pdf".
 * Names are compared without case, as Windows and macOS compare them.
 *
 * @returns {(title: string, extension: string) => string}
 */
export function createUniqueFileNameBuilder() {
  const usedNames = new Set();

  return function buildUniqueFileName(title, extension) {
    const baseName = buildBaseName(title);
    let fileName = `${baseName}.${extension}`;
    for (let copyNumber = 2; usedNames.has(fileName.toLowerCase()); copyNumber += 1) {
      fileName = `${baseName} (${copyNumber}).${extension}`;
    }
    usedNames.add(fileName.toLowerCase());
    return fileName;
  };
}
