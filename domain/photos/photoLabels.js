import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;
const TIME_PATTERN = 'MMM d, yyyy, h:mm a';

/**
 * @param {number} bearingDeg - clockwise from true north
 * @returns {string} such as "NE 47°"
 */
export function formatBearing(bearingDeg) {
  const compassPoint = COMPASS_POINTS[Math.round(bearingDeg / DEGREES_PER_POINT) % COMPASS_POINTS.length];
  return `${compassPoint} ${Math.round(bearingDeg) % 360}°`;
}

/**
 * @param {{takenAt: string, utcOffsetMinutes: number|null}} photo
 * @returns {string} the time on the photographer's clock, or in this phone's time zone when the offset is unknown
 */
export function formatTakenAt({ takenAt, utcOffsetMinutes }) {
  if (utcOffsetMinutes === null) return format(takenAt, TIME_PATTERN);

  // Without its "Z", the shifted time parses as a local time and so prints unchanged.
  const clockTime = addMinutes(takenAt, utcOffsetMinutes).toISOString().replace('Z', '');
  return format(parseISO(clockTime), TIME_PATTERN);
}
