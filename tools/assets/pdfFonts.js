import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import fontkit from '@cantoo/fontkit';
import { groupBy } from 'es-toolkit';
import { strToU8, zipSync, zlibSync } from 'fflate';
import { getSubsetName } from '../../formats/pdf/embeddedFont.js';

// Arimo (SIL Open Font License) has Helvetica's widths, so the two can share a word.
const FONT_DIRECTORY = 'node_modules/@expo-google-fonts/arimo';
const FONT_PATHS = {
  regular: '400Regular/Arimo_400Regular.ttf',
  bold: '700Bold/Arimo_700Bold.ttf',
  italic: '400Regular_Italic/Arimo_400Regular_Italic.ttf',
};
const PDF_UNITS_PER_EM = 1000;
const MISSING_GLYPH_ID = 0;

function createSubset(font, name, codePoints) {
  const scale = (value) => Math.round((value * PDF_UNITS_PER_EM) / font.unitsPerEm);
  const subset = font.createSubset();
  const glyphs = {};
  for (const codePoint of codePoints) {
    const glyph = font.glyphForCodePoint(codePoint);
    if (glyph.id !== MISSING_GLYPH_ID) glyphs[codePoint] = [subset.includeGlyph(glyph), scale(glyph.advanceWidth)];
  }

  const { minX, minY, maxX, maxY } = font.bbox;
  const descriptor = {
    FontName: `Arimo-${name}`,
    FontBBox: [minX, minY, maxX, maxY].map(scale),
    ItalicAngle: font.italicAngle,
    Ascent: scale(font.ascent),
    Descent: scale(font.descent),
    CapHeight: scale(font.capHeight),
  };
  return { metrics: { descriptor, glyphs }, program: subset.encode() };
}

/**
 * Writes fonts.zip, which formats/pdf/embeddedFont.js reads. The fonts are parsed here because fontkit needs
 * TextDecoder encodings that the phone lacks.
 *
 * @param {{outputDirectory: string, rootDirectory: string}} options
 */
export async function buildAsset({ outputDirectory, rootDirectory }) {
  const files = {};
  for (const [style, fontPath] of Object.entries(FONT_PATHS)) {
    const font = fontkit.create(await readFile(path.join(rootDirectory, FONT_DIRECTORY, fontPath)));
    const subsets = groupBy(font.characterSet, (codePoint) => getSubsetName(style, codePoint));
    for (const [name, codePoints] of Object.entries(subsets)) {
      const { metrics, program } = createSubset(font, name, codePoints);
      files[`${name}.json`] = strToU8(JSON.stringify(metrics));
      files[`${name}.ttf.zlib`] = [zlibSync(program, { level: 9 }), { level: 0 }];
    }
  }
  await writeFile(path.join(outputDirectory, 'fonts.zip'), zipSync(files));
}
