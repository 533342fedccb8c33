import { TOPICS } from '../db/topics.js';
import { useStoreQuery } from './useStoreQuery.js';

/**
 * @param {string} projectId
 * @returns {object} a query of `{ id, email, displayName, isLead, state, lastError, itemId }`, where `state` is
 *   `active`, `pendingAddition`, `pendingRemoval` or `refused`
 */
export function useMembers(projectId) {
  return useStoreQuery({
    key: ['members', projectId],
    topics: [TOPICS.record(projectId), TOPICS.queue],
    read: (store) => store.listMembers(projectId),
  });
}
