/** Downloads pages of a project's changes. Each function takes one sync run's context, from the sync engine. */
import { applyChanges } from '@sedgeline/domain/records/changes.js';
import { compact } from 'es-toolkit';
import { getServerCopies } from '../db/records.js';

const countChanges = (page) => page.changes.length;

/** Resolves to the page after a cursor. After a timeout it asks for a smaller one. */
export async function fetchPage({ api, pullLimit }, projectId, { since, afterId, allowPatches } = {}) {
  for (;;) {
    const query = { projectId, since, afterId, allowPatches, limit: pullLimit.getSize() };
    const page = await pullLimit.measureRequest(query.limit, () => api.pullChanges(query), countChanges);
    if (page) return page;
  }
}

/**
 * Like fetchPage, for the stored `cursor`. When the last pull was complete, the server may send a patch in place of an
 * edited record. The result has whole records either way.
 */
export async function fetchFirstPage(context, projectId, cursor) {
  if (!cursor || cursor.hasMore) return fetchPage(context, projectId, cursor);

  const page = await fetchPage(context, projectId, { ...cursor, allowPatches: true });
  const patches = compact(page.changes.map((change) => change.patch));
  const patchedIds = patches.map((patch) => patch.id);
  const serverCopies = await context.database.read((sql) => getServerCopies(sql, patchedIds));
  const hasBaseRecord = (patch) => serverCopies.get(patch.id)?.changedAt === patch.baseChangedAt;
  if (!patches.every(hasBaseRecord)) return fetchPage(context, projectId, cursor);

  const changes = page.changes.map(({ entity, record, patch }) => {
    return { entity, record: record ?? applyChanges(serverCopies.get(patch.id), patch.changes) };
  });
  return { ...page, changes };
}
