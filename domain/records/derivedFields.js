import { measureFeature } from '../features/measureFeature.js';
import { getTemplate } from '../forms/registry.js';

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
  if (entity === 'feature') return measureFeature(record);
  if (entity !== 'datasheet') return {};

  const template = getTemplate(record.templateVersion);
  return { results: template ? template.calculateResults(record.answers) : {} };
}
