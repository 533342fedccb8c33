const DEGREES_PER_RADIAN = 180 / Math.PI;
// Above this pitch, a small tilt changes the bearing by up to 180°.
const MAX_PITCH_DEG = 75;

function normalizeVector({ x, y, z }) {
  const length = Math.hypot(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}

function calculateCrossProduct(first, second) {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

/**
 * Calculates where the back camera points. The system's heading is not used: it follows the phone's top edge, which
 * is 90° off in landscape and on Android reverses as an upright phone tilts back.
 *
 * @param {{up: object, magneticField: object|null, declinationDeg: number|null}} reading - from the compass service
 * @returns {number|null} whole degrees clockwise from true north; null when a sensor has no value or the camera points
 *   almost straight down or up
 */
export function calculateCameraBearing({ up, magneticField, declinationDeg }) {
  if (magneticField === null || declinationDeg === null) return null;

  const zenith = normalizeVector(up);
  const east = normalizeVector(calculateCrossProduct(magneticField, zenith));
  const north = calculateCrossProduct(zenith, east);

  // The camera looks along the phone's negative z axis.
  const pitchDeg = Math.asin(-zenith.z) * DEGREES_PER_RADIAN;
  const magneticBearingDeg = Math.atan2(-east.z, -north.z) * DEGREES_PER_RADIAN;
  // An uncalibrated magnetometer reports a zero vector, which has no direction.
  if (Number.isNaN(magneticBearingDeg) || Math.abs(pitchDeg) > MAX_PITCH_DEG) return null;

  const bearingDeg = Math.round(magneticBearingDeg + declinationDeg) % 360;
  return (bearingDeg + 360) % 360;
}
