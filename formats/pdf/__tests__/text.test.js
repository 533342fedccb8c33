import { readFontArchive, readPdfPages } from '../../../dev/testing/export/pdfFiles.js';
import { createPdf, LETTER_PORTRAIT } from '../createPdf.js';
import { FONT_STYLES } from '../typeface.js';
import { wrapText } from '../wrapText.js';

async function writeText(text, style) {
  const pdf = await createPdf({ title: 'Test', fontArchive: readFontArchive() });
  pdf.addPage(LETTER_PORTRAIT, (canvas) => canvas.drawText(text, { x: 50, y: 50, style }));
  return pdf.save();
}

async function printText(text, style) {
  const [page] = await readPdfPages(await writeText(text, style));
  return page.text;
}

describe('drawText', () => {
  it.each(FONT_STYLES)('prints characters outside WinAnsi in the %s style', async (style) => {
    expect(await printText('ʻōhiʻa, Peñasco, Utqiaġvik ≤ 5', style)).toBe('ʻōhiʻa, Peñasco, Utqiaġvik ≤ 5');
  });

  it('prints the code point of a character that no font has', async () => {
    expect(await printText('Frog 🐸')).toBe('Frog [U+1F438]');
  });

  it('composes a letter with its combining accent', async () => {
    expect(await printText('Pen\u0303asco')).toBe('Peñasco');
  });

  it('prints PDF operators as text', async () => {
    expect(await printText(') Tj ET \\ <b>')).toBe(') Tj ET \\ <b>');
  });

  it('embeds no font for WinAnsi text', async () => {
    const bytes = await writeText('Peñasco – “north” ±5°');

    expect(Buffer.from(bytes).includes('FontFile2')).toBe(false);
  });
});

describe('wrapText', () => {
  const countCharacters = (text) => [...text].length;

  it('breaks at the last space that fits', () => {
    expect(wrapText('silt loam over clay', 9, countCharacters)).toEqual(['silt loam', 'over clay']);
  });

  it('keeps line breaks and empty lines', () => {
    expect(wrapText('silt\r\n\nclay', 20, countCharacters)).toEqual(['silt', '', 'clay']);
  });

  it('splits a word that is wider than a line', () => {
    expect(wrapText('Fluvaquents', 4, countCharacters)).toEqual(['Fluv', 'aque', 'nts']);
  });

  it('does not split a surrogate pair', () => {
    expect(wrapText('🐸🐸🐸', 2, countCharacters)).toEqual(['🐸🐸', '🐸']);
  });
});
