/**
 * Searches a profile for a qualifying layer. In the manual a "layer" is any run of touching rows, here a span.
 *
 * @typedef {object} LayerCriteria
 * @property {string} label - names the material in a reason, such as "Depleted"
 * @property {number} [startsWithin] - inches from the datum to the top of the span, inclusive; omit for any depth
 * @property {number} [minThickness] - inches, inclusive; omit for any thickness
 * @property {import('../textures.js').TextureRule} [texture] - of every row in the span
 * @property {function(object): Finding} [checkMaterial] - applied to every row in the span
 * @property {function(number): Finding} [checkTop] - a requirement on the depth where the span starts
 * @property {function({top: number, bottom: number}, Profile): Finding} [checkSoilBelow] - given the span
 * @property {boolean} [allowsHighChromaAbove] - exempts the indicator from checkChromaAbove
 *
 * @typedef {import('./findings.js').Finding} Finding
 * @typedef {import('../profile.js').Profile} Profile
 */
import { takeWhile } from 'es-toolkit';
import { createFailure, createPass, FAILURE_SCORES, PASS, requireAll, requireAny } from './findings.js';
import { roundAmount } from '../layers.js';
import { checkMatrix, checkTexture } from './matrixChecks.js';
import { formatDepthLimit, formatLimit, getDepthLimit, getLimit, listLayersBetween } from '../profile.js';
import { MINERAL } from '../textures.js';

const CHROMA_ABOVE_2 = { label: 'chroma above 2', matches: (color) => color.chroma > 2 };
const HIGH_CHROMA_LIMIT_IN = 6;

/**
 * @param {Profile} profile
 * @param {{top: number, bottom: number}} range - in `profile.unit`
 * @param {function(object): Finding} checkLayer - must pass for every layer that overlaps `range`
 * @returns {Finding}
 */
export function checkRange(profile, { top, bottom }, checkLayer) {
  return requireAll(listLayersBetween(profile, top, bottom).map((layer) => layer.undescribed ?? checkLayer(layer)));
}

/**
 * @param {Profile} profile
 * @param {number} depth - in `profile.unit`
 * @param {function(object): Finding} checkLayer - must pass for the soil directly below `depth`
 * @returns {Finding}
 */
export function checkBelow(profile, depth, checkLayer) {
  const layer = profile.layers.find(({ bottom }) => bottom > depth);
  if (!layer) return createFailure(`Bedrock is at ${depth} ${profile.unit}. Needs soil below that depth.`);
  return layer.undescribed ?? checkLayer(layer);
}

/**
 * Mineral layers of dominant chroma above 2 must total less than 6 in (15 cm) above an indicator (page 6).
 *
 * @param {Profile} profile
 * @param {number} depth - where the indicator starts, in `profile.unit`
 * @returns {Finding}
 */
export function checkChromaAbove(profile, depth) {
  const limit = getLimit(profile, HIGH_CHROMA_LIMIT_IN);
  let knownThickness = 0;
  let possibleThickness = 0;
  let firstUnknown = null;

  for (const layer of listLayersBetween(profile, -Infinity, depth)) {
    const finding = layer.undescribed ?? requireAll([checkMatrix(layer, CHROMA_ABOVE_2), checkTexture(layer, MINERAL)]);
    if (finding.outcome === 'fail') continue;

    const thickness = Math.min(layer.bottom, depth) - layer.top;
    possibleThickness = roundAmount(possibleThickness + thickness);
    if (finding.outcome === 'pass') knownThickness = roundAmount(knownThickness + thickness);
    else firstUnknown ??= finding;
  }

  if (possibleThickness < limit) return PASS;
  if (knownThickness < limit) return firstUnknown;

  const { unit } = profile;
  return createFailure(
    `Above ${depth} ${unit} lies ${knownThickness} ${unit} of chroma over 2. Must be under ${limit} ${unit}.`,
  );
}

/**
 * @param {object} layer
 * @param {LayerCriteria} criteria
 * @returns {Finding} whether one row has the required texture and material
 */
export function checkRow(layer, { texture, checkMaterial }) {
  if (layer.undescribed) return layer.undescribed;

  const textureFinding = texture ? checkTexture(layer, texture) : PASS;
  if (textureFinding.outcome === 'fail' || !checkMaterial) return textureFinding;
  return requireAll([textureFinding, checkMaterial(layer)]);
}

function describeLimits(profile, { minThickness, startsWithin }) {
  if (startsWithin === undefined) return `Needs ${formatLimit(profile, minThickness)}.`;

  const start =
    startsWithin === 0 ? `at the ${profile.datum.label}` : `within ${formatDepthLimit(profile, startsWithin)}`;
  return minThickness ? `Needs ${formatLimit(profile, minThickness)}, starting ${start}.` : `Must start ${start}.`;
}

