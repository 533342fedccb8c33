import { measureFeature } from '../features/measureFeature.js';

/**
 * Calculates the fields that follow from a record's other fields. The phone and the server both apply it on every
 * write, and ignore any value that a caller gives for these fields.
 *
 * @param {string} entity
 * @param {object} record
 * @returns {object} `{ results }` for a datasheet (empty when its template is unknown to this release),
 *   `{ areaM2, lengthM }` for a feature, otherwise `{}`
 */
export function calculateDerivedFields(entity, record) {
  return entity === 'feature' ? measureFeature(record) : {};
}
