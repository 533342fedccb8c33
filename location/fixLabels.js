/** User-facing text for a fix, or for a sample point or flag that stores one. */
import { convertMetersToFeet, formatFeet } from '@sedgeline/domain/calc/units.js';
import { joinDetails } from '@sedgeline/domain/text.js';

export const FIX_SOURCE_LABELS = { phone: 'Phone', gnss: 'Receiver' };

export const FIX_QUALITY_LABELS = {
  none: 'No fix',
  autonomous: 'Autonomous',
  dgps: 'DGPS',
  rtk_float: 'RTK float',
  rtk_fixed: 'RTK fixed',
};

// About 0.1 m.
const COORDINATE_DECIMAL_COUNT = 6;

/** Formats `lat` and `lon` (degrees) as decimals, such as "42.652600, -73.910700". */
export function formatCoordinates({ lat, lon }) {
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lon.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}

/** Formats `accuracyM` (meters) in feet, such as "±0.07 ft", "±1.6 ft" or "±148 ft". */
export function formatAccuracy(accuracyM) {
  const accuracyFt = convertMetersToFeet(accuracyM);
  if (accuracyFt >= 10) return `±${formatFeet(accuracyM)}`;
  return `±${accuracyFt.toFixed(accuracyFt < 1 ? 2 : 1)} ft`;
}

/** Formats `accuracyM` (meters) in both units, such as "±148 ft (45 m)", because limits are stated in meters. */
export function formatAccuracyWithMeters(accuracyM) {
  return `${formatAccuracy(accuracyM)} (${Number(accuracyM.toPrecision(3))} m)`;
}

function describeSource(fix) {
  if (fix.fixSource === 'gnss') return `${FIX_SOURCE_LABELS.gnss} · ${FIX_QUALITY_LABELS[fix.fixQuality]}`;
  return fix.mocked ? 'Receiver app' : FIX_SOURCE_LABELS.phone;
}

function describeAccuracy({ accuracyM, accuracyMethod }) {
  if (accuracyM === null) return 'accuracy unknown';
  return accuracyMethod === 'hdop_estimate' ? `est. ${formatAccuracy(accuracyM)}` : formatAccuracy(accuracyM);
}

/** Summarizes how `fix` was measured, such as "Receiver · DGPS · ±1.6 ft · 21 sats". */
export function describeFix(fix) {
  if (fix.fixQuality === 'none') return 'Typed coordinates';
  return joinDetails([describeSource(fix), describeAccuracy(fix), fix.satellites && `${fix.satellites} sats`]);
}
