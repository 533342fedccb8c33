/** Screen colors of Munsell chips. They stand for soil, so they are the same in both themes. */
import { munsellToHex } from 'munsell';

// Only pure black and white keep a contrast of 4.5:1 on both sides of this value.
const MIN_BLACK_TEXT_VALUE = 5;
const BLACK = '#000000';
const WHITE = '#FFFFFF';

/**
 * @param {{hue: string, value: number, chroma: number}} color
 * @returns {{fill: string, text: string}} sRGB hex colors of the chip and of a label on it
 */
export function getChipColors({ hue, value, chroma }) {
  return {
    fill: munsellToHex(chroma === 0 ? `N ${value}` : `${hue} ${value}/${chroma}`),
    text: value >= MIN_BLACK_TEXT_VALUE ? BLACK : WHITE,
  };
}
