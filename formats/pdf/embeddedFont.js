import { PDFString } from '@cantoo/pdf-lib';
import { chunk } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';

const SYMBOLIC_FONT_FLAG = 4;
const MAX_CMAP_BLOCK_LENGTH = 100;
const CODE_POINTS_PER_SUBSET = 256;

const formatHex = (value) => value.toString(16).padStart(4, '0');

function formatUtf16(character) {
  const codeUnits = character.split('');
  return codeUnits.map((codeUnit) => formatHex(codeUnit.charCodeAt(0))).join('');
}

// The map from glyphs to characters, without which the text could not be searched or copied.
function formatUnicodeMap(glyphs) {
  const blocks = chunk(glyphs, MAX_CMAP_BLOCK_LENGTH).flatMap((block) => [
    `${block.length} beginbfchar`,
    ...block.map(({ code, character }) => `<${code}> <${formatUtf16(character)}>`),
    'endbfchar',
  ]);
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

function createFontDictionary(context, { descriptor, program, glyphs }) {
  const fontDescriptor = context.obj({
    ...descriptor,
    Type: 'FontDescriptor',
    Flags: SYMBOLIC_FONT_FLAG,
    StemV: 0,
    FontFile2: context.register(context.stream(program, { Filter: 'FlateDecode' })),
  });
  const glyphFont = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: descriptor.FontName,
    CIDToGIDMap: 'Identity',
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
    FontDescriptor: context.register(fontDescriptor),
    W: glyphs.flatMap(({ id, width }) => [id, [width]]),
  });
  return context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: descriptor.FontName,
    Encoding: 'Identity-H',
    DescendantFonts: [context.register(glyphFont)],
    ToUnicode: context.register(context.flateStream(formatUnicodeMap(glyphs))),
  });
}

/**
 * The archive splits each font by code point range, so that one "≤" adds 4 KB to a file and not 150 KB.
 *
 * @param {'regular'|'bold'|'italic'} style
 * @param {number} codePoint
 * @returns {string} the name of the subset that would hold the character
 */
export function getSubsetName(style, codePoint) {
  return `${style}${Math.floor(codePoint / CODE_POINTS_PER_SUBSET)}`;
}

/**
 * Opens one subset of the archive that tools/assets/pdfFonts.js builds. pdf-lib's own embedding needs fontkit, which
 * throws on the phone, where TextDecoder supports only UTF-8.
 *
 * @param {object} context - the document's PDFContext
 * @param {Uint8Array} fontArchive
 * @param {string} subsetName
 * @returns {{ref: object, includeGlyph: Function, embed: Function}|null} null when the archive has no such subset.
 *   `includeGlyph(character)` returns `{ code, width }`, or null for a missing glyph. Call `embed` after the last one.
 */
export function openEmbeddedFont(context, fontArchive, subsetName) {
  const files = unzipSync(fontArchive, { filter: ({ name }) => name.startsWith(`${subsetName}.`) });
  const program = files[`${subsetName}.ttf.zlib`];
  if (!program) return null;

  const metrics = JSON.parse(strFromU8(files[`${subsetName}.json`]));
  const ref = context.nextRef();
  const includedGlyphs = new Map();

  function includeGlyph(character) {
    const entry = metrics.glyphs[character.codePointAt(0)];
    if (!entry) return null;

    const [id, width] = entry;
    if (!includedGlyphs.has(id)) includedGlyphs.set(id, { id, width, character, code: formatHex(id) });
    return includedGlyphs.get(id);
  }

  function embed() {
    const glyphs = [...includedGlyphs.values()];
    context.assign(ref, createFontDictionary(context, { descriptor: metrics.descriptor, program, glyphs }));
  }

  return { ref, includeGlyph, embed };
}
