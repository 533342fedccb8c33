import { getServerCopy } from '../db/records.js';
import { saveServerCopies } from '../db/serverCopies.js';
import { listUploads, saveUploadFailure } from '../db/uploads.js';
import { ApiError } from './ApiError.js';

const MAX_UPLOAD_ATTEMPTS = 5;
const MISSING_FILE_MESSAGE = 'The file is no longer on this phone.';

// After one of these, the remaining files would fail the same way and each use up an attempt.
const LINK_FAILURE_KINDS = ['unreachable', 'timeout', 'foreignReply'];

async function saveUploadSuccess(sql, user, { entity, id }, remoteKey) {
  const serverCopy = await getServerCopy(sql, id);
  if (serverCopy) await saveServerCopies(sql, user, [{ entity, id, serverCopy: { ...serverCopy, remoteKey } }]);
}

/** Resolves to null after a successful upload, otherwise to `{ lastError, isPermanent, isLinkFailure }`. */
async function attemptUpload({ api, database, fileSystem, recordFiles, user, isInterrupted }, upload, onProgress) {
  const { entity, id } = upload;
  const fileUri = recordFiles.getFileUri(entity, id);
  if (!(await fileSystem.exists(fileUri))) {
    return { lastError: MISSING_FILE_MESSAGE, isPermanent: true, isLinkFailure: false };
  }

  try {
    const { remoteKey } = await api.uploadFile({ entity, id, fileUri, onProgress });
    await database.write((sql) => saveUploadSuccess(sql, user, upload, remoteKey));
    return null;
  } catch (error) {
    if (!(error instanceof ApiError) || isInterrupted()) throw error;

    const isLinkFailure = LINK_FAILURE_KINDS.includes(error.kind);
    return { lastError: error.userMessage, isPermanent: error.isRefusal, isLinkFailure };
  }
}

/**
 * @param {object} database
 * @returns {Promise<object[]>} the pending uploads whose record the server has, fewest attempts first
 */
export async function listDueUploads(database) {
  const uploads = await database.read(listUploads);
  return uploads.filter((upload) => upload.uploadState === 'pending' && upload.isRecordSynced);
}

/**
 * Makes one attempt at each due upload. An attempt that is interrupted by going offline, by leaving the app or by Cancel
 * is not counted, and its error is thrown.
 *
 * @param {object} context - one sync run's context, from the sync engine
 */
export async function uploadFiles(context) {
  const { database, reportProgress, isRerunRequested } = context;
  const uploads = await listDueUploads(database);

  for (const [index, upload] of uploads.entries()) {
    // Records go first: a sync that is waiting sends them, then continues with the remaining files.
    if (isRerunRequested()) return;

    const onProgress = (fileFraction) =>
      reportProgress({
        phase: 'upload',
        completedCount: index,
        totalCount: uploads.length,
        fileId: upload.id,
        fileFraction,
      });
    onProgress(0);
    const failure = await attemptUpload(context, upload, onProgress);
    if (!failure) continue;

    const attempts = upload.attempts + 1;
    const uploadState = failure.isPermanent || attempts >= MAX_UPLOAD_ATTEMPTS ? 'failed' : 'pending';
    await database.write((sql) => saveUploadFailure(sql, upload.id, { ...failure, uploadState, attempts }));
    if (failure.isLinkFailure) return;
  }
}
