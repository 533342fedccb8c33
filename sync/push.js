import { ENTITY_NAMES } from '@sedgeline/domain/records/entities.js';
import { MAX_PUSH_ITEM_COUNT } from '@sedgeline/domain/records/limits.js';
import { chunk, keyBy, pick, sumBy, without } from 'es-toolkit';
import { getPullCursors, savePullCursor } from '../db/pullCursors.js';
import { countPendingItems, getItems, listSendableHeaders, markItemsSent, MEMBER_ENTITY } from '../db/queue.js';
import { listChildIds } from '../db/records.js';
import { ApiError } from './ApiError.js';
import { ACCEPTED_STATUS, savePushResults } from './pushResults.js';

const REFUSED_STATUS = 422;
// A smaller item compresses to a few seconds of any working link, so its timeout is not due to its size.
const MIN_LARGE_ITEM_BYTES = 64 * 1024;
const SEND_ORDER = ['project', MEMBER_ENTITY, ...without(ENTITY_NAMES, 'project')];
const HEADER_FIELDS = ['id', 'entity', 'entityId', 'projectId', 'op', 'baseVersion', 'updatedAt'];

/** Project creation and member changes go out through their own endpoints, one at a time. */
const hasDedicatedEndpoint = (item) =>
  item.entity === MEMBER_ENTITY || (item.entity === 'project' && item.baseVersion === 0);

/** Returns the ids of the leading items that fit in one request: at least one, whatever its size. */
function selectBatchIds(headers, maxByteCount) {
  const dedicatedHeader = headers.find(hasDedicatedEndpoint);
  if (dedicatedHeader) return [dedicatedHeader.id];

  const itemIds = [];
  let byteCount = 0;
  for (const header of headers) {
    byteCount += header.byteCount;
    if (byteCount > maxByteCount && itemIds.length > 0) break;
    itemIds.push(header.id);
  }
  return itemIds;
}

async function takeNextBatch(sql, maxByteCount, deferredRecordIds) {
  const query = { entityOrder: SEND_ORDER, deferredRecordIds, maxItemCount: MAX_PUSH_ITEM_COUNT };
  const itemIds = selectBatchIds(await listSendableHeaders(sql, query), maxByteCount);
  if (itemIds.length === 0) return null;

  await markItemsSent(sql, itemIds);
  const itemsById = keyBy(await getItems(sql, itemIds), (item) => item.id);
  return { items: itemIds.map((id) => itemsById[id]), pendingCount: await countPendingItems(sql) };
}

/** Sends one item to its own endpoint, and resolves to a reply in the shape of a push reply. */
async function sendToDedicatedEndpoint(api, { id, entity, op, projectId, changes }) {
  if (entity === 'project') {
    const { project } = await api.createProject({ id: projectId, ...changes });
    // A project holds no records at its creation, so its first pull can start there.
    const nextCursor = { since: project.createdAt, afterId: project.id };
    return {
      results: [{ id, statusCode: ACCEPTED_STATUS, version: project.version, record: project }],
      cursors: [{ projectId: project.id, previousChangedAt: null, nextCursor }],
    };
  }
  const changeMember = op === 'delete' ? api.removeMember : api.addMember;
  const { project } = await changeMember({ projectId, email: changes.email, itemId: id });
  return { results: [{ id, statusCode: ACCEPTED_STATUS, version: project.version, project }] };
}

/** An item of a deferred record goes as a withdrawal, which gets it a result without carrying its changes. */
function toWireItem(item, deferredRecordIds) {
  if (deferredRecordIds.includes(item.entityId)) return { ...pick(item, HEADER_FIELDS), op: 'withdraw' };
  return pick(item, [...HEADER_FIELDS, 'changes', 'fieldUpdatedAt']);
}

/** When the server refuses a whole request, its halves are sent apart, so that one bad item never blocks another. */
async function sendItems(context, items, { deferredRecordIds, includeProjectList }) {
  const { api, deviceId, getNow } = context;
  try {
    if (hasDedicatedEndpoint(items[0])) return await sendToDedicatedEndpoint(api, items[0]);

    const wireItems = items.map((item) => toWireItem(item, deferredRecordIds));
    const sentAt = getNow().toISOString();
    return await api.pushItems({ deviceId, sentAt, items: wireItems, includeCursors: true, includeProjectList });
  } catch (error) {
    if (!error.isRefusal) throw error;
    if (items.length === 1) {
      return { results: [{ id: items[0].id, statusCode: REFUSED_STATUS, error: { message: error.userMessage } }] };
    }
  }

  const results = [];
  for (const half of chunk(items, Math.ceil(items.length / 2))) {
    results.push(...(await sendItems(context, half, { deferredRecordIds })).results);
  }
  return { results };
}

/** The reply lists a project when the phone can reproduce all that the push changed, so the pull can start after it. */
async function advancePullCursors(sql, replyCursors) {
  const storedCursors = await getPullCursors(sql);
  for (const { projectId, previousChangedAt, nextCursor } of replyCursors) {
    const cursor = storedCursors.get(projectId) ?? { since: null, hasMore: false };
    const wasCurrent = cursor.since === previousChangedAt && !cursor.hasMore;
    if (wasCurrent) await savePullCursor(sql, projectId, { ...nextCursor, hasMore: false });
  }
}

async function saveReply(context, items, { results, cursors = [] }) {
  const resultsById = keyBy(results, (result) => result.id);
  const answeredItems = items.map((item) => ({ item, result: resultsById[item.id] }));
  if (answeredItems.some(({ result }) => !result)) throw new ApiError('foreignReply');

  const changedAtByProject = Object.fromEntries(
    cursors.map(({ projectId, nextCursor }) => [projectId, nextCursor.since]),
  );
  await context.database.write(async (sql) => {
    await savePushResults(sql, context, answeredItems, changedAtByProject);
    await advancePullCursors(sql, cursors);
  });
}

/**
 * Sends the queue, parents before children. It resolves only when every sent item has its result.
 *
 * When one item is too large for the link, its record and that record's children are deferred to the next sync.
 *
 * @param {object} context - one sync run's context, from the sync engine
 * @returns {Promise<{deferredRecordIds: string[], projectList?: object}>} `projectList` is the body of `GET /projects`,
 *   when the last reply carried it
 */
export async function pushQueue(context) {
  const { database, pushLimit, reportProgress } = context;
  const deferredRecordIds = [];
  let completedCount = 0;
  let projectList;

  for (;;) {
    const batch = await database.write((sql) => takeNextBatch(sql, pushLimit.getSize(), deferredRecordIds));
    if (!batch) return { deferredRecordIds, projectList };

    const { items, pendingCount } = batch;
    reportProgress({ phase: 'push', completedCount, totalCount: completedCount + pendingCount });
    const byteCount = sumBy(items, (item) => item.byteCount);
    const isLastBatch = items.length === pendingCount;
    const options = { deferredRecordIds, includeProjectList: isLastBatch };
    const reply = await pushLimit.measureRequest(byteCount, () => sendItems(context, items, options));
    if (reply) {
      await saveReply(context, items, reply);
      completedCount += items.length;
      projectList = reply.projectList;
    } else if (items.length === 1 && byteCount >= MIN_LARGE_ITEM_BYTES) {
      const [{ entityId }] = items;
      deferredRecordIds.push(entityId, ...(await database.read((sql) => listChildIds(sql, entityId))));
    }
  }
}
