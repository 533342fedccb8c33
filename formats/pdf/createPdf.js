import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { memoize } from 'es-toolkit';
import { strToU8, zlibSync } from 'fflate';
import { createCanvas, DEFAULT_FONT_SIZE } from './canvas.js';
import { createTypeface, FONT_STYLES } from './typeface.js';
import { wrapText } from './wrapText.js';

export const LETTER_PORTRAIT = { width: 612, height: 792 };
export const LETTER_LANDSCAPE = { width: 792, height: 612 };

/**
 * Starts a document. A `font` is `{ size?, style?: 'regular' | 'bold' | 'italic' }`, and lengths are in points.
 *
 * @param {object} options
 * @param {string} options.title
 * @param {Uint8Array} options.fontArchive - from files/pdfFonts.js
 * @returns {Promise<object>} `{ measureText, wrapText, embedJpeg, addPage, save }`
 */
export async function createPdf({ title, fontArchive }) {
  const document = await PDFDocument.create();
  document.setTitle(title);
  document.setCreator('Sedgeline');
  document.setLanguage('en-US');

  const { context } = document;
  const typefaces = Object.fromEntries(
    FONT_STYLES.map((style) => [style, createTypeface(document, fontArchive, style)]),
  );
  const fontsRef = context.nextRef();

  // Compression is the slowest step, so a stream that repeats is compressed and stored once.
  const registerStream = memoize((operators) => {
    const bytes = zlibSync(strToU8(operators), { level: 1 });
    return context.register(context.stream(bytes, { Filter: 'FlateDecode' }));
  });

  function measureText(text, { size = DEFAULT_FONT_SIZE, style = 'regular' } = {}) {
    return typefaces[style].shapeText(text).width * size;
  }

  return {
    measureText,

    /** Returns the lines of `text`, none wider than `maxWidth`. */
    wrapText: (text, maxWidth, font) => wrapText(text, maxWidth, (part) => measureText(part, font)),

    /** Resolves to an image for `canvas.drawImage`, with its `width` and `height` in pixels. */
    embedJpeg: (bytes) => document.embedJpg(bytes),

    /** Appends a page of `pageSize` with what the synchronous `draw(canvas)` draws. */
    addPage(pageSize, draw) {
      const { canvas, getContent } = createCanvas(pageSize, typefaces);
      draw(canvas);

      const { streams, images, opacities } = getContent();
      const { node } = document.addPage([pageSize.width, pageSize.height]);
      node.set(PDFName.Resources, context.obj({ Font: fontsRef, XObject: images, ExtGState: opacities }));
      node.set(PDFName.Contents, context.obj(streams.map(registerStream)));
    },

    /** Resolves to the file's bytes. It yields to the event loop after every `objectsPerTick` objects. */
    save({ objectsPerTick } = {}) {
      const fontRefs = {};
      for (const typeface of Object.values(typefaces)) Object.assign(fontRefs, typeface.embedFonts());
      context.assign(fontsRef, context.obj(fontRefs));
      return document.save({ useObjectStreams: false, objectsPerTick });
    },
  };
}
