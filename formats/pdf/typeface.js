import { StandardFonts } from '@cantoo/pdf-lib';
import { memoize, sumBy } from 'es-toolkit';
import { getSubsetName, openEmbeddedFont } from './embeddedFont.js';

const STANDARD_FONTS = {
  regular: StandardFonts.Helvetica,
  bold: StandardFonts.HelveticaBold,
  italic: StandardFonts.HelveticaOblique,
};
const UNITS_PER_EM = 1000;
// Soft hyphens, zero-width and direction marks, and variation selectors, which pasted text often holds.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|[\ufe00-\ufe0f]/g;

export const FONT_STYLES = Object.keys(STANDARD_FONTS);

function normalizeText(text) {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\s/g, ' ');
}

function formatCodePoint(character) {
  return `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;
}

function groupRuns(glyphs) {
  const runs = [];
  let run = null;
  for (const { fontName, code } of glyphs) {
    if (run?.fontName !== fontName) {
      run = { fontName, codes: '' };
      runs.push(run);
    }
    run.codes += code;
  }
  return runs;
}

/**
 * Helvetica in one style, with an embedded font for the characters outside WinAnsi. A character that neither has is
 * printed as its code point, such as "[U+1F438]".
 *
 * @param {object} document - a PDFDocument
 * @param {Uint8Array} fontArchive
 * @param {'regular'|'bold'|'italic'} style
 * @returns {object} `shapeText(text)` returns `{ width, runs }`, with `width` in em and a run of hexadecimal `codes` for
 *   each change of font. `embedFonts()`, called once all text is drawn, returns the references by font name.
 */
export function createTypeface(document, fontArchive, style) {
  const standardFont = document.embedStandardFont(STANDARD_FONTS[style]);
  const standardCodePoints = new Set(standardFont.getCharacterSet());
  const embeddedFonts = new Map();

  function findEmbeddedGlyph(character) {
    const fontName = getSubsetName(style, character.codePointAt(0));
    const font = embeddedFonts.get(fontName) ?? openEmbeddedFont(document.context, fontArchive, fontName);
    const glyph = font?.includeGlyph(character);
    if (!glyph) return null;

    embeddedFonts.set(fontName, font);
    return { ...glyph, fontName };
  }

  const listGlyphs = memoize((character) => {
    if (standardCodePoints.has(character.codePointAt(0))) {
      const code = standardFont.encodeText(character).asString();
      return [{ fontName: style, code, width: standardFont.widthOfTextAtSize(character, UNITS_PER_EM) }];
    }

    const glyph = findEmbeddedGlyph(character);
    return glyph ? [glyph] : [...formatCodePoint(character)].flatMap(listGlyphs);
  });

  // Every sheet repeats the form's labels, so most calls are cache hits.
  const shapeText = memoize((text) => {
    const glyphs = [...normalizeText(text)].flatMap(listGlyphs);
    return { width: sumBy(glyphs, (glyph) => glyph.width) / UNITS_PER_EM, runs: groupRuns(glyphs) };
  });

  function embedFonts() {
    const fontRefs = { [style]: standardFont.ref };
    for (const [fontName, font] of embeddedFonts) {
      font.embed();
      fontRefs[fontName] = font.ref;
    }
    return fontRefs;
  }

  return { shapeText, embedFonts };
}
