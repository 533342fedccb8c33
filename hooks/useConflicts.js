import { ALL_RECORD_TOPICS } from '../db/topics.js';
import { useStoreQuery } from './useStoreQuery.js';

/**
 * Resolve them with the store's `resolveConflict(conflictId, picks)` and `acceptMerges()`.
 *
 * @returns {object} a query of the reviews of the unresolved conflicts, newest first (see db/conflicts.js)
 */
export function useOpenConflicts() {
  return useStoreQuery({
    key: ['openConflicts'],
    topics: ALL_RECORD_TOPICS,
    read: (store) => store.listOpenConflicts(),
  });
}

/**
 * @param {string} conflictId
 * @returns {object} a query of the conflict's review (see db/conflicts.js); its data is null when there is none
 */
export function useConflictReview(conflictId) {
  return useStoreQuery({
    key: ['conflictReview', conflictId],
    topics: ALL_RECORD_TOPICS,
    read: (store) => store.getConflictReview(conflictId),
  });
}
