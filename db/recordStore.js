import { Mutex } from 'async-mutex';
import { sum } from 'es-toolkit';
import { acceptMerges, getConflictReview, listOpenConflicts, resolveConflict } from './conflicts.js';
import { createRecord, updateRecord } from './edits.js';
import { getLocalValue, listLocalKeys, setLocalValue } from './localValues.js';
import { listMembers, queueMemberChange } from './members.js';
import {
  discardReadOnlyProject,
  getProjectAccess,
  listDeletedRecords,
  listProjectSummaries,
  listReadOnlyProjects,
} from './projects.js';
import { requeueRefusedItems } from './queue.js';
import { getRecord, listRecords, listSamplePointSummaries } from './recordQueries.js';
import { countUnsyncedByProject, discardRefusedItem, getRefusedItem, getUnsyncedWork } from './unsyncedWork.js';
import { listUploads, resetFailedUploads } from './uploads.js';

/** Runs `task` with a store whose calls join the transaction `sql`, one at a time even under `Promise.all`. */
async function runWithJoinedStore(sql, context, task) {
  const mutex = new Mutex();
  const joinTransaction = (operation) => mutex.runExclusive(() => operation(sql));
  try {
    return await task(createRecordStore({ read: joinTransaction, write: joinTransaction }, context));
  } finally {
    await mutex.waitForUnlock();
  }
}

/**
 * Creates the interface through which screens read and write one user's data. Every method but `getFileUri` is async,
 * and each write is one transaction.
 *
 * @param {{read: Function, write: Function}} database - from `openUserDatabase`
 * @param {{user: object, createId: Function, getNow: Function, recordFiles: object}} context
 */
export function createRecordStore(database, context) {
  const { user, createId, recordFiles } = context;
  const { read, write } = database;

  const writeChanges = (entity, entityId, changeSet, { baseVersion, baseRecord } = {}) =>
    write((sql) => updateRecord(sql, context, { entity, entityId, changeSet, baseVersion, baseRecord }));
  const writeMemberChange = (change) => write((sql) => queueMemberChange(sql, context, change));
  // Files go after the commit, so that a rollback never leaves a record without its file.
  const writeRemoval = async (task) => recordFiles.removeFiles(await write(task));

  return {
    getRecord: (entity, id) => read((sql) => getRecord(sql, entity, id)),
    listRecords: (entity, filter) => read((sql) => listRecords(sql, entity, filter)),
    listDeletedRecords: (filter) => read((sql) => listDeletedRecords(sql, filter)),
    listSamplePointSummaries: (projectId) => read((sql) => listSamplePointSummaries(sql, projectId)),
    createRecord: (entity, fields) => write((sql) => createRecord(sql, context, entity, fields)),
    updateRecord: writeChanges,
    deleteRecord: (entity, id) => writeChanges(entity, id, { deleted: true }),
    restoreRecord: (entity, id) => writeChanges(entity, id, { deleted: false }),
    /** `task` must use the store that it is passed: a call on the outer store waits for the transaction to end. */
    runTransaction: (task) => write((sql) => runWithJoinedStore(sql, context, task)),

    listProjectSummaries: () => read(listProjectSummaries),
    getProjectAccess: (projectId) => read((sql) => getProjectAccess(sql, user, projectId)),
    listReadOnlyProjects: () => read(listReadOnlyProjects),
    discardReadOnlyProject: (projectId) => writeRemoval((sql) => discardReadOnlyProject(sql, projectId)),

    listMembers: (projectId) => read((sql) => listMembers(sql, projectId)),
    addMember: (projectId, emailText) => writeMemberChange({ projectId, emailText, deleted: false }),
    removeMember: (projectId, emailText) => writeMemberChange({ projectId, emailText, deleted: true }),

    getUnsyncedWork: () => read(getUnsyncedWork),
    async countUnsynced(projectId) {
      const counts = await read(countUnsyncedByProject);
      return projectId ? (counts[projectId] ?? 0) : sum(Object.values(counts));
    },
    getRefusedItem: (recordId) => read((sql) => getRefusedItem(sql, recordId)),
    retryRefusedItems: (itemIds) => write((sql) => requeueRefusedItems(sql, itemIds, createId)),
    discardRefusedItem: (itemId) => writeRemoval((sql) => discardRefusedItem(sql, user, itemId)),

    listOpenConflicts: () => read(listOpenConflicts),
    getConflictReview: (conflictId) => read((sql) => getConflictReview(sql, conflictId)),
    resolveConflict: (conflictId, picks) => write((sql) => resolveConflict(sql, context, conflictId, picks)),
    acceptMerges: () => write((sql) => acceptMerges(sql, context)),

    getFileUri: recordFiles.getFileUri,
    listUploads: () => read(listUploads),
    resetFailedUploads: () => write(resetFailedUploads),

    listLocalKeys: (prefix) => read((sql) => listLocalKeys(sql, prefix)),
    getLocalValue: (key) => read((sql) => getLocalValue(sql, key)),
    setLocalValue: (key, value) => write((sql) => setLocalValue(sql, key, value)),
  };
}
