import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { REGION_CODES } from '@sedgeline/domain/regions.js';
import { upperFirst } from 'es-toolkit';
import { listAgencyFiles } from '../agencyFiles.js';

const ACRONYMS = [...REGION_CODES, 'ENG', 'ERDC', 'NRCS', 'NWPL', 'OHWM', 'USACE', 'USDA'];
const PDF_SIGNATURE = '%PDF-';

function formatWord(word) {
  return ACRONYMS.includes(word.toUpperCase()) ? word.toUpperCase() : upperFirst(word);
}

/**
 * @param {string} baseName - a file name without its extension, such as "eng_form_6116_8_ncne"
 * @returns {string} such as "ENG Form 6116-8 NCNE"; a name with spaces is already a title
 */
export function createPdfTitle(baseName) {
  if (baseName.includes(' ')) return baseName;

  const words = baseName.split(/[_-]+/).map(formatWord);
  return words.join(' ').replace(/(?<=\d) (?=\d)/g, '-');
}

async function readPdf(filePath) {
  const bytes = await readFile(filePath);
  if (!bytes.includes(PDF_SIGNATURE)) throw new Error(`${filePath} is not a PDF`);

  const { name } = path.parse(filePath);
  return {
    id: `agency-${encodeURIComponent(name)}`,
    title: createPdfTitle(name),
    category: 'agency',
    summary: 'PDF',
    bytes,
  };
}

/**
 * @param {string|null} agencyDirectory
 * @returns {Promise<object[]>} the PDFs in its documents/ directory, for `writePdfModule`
 */
export function readAgencyPdfs(agencyDirectory) {
  const directory = agencyDirectory && path.join(agencyDirectory, 'documents');
  return Promise.all(listAgencyFiles(directory, /\.pdf$/i).map(readPdf));
}
