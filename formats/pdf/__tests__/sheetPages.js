import { sortBy } from 'es-toolkit';
import { readPdfPages } from '../../../dev/testing/export/pdfFiles.js';
import { writeTestSheet } from '../../../dev/testing/export/sheetPdfs.js';

/** Resolves to the pages of one sheet. The parameters are those of buildPdfSheet. */
export async function printSheet(answers, options) {
  return readPdfPages(await writeTestSheet(answers, options));
}

/** Returns the text of all `pages`. */
export function joinPages(pages) {
  return pages.map((page) => page.text).join(' ');
}

/** Returns, from left to right, all the text on the baseline of the first `text` in `pages`. */
export function readLine(pages, text) {
  const { items } = pages.find((page) => page.items.some((item) => item.text === text));
  const { y } = items.find((item) => item.text === text);
  const lineItems = items.filter((item) => item.y === y);
  return sortBy(lineItems, ['x'])
    .map((item) => item.text)
    .join(' ');
}
