import { readText } from '@sedgeline/domain/forms/answerTypes.js';
import { findPlantTable } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { PLANT_ROW_PREFIX } from '@sedgeline/domain/forms/plants/plantRows.js';
import { getTemplate } from '@sedgeline/domain/forms/registry.js';
import { listTableRows } from '@sedgeline/domain/forms/tableRows.js';
import { compact, uniq } from 'es-toolkit';
import { createPdf } from './createPdf.js';
import { layOutGenericSheet } from './generic/index.js';
import { addPages, CONTENT_WIDTH } from './layout/pages.js';
import { layOutRegionalSheet } from './regional/index.js';
import { layOutNotes } from './sheets/blocks.js';
import { createSheet } from './sheets/createSheet.js';

const DRAFT_TEXT = 'DRAFT – This sheet has not been marked complete.';
const DRAFT_FONT = { size: 10, style: 'bold', color: '#b3261e', align: 'center' };
const DRAFT_MARK_GAP = 5;

// Drawn in the top margin, so that a draft breaks into the same pages as the finished sheet.
const DRAFT_MARK_ROW = {
  height: 0,
  draw: (canvas, x, y) =>
    canvas.drawText(DRAFT_TEXT, { ...DRAFT_FONT, x: x + CONTENT_WIDTH / 2, y: y - DRAFT_MARK_GAP }),
};

// The editions are those stored with the plants, which can be older than the list in the app.
function describePlantList({ template, answers }) {
  const editions = uniq(compact(listTableRows(answers, PLANT_ROW_PREFIX).map((row) => readText(row.listEdition))));
  const listName = findPlantTable(template)?.statusList ? 'Plant list:' : 'National Wetland Plant List';
  return editions.length > 0 ? `${listName} ${editions.sort().join(', ')}.` : null;
}

function addSheet(pdf, content) {
  const sheet = createSheet(pdf, content);
  const parts = sheet.template.formType === 'wetland_regional' ? layOutRegionalSheet(sheet) : layOutGenericSheet(sheet);
  addPages(pdf, [...parts, layOutNotes(sheet)], {
    headerRows: sheet.isDraft ? [DRAFT_MARK_ROW] : [],
    footerText: compact([sheet.template.basis, describePlantList(sheet)]).join(' '),
  });
}

/**
 * Writes data sheets to one PDF. Each starts on a new page and numbers its own pages.
 *
 * @param {object} options
 * @param {string} options.title
 * @param {Array<{datasheet: object, point: object, photos?: object[]}>} options.sheets - a photo has its `number`
 * @param {Uint8Array} options.fontArchive - from files/pdfFonts.js
 * @param {(writtenCount: number) => Promise<void>} [options.onSheetWritten] - awaited after each sheet; throw to cancel
 * @returns {Promise<Uint8Array>}
 * @throws when a sheet's `templateVersion` is unknown
 */
export async function writeSheetsPdf({ title, sheets, fontArchive, onSheetWritten }) {
  const pdf = await createPdf({ title, fontArchive });
  for (const [index, { datasheet, point, photos }] of sheets.entries()) {
    const template = getTemplate(datasheet.templateVersion);
    if (!template) throw new Error(`Unknown templateVersion "${datasheet.templateVersion}"`);

    addSheet(pdf, { template, datasheet, point, photos });
    await onSheetWritten?.(index + 1);
  }
  return pdf.save();
}

/**
 * @param {{template: object, fontArchive: Uint8Array}} options
 * @returns {Promise<Uint8Array>} the form with no answers, to fill in on paper
 */
export async function writeBlankFormPdf({ template, fontArchive }) {
  const pdf = await createPdf({ title: template.title, fontArchive });
  addSheet(pdf, { template });
  return pdf.save();
}
