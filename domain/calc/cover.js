/** Plant cover is calculated in integer thousandths of a percent, so that sums and threshold comparisons are exact. */

const COVER_UNITS_PER_PERCENT = 1000;

/** Converts `coverPercent` to integer thousandths of a percent. */
export function convertPercentToCover(coverPercent) {
  return Math.round(coverPercent * COVER_UNITS_PER_PERCENT);
}

/** Converts `cover` from thousandths of a percent to percent. */
export function convertCoverToPercent(cover) {
  return cover / COVER_UNITS_PER_PERCENT;
}
