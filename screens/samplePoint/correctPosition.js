import { RecordError } from '../../db/RecordError.js';

export const LOCKED_POSITION_MESSAGE = 'This point has a locked sheet. The project lead must reopen it first.';

/** Returns whether any of a point's `datasheets` is locked. */
export function hasLockedSheet(datasheets) {
  return datasheets.some(({ status }) => status === 'synced_locked');
}

/**
 * Replaces a point's position and all that describes it.
 *
 * @param {object} store - the record store of an open transaction
 * @param {string} samplePointId
 * @param {object} fix - approved
 * @returns {Promise<object>} the sample point
 */
export async function correctPosition(store, samplePointId, fix) {
  // A sync can lock a sheet while the user waits for a fix.
  if (hasLockedSheet(await store.listRecords('datasheet', { parentId: samplePointId }))) {
    throw new RecordError(`samplePointId ${samplePointId} has a locked datasheet`, LOCKED_POSITION_MESSAGE);
  }
  return store.updateRecord('samplePoint', samplePointId, { averagedFixCount: null, overrideReason: null, ...fix });
}
