import { assessAccuracy } from './fixRules.js';

/**
 * Builds the fields that say when and where a photo was taken. A fix that is too poor for a sample point is left out,
 * because a photo stores no accuracy and its log would print that position as exact.
 *
 * @param {Date} date - when the shutter was pressed
 * @param {object|null} fix
 * @returns {{takenAt: string, utcOffsetMinutes: number, lat: number|null, lon: number|null}}
 */
export function buildPhotoMetadata(date, fix) {
  const hasUsableFix = fix !== null && assessAccuracy(fix.accuracyM) !== 'rejected';
  return {
    takenAt: date.toISOString(),
    utcOffsetMinutes: -date.getTimezoneOffset(),
    lat: hasUsableFix ? fix.lat : null,
    lon: hasUsableFix ? fix.lon : null,
  };
}
