/** Turns a project's records into the rows of the List tab. */
import { FEATURE_KIND_LABELS } from '@sedgeline/domain/features/kinds.js';
import { normalizeLabel, sortByLabel } from '@sedgeline/domain/labels.js';
import { OBSERVATION_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { listResources } from '@sedgeline/domain/resources.js';
import { sortBy } from 'es-toolkit';

// Within a resource, wetland points come before their upland pairs, and points with no result come last.
const OUTCOME_ORDER = { positive: 0, negative: 1, undetermined: 2 };

// "sp7" finds "SP-7".
const normalizeSearchText = (text) => text.toLowerCase().replace(/[-_\s]/g, '');

function listPointTexts({ label, resourceNames, observationType, note, datasheets }) {
  const outcomeLabels = datasheets.map((datasheet) => datasheet.outcome?.label);
  return [label, ...resourceNames, OBSERVATION_TYPE_LABELS[observationType], note, ...outcomeLabels];
}

function listFeatureTexts({ name, resourceName, kind, cowardinClass }) {
  return [name, resourceName, FEATURE_KIND_LABELS[kind], cowardinClass];
}

function filterByQuery(records, query, listTexts) {
  const searchText = normalizeSearchText(query);
  if (searchText === '') return records;

  return records.filter((record) =>
    listTexts(record).some((text) => text && normalizeSearchText(text).includes(searchText)),
  );
}

function filterRecords({ samplePoints, features }, { query, status }) {
  const hasStatus = (samplePoint) => samplePoint.datasheets.some((datasheet) => datasheet.status === status);
  const matchingPoints = filterByQuery(status ? samplePoints.filter(hasStatus) : samplePoints, query, listPointTexts);
  const matchingFeatures = status ? [] : filterByQuery(features, query, listFeatureTexts);

  return {
    samplePoints: sortByLabel(matchingPoints, (samplePoint) => samplePoint.label),
    features: sortByLabel(matchingFeatures, (feature) => feature.name),
  };
}

// A point can be in several groups, so the group is part of the row's id.
function createRows(type, groupId, records) {
  return records.map((record) => ({ id: `${groupId}/${record.id}`, type, record }));
}

function createSection(type, title, records) {
  if (records.length === 0) return [];
  return [{ id: type, type: 'heading', title: `${title} · ${records.length}` }, ...createRows(type, type, records)];
}

function createResourceSection({ name, samplePoints, features }) {
  const id = `resource:${name}`;
  const getOutcomeOrder = ({ datasheets }) => OUTCOME_ORDER[datasheets[0]?.outcome?.tone ?? 'undetermined'];

  return [
    { id, type: 'resource', name },
    ...createRows('feature', id, features),
    ...createRows('samplePoint', id, sortBy(samplePoints, [getOutcomeOrder])),
  ];
}

/**
 * @param {{samplePoints: object[], features: object[]}} records - the points are summaries, with `datasheets`
 * @param {{query: string, status: string|null, isGrouped: boolean}} filter
 * @returns {Array<{id: string, type: 'heading'|'resource'|'samplePoint'|'feature'}>}
 */
export function buildListItems(records, filter) {
  const { samplePoints, features } = filterRecords(records, filter);
  if (!filter.isGrouped) {
    return [
      ...createSection('samplePoint', 'Sample points', samplePoints),
      ...createSection('feature', 'Features', features),
    ];
  }

  const otherPoints = samplePoints.filter((samplePoint) => samplePoint.resourceNames.length === 0);
  const otherFeatures = features.filter((feature) => !feature.resourceName);
  return [
    ...listResources({ samplePoints, features }).flatMap(createResourceSection),
    ...createSection('samplePoint', 'Points with no resource', otherPoints),
    ...createSection('feature', 'Features with no resource', otherFeatures),
  ];
}

/**
 * @param {string[]} labels
 * @returns {Map<string, string>} each label that occurs more than once, keyed by its normalized form
 */
export function findDuplicateLabels(labels) {
  const seenKeys = new Set();
  const duplicateLabels = new Map();

  for (const label of labels) {
    const key = normalizeLabel(label);
    if (seenKeys.has(key)) duplicateLabels.set(key, label);
    seenKeys.add(key);
  }
  return duplicateLabels;
}
