/**
 * Averages fixes that were taken at one position, each weighted by 1 / accuracy².
 *
 * GNSS errors are correlated over minutes, so the accuracy is not divided by √n. It is the weighted mean of the
 * reported accuracies, or the RMS scatter of the positions when that is larger.
 */
import { unwrapLongitude } from '@sedgeline/domain/calc/geometryPositions.js';
import { FIX_QUALITIES } from '@sedgeline/domain/records/schemas.js';
import { minBy, sumBy } from 'es-toolkit';
import { isSameSource, MAX_ACCURACY_M } from './fixRules.js';

/** Five minutes at one fix a second. Older fixes are dropped. */
export const MAX_AVERAGED_FIX_COUNT = 300;
// After a longer gap the user may be standing somewhere else.
const MAX_GAP_MS = 30_000;
// A spherical approximation is enough for a scatter of a few meters.
const METERS_PER_DEGREE = 111_195;

const getWeight = (fix) => 1 / (fix.accuracyM ?? MAX_ACCURACY_M) ** 2;
const wrapLongitude = (degrees) => unwrapLongitude(degrees, 0);

function calculateWeightedMean(fixes, getValue) {
  return sumBy(fixes, (fix) => getValue(fix) * getWeight(fix)) / sumBy(fixes, getWeight);
}

function calculateCenter(fixes) {
  // Offsets from one fix keep the mean correct across the antimeridian.
  const origin = fixes[0];
  const latOffset = calculateWeightedMean(fixes, (fix) => fix.lat - origin.lat);
  const lonOffset = calculateWeightedMean(fixes, (fix) => wrapLongitude(fix.lon - origin.lon));
  return { lat: origin.lat + latOffset, lon: wrapLongitude(origin.lon + lonOffset) };
}

function calculateScatterM(fixes, center) {
  const lonScale = Math.cos((center.lat * Math.PI) / 180);
  const getSquaredOffset = (fix) => (fix.lat - center.lat) ** 2 + (wrapLongitude(fix.lon - center.lon) * lonScale) ** 2;
  return Math.sqrt(calculateWeightedMean(fixes, getSquaredOffset)) * METERS_PER_DEGREE;
}

function averageAccuracy(fixes, center) {
  const fixesWithAccuracy = fixes.filter((fix) => fix.accuracyM !== null);
  if (fixesWithAccuracy.length === 0) return {};

  const reportedAccuracyM = calculateWeightedMean(fixesWithAccuracy, (fix) => fix.accuracyM);
  const hasEstimate = fixesWithAccuracy.some((fix) => fix.accuracyMethod === 'hdop_estimate');
  return {
    accuracyM: Math.max(reportedAccuracyM, calculateScatterM(fixes, center)),
    accuracyMethod: hasEstimate ? 'hdop_estimate' : fixesWithAccuracy[0].accuracyMethod,
  };
}

function averageElevation(fixes) {
  const { elevationDatum } = fixes.at(-1);
  if (elevationDatum === null) return {};

  const comparableFixes = fixes.filter((fix) => fix.elevationDatum === elevationDatum);
  return { elevationM: calculateWeightedMean(comparableFixes, (fix) => fix.elevationM) };
}

/**
 * @param {object[]} fixes - the series so far, oldest first
 * @param {object} fix
 * @returns {object[]} the series with `fix`; a change of source or a long gap starts a new series
 */
export function appendFix(fixes, fix) {
  const previousFix = fixes.at(-1);
  if (!previousFix || !isSameSource(previousFix, fix)) return [fix];
  if (Date.parse(fix.capturedAt) - Date.parse(previousFix.capturedAt) > MAX_GAP_MS) return [fix];
  return [...fixes, fix].slice(-MAX_AVERAGED_FIX_COUNT);
}

/**
 * @param {object[]} fixes - at least one, from one source, oldest first
 * @returns {object} fix with `averagedFixCount`, the time of the latest fix and the quality of the worst
 */
export function averageFixes(fixes) {
  const center = calculateCenter(fixes);
  return {
    ...fixes.at(-1),
    ...center,
    ...averageAccuracy(fixes, center),
    ...averageElevation(fixes),
    fixQuality: minBy(fixes, (fix) => FIX_QUALITIES.indexOf(fix.fixQuality)).fixQuality,
    averagedFixCount: fixes.length,
  };
}
