import { groupBy } from 'es-toolkit';
import { isMember, requireMember } from './projectAccess.js';

/** A page ends with the record that takes its JSON past this size, which bounds memory here and on the phone. */
const MAX_PAGE_BYTES = 8 * 1024 * 1024;

/**
 * Returns one page of changes, ordered by `(changedAt, id)`, tombstones included.
 *
 * @param {object} context
 * @param {object} user - the caller
 * @param {{projectId?: string, since?: string, afterId?: string, limit: number, allowPatches: boolean}} query -
 *   `allowPatches` says that the caller holds every record as it was at `since`
 * @returns {Promise<string>} the JSON of `{ changes, nextCursor, hasMore }`
 */
export function pullChanges({ store }, user, { projectId, since = null, afterId = null, limit, allowPatches }) {
  // An author's phone builds its own copy, whose results another release may have calculated. A whole record corrects it.
  const sendsPatch = ({ patch }) =>
    allowPatches && patch && since && patch.baseChangedAt <= since && !patch.authorIds.includes(user.id);

  return store.runTransaction(async (transaction) => {
    const projectEntries = await lockReadableProjects(transaction, user, projectId);
    const projectIds = projectEntries.map((entry) => entry.record.id);

    const keys = await transaction.listChangeKeys({ projectIds, since, afterId, limit: limit + 1 });
    const pageKeys = takeWithinPageBytes(keys.slice(0, limit));
    const recordKeys = pageKeys.filter((key) => !sendsPatch(key));
    const jsonByEntity = await loadRecordJson(transaction, recordKeys, projectEntries);
    const changes = pageKeys.map((key) => (sendsPatch(key) ? formatPatch(key) : formatRecord(key, jsonByEntity)));

    const lastKey = pageKeys.at(-1);
    const nextCursor = lastKey ? { since: lastKey.changedAt, afterId: lastKey.id } : { since, afterId };
    const hasMore = keys.length > pageKeys.length;
    return `{"changes":[${changes.join()}],"nextCursor":${JSON.stringify(nextCursor)},"hasMore":${hasMore}}`;
  });
}

// The share lock waits for any push in flight, whose rows could otherwise commit behind the returned cursor.
async function lockReadableProjects(transaction, user, projectId) {
  const projectIds = projectId ? [projectId] : await transaction.listProjectIds(user.id);
  const projectEntries = await transaction.lockProjects(projectIds, 'share');
  if (projectId) requireMember(projectEntries[0]?.record, user.id);
  return projectEntries.filter((entry) => isMember(entry.record, user.id));
}

function takeWithinPageBytes(keys) {
  const pageKeys = [];
  let byteCount = 0;
  for (const key of keys) {
    if (byteCount >= MAX_PAGE_BYTES) break;
    pageKeys.push(key);
    byteCount += key.byteCount;
  }
  return pageKeys;
}

async function loadRecordJson(transaction, keys, projectEntries) {
  const projectRows = projectEntries.map(({ record }) => ({ id: record.id, json: JSON.stringify(record) }));
  const jsonByEntity = {};
  for (const [entity, entityKeys] of Object.entries(groupBy(keys, (key) => key.entity))) {
    const ids = entityKeys.map((key) => key.id);
    const rows = entity === 'project' ? projectRows : await transaction.listRecordJson(entity, ids);
    jsonByEntity[entity] = new Map(rows.map(({ id, json }) => [id, json]));
  }
  return jsonByEntity;
}

function formatRecord({ entity, id }, jsonByEntity) {
  return `{"entity":"${entity}","record":${jsonByEntity[entity].get(id)}}`;
}

function formatPatch({ entity, id, patch: { baseChangedAt, changes } }) {
  return JSON.stringify({ entity, patch: { id, baseChangedAt, changes } });
}
