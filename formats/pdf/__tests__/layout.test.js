import { range } from 'es-toolkit';
import { readFontArchive, readPdfPages } from '../../../dev/testing/export/pdfFiles.js';
import { createPdf } from '../createPdf.js';
import { joinColumns } from '../layout/columns.js';
import { addPages, paginateRows } from '../layout/pages.js';
import { createSpacer, keepTogether, keepWithNext, repeatOnContinuation } from '../layout/rows.js';
import { layOutTable } from '../layout/table.js';

const PAGE_HEIGHT = 100;

const createRows = (...heights) => heights.map(createSpacer);
const listHeights = (rows) => rows.map((row) => row.height);
const listPageHeights = (rows) => paginateRows(rows, PAGE_HEIGHT).map(listHeights);

describe('paginateRows', () => {
  it('starts a page at the first row that does not fit', () => {
    expect(listPageHeights(createRows(60, 40, 1))).toEqual([[60, 40], [1]]);
  });

  it('moves a heading to the page of the row after it', () => {
    const rows = [...createRows(80), ...keepWithNext(createRows(10)), ...createRows(20)];

    expect(listPageHeights(rows)).toEqual([[80], [10, 20]]);
  });

  it('moves a block whole to the next page', () => {
    const rows = [...createRows(50), ...keepTogether(createRows(30, 31))];

    expect(listPageHeights(rows)).toEqual([[50], [30, 31]]);
  });

  it('splits a block that is taller than a page, but not after its heading', () => {
    const block = keepTogether([...keepWithNext(createRows(10)), ...createRows(60, 61)]);

    expect(listPageHeights([...createRows(80), ...block])).toEqual([[80], [10, 60], [61]]);
  });

  it('repeats a heading on each further page', () => {
    const rows = repeatOnContinuation(createRows(5), createRows(90, 50, 48));

    expect(listPageHeights(rows)).toEqual([[90], [5, 50], [5, 48]]);
  });

  it('shares the unused height among the stretchable rows', () => {
    const stretchableRow = { ...createSpacer(10), isStretchable: true };

    expect(listPageHeights([stretchableRow, createSpacer(40), stretchableRow])).toEqual([[30, 40, 30]]);
  });
});

describe('joinColumns', () => {
  it('ends a row only where every column is between rows', () => {
    const columns = [
      { x: 0, rows: createRows(10, 10, 10, 10) },
      { x: 50, rows: createRows(15, 15) },
    ];

    expect(listHeights(joinColumns(columns))).toEqual([30, 10]);
  });
});

describe('a table with a cell that is taller than a page', () => {
  const lines = range(100).map((index) => `line${index}`);
  let pages;

  beforeAll(async () => {
    const pdf = await createPdf({ title: 'Test', fontArchive: readFontArchive() });
    const rows = layOutTable(pdf, { columns: [{ title: 'Caption', width: 100 }], records: [[lines.join('\n')]] });
    addPages(pdf, [rows], { footerText: 'Cedar Run' });
    pages = await readPdfPages(await pdf.save());
  });

  it('prints every line once', () => {
    expect(pages.flatMap((page) => page.text.match(/line\d+/g))).toEqual(lines);
  });

  it('has its header on each page', () => {
    expect(pages.map((page) => page.items[0].text)).toEqual(['Caption', 'Caption']);
  });

  it('has numbered pages', () => {
    expect(pages.map((page) => page.items.at(-1).text)).toEqual(['Page 1 of 2', 'Page 2 of 2']);
  });
});
