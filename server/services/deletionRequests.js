import { randomUUID } from 'node:crypto';
import { formatTime } from '../clock.js';
import { reviseEntry, saveProjectChanges } from './entries.js';
import { disableUser } from './users.js';

export const ERASED_DISPLAY_NAME = 'Deleted user';

/**
 * Files a deletion request, unless the user already has a pending one.
 *
 * @param {object} context
 * @param {object} user - the caller
 * @returns {Promise<{deletionRequest: object, isNew: boolean}>}
 */
export function requestDeletion({ store, clock }, user) {
  return store.runTransaction(async (transaction) => {
    await transaction.lockUser(user.id);
    const [pendingRequest] = await transaction.listDeletionRequests({ userId: user.id, status: 'pending' });
    if (pendingRequest) return { deletionRequest: pendingRequest, isNew: false };

    const requestedAt = formatTime(clock.now());
    const deletionRequest = { id: randomUUID(), userId: user.id, requestedAt, status: 'pending' };
    await transaction.saveDeletionRequest(deletionRequest);
    return { deletionRequest, isNew: true };
  });
}

/**
 * @param {object} context
 * @param {object} user - the caller
 * @returns {Promise<object[]>} the user's own requests
 */
export function listDeletionRequests({ store }, user) {
  return store.listDeletionRequests({ userId: user.id });
}

/**
 * @param {object} context
 * @returns {Promise<Array<{deletionRequest: object, user: object}>>} every pending request, oldest first
 */
export async function listPendingDeletions({ store }) {
  const deletionRequests = await store.listDeletionRequests({ status: 'pending' });
  const users = await store.listUsers(deletionRequests.map((deletionRequest) => deletionRequest.userId));
  const usersById = new Map(users.map((user) => [user.id, user]));
  return deletionRequests.map((deletionRequest) => ({ deletionRequest, user: usersById.get(deletionRequest.userId) }));
}

/**
 * Erases the user's email, name, credentials and memberships, and the projects and files that only they belong to.
 * The request becomes `done` last, so an interrupted run can be repeated.
 *
 * @param {object} context
 * @param {{deletionRequest: object, user: object}} pendingDeletion - from listPendingDeletions
 */
export async function processDeletion(context, { deletionRequest, user }) {
  // Disabling first keeps the user from joining or creating a project during the erasure.
  await disableUser(context, user.email);

  await context.store.runTransaction(async (transaction) => {
    const memberProjectIds = await transaction.listProjectIds(user.id);
    // Conflicts name their authors, also in the projects that the user has left.
    const conflictProjectIds = (await transaction.listConflictsByAuthor(user.id)).map(({ record }) => record.projectId);
    const projectEntries = await transaction.lockProjects([...memberProjectIds, ...conflictProjectIds], 'update');
    const conflictEntries = await transaction.listConflictsByAuthor(user.id);

    for (const projectEntry of projectEntries) {
      const projectConflicts = conflictEntries.filter(({ record }) => record.projectId === projectEntry.record.id);
      await eraseFromProject(context, transaction, { userId: user.id, projectEntry, projectConflicts });
    }
    await transaction.deleteItemResults(user.id);
    await transaction.updateUser(user.id, { email: null, displayName: ERASED_DISPLAY_NAME, passwordHash: null });
    await transaction.saveDeletionRequest({ ...deletionRequest, status: 'done' });
  });
}

async function eraseFromProject({ clock, fileStorage }, transaction, { userId, projectEntry, projectConflicts }) {
  const project = projectEntry.record;
  const otherMemberIds = project.memberIds.filter((memberId) => memberId !== userId);
  if (otherMemberIds.length === 0) {
    await transaction.deleteProject(project.id);
    await fileStorage.removeDirectory(project.id);
    return;
  }

  const ownerId = project.ownerId === userId ? await chooseLeadId(transaction, otherMemberIds) : project.ownerId;
  const anonymizedConflicts = projectConflicts.map((entry) => anonymizeConflict(entry, userId));
  await transaction.deleteMember(project.id, userId);
  await saveProjectChanges(transaction, clock, reviseEntry(projectEntry, { ownerId }), anonymizedConflicts);
}

// `memberIds` is in join order, so this is the longest-standing member who can sign in.
async function chooseLeadId(transaction, memberIds) {
  const members = await transaction.listUsers(memberIds);
  const enabledIds = members.filter((member) => !member.isDisabled).map((member) => member.id);
  return memberIds.find((memberId) => enabledIds.includes(memberId)) ?? memberIds[0];
}

function anonymizeConflict(entry, userId) {
  const anonymizeCopy = (copy) => (copy.authorId === userId ? { ...copy, authorName: ERASED_DISPLAY_NAME } : copy);
  const { serverCopy, incomingCopy } = entry.record;
  return reviseEntry(entry, { serverCopy: anonymizeCopy(serverCopy), incomingCopy: anonymizeCopy(incomingCopy) });
}
