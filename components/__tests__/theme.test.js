import { themes } from '../../theme.js';
import { TONES } from '../ui/tones.js';

const TEXT_COLOR_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'secondary', 'warning', 'error'].flatMap((textColor) => [
    [textColor, 'background'],
    [textColor, 'surface'],
  ]),
  ...Object.values(TONES).map(({ content, fill }) => [content, fill]),
  ['onHeader', 'headerHighlight'],
  ['onHeaderSecondary', 'header'],
  ['onPrimary', 'primary'],
  ['onSecondary', 'secondary'],
  ['inversePrimary', 'inverseSurface'],
];

// Relative luminance, as WCAG 2 defines it.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('the %s theme', (themeName) => {
  it.each(TEXT_COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (...colorNames) => {
    const luminances = colorNames.map((colorName) => calculateLuminance(themes[themeName].colors[colorName]));

    const contrastRatio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrastRatio).toBeGreaterThanOrEqual(4.5);
  });
});
