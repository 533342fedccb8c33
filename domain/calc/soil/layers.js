/** Converts profile rows, whatever JSON they hold, to layers with parsed colors and computed contrast. */
import { isPlainObject, maxBy, round, sumBy } from 'es-toolkit';
import { calculateContrast } from './contrast.js';
import { readMunsellColor } from './munsell.js';
import { readTextureClass } from './textures.js';

// Removes binary floating-point error, so that 6.1 - 2.1 equals 4.
const DECIMAL_PLACES = 6;

const MIN_MASKED_PERCENT = 70;

// A designation is a master horizon with optional prefixes and suffixes: Ap, 2Btg1, ^Cu, BCg, Bt/E.
const HORIZON_PATTERN = /^[\d^]*([OLAEBCR])[AEBC]?['\d]*([a-km-z]{0,5})\d*(?:\/\w+)?$/i;

/**
 * @param {number} amount - a sum or difference of depths or percents
 * @returns {number}
 */
export function roundAmount(amount) {
  return Number.isInteger(amount) ? amount : round(amount, DECIMAL_PLACES);
}

/**
 * @param {*} entries - a stored list
 * @returns {object[]} its objects, or none when `entries` is not an array
 */
export function readEntries(entries) {
  return Array.isArray(entries) ? entries.filter(isPlainObject) : [];
}

const readDepth = (depth) => (Number.isFinite(depth) ? roundAmount(depth) : null);
const readPercent = (percent) => (Number.isFinite(percent) && percent >= 0 && percent <= 100 ? percent : null);
const readBoolean = (answer) => (typeof answer === 'boolean' ? answer : null);

function readHorizon(horizon) {
  const match = typeof horizon === 'string' && HORIZON_PATTERN.exec(horizon.trim());
  if (!match) return { isAEOrCalcic: null, isSpodic: null };

  const masterHorizon = match[1].toUpperCase();
  const suffixes = match[2].toLowerCase();
  return {
    isAEOrCalcic: masterHorizon === 'A' || masterHorizon === 'E' || suffixes.includes('k'),
    // The suffixes "ss" (slickensides) and "se" (sulfides) are not "s".
    isSpodic: masterHorizon === 'B' && /[hs]/.test(suffixes.replace(/s[se]/g, '')),
  };
}

function readMasking({ isMasked, organicCoatingPercent }) {
  const coatingPercent = readPercent(organicCoatingPercent);
  return readBoolean(isMasked) ?? (coatingPercent === null ? null : coatingPercent >= MIN_MASKED_PERCENT);
}

function readFeature(feature, matrixColor) {
  const color = readMunsellColor(feature.color);
  return {
    color,
    percent: readPercent(feature.percent),
    abundanceClass: feature.abundanceClass ?? null,
    type: feature.type ?? null,
    location: feature.location ?? null,
    contrast: color && matrixColor ? calculateContrast(color, matrixColor) : null,
  };
}

/**
 * @param {object} row - `{ topDepth, bottomDepth, horizon, matrixColors, redoxFeatures, textureClass, ... }`
 * @returns {object} the layer; a missing or invalid value is null. `remainingPercent` is the volume that the stated
 *   percents leave for the matrix colors without one. Contrast is against `dominantColor`.
 */
export function readLayer(row) {
  const matrixColors = readEntries(row.matrixColors).map((entry) => ({
    color: readMunsellColor(entry.color),
    percent: readPercent(entry.percent),
  }));
  const features = readEntries(row.redoxFeatures);
  const statedPercent = roundAmount(sumBy([...matrixColors, ...features], (entry) => readPercent(entry.percent) ?? 0));
  const remainingPercent = Math.max(0, roundAmount(100 - statedPercent));
  const dominantColor = maxBy(matrixColors, (entry) => entry.percent ?? remainingPercent)?.color ?? null;
  const horizon = readHorizon(row.horizon);

  return {
    id: row.fieldId,
    top: readDepth(row.topDepth),
    bottom: readDepth(row.bottomDepth),
    textureClass: readTextureClass(row),
    matrixColors,
    dominantColor,
    features: features.map((feature) => readFeature(feature, dominantColor)),
    statedPercent,
    remainingPercent,
    isAEOrCalcic: readBoolean(row.isAEOrCalcic) ?? horizon.isAEOrCalcic,
    isSpodic: readBoolean(row.isSpodic) ?? horizon.isSpodic,
    isMasked: readMasking(row),
    isFragmental: readBoolean(row.isFragmental),
  };
}
