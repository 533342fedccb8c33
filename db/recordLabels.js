import { getRecordsWithAncestors } from './recordQueries.js';
import { getParentId } from './records.js';

const TYPE_LABELS = {
  project: 'Project',
  samplePoint: 'Sample point',
  datasheet: 'Data sheet',
  feature: 'Feature',
  photo: 'Photo',
  mapLayer: 'Map layer',
  conflict: 'Conflict review',
};

/** Returns the records from `id` up to its project. The chain ends early when a parent is not on the phone. */
function listLineage(entriesById, id) {
  if (!entriesById.has(id)) return [];

  const { entity, record } = entriesById.get(id);
  return entity === 'project' ? [record] : [record, ...listLineage(entriesById, getParentId(entity, record))];
}

/**
 * Names records as the user knows them. A record without a name of its own, such as a data sheet, takes its parent's.
 *
 * @param {object} sql
 * @param {string[]} ids
 * @returns {Promise<Map<string, object>>} `{ entity, record, label, typeLabel, projectName, isHidden }` by id, for those
 *   records and their ancestors. `isHidden` is true when the record or an ancestor is deleted.
 */
export async function describeRecords(sql, ids) {
  const entriesById = await getRecordsWithAncestors(sql, ids);
  const descriptions = new Map();

  for (const [id, { entity, record }] of entriesById) {
    const lineage = listLineage(entriesById, id);
    descriptions.set(id, {
      entity,
      record,
      label: lineage.map(({ label, name }) => label ?? name).find(Boolean) ?? TYPE_LABELS[entity],
      typeLabel: TYPE_LABELS[entity],
      projectName: entriesById.get(record.projectId)?.record.name ?? null,
      isHidden: lineage.some(({ deleted }) => deleted),
    });
  }
  return descriptions;
}
