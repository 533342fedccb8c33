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

const describeDatasheet = (sheet, point) => describeParent(sheet, point.label, FORM_TYPE_LABELS[sheet.formType]);
const describePoint = (point) => describeParent(point, point.label, OBSERVATION_TYPE_LABELS[point.observationType]);
const describeFeature = (feature) => describeParent(feature, feature.name, FEATURE_KIND_LABELS[feature.kind]);

/**
 * @param {object} store - the record store
 * @param {string} parentId - of a data sheet, a feature or an observation point
 * @returns {Promise<{title: string, sortKey: string, captionPresets: string[]}|null>} null when there is no such record
 */
export async function readPhotoParent(store, parentId) {
  const datasheet = await store.getRecord('datasheet', parentId);
  const point = await store.getRecord('samplePoint', datasheet?.samplePointId ?? parentId);
  if (datasheet) return point && describeDatasheet(datasheet, point);
  if (point) return describePoint(point);

  const feature = await store.getRecord('feature', parentId);
  return feature && describeFeature(feature);
}

// Two list queries, where reading each parent by its id would take two for every sheet.
async function readProjectParents(store, projectId) {
  const parentsById = new Map();
  for (const point of await store.listSamplePointSummaries(projectId)) {
    parentsById.set(point.id, describePoint(point));
    for (const datasheet of point.datasheets) parentsById.set(datasheet.id, describeDatasheet(datasheet, point));
  }
  for (const feature of await store.listRecords('feature', { projectId })) {
    parentsById.set(feature.id, describeFeature(feature));
  }
  return parentsById;
}

/**
 * @param {object} store - the record store
 * @param {{projectId: string, parentId?: string}} filter
 * @returns {Promise<object[]>} the photos, each with a `parent` as from readPhotoParent, by parent and then by time
 */
export async function listPhotosWithParents(store, filter) {
  const { projectId, parentId } = filter;
  const records = await store.listRecords('photo', filter);
  const parentsById = parentId
    ? new Map([[parentId, await readPhotoParent(store, parentId)]])
    : await readProjectParents(store, projectId);

  const photos = records
    .map((photo) => ({ ...photo, parent: parentsById.get(photo.parentId) }))
    // During a pull, a photo can arrive a page before its parent.
    .filter((photo) => photo.parent);
  return sortBy(photos, [(photo) => photo.parent.sortKey, 'parentId', 'takenAt']);
}
