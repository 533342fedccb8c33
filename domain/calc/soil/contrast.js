/** Color contrast, from the entries "Faint", "Distinct" and "Prominent" in the glossary of Field Indicators 9.3. */
import { HUES, NEUTRAL_HUE } from './munsell.js';

/** Two colors that are both within these limits have faint contrast, whatever their hues. */
export const ALWAYS_FAINT_LIMITS = { maxValue: 3, maxChroma: 2 };

/**
 * Limits on the differences in value and chroma, by the number of 2.5-unit hue steps between two colors. Faint limits
 * are inclusive and distinct limits exclusive. Anything else, and any larger hue difference, is prominent.
 */
export const CONTRAST_TABLE = [
  { hueStepCount: 0, faintAtMost: { value: 2, chroma: 1 }, distinctBelow: { value: 4, chroma: 4 } },
  { hueStepCount: 1, faintAtMost: { value: 1, chroma: 1 }, distinctBelow: { value: 3, chroma: 3 } },
  { hueStepCount: 2, faintAtMost: { value: 0, chroma: 0 }, distinctBelow: { value: 2, chroma: 2 } },
];

function countHueSteps(firstHue, secondHue) {
  if (firstHue === secondHue) return 0;
  if (firstHue === NEUTRAL_HUE || secondHue === NEUTRAL_HUE) return 1;

  const stepCount = Math.abs(HUES.indexOf(firstHue) - HUES.indexOf(secondHue));
  return Math.min(stepCount, HUES.length - stepCount);
}

const isVeryDark = ({ value, chroma }) =>
  value <= ALWAYS_FAINT_LIMITS.maxValue && chroma <= ALWAYS_FAINT_LIMITS.maxChroma;

/**
 * @param {import('./munsell.js').MunsellColor} firstColor
 * @param {import('./munsell.js').MunsellColor} secondColor
 * @returns {'faint'|'distinct'|'prominent'}
 */
export function calculateContrast(firstColor, secondColor) {
  if (isVeryDark(firstColor) && isVeryDark(secondColor)) return 'faint';

  const limits = CONTRAST_TABLE[countHueSteps(firstColor.hue, secondColor.hue)];
  if (!limits) return 'prominent';

  const valueDelta = Math.abs(firstColor.value - secondColor.value);
  const chromaDelta = Math.abs(firstColor.chroma - secondColor.chroma);
  if (valueDelta <= limits.faintAtMost.value && chromaDelta <= limits.faintAtMost.chroma) return 'faint';
  if (valueDelta < limits.distinctBelow.value && chromaDelta < limits.distinctBelow.chroma) return 'distinct';
  return 'prominent';
}
