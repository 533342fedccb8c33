import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/**
 * @param {number} count
 * @param {string} singular
 * @param {string} [plural]
 * @returns {string} such as "1 site" or "14 sites"
 */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/**
 * @param {Array<string|false|null|undefined>} parts - falsy parts are left out
 * @returns {string} such as "County Highway Dept. · NCNE · MA"
 */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/**
 * @param {string} timestamp - ISO 8601
 * @returns {string} in the local time zone, such as "yesterday, 6:12 PM" or "May 2, 9:05 AM"
 */
export function formatTimestamp(timestamp) {
  const time = format(timestamp, 'h:mm a');
  if (isToday(timestamp)) return `today, ${time}`;
  if (isYesterday(timestamp)) return `yesterday, ${time}`;
  return isThisYear(timestamp) ? `${format(timestamp, 'MMM d')}, ${time}` : format(timestamp, 'MMM d, yyyy');
}
