import { differenceBy, intersection, isEqual, keyBy, noop } from 'es-toolkit';
import { revokeProject } from '../db/projects.js';
import { getPullCursors, savePullCursor } from '../db/pullCursors.js';
import { listReadOnlyProjectIds, setProjectReadOnly } from '../db/readOnlyProjects.js';
import { listSyncedProjects } from '../db/recordQueries.js';
import { saveServerCopies } from '../db/serverCopies.js';
import { fetchFirstPage, fetchPage } from './pullPages.js';

const getId = (record) => record.id;
const buildUpdate = (entity, record) => ({ entity, id: record.id, serverCopy: record });

/** Makes the phone's projects match the server's list, and returns the records that left the phone. */
async function saveProjectList(sql, user, projects) {
  const storedProjects = await listSyncedProjects(sql);
  const storedProjectsById = keyBy(storedProjects, getId);
  const changedProjects = projects.filter((project) => !isEqual(project, storedProjectsById[project.id]));
  const updates = changedProjects.map((project) => buildUpdate('project', project));
  await saveServerCopies(sql, user, updates);

  const regainedIds = intersection(await listReadOnlyProjectIds(sql), projects.map(getId));
  for (const projectId of regainedIds) await setProjectReadOnly(sql, projectId, false);

  const removedRecordLists = [];
  for (const project of differenceBy(storedProjects, projects, getId)) {
    removedRecordLists.push(await revokeProject(sql, project.id));
  }
  return removedRecordLists.flat();
}

function hasUnpulledChanges(project, cursor) {
  return !cursor || cursor.hasMore || Date.parse(project.changedAt) > Date.parse(cursor.since);
}

function savePage({ database, user }, projectId, { changes, nextCursor, hasMore }) {
  const updates = changes.map(({ entity, record }) => buildUpdate(entity, record));
  return database.write(async (sql) => {
    await saveServerCopies(sql, user, updates);
    await savePullCursor(sql, projectId, { ...nextCursor, hasMore });
  });
}

/** Downloads each page while the one before it is being stored. */
async function pullProject(context, projectId, cursor) {
  let pageRequest = fetchFirstPage(context, projectId, cursor);
  try {
    while (pageRequest) {
      const page = await pageRequest;
      pageRequest = page.hasMore ? fetchPage(context, projectId, page.nextCursor) : null;
      // The request can fail before the next iteration observes it.
      pageRequest?.catch(noop);
      await savePage(context, projectId, page);
    }
  } finally {
    await pageRequest?.catch(noop);
  }
}

/** Resolves to false when the project's next page keeps timing out on a link that works. */
async function attemptPull(context, projectId, cursor) {
  try {
    await pullProject(context, projectId, cursor);
    return true;
  } catch (error) {
    if (error.kind !== 'timeout') throw error;
    // If the link passes nothing, this small request throws, and the sync stops without a timeout for every project.
    await context.api.listProjects();
    return false;
  }
}

/**
 * Downloads the project list, then each project that changed after its cursor.
 *
 * When a page is too large for the link, the rest of that project is deferred to the next sync.
 *
 * @param {object} context - one sync run's context, from the sync engine
 * @param {object} [projectList] - from pushQueue; saves the request for the list
 * @returns {Promise<object[]>} the deferred projects
 */
export async function pullProjects(context, projectList) {
  const { api, database, recordFiles, user, reportProgress, reportServerTime, reportProjectSynced } = context;
  const { projects, serverTime } = projectList ?? (await api.listProjects());
  reportServerTime(serverTime);
  await recordFiles.removeFiles(await database.write((sql) => saveProjectList(sql, user, projects)));

  const cursors = await database.read(getPullCursors);
  const deferredProjects = [];
  for (const [index, project] of projects.entries()) {
    const cursor = cursors.get(project.id);
    let isCurrent = !hasUnpulledChanges(project, cursor);
    if (!isCurrent) {
      reportProgress({ phase: 'pull', completedCount: index, totalCount: projects.length });
      isCurrent = await attemptPull(context, project.id, cursor);
    }
    if (isCurrent) reportProjectSynced(project.id);
    else deferredProjects.push(project);
  }
  return deferredProjects;
}
