/** Reads the PDFs of formats/pdf/ back, for tests that run without Poppler. */
import { readFileSync } from 'node:fs';
import { decodePDFRawStream, PDFDocument, PDFName } from '@cantoo/pdf-lib';

// A text object: its x, its y and its runs.
const TEXT_PATTERN = /BT (\S+) (\S+) Td(.*?) ET/g;
// A run: its font name, its font size and its character codes in hexadecimal.
const RUN_PATTERN = /\/(\w+) (\S+) Tf<(\w*)>Tj/g;
// A line of a ToUnicode map: a character code and its UTF-16 text.
const UNICODE_ENTRY_PATTERN = /^<(\w{4})> <(\w+)>$/gm;

/** Returns the `fontArchive` of the PDF writers. */
export function readFontArchive() {
  return new Uint8Array(readFileSync('assets/generated/pdfFonts/fonts.zip'));
}

const readStream = (stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
// Streaming, because Node otherwise decodes windows-1252 as Latin-1.
const decodeHex = (hex, encoding) => new TextDecoder(encoding).decode(Buffer.from(hex, 'hex'), { stream: true });

function decodeRun(font, codes) {
  const unicodeMap = font.lookup(PDFName.of('ToUnicode'));
  if (!unicodeMap) return decodeHex(codes, 'windows-1252');

  const entries = [...readStream(unicodeMap).matchAll(UNICODE_ENTRY_PATTERN)];
  const characters = new Map(entries.map(([, code, utf16]) => [code, decodeHex(utf16, 'utf-16be')]));
  return codes.replace(/.{4}/g, (code) => characters.get(code));
}

function readPage(page) {
  const fonts = page.node.Resources().lookup(PDFName.of('Font'));
  const streams = page.node
    .Contents()
    .asArray()
    .map((ref) => readStream(page.doc.context.lookup(ref)));
  const items = [...streams.join('').matchAll(TEXT_PATTERN)].map(([, x, y, operators]) => {
    const runs = [...operators.matchAll(RUN_PATTERN)];
    const text = runs.map(([, name, , codes]) => decodeRun(fonts.lookup(PDFName.of(name)), codes)).join('');
    const [, fontName, size] = runs[0];
    return { text, x: Number(x), y: page.getHeight() - y, size: Number(size), style: fontName.replace(/\d+$/, '') };
  });
  return { items, text: items.map((item) => item.text).join(' ') };
}

/**
 * @param {Uint8Array} bytes
 * @returns {Promise<Array<{text: string, items: object[]}>>} each page's text, answers last, and its lines as
 *   `{ text, x, y, size, style }`, where `y` is the baseline's distance from the top
 */
export async function readPdfPages(bytes) {
  const document = await PDFDocument.load(bytes);
  return document.getPages().map(readPage);
}
