/** Writes the NMEA sentences that the fake receiver and the tests send. */
import { calculateChecksum } from '../../location/nmea/framer.js';

const QUALITY_CODES = { none: 0, autonomous: 1, dgps: 2, rtk_fixed: 4, rtk_float: 5 };
const MINUTE_DECIMALS = 7;

/** Returns `hhmmss.sss`. */
function formatUtcTime(timeMs) {
  const [, isoTime] = new Date(timeMs).toISOString().split('T');
  return isoTime.replace(/[:Z]/g, '');
}

/** Returns degrees and decimal minutes, then the hemisphere, such as `4239.1560000,N`. */
function formatAngle(degrees, degreeDigitCount, [positiveHemisphere, negativeHemisphere]) {
  const totalMinutes = Number((Math.abs(degrees) * 60).toFixed(MINUTE_DECIMALS));
  const wholeDegrees = String(Math.floor(totalMinutes / 60)).padStart(degreeDigitCount, '0');
  const minutes = (totalMinutes % 60).toFixed(MINUTE_DECIMALS).padStart('00.'.length + MINUTE_DECIMALS, '0');
  return `${wholeDegrees}${minutes},${degrees < 0 ? negativeHemisphere : positiveHemisphere}`;
}

/**
 * @param {string[]} bodies - the characters between `$` and `*` of each sentence
 * @returns {Uint8Array} the sentences with their checksums and line endings
 */
export function encodeSentences(bodies) {
  const text = bodies.map((body) => `$${body}*${calculateChecksum(body)}\r\n`).join('');
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/**
 * @param {object} epoch - `timeMs`, `lat`, `lon`, `fixQuality`, `satellites` and `accuracyM`
 * @returns {string[]} sentence bodies: a GGA, and a GST unless `accuracyM` is null
 */
export function buildEpochSentences({ timeMs, lat, lon, fixQuality, satellites, accuracyM }) {
  const time = formatUtcTime(timeMs);
  const position = `${formatAngle(lat, 2, 'NS')},${formatAngle(lon, 3, 'EW')}`;
  const gga = `GNGGA,${time},${position},${QUALITY_CODES[fixQuality]},${satellites},0.8,98.4,M,-31.6,M,,`;
  if (accuracyM === null) return [gga];

  const sigmaM = (accuracyM / Math.SQRT2).toFixed(4);
  return [gga, `GNGST,${time},1.0,,,,${sigmaM},${sigmaM},${accuracyM}`];
}
