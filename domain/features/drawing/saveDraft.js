import { pick } from 'es-toolkit';
import { ENTITIES } from '../../records/entities.js';
import { convertDraftToFeature, serializeShape } from './draft.js';

/**
 * Creates the feature of `draft`, or writes only the shape of the feature that it edits. A feature that was deleted
 * during the edit is restored, because the saved shape would otherwise be hidden with it.
 *
 * @param {object} store - the record store
 * @param {object} draft - with a valid geometry
 * @param {{projectId: string, featureId?: string}} target
 * @returns {Promise<object>} the feature
 */
export async function saveDraft(store, draft, { projectId, featureId }) {
  const fields = convertDraftToFeature(draft);
  if (!featureId) return store.createRecord('feature', { projectId, ...fields });

  // A sync may have brought a teammate's shape during the edit. The earlier version makes the server keep both.
  const currentFeature = await store.getRecord('feature', featureId);
  const hasConcurrentEdit = serializeShape(currentFeature) !== draft.base.shapeJson;
  const options = hasConcurrentEdit ? { baseVersion: draft.base.version } : {};
  const changes = { ...pick(fields, ENTITIES.feature.atomicFields), deleted: false };
  return store.updateRecord('feature', featureId, changes, options);
}