// Describes the leading rows of a span that are known to qualify.
function describeSpan(profile, criteria, rows) {
  const unknownIndex = rows.findIndex((row) => row.finding.outcome === 'unknown');
  if (unknownIndex === 0) return PASS;

  const bottom = unknownIndex > 0 ? rows[unknownIndex].top : rows.at(-1).bottom;
  return createPass(
    `${criteria.label} from ${rows[0].top} to ${bottom} ${profile.unit}. ${describeLimits(profile, criteria)}`,
  );
}

// `findingAbove` is a pass or an unknown on the soil above the span.
function checkSpan(profile, criteria, { rows, findingAbove }) {
  const span = { top: rows[0].top, bottom: rows.at(-1).bottom };
  const thickness = roundAmount(span.bottom - span.top);
  const minThickness = getLimit(profile, criteria.minThickness ?? 0);
  if (thickness < minThickness) {
    const text = `${span.top}–${span.bottom} ${profile.unit} is only ${thickness} ${profile.unit} thick.`;
    return createFailure(`${text} ${describeLimits(profile, criteria)}`, FAILURE_SCORES.thickness);
  }

  // A span needs only as much undescribed soil as completes its thickness. The rest may be what has to lie below it.
  if (rows.at(-1).isUndescribed) span.bottom = Math.max(rows.at(-1).top, roundAmount(span.top + minThickness));

  const findingBelow = criteria.checkSoilBelow?.(span, profile) ?? PASS;
  if (findingBelow.outcome === 'fail') return createFailure(findingBelow.text, FAILURE_SCORES.adjacentSoil);
  return requireAll([
    describeSpan(profile, criteria, rows),
    ...rows.map((row) => row.finding),
    findingAbove,
    findingBelow,
  ]);
}

// Tries the spans that start at rows[0], longest first, so that a reason gives the material's full thickness.
function checkSpansFrom(profile, criteria, rows) {
  const findingAbove = requireAll([
    criteria.checkTop?.(rows[0].top) ?? PASS,
    criteria.allowsHighChromaAbove ? PASS : checkChromaAbove(profile, rows[0].top),
  ]);
  if (findingAbove.outcome === 'fail') return createFailure(findingAbove.text, FAILURE_SCORES.adjacentSoil);

  const candidateRows = takeWhile(rows, (row) => row.finding.outcome !== 'fail');
  const findings = [];
  for (let rowCount = candidateRows.length; rowCount > 0; rowCount -= 1) {
    const finding = checkSpan(profile, criteria, { rows: candidateRows.slice(0, rowCount), findingAbove });
    if (finding.outcome === 'pass') return finding;
    // A shorter span leaves less to observe, so its request comes first.
    if (finding.outcome === 'unknown') findings.unshift(finding);
    else findings.push(finding);
  }
  return requireAny(findings);
}

/**
 * @param {Profile} profile
 * @param {LayerCriteria} criteria
 * @returns {Finding} a pass if any span meets `criteria`, otherwise an unknown, or the failure with the highest score
 */
export function findLayer(profile, criteria) {
  const maxTop = criteria.startsWithin === undefined ? Infinity : getDepthLimit(profile, criteria.startsWithin);
  const layers = listLayersBetween(profile, profile.datum.depth, Infinity);
  if (layers.length === 0) {
    return createFailure(`No layer above bedrock can qualify. ${describeLimits(profile, criteria)}`);
  }

  const rows = layers.map((layer) => ({
    top: layer.top,
    bottom: layer.bottom,
    isUndescribed: Boolean(layer.undescribed),
    finding: checkRow(layer, criteria),
  }));
  const findings = [];
  for (const [index, { top, finding }] of rows.entries()) {
    // A span that starts in an unknown row cannot pass, and one request is enough.
    if (finding.outcome === 'unknown' && findings.some(({ outcome }) => outcome === 'unknown')) continue;

    if (top <= maxTop) {
      const spanFinding = finding.outcome === 'fail' ? finding : checkSpansFrom(profile, criteria, rows.slice(index));
      if (spanFinding.outcome === 'pass') return spanFinding;
      findings.push(spanFinding);
    } else if (finding.outcome === 'pass') {
      const text = `${criteria.label} only from ${top} ${profile.unit}. ${describeLimits(profile, criteria)}`;
      findings.push(createFailure(text, FAILURE_SCORES.startDepth));
    }
  }
  return requireAny(findings);
}
