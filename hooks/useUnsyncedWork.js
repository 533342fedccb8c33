import { listDrafts } from '@sedgeline/domain/features/drawing/draftStorage.js';
import { ALL_RECORD_TOPICS, TOPICS, UNSYNCED_TOPICS } from '../db/topics.js';
import { shareRefusedItems } from '../sync/shareRefusedItems.js';
import { useServices } from './useServices.js';
import { useWorkspace } from './useSession.js';
import { useStoreQuery } from './useStoreQuery.js';

/** @returns {object} a query of `{ pendingItems, refusedItems, uploads }` (see `getUnsyncedWork` in db/unsyncedWork.js) */
export function useUnsyncedWork() {
  return useStoreQuery({
    key: ['unsyncedWork'],
    topics: [...UNSYNCED_TOPICS, ...ALL_RECORD_TOPICS],
    read: (store) => store.getUnsyncedWork(),
  });
}

/** @returns {object} a query of the drawings that are not saved (see `listDrafts`) */
export function useUnsavedDrawings() {
  return useStoreQuery({
    key: ['unsavedDrawings'],
    topics: [TOPICS.localValues, TOPICS.list('project')],
    read: listDrafts,
  });
}

/**
 * @param {string} recordId
 * @returns {object|null} the record's queue item that the server did not accept; null while loading
 */
export function useRefusedItem(recordId) {
  const { data = null } = useStoreQuery({
    key: ['refusedItem', recordId],
    topics: [TOPICS.queue],
    read: (store) => store.getRefusedItem(recordId),
  });
  return data;
}

/** @returns {{retryItems: Function, exportItems: Function, discardItem: Function}} actions on `refusedItems` */
export function useRefusedItemActions() {
  const services = useServices();
  const { engine, store } = useWorkspace();

  return {
    async retryItems(items) {
      await store.retryRefusedItems(items.map((item) => item.id));
      return engine.startSync();
    },
    exportItems: (items) => shareRefusedItems(services, store, items),
    discardItem: (item) => store.discardRefusedItem(item.id),
  };
}

/**
 * Remove one with the store's `discardReadOnlyProject(projectId)`.
 *
 * @returns {object} a query of the projects that stay only for their unsynced work, each with `unsyncedCount`
 */
export function useReadOnlyProjects() {
  return useStoreQuery({
    key: ['readOnlyProjects'],
    topics: [TOPICS.readOnlyProjects, ...UNSYNCED_TOPICS],
    read: (store) => store.listReadOnlyProjects(),
  });
}
