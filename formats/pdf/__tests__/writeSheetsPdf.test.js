import { listFields } from '@sedgeline/domain/forms/fields.js';
import { listTemplates } from '@sedgeline/domain/forms/registry.js';
import { difference } from 'es-toolkit';
import { createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { createOverfullAnswers, findMarkers } from '../../../dev/testing/export/overfullAnswers.js';
import { readFontArchive, readPdfPages } from '../../../dev/testing/export/pdfFiles.js';
import { buildPdfSheet } from '../../../dev/testing/export/sheetPdfs.js';
import { createPdf, LETTER_PORTRAIT } from '../createPdf.js';
import { PAGE_MARGIN } from '../layout/pages.js';
import { writeBlankFormPdf, writeSheetsPdf } from '../writeSheetsPdf.js';
import { joinPages, printSheet } from './sheetPages.js';

const ASCENT_EM = 0.75;
const DESCENT_EM = 0.2;
const ROUNDING_TOLERANCE = 0.1;

const fontArchive = readFontArchive();

function isOutsideMargins({ left, right, bottom }) {
  const margin = PAGE_MARGIN - ROUNDING_TOLERANCE;
  return left < margin || right > LETTER_PORTRAIT.width - margin || bottom > LETTER_PORTRAIT.height - margin / 2;
}

function isOverlapping(first, second) {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

async function listMisplacedTexts(pages) {
  const { measureText } = await createPdf({ title: 'Test', fontArchive });
  return pages.flatMap(({ items }) => {
    const boxes = items.map(({ text, x, y, size, style }) => {
      const right = x + measureText(text, { size, style });
      return { text, left: x, right, top: y - size * ASCENT_EM, bottom: y + size * DESCENT_EM };
    });
    const overlapsAnother = (box) => boxes.some((other) => other !== box && isOverlapping(box, other));
    return boxes.filter((box) => isOutsideMargins(box) || overlapsAnother(box)).map((box) => box.text);
  });
}

describe.each(listTemplates())('$templateVersion', (template) => {
  const { templateVersion } = template;

  it('prints every word of an overfull sheet', async () => {
    const answers = createOverfullAnswers(template);

    const pages = await printSheet(answers, { templateVersion });

    expect(difference(findMarkers(JSON.stringify(answers)), findMarkers(joinPages(pages)))).toEqual([]);
  });

  it('has no overlapping or clipped text when blank', async () => {
    const pages = await readPdfPages(await writeBlankFormPdf({ template, fontArchive }));

    expect(await listMisplacedTexts(pages)).toEqual([]);
  });

  it.each([6, 40])('has no overlapping or clipped text with answers of %i words', async (wordCount) => {
    const options = { templateVersion, status: 'draft', label: 'W'.repeat(40) };

    const pages = await printSheet(createOverfullAnswers(template, { wordCount }), options);

    expect(await listMisplacedTexts(pages)).toEqual([]);
  });

  it('prints answers of the wrong type', async () => {
    const value = { stratum: 7, species: [], coverPercent: {}, matrixColors: 'red', redoxFeatures: [null] };
    const fieldIds = [...listFields(template).map((field) => field.id), 'plant:1', 'layer:1', 'explanation:1'];

    const pages = await printSheet(Object.fromEntries(fieldIds.map((id) => [id, value])), { templateVersion });

    expect(joinPages(pages)).not.toMatch(/undefined|NaN|\[object/);
  });
});

describe('writeSheetsPdf', () => {
  const sheets = [
    buildPdfSheet(createWetlandAnswers(), { status: 'draft' }),
    buildPdfSheet(createWetlandAnswers('AW'), { templateVersion: 'wetland_regional/AW/1' }),
  ];
  const writeSheets = (options) => writeSheetsPdf({ title: 'Test', sheets, fontArchive, ...options });

  it('numbers the pages of each sheet separately', async () => {
    const pages = await readPdfPages(await writeSheets());

    const numbers = pages.map((page) => page.text.match(/Page (\d of \d)/)[1]);
    expect(numbers).toEqual(['1 of 3', '2 of 3', '3 of 3', '1 of 2', '2 of 2']);
  });

  it('marks every page of a draft, and no other', async () => {
    const pages = await readPdfPages(await writeSheets());

    expect(pages.map((page) => page.text.includes('DRAFT'))).toEqual([true, true, true, false, false]);
  });

  it('reports each sheet that it has written', async () => {
    const onSheetWritten = jest.fn();

    await writeSheets({ onSheetWritten });

    expect(onSheetWritten.mock.calls).toEqual([[1], [2]]);
  });

  it('stops when the callback rejects', async () => {
    const onSheetWritten = jest.fn().mockRejectedValue(new Error('Canceled'));

    await expect(writeSheets({ onSheetWritten })).rejects.toThrow('Canceled');
    expect(onSheetWritten).toHaveBeenCalledTimes(1);
  });

  it('refuses an unknown template version', async () => {
    const unknownSheet = buildPdfSheet({}, { templateVersion: 'ohwm/99' });

    await expect(writeSheets({ sheets: [unknownSheet] })).rejects.toThrow('Unknown templateVersion "ohwm/99"');
  });
});
