import { strToU8 } from 'fflate';
import { getExportDirectoryUri } from '../files/recordFiles.js';

/**
 * Opens the share sheet with a JSON file that holds each item's changes, the reason for its refusal and its whole record.
 *
 * @param {{fileSystem: object, shareFile: Function}} services
 * @param {object} store - the record store
 * @param {object[]} items - entries of `refusedItems`
 */
export async function shareRefusedItems({ fileSystem, shareFile }, store, items) {
  const entries = [];
  for (const { entity, entityId, projectName, label, lastError, changes } of items) {
    const record = await store.getRecord(entity, entityId);
    entries.push({ projectName, label, entity, reason: lastError, changes, record });
  }

  const fileUri = `${getExportDirectoryUri(fileSystem)}/not-accepted.json`;
  await fileSystem.writeBytes(fileUri, strToU8(JSON.stringify(entries, null, 2)));
  await shareFile(fileUri, { mimeType: 'application/json', title: 'Changes that were not accepted' });
}
