import { formatTime } from '../clock.js';
import { ApiError } from '../errors.js';
import { createEntry } from './entries.js';
import { requireMember } from './projectAccess.js';

/**
 * @param {object} context
 * @param {object} user - the caller
 * @returns {Promise<object[]>} the user's projects, including the deleted ones, which their lead can restore
 */
export async function listProjects({ store }, user) {
  const entries = await store.listProjects(await store.listProjectIds(user.id));
  return entries.map((entry) => entry.record);
}

/**
 * @param {object} context
 * @param {object} user - the caller
 * @returns {Promise<{projects: object[], serverTime: string}>} what a phone needs to plan its pull and check its clock
 */
export async function getProjectList(context, user) {
  return { projects: await listProjects(context, user), serverTime: formatTime(context.clock.now()) };
}

/**
 * Creates a project with the caller as its lead. Its creator's repeat changes nothing.
 *
 * @param {object} context
 * @param {object} user - the caller
 * @param {object} fields - validated project fields and `id`
 * @returns {Promise<{project: object, isNew: boolean}>}
 */
export function createProject({ store, clock }, user, fields) {
  return store.runTransaction(async (transaction) => {
    const now = formatTime(clock.now());
    const serverFields = { projectId: fields.id, ownerId: user.id, createdAt: now, changedAt: now };
    const entry = createEntry('project', { ...fields, ...serverFields }, { authorId: user.id, updatedAt: now });

    const isNew = await transaction.insertProject(entry);
    if (isNew) await transaction.insertMember(fields.id, user.id);

    const [{ record: project }] = await transaction.listProjects([fields.id]);
    if (project.createdBy !== user.id) throw new ApiError('project_id_taken');
    requireMember(project, user.id);
    return { project, isNew };
  });
}
