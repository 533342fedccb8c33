/** Each function lists the items of one Finding (see findings.js). */
import { formatAcres } from '@sedgeline/domain/calc/units.js';
import { normalizeLabel } from '@sedgeline/domain/labels.js';
import { formatCount } from '@sedgeline/domain/text.js';
import { groupBy } from 'es-toolkit';
import { countDatums } from '../gis/datums.js';
import { listVertices } from '../gis/featureGeometry.js';

const createPointItem = ({ id, label }, detail) => ({ label, detail, link: { entity: 'samplePoint', id } });
const createFeatureItem = ({ id, name }, detail) => ({ label: name, detail, link: { entity: 'feature', id } });

/**
 * @param {{title: string, datasheet: object}} sheet - an entry of listSheets
 * @param {string} detail - user-facing
 * @param {string} [fieldId] - the field that the link opens
 * @returns {object} an item
 */
export function createSheetItem({ title, datasheet }, detail, fieldId) {
  return { label: title, detail, link: { entity: 'datasheet', id: datasheet.id, fieldId } };
}

/** Returns the item of a numbered `photo`, which links to the record that it belongs to. */
export function createPhotoItem({ number, parent, parentEntity }) {
  return { label: `Photo ${number}`, detail: parent.title, link: { entity: parentEntity, id: parent.id } };
}

/** Lists the drafts among `sheets`, each linked to its first field with an error. */
export function listDraftItems(sheets) {
  const drafts = sheets.filter(({ datasheet }) => datasheet.status === 'draft');
  return drafts.map((sheet) => {
    const { errors } = sheet.datasheet.review;
    if (errors.length === 0) return createSheetItem(sheet, 'Not marked complete');
    return createSheetItem(sheet, `${formatCount(errors.length, 'entry', 'entries')} to finish`, errors[0].fieldId);
  });
}

/** Lists the warnings of `sheets` that `isIncluded(warning)` accepts. */
export function listWarningItems(sheets, isIncluded) {
  return sheets.flatMap((sheet) => {
    const warnings = sheet.datasheet.review.warnings.filter(isIncluded);
    return warnings.map(({ message, fieldId }) => createSheetItem(sheet, message, fieldId));
  });
}

function listDuplicates(records, getLabel) {
  // The prefix keeps a label such as "constructor" from matching a key of Object.prototype.
  const groups = Object.values(groupBy(records, (record) => `label:${normalizeLabel(getLabel(record))}`));
  return groups.filter((group) => group.length > 1).flat();
}

/** Lists the `points` that share a label and the `features` that share a name. */
export function listDuplicateItems({ points, features }) {
  const duplicatePoints = listDuplicates(points, (point) => point.label);
  const duplicateFeatures = listDuplicates(features, (feature) => feature.name);
  return [
    ...duplicatePoints.map((point) => createPointItem(point, 'Another sample point has this label')),
    ...duplicateFeatures.map((feature) => createFeatureItem(feature, 'Another feature has this name')),
  ];
}

/** Lists the `points` and `features` that have a position in a datum other than `declaredDatum`. */
export function listDatumItems({ points, features }, declaredDatum) {
  function describeOtherDatums(positions) {
    const datums = countDatums(positions).map(({ datum }) => datum);
    return datums.filter((datum) => datum !== declaredDatum).join(', ');
  }

  const items = [
    ...points.map((point) => createPointItem(point, describeOtherDatums([point]))),
    ...features.map((feature) => createFeatureItem(feature, describeOtherDatums(listVertices(feature)))),
  ];
  return items.filter((item) => item.detail !== '');
}

/** Lists the `features` whose linked point is gone, and the wetland boundaries that none of `points` documents. */
export function listUnlinkedFeatureItems({ points, features }) {
  const sampledResources = new Set(points.flatMap((point) => point.resourceNames).map(normalizeLabel));

  return features.flatMap((feature) => {
    if (feature.linkedPoint) return [];
    if (feature.samplePointId) return createFeatureItem(feature, 'Its sample point was deleted or has not synced');

    const isSampled = sampledResources.has(normalizeLabel(feature.resourceName || feature.name));
    if (isSampled || feature.kind !== 'wetland_boundary') return [];
    return createFeatureItem(feature, 'No sample point is linked to this boundary');
  });
}

/** Returns the item of two `features` that share `areaM2` square meters. */
export function createOverlapItem({ features: [first, second], areaM2 }) {
  return createFeatureItem(first, `Shares ${formatAcres(areaM2)} with ${second.name}`);
}

/** Lists the study area of `project`, when one is set and could not be loaded. */
export function listStudyAreaItems({ project, isStudyAreaMissing }) {
  if (!isStudyAreaMissing) return [];
  return [{ label: 'Study area', detail: 'Sync to get it', link: { entity: 'mapLayer', id: project.studyAreaId } }];
}
