import { Resvg } from '@resvg/resvg-js';
import jpeg from 'jpeg-js';

const QUALITY_PERCENT = 80;

/**
 * @param {string} svg - a document with a width and a height
 * @returns {Promise<Uint8Array>} its picture as a JPEG, rendered in Node
 */
export async function renderJpeg(svg) {
  const { pixels, width, height } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  return new Uint8Array(jpeg.encode({ data: pixels, width, height }, QUALITY_PERCENT).data);
}
