import { groupBy } from 'es-toolkit';
import { isMember, requireMember } from './projectAccess.js';

/** A page ends with the record that takes its JSON past this size, which bounds memory here and on the phone. */
const MAX_PAGE_BYTES = 8 * 1024 * 1024;

/**
 * Returns one page of changes, ordered by `(changedAt, id)`, tombstones included.
 *
 * @param {object} context
 * @param {object} user - the caller
 * @param {{projectId?: string, since?: string, afterId?: string, limit: number}} query
 * @returns {Promise<{changes: object[], nextCursor: object, hasMore: boolean}>}
 */
export function pullChanges({ store }, user, { projectId, since = null, afterId = null, limit }) {
  return store.runTransaction(async (transaction) => {
    const projectEntries = await lockReadableProjects(transaction, user, projectId);
    const projectIds = projectEntries.map((entry) => entry.record.id);

    const keys = await transaction.listChangeKeys({ projectIds, since, afterId, limit: limit + 1 });
    const pageKeys = takeWithinPageBytes(keys.slice(0, limit));
    const lastKey = pageKeys.at(-1);
    return {
      changes: await loadChanges(transaction, pageKeys, projectEntries),
      nextCursor: lastKey ? { since: lastKey.changedAt, afterId: lastKey.id } : { since, afterId },
      hasMore: keys.length > pageKeys.length,
    };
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

async function loadChanges(transaction, keys, projectEntries) {
  const recordsByEntity = {};
  for (const [entity, entityKeys] of Object.entries(groupBy(keys, (key) => key.entity))) {
    const ids = entityKeys.map((key) => key.id);
    const entries = entity === 'project' ? projectEntries : await transaction.listEntries(entity, ids);
    recordsByEntity[entity] = new Map(entries.map(({ record }) => [record.id, record]));
  }
  return keys.map(({ entity, id }) => ({ entity, record: recordsByEntity[entity].get(id) }));
}
