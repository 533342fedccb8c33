/** Operations on whole projects. */
import { orderBy } from 'es-toolkit';
import { removePullCursor } from './pullCursors.js';
import { listItemHeaders, removeItems } from './queue.js';
import { listReadOnlyProjectIds, setProjectReadOnly } from './readOnlyProjects.js';
import { describeRecords } from './recordLabels.js';
import {
  countSamplePoints,
  getRecord,
  getRecordsWithAncestors,
  listDeletedIds,
  listProjectRecordIds,
  listRecords,
} from './recordQueries.js';
import { removeRecords } from './records.js';
import { countUnsyncedByProject, listUnsyncedIds } from './unsyncedWork.js';

/** Returns the projects that are not deleted, each with `siteCount`, `unsyncedCount` and `isReadOnly`. */
export async function listProjectSummaries(sql) {
  const projects = await listRecords(sql, 'project');
  const siteCounts = await countSamplePoints(sql);
  const unsyncedCounts = await countUnsyncedByProject(sql);
  const readOnlyIds = await listReadOnlyProjectIds(sql);

  return projects.map((project) => ({
    ...project,
    siteCount: siteCounts[project.id] ?? 0,
    unsyncedCount: unsyncedCounts[project.id] ?? 0,
    isReadOnly: readOnlyIds.includes(project.id),
  }));
}

/** Returns the read-only projects, deleted ones included, each with `unsyncedCount`. */
export async function listReadOnlyProjects(sql) {
  const entriesById = await getRecordsWithAncestors(sql, await listReadOnlyProjectIds(sql));
  const unsyncedCounts = await countUnsyncedByProject(sql);
  return [...entriesById.values()].map(({ record }) => ({ ...record, unsyncedCount: unsyncedCounts[record.id] ?? 0 }));
}

/** Returns `{ isLead, isReadOnly }` for `user` in the project `projectId`. A project that is absent is read-only. */
export async function getProjectAccess(sql, user, projectId) {
  const project = await getRecord(sql, 'project', projectId);
  const isReadOnly = !project || (await listReadOnlyProjectIds(sql)).includes(projectId);
  return { isLead: !isReadOnly && project.ownerId === user.id, isReadOnly };
}

/**
 * @param {object} sql
 * @param {{projectId?: string}} [filter] - without `projectId`, lists the deleted projects
 * @returns {Promise<object[]>} `{ entity, record, label, typeLabel, projectName }`, most recently changed first
 */
export async function listDeletedRecords(sql, { projectId } = {}) {
  const ids = await listDeletedIds(sql, projectId);
  const descriptions = await describeRecords(sql, ids);
  const entries = ids.map((id) => descriptions.get(id));
  return orderBy(entries, [(entry) => entry.record.updatedAt], ['desc']);
}

/**
 * Removes a project from the phone, with its records, queue items and cursor.
 *
 * @returns {Promise<Array<{entity: string, id: string}>>} the removed records
 */
async function removeProject(sql, projectId) {
  const headers = await listItemHeaders(sql);
  const itemIds = headers.filter((header) => header.projectId === projectId).map((header) => header.id);
  await removeItems(sql, itemIds);
  await setProjectReadOnly(sql, projectId, false);
  return removeRecords(sql, await listProjectRecordIds(sql, projectId));
}

/**
 * Removes a project that the server no longer lists. Its unsynced records and their ancestors stay, read-only.
 *
 * @param {object} sql - a transaction
 * @param {string} projectId
 * @returns {Promise<Array<{entity: string, id: string}>>} the removed records
 */
export async function revokeProject(sql, projectId) {
  const unsyncedEntries = await listUnsyncedIds(sql);
  const unsyncedIds = unsyncedEntries.filter((entry) => entry.projectId === projectId).map((entry) => entry.id);
  if (unsyncedIds.length === 0) return removeProject(sql, projectId);

  await setProjectReadOnly(sql, projectId, true);
  // Without a cursor, a member who is added again downloads the records that are removed here.
  await removePullCursor(sql, projectId);
  const keptEntries = await getRecordsWithAncestors(sql, [projectId, ...unsyncedIds]);
  const syncedIds = (await listProjectRecordIds(sql, projectId)).filter((id) => !keptEntries.has(id));
  return removeRecords(sql, syncedIds);
}

/**
 * Removes a read-only project with its unsynced work. A project whose access came back in the meantime is kept.
 *
 * @param {object} sql - a transaction
 * @param {string} projectId
 * @returns {Promise<Array<{entity: string, id: string}>>} the removed records
 */
export async function discardReadOnlyProject(sql, projectId) {
  const readOnlyIds = await listReadOnlyProjectIds(sql);
  return readOnlyIds.includes(projectId) ? removeProject(sql, projectId) : [];
}
