/** Decides which queue items the next push request carries, given the requests that are in flight. */
import { ENTITY_NAMES } from '@sedgeline/domain/records/entities.js';
import { MAX_PUSH_ITEM_COUNT } from '@sedgeline/domain/records/limits.js';
import { keyBy, sumBy, takeWhile, without } from 'es-toolkit';
import { countPendingItems, getItems, listSendableHeaders, markItemsSent, MEMBER_ENTITY } from '../db/queue.js';

// Enough to keep the phone, the link and the server busy at once. OkHttp queues a host's sixth request.
const MAX_ACTIVE_BATCH_COUNT = 4;
// A smaller item compresses to a few seconds of any working link, so its timeout is not due to its size.
const MIN_LARGE_ITEM_BYTES = 64 * 1024;
const SEND_ORDER = ['project', MEMBER_ENTITY, ...without(ENTITY_NAMES, 'project')];

const getId = ({ id }) => id;
const sumBytes = (entries) => sumBy(entries, (entry) => entry.byteCount);

/** Returns whether `item` is a project's creation or a member change, which have their own endpoints. */
export function hasDedicatedEndpoint(item) {
  return item.entity === MEMBER_ENTITY || (item.entity === 'project' && item.baseVersion === 0);
}

/** Returns whether a batch of `items` can time out because of the size of one item, which cannot be split. */
export function isOneLargeItem(items) {
  return items.length === 1 && items[0].byteCount >= MIN_LARGE_ITEM_BYTES;
}

// A large item is deferred after a timeout, so it must have had the whole link.
const runsAlone = (items) => hasDedicatedEndpoint(items[0]) || isOneLargeItem(items);

/** Returns the leading headers that fit in one request: at least one, whatever its size. */
function takeWithinBytes(headers, maxByteCount) {
  let byteCount = 0;
  return takeWhile(headers, (header) => {
    byteCount += header.byteCount;
    return byteCount <= maxByteCount || header === headers[0];
  });
}

function selectHeaders(headers, activeItems, maxByteCount) {
  const dedicatedHeader = headers.find(hasDedicatedEndpoint);
  if (dedicatedHeader) return [dedicatedHeader];

  // Concurrent requests can arrive in any order, so a record waits for its parent's result, and so do those behind it.
  const activeRecordIds = new Set(activeItems.map((item) => item.entityId));
  const independentHeaders = takeWhile(headers, (header) => !activeRecordIds.has(header.parentId));
  return takeWithinBytes(independentHeaders, maxByteCount);
}

/**
 * Marks the next items as sent, parents before children.
 *
 * @param {object} context - one sync run's context, from the sync engine
 * @param {{activeBatches: object[], deferredRecordIds: string[]}} pushState
 * @returns {Promise<object|null>} null when nothing can start before an active batch ends. Otherwise the batch:
 *   `{ items, byteCount, windowByteCount, pendingCount, isLast }`, where `windowByteCount` includes `activeBatches`
 */
export async function takeNextBatch({ database, pushLimit, maxBatchBytes }, { activeBatches, deferredRecordIds }) {
  // The last batch's reply carries the project list, which must not predate another request of the push.
  const hasExclusiveBatch = activeBatches.some(({ items, isLast }) => isLast || runsAlone(items));
  if (hasExclusiveBatch || activeBatches.length === MAX_ACTIVE_BATCH_COUNT) return null;

  const activeItems = activeBatches.flatMap((batch) => batch.items);
  const query = {
    entityOrder: SEND_ORDER,
    activeItemIds: activeItems.map(getId),
    deferredRecordIds,
    maxItemCount: MAX_PUSH_ITEM_COUNT,
  };

  return database.write(async (sql) => {
    const maxByteCount = Math.min(maxBatchBytes, pushLimit.getSize());
    const headers = selectHeaders(await listSendableHeaders(sql, query), activeItems, maxByteCount);
    if (headers.length === 0) return null;

    const byteCount = sumBytes(headers);
    const windowByteCount = sumBytes(activeBatches) + byteCount;
    if (activeBatches.length > 0 && (runsAlone(headers) || windowByteCount > pushLimit.getSize())) return null;

    const itemIds = headers.map(getId);
    await markItemsSent(sql, itemIds);
    const itemsById = keyBy(await getItems(sql, itemIds), getId);
    const items = itemIds.map((id) => itemsById[id]);
    const pendingCount = await countPendingItems(sql);
    return { items, byteCount, windowByteCount, pendingCount, isLast: items.length === pendingCount };
  });
}
