import { keyBy, noop, sortBy, sumBy } from 'es-toolkit';
import { getPullCursors, savePullCursor } from '../db/pullCursors.js';
import { listChildIds } from '../db/records.js';
import { ApiError } from './ApiError.js';
import { isOneLargeItem, takeNextBatch } from './pushBatches.js';
import { sendItems } from './pushRequests.js';
import { savePushResults } from './pushResults.js';

/** A reply lists a project when the phone can reproduce all that the push changed, so the pull can start after it. */
async function advancePullCursors(sql, replyCursors) {
  const cursors = await getPullCursors(sql);
  const commitOrder = [({ nextCursor }) => nextCursor.since];
  for (const { projectId, previousChangedAt, nextCursor } of sortBy(replyCursors, commitOrder)) {
    const { since = null, hasMore = false } = cursors.get(projectId) ?? {};
    if (since !== previousChangedAt || hasMore) continue;

    cursors.set(projectId, nextCursor);
    await savePullCursor(sql, projectId, { ...nextCursor, hasMore: false });
  }
}

async function saveReply(context, pushState, items, { results, cursors = [], projectList }) {
  const resultsById = keyBy(results, (result) => result.id);
  const answeredItems = items.map((item) => ({ item, result: resultsById[item.id] }));
  if (answeredItems.some(({ result }) => !result)) throw new ApiError('foreignReply');

  const changedAtByProject = Object.fromEntries(
    cursors.map(({ projectId, nextCursor }) => [projectId, nextCursor.since]),
  );
  await context.database.write(async (sql) => {
    await savePushResults(sql, context, answeredItems, changedAtByProject);
    // A reply that overtook this one has a cursor that applies only now.
    await advancePullCursors(sql, [...pushState.savedCursors, ...cursors]);
  });
  pushState.savedCursors.push(...cursors);
  pushState.completedCount += items.length;
  pushState.projectList = projectList;
}

async function pushBatch(context, pushState, { items, windowByteCount, pendingCount, isLast }) {
  const { database, pushLimit, reportProgress } = context;
  const { completedCount, deferredRecordIds } = pushState;
  reportProgress({ phase: 'push', completedCount, totalCount: completedCount + pendingCount });

  const sendBatch = () => sendItems(context, items, { deferredRecordIds, includeProjectList: isLast });
  // A deferred record's item goes without its changes.
  const countSentBytes = () => sumBy(items, (item) => (deferredRecordIds.includes(item.entityId) ? 0 : item.byteCount));
  const reply = await pushLimit.measureRequest(windowByteCount, sendBatch, countSentBytes);
  if (reply) {
    await saveReply(context, pushState, items, reply);
  } else if (isOneLargeItem(items)) {
    const [{ entityId }] = items;
    deferredRecordIds.push(entityId, ...(await database.read((sql) => listChildIds(sql, entityId))));
  }
}

/**
 * Sends the queue, parents before children, with as many requests in flight as `context.pushLimit` allows. It resolves
 * only when every sent item has its result, and rejects only when no request is in flight.
 *
 * When one item is too large for the link, its record and that record's children are deferred to the next sync.
 *
 * @param {object} context - one sync run's context, from the sync engine
 * @returns {Promise<{deferredRecordIds: string[], projectList?: object}>} `projectList` is the body of `GET /projects`,
 *   when the last reply carried it
 */
export async function pushQueue(context) {
  const deferredRecordIds = [];
  const pushState = { deferredRecordIds, savedCursors: [], completedCount: 0, projectList: undefined };
  const tasksByBatch = new Map();

  try {
    for (;;) {
      const batch = await takeNextBatch(context, { activeBatches: [...tasksByBatch.keys()], deferredRecordIds });
      if (batch) {
        const task = pushBatch(context, pushState, batch).then(() => batch);
        // The task can fail before Promise.race observes it.
        task.catch(noop);
        tasksByBatch.set(batch, task);
      } else if (tasksByBatch.size > 0) {
        tasksByBatch.delete(await Promise.race(tasksByBatch.values()));
      } else {
        return { deferredRecordIds, projectList: pushState.projectList };
      }
    }
  } finally {
    await Promise.allSettled(tasksByBatch.values());
  }
}
