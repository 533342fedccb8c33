import { calculateDistanceM } from '../calc/geometry.js';
import { convertFeetToMeters, convertMetersToFeet, FEET_PER_MILE, formatDistance } from '../calc/units.js';
import { calculateWorldSizePx } from './viewport.js';

const MAX_WIDTH_PX = 110;
const ROUND_MULTIPLIERS = [5, 2, 1];

function roundDown(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * (ROUND_MULTIPLIERS.find((multiplier) => multiplier * magnitude <= value) ?? 1);
}

/**
 * @param {{center: number[], zoom: number}} viewport
 * @returns {{widthPx: number, label: string}} the longest round distance that fits: feet, or miles from one mile
 */
export function calculateScaleBar({ center, zoom }) {
  const nextPixelPosition = [center[0] + 360 / calculateWorldSizePx(zoom), center[1]];
  const feetPerPx = convertMetersToFeet(calculateDistanceM(center, nextPixelPosition));
  const maxLengthFt = feetPerPx * MAX_WIDTH_PX;
  const unitFt = maxLengthFt < FEET_PER_MILE ? 1 : FEET_PER_MILE;
  const lengthFt = roundDown(maxLengthFt / unitFt) * unitFt;
  return { widthPx: lengthFt / feetPerPx, label: formatDistance(convertFeetToMeters(lengthFt)) };
}
