import { ENTITY_NAMES } from '@sedgeline/domain/records/entities.js';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { getListTopics, TOPICS, UNSYNCED_TOPICS } from '../db/topics.js';
import { useWorkspace } from './useSession.js';
import { useStoreQuery } from './useStoreQuery.js';

const ACCESS_WHILE_LOADING = { isLead: false, isReadOnly: false };

/** @returns {object} the signed-in user's record store (see db/recordStore.js) */
export function useRecordStore() {
  return useWorkspace().store;
}

/**
 * @param {string} entity
 * @param {string|null|undefined} id
 * @returns {object} a query of the record, also when it is deleted; its data is null when there is no such record
 */
export function useRecord(entity, id) {
  return useStoreQuery({
    key: ['record', entity, id],
    topics: [TOPICS.record(id)],
    read: (store) => (id ? store.getRecord(entity, id) : null),
    // An editor that opens over a hidden screen shares its result, and must never start from old values.
    refreshesWhileHidden: true,
  });
}

/**
 * @param {string} entity
 * @param {{projectId?: string, parentId?: string}} [filter]
 * @returns {object} a query of the records, unordered, without deleted records and their descendants
 */
export function useRecords(entity, filter = {}) {
  return useStoreQuery({
    key: ['records', entity, filter],
    topics: getListTopics(entity, filter),
    read: (store) => store.listRecords(entity, filter),
  });
}

/** @returns {object} a query of the projects, each with `siteCount`, `unsyncedCount`, `isReadOnly` and `lastSyncedAt` */
export function useProjectSummaries() {
  const syncTimes = useStore(useWorkspace().engine.state, (state) => state.lastSyncedAtByProject);
  const addSyncTimes = useCallback(
    (projects) => projects.map((project) => ({ ...project, lastSyncedAt: syncTimes[project.id] ?? null })),
    [syncTimes],
  );

  return useStoreQuery({
    key: ['projectSummaries'],
    topics: [TOPICS.list('project'), TOPICS.visibility('samplePoint'), TOPICS.readOnlyProjects, ...UNSYNCED_TOPICS],
    read: (store) => store.listProjectSummaries(),
    select: addSyncTimes,
  });
}

/**
 * @param {string|undefined} projectId
 * @returns {{isLead: boolean, isReadOnly: boolean}} both false while loading
 */
export function useProjectAccess(projectId) {
  const { data } = useStoreQuery({
    key: ['projectAccess', projectId],
    topics: [TOPICS.record(projectId), TOPICS.readOnlyProjects],
    read: (store) => (projectId ? store.getProjectAccess(projectId) : null),
  });
  return data ?? ACCESS_WHILE_LOADING;
}

/**
 * @param {string} projectId
 * @returns {object} a query of the sample points, each with `datasheets: [{ id, formType, templateVersion, status,
 *   outcome }]`
 */
export function useSamplePointSummaries(projectId) {
  return useStoreQuery({
    key: ['samplePointSummaries', projectId],
    topics: [...getListTopics('samplePoint', { projectId }), TOPICS.summary(projectId)],
    read: (store) => store.listSamplePointSummaries(projectId),
  });
}

/**
 * @param {string} [projectId] - without it, lists the deleted projects
 * @returns {object} a query of `{ entity, record, label, typeLabel, projectName }`, most recently changed first
 */
export function useDeletedRecords(projectId) {
  return useStoreQuery({
    key: ['deletedRecords', projectId],
    topics: ENTITY_NAMES.map(TOPICS.visibility),
    read: (store) => store.listDeletedRecords({ projectId }),
  });
}
