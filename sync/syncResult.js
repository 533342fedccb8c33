import { formatCount } from '@sedgeline/domain/text.js';
import { listItemHeaders } from '../db/queue.js';
import { listUploads } from '../db/uploads.js';

const STORAGE_FAILURE_MESSAGE = 'This phone could not save the sync. Check its free storage, then try again.';

function describeUnsyncedWork({ refusedCount, deferredCount, deferredProjects, uploadCount }) {
  const sentences = [];
  if (refusedCount > 0) sentences.push(`${formatCount(refusedCount, 'change was', 'changes were')} not accepted.`);
  if (deferredCount > 0) {
    sentences.push(`${formatCount(deferredCount, 'change needs', 'changes need')} a better signal.`);
  }
  for (const { name } of deferredProjects) sentences.push(`Changes to ${name} need a better signal to download.`);
  if (uploadCount > 0) sentences.push(`${formatCount(uploadCount, 'file is', 'files are')} not uploaded.`);
  return sentences.join(' ');
}

/**
 * @param {object} sql
 * @param {{deferredRecordIds: string[], deferredProjects: object[]}} deferredWork - from pushQueue and pullProjects
 * @returns {Promise<{outcome: 'synced'|'incomplete', message: string}>} the result of a sync that ran to its end
 */
export async function getFinishedResult(sql, { deferredRecordIds, deferredProjects }) {
  const headers = await listItemHeaders(sql);
  const isDeferred = ({ state, entityId }) => state === 'unsent' && deferredRecordIds.includes(entityId);
  const message = describeUnsyncedWork({
    refusedCount: headers.filter((header) => header.state === 'refused').length,
    deferredCount: headers.filter(isDeferred).length,
    deferredProjects,
    uploadCount: (await listUploads(sql)).length,
  });
  return message ? { outcome: 'incomplete', message } : { outcome: 'synced', message: 'Sync finished.' };
}

/**
 * @param {Error} error - an ApiError, or a failure of the phone's storage
 * @returns {{outcome: 'failed'|'canceled', message: string}} the result of a sync that `error` stopped
 */
export function getStoppedResult(error) {
  if (error.kind === 'canceled') return { outcome: 'canceled', message: 'Sync was canceled.' };
  return { outcome: 'failed', message: error.userMessage ?? STORAGE_FAILURE_MESSAGE, detail: error.message };
}
