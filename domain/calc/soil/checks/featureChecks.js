/**
 * Requirements on the redox features of one described layer.
 *
 * @typedef {object} FeatureRule
 * @property {string} label
 * @property {function(object, object): boolean|null} matches - given a feature with a color and type, and the
 *   dominant matrix color; null when the feature's location is needed to decide
 */
import { PASS, createFailure, createUnknown } from './findings.js';
import { roundAmount } from '../layers.js';

// Few is under 2 percent and common is under 20. Percent limits are whole numbers, so 0.01 below excludes them.
const ABUNDANCE_RANGES = new Map([
  ['few', { min: 0, max: 1.99 }],
  ['common', { min: 2, max: 19.99 }],
  ['many', { min: 20, max: 100 }],
]);
const UNSTATED_RANGE = { min: 0, max: 100 };

// Every location on the Corps sheet qualifies, so a blank one does too.
const SOFT_FEATURE_LOCATIONS = ['matrix', 'pore_lining', 'pore_lining_and_matrix', null];

/** Distinct or prominent concentrations that occur as soft masses or pore linings. */
export const CONCENTRATIONS = {
  label: 'distinct or prominent concentrations',
  matches: (feature) =>
    feature.type === 'concentration' &&
    feature.contrast !== 'faint' &&
    SOFT_FEATURE_LOCATIONS.includes(feature.location),
};

/**
 * @param {{location: string|null}} feature
 * @returns {boolean|null} null when the location is missing, or when pore linings share one percent with masses
 */
export function isPoreLining({ location }) {
  return location === null || location === 'pore_lining_and_matrix' ? null : location === 'pore_lining';
}

function getPercentRange({ percent, abundanceClass }) {
  if (percent !== null) return { min: percent, max: percent };
  return ABUNDANCE_RANGES.get(abundanceClass) ?? UNSTATED_RANGE;
}

function describeAmount(knownPercent, possiblePercent) {
  if (possiblePercent === 0) return 'no';
  return knownPercent === possiblePercent ? `${knownPercent}%` : `under ${Math.ceil(possiblePercent)}%`;
}

function describeMissingInput(layer, feature, isMatch) {
  if (!layer.dominantColor) return 'matrix color of';
  if (!feature.color) return 'color of each redox feature in';
  if (!feature.type) return 'type of each redox feature in';
  return isMatch ? 'percent of each redox feature in' : 'pore linings (PL) as a feature of their own in';
}

/**
 * @param {object} layer
 * @param {FeatureRule} featureRule
 * @param {{minPercent: number}} limit - of the layer's volume, inclusive, summed over the matching features
 * @returns {import('./findings.js').Finding}
 */
export function checkFeatures(layer, featureRule, { minPercent }) {
  let knownPercent = 0;
  let possiblePercent = 0;
  let missingInput = null;
  for (const feature of layer.features) {
    const isMatch = feature.contrast && feature.type ? featureRule.matches(feature, layer.dominantColor) : null;
    if (isMatch === false) continue;

    const range = getPercentRange(feature);
    if (isMatch) knownPercent = roundAmount(knownPercent + range.min);
    possiblePercent = roundAmount(possiblePercent + range.max);
    if (!isMatch || feature.percent === null) missingInput ??= describeMissingInput(layer, feature, isMatch);
  }

  if (knownPercent >= minPercent) return PASS;
  if (possiblePercent >= minPercent) {
    return createUnknown(`Enter the ${missingInput} ${layer.label}. Needs ${minPercent}% ${featureRule.label}.`);
  }

  const amount = describeAmount(knownPercent, possiblePercent);
  return createFailure(`${layer.label} has ${amount} ${featureRule.label}. Needs ${minPercent}%.`);
}
