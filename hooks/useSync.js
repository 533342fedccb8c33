import { useStore } from 'zustand';
import { UNSYNCED_TOPICS } from '../db/topics.js';
import { useSession, useWorkspace } from './useSession.js';
import { useStoreQuery } from './useStoreQuery.js';

/**
 * - `progress`: null, or `{ phase: 'push' | 'pull' | 'upload', completedCount, totalCount }`, which counts records,
 *   projects or files. An upload adds `fileId` and `fileFraction`.
 * - `lastResult`: null, or `{ outcome: 'synced' | 'incomplete' | 'failed' | 'canceled', message, finishedAt }`.
 * - `clockErrorMs`: how far the phone's clock is ahead of the server's (negative when behind); null within 5 minutes.
 * - `startSync()` resolves to the result and never rejects.
 *
 * @returns {object} those values, with `isOnline`, `isSyncing` and `cancelSync()`
 */
export function useSync() {
  const { isOnline } = useSession();
  const { state, startSync, cancelSync } = useWorkspace().engine;
  return { ...useStore(state), isOnline, startSync, cancelSync };
}

/**
 * @param {string} [projectId] - without it, counts in all projects
 * @returns {number} the records that are pending, not accepted or waiting for their file to upload; 0 while loading
 */
export function useUnsyncedCount(projectId) {
  const { data = 0 } = useStoreQuery({
    key: ['unsyncedCount', projectId],
    topics: UNSYNCED_TOPICS,
    read: (store) => store.countUnsynced(projectId),
  });
  return data;
}
