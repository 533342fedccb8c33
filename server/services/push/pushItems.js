import { compact, omit, uniq, uniqBy } from 'es-toolkit';
import { keySchema } from '../../validation.js';
import { toRefusalResult } from '../itemResults.js';
import { isMember } from '../projectAccess.js';
import { applyItems } from './applyItems.js';
import { parseItem } from './parseItem.js';
import { WorkingSet } from './workingSet.js';

/**
 * Applies a phone's queued items in order, in one transaction that holds their projects' row locks.
 *
 * @param {object} context
 * @param {object} user - the caller
 * @param {{deviceId: string, sentAt: string, items: Array<*>}} push - the items are not yet validated
 * @returns {Promise<{results: object[], projects: object[]}>} one result per item. `projects` has the pull cursor past
 *   this push for each changed project, and is empty unless the phone can skip downloading what it sent.
 */
export function pushItems({ store, clock }, user, { deviceId, sentAt, items: rawItems }) {
  const sender = { authorId: user.id, deviceId, sentAt, receivedAtMs: clock.now() };
  const submissions = rawItems.map((rawItem) => parseSubmission(rawItem, sender));
  const identifiedSubmissions = submissions.filter(({ id }) => id !== null);
  const uniqueSubmissions = uniqBy(identifiedSubmissions, ({ id }) => id);
  const itemIds = uniqueSubmissions.map(({ id }) => id);
  const projectIds = uniq(compact(submissions.map(({ item }) => item?.projectId)));

  return store.runTransaction(async (transaction) => {
    const workingSet = new WorkingSet(await transaction.lockProjects(projectIds, 'update'));

    // Read under the locks, so that a retry which overtakes its original request waits for that one's results.
    const resultsById = new Map();
    for (const result of await transaction.listItemResults(user.id, itemIds)) resultsById.set(result.id, result);

    const newSubmissions = uniqueSubmissions.filter(({ id }) => !resultsById.has(id));
    const newResults = [
      ...compact(newSubmissions.map(({ refusal }) => refusal)),
      ...(await applyItems(transaction, workingSet, compact(newSubmissions.map(({ item }) => item)))),
    ];
    const projects = await workingSet.saveChanges(transaction, clock);
    await transaction.insertItemResults(user.id, newResults);
    for (const result of newResults) resultsById.set(result.id, result);

    const results = submissions.map(({ id, refusal }) => resultsById.get(id) ?? refusal);
    const canRead = (record) => isMember(workingSet.getProjectEntry(record.projectId)?.record, user.id);
    return {
      results: await attachConflicts(transaction, results, canRead),
      projects: isAppliedAsSent(submissions, newResults) ? projects : [],
    };
  });
}

/** Returns `{ id, item }`, or `{ id, refusal }` for a malformed item. `id` is null when the item has no valid one. */
function parseSubmission(rawItem, sender) {
  try {
    const item = parseItem(rawItem, sender);
    return { id: item.id, item };
  } catch (error) {
    const id = keySchema.safeParse(rawItem?.id).data ?? null;
    return { id, refusal: toRefusalResult(id, error) };
  }
}

/** Returns whether every item was accepted in this request unaltered, with no merge and no change of status. */
function isAppliedAsSent(submissions, newResults) {
  const acceptedResults = newResults.filter((result) => result.statusCode === 200);
  const versionsById = new Map(acceptedResults.map((result) => [result.id, result.version]));

  return submissions.every(({ item }) => {
    if (!item || versionsById.get(item.id) !== item.baseVersion + 1) return false;
    const { status, completedAt } = item.changes;
    const changesStatus = item.baseVersion === 0 ? status === 'complete' : status !== undefined;
    return !item.wasNormalized && !changesStatus && !completedAt;
  });
}

/** Replaces each stored `conflictId` with the conflict and its record as they are now, for a caller who may read them. */
async function attachConflicts(transaction, results, canRead) {
  const conflictIds = compact(results.map((result) => result.conflictId));
  const conflicts = (await loadRecords(transaction, ['conflict'], conflictIds)).filter(canRead);
  const entities = uniq(conflicts.map((conflict) => conflict.entity));
  const entityIds = conflicts.map((conflict) => conflict.entityId);
  const records = await loadRecords(transaction, entities, entityIds);
  const recordsById = new Map([...conflicts, ...records].map((record) => [record.id, record]));

  return results.map((storedResult) => {
    const result = omit(storedResult, ['conflictId']);
    const conflict = recordsById.get(storedResult.conflictId);
    return conflict ? { ...result, record: recordsById.get(conflict.entityId), conflict } : result;
  });
}

async function loadRecords(transaction, entities, ids) {
  const entries = [];
  for (const entity of entities) entries.push(...(await transaction.listEntries(entity, ids)));
  return entries.map((entry) => entry.record);
}
