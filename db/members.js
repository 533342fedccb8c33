/** Member changes wait in the sync queue. Like a record's, their item is a delete when `changes.deleted` is true. */
import { z } from 'zod';
import { RecordError } from './RecordError.js';
import { listMemberItems, listRecordItems, MEMBER_ENTITY, removeItems, saveItems } from './queue.js';
import { buildItem } from './queueItem.js';
import { assertProjectWritable } from './readOnlyProjects.js';
import { getRecord } from './recordQueries.js';

const emailSchema = z.string().trim().toLowerCase().pipe(z.email());

function parseEmail(text) {
  const { data: email } = emailSchema.safeParse(text);
  if (!email) throw new RecordError('email is not an email address', 'Enter a valid email address.');
  return email;
}

function getMemberState(item) {
  if (item.state === 'refused') return 'refused';
  return item.op === 'delete' ? 'pendingRemoval' : 'pendingAddition';
}

const getMemberEntityId = (projectId, email) => `${projectId}/${email}`;

/** Returns the email of a member item from its header, which has no `changes`. */
export function getMemberEmail({ projectId, entityId }) {
  return entityId.slice(getMemberEntityId(projectId, '').length);
}

/** Returns an unsent item that adds `email` to the project `projectId`, or removes it when `deleted` is true. */
export function buildMemberItem(context, { projectId, email, deleted }) {
  const entityId = getMemberEntityId(projectId, email);
  const changes = { email, deleted };
  return buildItem(context, { entity: MEMBER_ENTITY, entityId, projectId, baseVersion: 0, changes });
}

/**
 * Queues the addition or removal of a member, in place of any unsent or refused change for the same address.
 *
 * @param {object} sql - a transaction
 * @param {{createId: Function, getNow: Function}} context
 * @param {{projectId: string, emailText: string, deleted: boolean}} change - `emailText` is as typed
 */
export async function queueMemberChange(sql, context, { projectId, emailText, deleted }) {
  const email = parseEmail(emailText);
  await assertProjectWritable(sql, projectId);
  const project = await getRecord(sql, 'project', projectId);
  const member = project.members.find((candidate) => candidate.email === email);
  if (deleted && member?.id === project.ownerId) {
    throw new RecordError(`email belongs to ownerId ${project.ownerId}`, 'The project lead can’t be removed.');
  }

  const items = await listRecordItems(sql, [getMemberEntityId(projectId, email)]);
  const openItemIds = items.filter((item) => item.state !== 'sent').map((item) => item.id);
  await removeItems(sql, openItemIds);

  const isMember = member !== undefined;
  const matchesServer = deleted ? !isMember : isMember;
  const hasSentItem = items.some((item) => item.state === 'sent');
  if (matchesServer && !hasSentItem) return;

  await saveItems(sql, [buildMemberItem(context, { projectId, email, deleted })]);
}

/**
 * @param {object} sql
 * @param {string} projectId
 * @returns {Promise<object[]>} `{ id, email, displayName, isLead, state, lastError, itemId }` in join order. `state` is
 *   `active`, `pendingAddition`, `pendingRemoval` or `refused`. `id` and `displayName` are null until the server adds
 *   the member.
 */
export async function listMembers(sql, projectId) {
  const project = await getRecord(sql, 'project', projectId);
  if (!project) return [];

  const membersByEmail = new Map();
  for (const member of project.members) {
    const isLead = member.id === project.ownerId;
    membersByEmail.set(member.email, { ...member, isLead, state: 'active', lastError: null, itemId: null });
  }
  for (const item of await listMemberItems(sql, projectId)) {
    const { email } = item.changes;
    const member = membersByEmail.get(email) ?? { id: null, email, displayName: null, isLead: false };
    membersByEmail.set(email, { ...member, state: getMemberState(item), lastError: item.lastError, itemId: item.id });
  }
  return [...membersByEmail.values()];
}
