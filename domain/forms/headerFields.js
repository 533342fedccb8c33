import { keyBy } from 'es-toolkit';
import { groupFields } from './fieldBuilders.js';
import { createSiteSection } from './regional/siteSection.js';

/**
 * Takes header fields from the Corps sheet, so that an answer means the same on every form and can be copied.
 *
 * @param {string} group - the title of the card that holds the fields
 * @param {Array<string|object>} entries - a field id, or `{ id, ...keys }` to change or add keys
 * @param {string} [region] - the Corps region whose land resource regions are offered first
 * @returns {object[]} fields
 */
export function createHeaderFields(group, entries, region) {
  const corpsFields = keyBy(createSiteSection({ region, hasSamplingTime: true }).fields, (field) => field.id);
  const fields = entries.map((entry) =>
    typeof entry === 'string' ? corpsFields[entry] : { ...corpsFields[entry.id], ...entry },
  );
  return groupFields(group, fields);
}
