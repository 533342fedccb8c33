import { idSchema } from '@sedgeline/domain/records/schemas.js';
import { ApiError } from '../errors.js';
import { parseInput } from '../validation.js';
import { reviseEntry, saveProjectChanges } from './entries.js';
import { toRefusalResult } from './itemResults.js';
import { isMember, requireLead, requireMember } from './projectAccess.js';
import { requireUserByEmail } from './users.js';

/**
 * Adds a member. Adding a current member changes nothing.
 *
 * @param {object} context
 * @param {object} user - the caller, who must be the lead
 * @param {{projectId: string, email: string, itemId?: string}} memberChange - `itemId` is the idempotency key
 * @returns {Promise<object>} the project
 */
export function addMember(context, user, memberChange) {
  return changeMembers(context, user, memberChange, async (transaction, projectEntry, member) => {
    if (isMember(projectEntry.record, member.id)) return;
    requireEnabled(member);
    await transaction.insertMember(projectEntry.record.id, member.id);
    await saveProjectChanges(transaction, context.clock, reviseEntry(projectEntry));
  });
}

/**
 * Removes a member, who loses access at once. Removing a user who is not a member changes nothing.
 *
 * @param {object} context
 * @param {object} user - the caller, who must be the lead
 * @param {{projectId: string, email: string, itemId?: string}} memberChange - `itemId` is the idempotency key
 * @returns {Promise<object>} the project
 */
export function removeMember(context, user, memberChange) {
  return changeMembers(context, user, memberChange, async (transaction, projectEntry, member) => {
    if (!isMember(projectEntry.record, member.id)) return;
    if (member.id === projectEntry.record.ownerId) throw new ApiError('lead_not_removable');
    await transaction.deleteMember(projectEntry.record.id, member.id);
    await saveProjectChanges(transaction, context.clock, reviseEntry(projectEntry));
  });
}

/**
 * Makes a user the lead of a project, and a member if necessary. The former lead stays a member.
 *
 * @param {object} context
 * @param {{projectId: string, email: string}} transfer
 */
export function transferProject({ store, clock }, { projectId, email }) {
  return store.runTransaction(async (transaction) => {
    const [projectEntry] = await transaction.lockProjects([parseInput(idSchema, projectId, 'projectId')], 'update');
    if (!projectEntry) throw new ApiError('record_not_found', `projectId: no project has the id ${projectId}`);
    const lead = await requireUserByEmail(transaction, email);
    requireEnabled(lead);

    if (!isMember(projectEntry.record, lead.id)) await transaction.insertMember(projectEntry.record.id, lead.id);
    await saveProjectChanges(transaction, clock, reviseEntry(projectEntry, { ownerId: lead.id }));
  });
}

// A delayed duplicate of "add" must not undo a later "remove", so an answered `itemId` keeps its first result.
async function changeMembers({ store }, user, { projectId, email, itemId }, applyChange) {
  async function attemptChange(transaction, projectEntry) {
    try {
      requireLead(projectEntry?.record, user.id);
      await applyChange(transaction, projectEntry, await requireUserByEmail(transaction, email));
      return { id: itemId, statusCode: 200 };
    } catch (error) {
      return toRefusalResult(itemId, error);
    }
  }

  const { error } = await store.runTransaction(async (transaction) => {
    const [projectEntry] = await transaction.lockProjects([projectId], 'update');
    if (!itemId) return attemptChange(transaction, projectEntry);

    const [firstResult] = await transaction.listItemResults(user.id, [itemId]);
    if (firstResult) return firstResult;
    const result = await attemptChange(transaction, projectEntry);
    await transaction.insertItemResults(user.id, [result]);
    return result;
  });
  if (error) throw new ApiError(error.code, error.message);

  const [currentEntry] = await store.listProjects([projectId]);
  requireMember(currentEntry?.record, user.id);
  return currentEntry.record;
}

function requireEnabled(user) {
  if (user.isDisabled) throw new ApiError('unknown_email', 'No active account uses this email address.');
}
