import { DEFAULT_LABEL_PREFIX, normalizeLabel } from '../labels.js';
import { formatFlagLabel, getFlagPrefix } from './flags.js';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Converts 1 to "A", 26 to "Z" and 27 to "AA". */
function formatLetters(ordinal) {
  if (ordinal === 0) return '';
  return formatLetters(Math.floor((ordinal - 1) / ALPHABET.length)) + ALPHABET[(ordinal - 1) % ALPHABET.length];
}

const NAME_FORMATTERS = {
  wetland_boundary: (ordinal) => `Wetland ${formatLetters(ordinal)}`,
  stream_centerline: (ordinal) => `Stream ${ordinal}`,
  ohwm_line: (ordinal) => `OHWM ${ordinal}`,
  other: (ordinal) => `Feature ${ordinal}`,
};

const getNameKey = (name) => getFlagPrefix(name).toUpperCase();

/** Returns the first name for `kind`, such as "Wetland B", that validateFeatureName accepts beside `otherFeatures`. */
export function suggestFeatureName(kind, otherFeatures) {
  const usedKeys = new Set(otherFeatures.map((feature) => getNameKey(feature.name)));
  let ordinal = 1;
  while (usedKeys.has(getNameKey(NAME_FORMATTERS[kind](ordinal)))) ordinal += 1;
  return NAME_FORMATTERS[kind](ordinal);
}

/**
 * @param {string} name
 * @param {Array<{name: string}>} otherFeatures - the project's other features
 * @returns {string|null} a user-facing message when `name` or its flag labels repeat those of another feature
 */
export function validateFeatureName(name, otherFeatures) {
  const nameKey = getNameKey(name);
  if (nameKey === DEFAULT_LABEL_PREFIX) return 'Its flags would read as sample points. Choose another name.';

  const other = otherFeatures.find((feature) => getNameKey(feature.name) === nameKey);
  if (!other) return null;
  if (normalizeLabel(other.name) === normalizeLabel(name)) return 'Another feature has this name. Choose another.';
  return `“${other.name}” already uses the flag labels ${formatFlagLabel(name, 1)} and up. Choose another name.`;
}
