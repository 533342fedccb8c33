import { sortBy } from 'es-toolkit';
import { FEATURE_KIND_LABELS } from '../features/kinds.js';
import { getLabelSortKey } from '../labels.js';
import { FORM_TYPE_LABELS, OBSERVATION_TYPE_LABELS } from '../records/displayNames.js';
import { joinDetails } from '../text.js';
import { listCaptionPresets } from './captions.js';

function describeParent(record, name, typeLabel) {
  const title = joinDetails([name, typeLabel]);
  return { title, sortKey: getLabelSortKey(title), captionPresets: listCaptionPresets(record) };
}

/**
 * @param {object} store - the record store
 * @param {string} parentId - of a data sheet, a feature or an observation point
 * @returns {Promise<{title: string, sortKey: string, captionPresets: string[]}|null>} null when there is no such record
 */
export async function readPhotoParent(store, parentId) {
  const datasheet = await store.getRecord('datasheet', parentId);
  const point = await store.getRecord('samplePoint', datasheet?.samplePointId ?? parentId);
  if (datasheet) return describeParent(datasheet, point?.label, FORM_TYPE_LABELS[datasheet.formType]);
  if (point) return describeParent(point, point.label, OBSERVATION_TYPE_LABELS[point.observationType]);

  const feature = await store.getRecord('feature', parentId);
  return feature && describeParent(feature, feature.name, FEATURE_KIND_LABELS[feature.kind]);
}

/**
 * @param {object} store - the record store
 * @param {{projectId: string, parentId?: string}} filter
 * @returns {Promise<object[]>} the photos, each with its `parent` from readPhotoParent, by parent and then by time
 */
export async function listPhotosWithParents(store, filter) {
  const parentsById = new Map();
  const photos = [];
  for (const photo of await store.listRecords('photo', filter)) {
    const { parentId } = photo;
    if (!parentsById.has(parentId)) parentsById.set(parentId, await readPhotoParent(store, parentId));

    // During a pull, a photo can arrive a page before its parent.
    const parent = parentsById.get(parentId);
    if (parent) photos.push({ ...photo, parent });
  }
  return sortBy(photos, [(photo) => photo.parent.sortKey, 'parentId', 'takenAt']);
}
