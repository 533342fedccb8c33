import { chunk, pick } from 'es-toolkit';
import { hasDedicatedEndpoint } from './pushBatches.js';
import { ACCEPTED_STATUS } from './pushResults.js';

const REFUSED_STATUS = 422;
const HEADER_FIELDS = ['id', 'entity', 'entityId', 'projectId', 'op', 'baseVersion', 'updatedAt'];

/** Sends one item to its own endpoint, and resolves to a reply in the shape of a push reply. */
async function sendToDedicatedEndpoint(api, { id, entity, op, projectId, changes }) {
  if (entity === 'project') {
    const { project } = await api.createProject({ id: projectId, ...changes });
    // A project holds no records at its creation, so its first pull can start there.
    const nextCursor = { since: project.createdAt, afterId: project.id };
    return {
      results: [{ id, statusCode: ACCEPTED_STATUS, version: project.version, record: project }],
      cursors: [{ projectId: project.id, previousChangedAt: null, nextCursor }],
    };
  }
  const changeMember = op === 'delete' ? api.removeMember : api.addMember;
  const { project } = await changeMember({ projectId, email: changes.email, itemId: id });
  return { results: [{ id, statusCode: ACCEPTED_STATUS, version: project.version, project }] };
}

/** An item of a deferred record goes as a withdrawal, which gets it a result without carrying its changes. */
function toWireItem(item, deferredRecordIds) {
  if (deferredRecordIds.includes(item.entityId)) return { ...pick(item, HEADER_FIELDS), op: 'withdraw' };
  return pick(item, [...HEADER_FIELDS, 'changes', 'fieldUpdatedAt']);
}

/**
 * Sends one batch. When the server refuses a whole request, its halves are sent apart, so that one bad item never blocks
 * another.
 *
 * @param {object} context - one sync run's context, from the sync engine
 * @param {object[]} items
 * @param {{deferredRecordIds: string[], includeProjectList?: boolean}} options
 * @returns {Promise<{results: object[], cursors?: object[], projectList?: object}>}
 */
export async function sendItems(context, items, { deferredRecordIds, includeProjectList }) {
  const { api, deviceId, getNow } = context;
  try {
    if (hasDedicatedEndpoint(items[0])) return await sendToDedicatedEndpoint(api, items[0]);

    const wireItems = items.map((item) => toWireItem(item, deferredRecordIds));
    const sentAt = getNow().toISOString();
    return await api.pushItems({ deviceId, sentAt, items: wireItems, includeCursors: true, includeProjectList });
  } catch (error) {
    if (!error.isRefusal) throw error;
    if (items.length === 1) {
      return { results: [{ id: items[0].id, statusCode: REFUSED_STATUS, error: { message: error.userMessage } }] };
    }
  }

  const results = [];
  for (const half of chunk(items, Math.ceil(items.length / 2))) {
    results.push(...(await sendItems(context, half, { deferredRecordIds })).results);
  }
  return { results };
}
