/** Formats the fields of a datasheet or a feature as user-facing text, for the conflict review. */
import { sortBy } from 'es-toolkit';
import { FEATURE_KIND_LABELS } from '../features/kinds.js';
import { formatMeasurement, measureFeature } from '../features/measureFeature.js';
import { describeAnswer } from '../forms/describeAnswer.js';
import { findFieldOwner } from '../forms/fields.js';
import { formatYesNo } from '../forms/formatValues.js';
import { getTemplate } from '../forms/registry.js';
import { formatCount, joinDetails } from '../text.js';
import { getAnswerFieldId } from './changes.js';
import { DATASHEET_STATUS_LABELS } from './displayNames.js';

function formatShape(shape) {
  return joinDetails([
    formatMeasurement(measureFeature(shape)),
    formatCount(shape.coordinates.length, 'point'),
    shape.inclusions.length > 0 && formatCount(shape.inclusions.length, 'inclusion'),
  ]);
}

// `geometry` stands for all of a feature's atomic fields.
const RECORD_FIELDS = {
  datasheet: {
    templateVersion: { label: 'Form', format: (version) => getTemplate(version)?.shortTitle ?? version },
    status: { label: 'Status', format: (status) => DATASHEET_STATUS_LABELS[status] },
    deleted: { label: 'Deleted', format: formatYesNo },
  },
  feature: {
    name: { label: 'Name' },
    kind: { label: 'Type', format: (kind) => FEATURE_KIND_LABELS[kind] },
    geometry: { label: 'Shape', format: formatShape },
    continuesOffSite: { label: 'Continues off site', format: formatYesNo },
    samplePointId: { label: 'Linked sample point', format: (id, pointLabels) => pointLabels[id] ?? 'A deleted point' },
    resourceName: { label: 'Resource' },
    cowardinClass: { label: 'Cowardin class' },
    hgmClass: { label: 'HGM class' },
    watersType: { label: 'Waters type' },
    localWaterway: { label: 'Local waterway' },
    deleted: { label: 'Deleted', format: formatYesNo },
  },
};

/**
 * @param {{entity: string, record: object, pointLabels: object}} context - `pointLabels` is keyed by sample point id
 * @param {string} key - a field path, or `geometry`
 * @param {*} value
 * @returns {{label: string, text: string}}
 */
export function describeField({ entity, record, pointLabels }, key, value) {
  const fieldId = getAnswerFieldId(key);
  if (fieldId !== null) return describeAnswer(getTemplate(record.templateVersion), fieldId, value);

  const { label = key, format = String } = RECORD_FIELDS[entity][key] ?? {};
  return { label, text: value === null ? 'Blank' : format(value, pointLabels) };
}

function describeAnswers({ templateVersion, answers }) {
  const template = getTemplate(templateVersion);
  const getFieldIndex = ([fieldId]) => (template && findFieldOwner(template, fieldId)?.fieldIndex) ?? Infinity;

  return sortBy(Object.entries(answers), [getFieldIndex, ([, value]) => value?.sortIndex ?? 0]).map(
    ([fieldId, value]) => ({ key: fieldId, ...describeAnswer(template, fieldId, value) }),
  );
}

/**
 * @param {{entity: string, record: object, pointLabels: object}} context
 * @returns {Array<{key: string, label: string, text: string}>} the whole record; a sheet's answers are in form order
 */
export function describeAllFields(context) {
  const { entity, record } = context;
  const values = { ...record, geometry: record };
  const recordFields = Object.keys(RECORD_FIELDS[entity]).map((key) => ({
    key: `${entity}.${key}`,
    ...describeField(context, key, values[key]),
  }));

  return record.answers ? [...recordFields, ...describeAnswers(record)] : recordFields;
}
