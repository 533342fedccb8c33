import { keyBy, sortBy } from 'es-toolkit';
import { FEATURE_KIND_LABELS } from '../features/kinds.js';
import { getLabelSortKey } from '../labels.js';
import { FORM_TYPE_LABELS, OBSERVATION_TYPE_LABELS } from '../records/displayNames.js';
import { joinDetails } from '../text.js';
import { listCaptionPresets } from './captions.js';

function describeParent(record, name, typeLabel) {
  const title = joinDetails([name, typeLabel]);
  return { id: record.id, title, sortKey: getLabelSortKey(title), captionPresets: listCaptionPresets(record) };
}

/**
 * @param {object[]} samplePoints - each with the summaries of its `datasheets`
 * @param {object[]} features
 * @returns {object} `{ id, title, sortKey, captionPresets }` by id, for every record that can have photos
 */
export function indexPhotoParents(samplePoints, features) {
  const pointParents = samplePoints.flatMap((point) => [
    describeParent(point, point.label, OBSERVATION_TYPE_LABELS[point.observationType]),
    ...point.datasheets.map((sheet) => describeParent(sheet, point.label, FORM_TYPE_LABELS[sheet.formType])),
  ]);
  const featureParents = features.map((feature) =>
    describeParent(feature, feature.name, FEATURE_KIND_LABELS[feature.kind]),
  );
  return keyBy([...pointParents, ...featureParents], (parent) => parent.id);
}

/**
 * @param {object[]} photos
 * @param {object} parentsById - from indexPhotoParents
 * @returns {object[]} the photos whose parent is in `parentsById`, each with that `parent`, by parent and then by time
 */
export function attachPhotoParents(photos, parentsById) {
  const photosWithParents = photos
    .map((photo) => ({ ...photo, parent: parentsById[photo.parentId] }))
    .filter((photo) => photo.parent);
  return sortBy(photosWithParents, [(photo) => photo.parent.sortKey, 'parentId', 'takenAt']);
}
