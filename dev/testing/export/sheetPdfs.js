import { writeSheetsPdf } from '../../../formats/pdf/writeSheetsPdf.js';
import { buildExportPoint } from './projectData.js';
import { readFontArchive } from './pdfFiles.js';

/**
 * @param {object} answers
 * @param {{templateVersion?: string, status?: string, label?: string, photos?: object[]}} [options]
 * @returns {object} one of the `sheets` of writeSheetsPdf; by default a complete NCNE sheet of point SP-1
 */
export function buildPdfSheet(answers, options = {}) {
  const { templateVersion = 'wetland_regional/NCNE/1', status = 'complete', label = 'SP-1', photos } = options;
  return { datasheet: { templateVersion, status, answers }, point: buildExportPoint(label), photos };
}

/** Resolves to the PDF of one sheet. The parameters are those of buildPdfSheet. */
export function writeTestSheet(answers, options) {
  return writeSheetsPdf({ title: 'Test', sheets: [buildPdfSheet(answers, options)], fontArchive: readFontArchive() });
}
