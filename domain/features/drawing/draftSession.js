import { createDraft, createDraftFromFeature, hasUnsavedWork } from './draft.js';
import { createDraftWriter, getDraftKey, readDraft } from './draftStorage.js';
import { saveDraft } from './saveDraft.js';

/**
 * @param {object} store - the record store
 * @param {{projectId: string, featureId?: string}} target - without `featureId`, a new feature
 * @returns {Promise<{initialDraft: object, storedDraft: object|null}|null>} null when the feature does not exist
 */
export async function readDrafts(store, { projectId, featureId }) {
  const storedDraft = await readDraft(store, getDraftKey({ projectId, featureId }));
  if (storedDraft) return { storedDraft, initialDraft: storedDraft };
  if (!featureId) return { storedDraft, initialDraft: createDraft(await store.listRecords('feature', { projectId })) };

  const feature = await store.getRecord('feature', featureId);
  return feature && { storedDraft, initialDraft: createDraftFromFeature(feature) };
}

/**
 * Holds the draft that a screen edits, and stores each change as it is made.
 *
 * @param {object} store - the record store
 * @param {object} options
 * @param {{projectId: string, featureId?: string}} options.target
 * @param {object} options.initialDraft - from readDrafts
 * @param {object|null} options.storedDraft - from readDrafts
 * @param {(draft: object) => void} options.onChange
 * @param {(error: Error|null) => void} options.onWrite - called after each attempt to store a change
 * @returns {object} `getDraft`, and the async `saveFeature`, `discardDraft` and `updateDraft`, which takes a function
 *   from the current draft to the next
 */
export function createDraftSession(store, { target, initialDraft, storedDraft, onChange, onWrite }) {
  const writeDraft = createDraftWriter(store, getDraftKey(target), storedDraft);
  let draft = initialDraft;
  // Set once the draft is being removed, so that a second tap or a late fix neither saves it twice nor stores it again.
  let pendingClose = null;

  async function closeSession(task) {
    try {
      pendingClose ??= writeDraft(null, task);
      await pendingClose;
      onWrite(null);
    } catch (error) {
      pendingClose = null;
      throw error;
    }
  }

  return {
    async updateDraft(update) {
      if (pendingClose) return;
      draft = update(draft);
      onChange(draft);
      await writeDraft(hasUnsavedWork(draft) ? draft : null).then(() => onWrite(null), onWrite);
    },
    getDraft: () => draft,
    saveFeature: () => closeSession((transaction) => saveDraft(transaction, draft, target)),
    discardDraft: () => closeSession(),
  };
}
