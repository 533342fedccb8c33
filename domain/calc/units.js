/** Conversions from the stored metric values to the US units that users read. The foot is the international foot. */

const METERS_PER_FOOT = 0.3048;
export const FEET_PER_MILE = 5280;
export const SQUARE_FEET_PER_ACRE = 43_560;
export const SQUARE_METERS_PER_ACRE = 4046.8564224;

// Three decimals keep 0.096 and 0.104 acre on their own sides of the 0.10 acre permit threshold.
const ACRE_DECIMAL_COUNT = 3;
const SMALLEST_SHOWN_ACRES = 10 ** -ACRE_DECIMAL_COUNT;

const acreFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: ACRE_DECIMAL_COUNT,
  maximumFractionDigits: ACRE_DECIMAL_COUNT,
});
const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const mileFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Converts `lengthM` from meters to feet. */
export function convertMetersToFeet(lengthM) {
  return lengthM / METERS_PER_FOOT;
}

/** Converts `lengthFt` from feet to meters. */
export function convertFeetToMeters(lengthFt) {
  return lengthFt * METERS_PER_FOOT;
}

/** Converts `areaM2` from square meters to acres. */
export function convertSquareMetersToAcres(areaM2) {
  return areaM2 / SQUARE_METERS_PER_ACRE;
}

/** Converts `areaM2` from square meters to square feet. */
function convertSquareMetersToSquareFeet(areaM2) {
  return areaM2 / METERS_PER_FOOT ** 2;
}

/**
 * @param {number} areaM2 - square meters
 * @returns {string} such as "0.304 ac"; a positive area never reads as zero
 */
export function formatAcres(areaM2) {
  const acres = convertSquareMetersToAcres(areaM2);
  if (acres > 0 && acres < SMALLEST_SHOWN_ACRES / 2) return `<${SMALLEST_SHOWN_ACRES} ac`;
  return `${acreFormat.format(acres)} ac`;
}

/** Formats `areaM2` (square meters) as whole square feet, such as "13,242 sq ft". */
export function formatSquareFeet(areaM2) {
  return `${integerFormat.format(convertSquareMetersToSquareFeet(areaM2))} sq ft`;
}

/** Formats `lengthM` (meters) as whole feet, such as "1,420 ft". */
export function formatFeet(lengthM) {
  return `${integerFormat.format(convertMetersToFeet(lengthM))} ft`;
}

/** Formats `distanceM` (meters) in feet below one mile and in miles from there, such as "420 ft" or "2.5 mi". */
export function formatDistance(distanceM) {
  const miles = convertMetersToFeet(distanceM) / FEET_PER_MILE;
  return miles < 1 ? formatFeet(distanceM) : `${mileFormat.format(miles)} mi`;
}
