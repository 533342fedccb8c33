import { formatCount } from '@sedgeline/domain/text.js';
import { listItemHeaders } from '../db/queue.js';
import { listUploads } from '../db/uploads.js';

const STORAGE_FAILURE_MESSAGE = 'This phone could not save the sync. Check its free storage, then try again.';

function describeLeftovers(refusedCount, uploadCount) {
  const sentences = [];
  if (refusedCount > 0) sentences.push(`${formatCount(refusedCount, 'change was', 'changes were')} not accepted.`);
  if (uploadCount > 0) sentences.push(`${formatCount(uploadCount, 'file is', 'files are')} not uploaded.`);
  return sentences.join(' ');
}

/**
 * @param {object} sql
 * @returns {Promise<{outcome: 'synced'|'incomplete', message: string}>} the result of a sync that ran to its end
 */
export async function getFinishedResult(sql) {
  const refusedHeaders = (await listItemHeaders(sql)).filter((header) => header.state === 'refused');
  const uploads = await listUploads(sql);

  const message = describeLeftovers(refusedHeaders.length, uploads.length);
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
