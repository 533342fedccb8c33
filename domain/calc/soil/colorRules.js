/**
 * Color requirements of Field Indicators 9.3. Value is rounded to the nearest chip; chroma is never rounded (page 5).
 *
 * @typedef {{label: string, matches: function(import('./munsell.js').MunsellColor): boolean}} ColorRule
 */
import { HUES } from './munsell.js';

/** Depleted matrix colors, of any hue; the first matching row applies. Concentrations must be 2 percent or more. */
const DEPLETED_MATRIX_TABLE = [
  { minValue: 6, maxChroma: 2, needsConcentrations: false },
  { minValue: 5, maxChroma: 1, needsConcentrations: false },
  { minValue: 4, maxChroma: 2, needsConcentrations: true },
];

/** Gleyed matrix colors. */
export const GLEYED_MATRIX_TABLE = [
  { hues: ['N'], minValue: 4, maxChroma: 0 },
  { hues: ['10Y', '5GY', '10GY', '10G', '5BG', '10BG', '5B', '10B', '5PB'], minValue: 4, maxChroma: 1 },
  { hues: ['5G'], minValue: 4, maxChroma: 2 },
];

// The charts have a half step of value only below this value.
const HALF_STEP_VALUE_LIMIT = 3;

function roundToChipValue(value) {
  return value < HALF_STEP_VALUE_LIMIT ? Math.round(value * 2) / 2 : Math.round(value);
}

function isWithinLimits(color, { hues, minValue = 0, maxValue = Infinity, minChroma = 0, maxChroma = Infinity }) {
  const value = roundToChipValue(color.value);
  if (value < minValue || value > maxValue) return false;
  if (color.chroma < minChroma || color.chroma > maxChroma) return false;
  return !hues || hues.includes(color.hue);
}

const LIMIT_LABELS = { minValue: 'value ≥', maxValue: 'value ≤', minChroma: 'chroma ≥', maxChroma: 'chroma ≤' };

/**
 * @param {{minValue?: number, maxValue?: number, minChroma?: number, maxChroma?: number}} limits - inclusive
 * @returns {ColorRule}
 */
export function defineColorRule(limits) {
  const limitLabels = Object.entries(limits).map(([name, limit]) => `${LIMIT_LABELS[name]} ${limit}`);
  return { label: limitLabels.join(', '), matches: (color) => isWithinLimits(color, limits) };
}

/**
 * @param {string} hue - the yellowest hue that matches; N never matches
 * @returns {ColorRule}
 */
export function defineRedderHueRule(hue) {
  const hues = HUES.slice(0, HUES.indexOf(hue) + 1);
  return { label: `hue ${hue} or redder`, matches: (color) => hues.includes(color.hue) };
}

export const CHROMA_1_OR_LESS = defineColorRule({ maxChroma: 1 });
export const CHROMA_2_OR_LESS = defineColorRule({ maxChroma: 2 });

export const MAX_VALUE_2_5_CHROMA_1 = defineColorRule({ maxValue: 2.5, maxChroma: 1 });
export const MAX_VALUE_3_CHROMA_1 = defineColorRule({ maxValue: 3, maxChroma: 1 });
export const MAX_VALUE_3_CHROMA_2 = defineColorRule({ maxValue: 3, maxChroma: 2 });
export const MAX_VALUE_3_CHROMA_3 = defineColorRule({ maxValue: 3, maxChroma: 3 });

/** The color of a redox depletion, and of a depleted matrix that has concentrations. */
export const DEPLETED = defineColorRule({ minValue: 4, maxChroma: 2 });
export const DEPLETED_CHROMA_1 = defineColorRule({ minValue: 4, maxChroma: 1 });

export const DEPLETED_WITHOUT_CONCENTRATIONS = {
  label: 'a depleted color',
  matches: (color) => DEPLETED_MATRIX_TABLE.some((row) => !row.needsConcentrations && isWithinLimits(color, row)),
};

export const GLEYED = {
  label: 'a gley color of value ≥ 4',
  matches: (color) => GLEYED_MATRIX_TABLE.some((row) => isWithinLimits(color, row)),
};
