import { setImmediate } from 'node:timers/promises';
import { chunk, compact, uniq, uniqBy } from 'es-toolkit';
import { keySchema } from '../../validation.js';
import { toRefusalResult } from '../itemResults.js';
import { isMember } from '../projectAccess.js';
import { applyItems } from './applyItems.js';
import { attachConflicts } from './conflicts.js';
import { prepareCreation } from './itemEffect.js';
import { parseItem } from './parseItem.js';
import { WorkingSet } from './workingSet.js';

// About 2 ms of work for sheets, which is how long each query of another request then waits for the event loop.
const ITEMS_PER_TICK = 4;

/**
 * Applies a phone's queued items in order, in one transaction that holds their projects' row locks.
 *
 * @param {object} context
 * @param {object} user - the caller
 * @param {{deviceId: string, sentAt: string, items: Array<*>}} push - the items are not yet validated
 * @returns {Promise<{results: object[], cursors: object[]}>} one result per item. `cursors` has the pull cursor past
 *   this push for each changed project, and is empty unless the phone can skip downloading what it sent.
 */
export async function pushItems({ store, clock, logger }, user, { deviceId, sentAt, items: rawItems }) {
  const sender = { authorId: user.id, deviceId, sentAt, receivedAtMs: clock.now() };
  const submissions = await prepareSubmissions(rawItems, sender);
  const projectIds = uniq(compact(submissions.map(({ item }) => item?.projectId)));

  return store.runTransaction(async (transaction) => {
    // The locks come first, so that a retry which overtakes its original request waits for that one's results.
    const workingSet = new WorkingSet(await transaction.lockProjects(projectIds, 'update'));
    const pushContext = { transaction, workingSet, logger, userId: user.id };
    const { storedResults, newResults } = await answerSubmissions(pushContext, submissions);
    const cursors = await workingSet.saveChanges(transaction, clock);
    await transaction.insertItemResults(user.id, newResults);

    const resultsById = new Map([...storedResults, ...newResults].map((result) => [result.id, result]));
    const results = submissions.map(({ id, refusal }) => resultsById.get(id) ?? refusal);
    const canRead = (conflict) => isMember(workingSet.getProjectEntry(conflict.projectId)?.record, user.id);
    return {
      results: await attachConflicts(transaction, results, canRead),
      cursors: isAppliedAsSent(submissions, newResults) ? cursors : [],
    };
  });
}

/** Loads the first result of each item id that was already answered, and applies every other item once. */
async function answerSubmissions(pushContext, submissions) {
  const { transaction, userId } = pushContext;
  const storedResults = await transaction.listItemResults(userId, compact(submissions.map(({ id }) => id)));
  const answeredIds = new Set(storedResults.map((result) => result.id));
  const unansweredSubmissions = submissions.filter(({ id }) => id !== null && !answeredIds.has(id));
  const newSubmissions = uniqBy(unansweredSubmissions, ({ id }) => id);

  const refusals = compact(newSubmissions.map(({ refusal }) => refusal));
  const items = compact(newSubmissions.map(({ item }) => item));
  return { storedResults, newResults: [...refusals, ...(await applyItems(pushContext, items))] };
}

/** This is most of a push's CPU time, so it runs before any lock is taken and lets other requests proceed. */
async function prepareSubmissions(rawItems, sender) {
  const submissions = [];
  for (const rawItemChunk of chunk(rawItems, ITEMS_PER_TICK)) {
    submissions.push(...rawItemChunk.map((rawItem) => prepareSubmission(rawItem, sender)));
    await setImmediate();
  }
  return submissions;
}

/** Returns `{ id, item }`, or `{ id, refusal }` for a malformed item. `id` is null when the item has no valid one. */
function prepareSubmission(rawItem, sender) {
  try {
    const item = parseItem(rawItem, sender);
    item.creation = prepareCreation(item);
    return { id: item.id, item };
  } catch (error) {
    const id = keySchema.safeParse(rawItem?.id).data ?? null;
    return { id, refusal: toRefusalResult(id, error) };
  }
}

/** Returns whether every item was accepted in this request unaltered, with no merge and no return to draft. */
function isAppliedAsSent(submissions, newResults) {
  const acceptedResults = newResults.filter((result) => result.statusCode === 200);
  const versionsById = new Map(acceptedResults.map((result) => [result.id, result.version]));

  return submissions.every(({ item }) => {
    if (!item || versionsById.get(item.id) !== item.baseVersion + 1) return false;
    const { status, completedAt } = item.changes;
    // The server clears a draft's `completedAt`, which the result does not carry. It does carry a lock.
    const returnsToDraft = item.baseVersion > 0 && status === 'draft';
    const mayClearCompletedAt = returnsToDraft || (Boolean(completedAt) && status !== 'complete');
    return !mayClearCompletedAt && !item.isAltered;
  });
}
