/** Requirements that an answer in observations.js decides. */
import { PASS, createFailure, createPass, createUnknown } from './findings.js';
import { LAYER_OBSERVATIONS, NOT_FOUND, SITE_OBSERVATIONS } from '../observations.js';
import { formatDepthLimit, getDepthLimit } from '../profile.js';

/**
 * @param {import('../profile.js').Profile} profile
 * @param {string} key - of a `yesNo` site observation that must be true
 * @returns {import('./findings.js').Finding}
 */
export function checkSiteObservation(profile, key) {
  const { label, question } = SITE_OBSERVATIONS[key];
  const answer = profile.observations[key];
  if (typeof answer !== 'boolean') return createUnknown(question, { key });
  return answer ? createPass(`${label}: yes.`) : createFailure(`${label}: no.`);
}

/**
 * @param {import('../profile.js').Profile} profile
 * @param {string} key - of a `depth` site observation
 * @param {{startsWithin: number}} limit - inches below the datum, inclusive
 * @returns {import('./findings.js').Finding}
 */
export function checkObservedDepth(profile, key, { startsWithin }) {
  const { label, question } = SITE_OBSERVATIONS[key];
  const depth = profile.observations[key];
  if (depth === NOT_FOUND) return createFailure(`${label}: none found.`);
  if (!Number.isFinite(depth)) return createUnknown(question, { key });

  const text = `${label} at ${depth} ${profile.unit}. Must be within ${formatDepthLimit(profile, startsWithin)}.`;
  return depth <= getDepthLimit(profile, startsWithin) ? createPass(text) : createFailure(text);
}

/**
 * @param {object} layer
 * @param {string} key - of a layer observation
 * @param {boolean} [expected]
 * @returns {import('./findings.js').Finding}
 */
export function checkLayerObservation(layer, key, expected = true) {
  const { label, question } = LAYER_OBSERVATIONS[key];
  if (layer[key] === expected) return PASS;
  if (layer[key] !== null) return createFailure(`${layer.label}, ${label}: ${layer[key] ? 'yes' : 'no'}.`);

  const subject = layer.dominantColor ? `${layer.label} is ${layer.dominantColor.notation}.` : `${layer.label}:`;
  return createUnknown(`${subject} ${question}`, { key, layerId: layer.id });
}
