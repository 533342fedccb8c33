import { hasUnsavedWork } from './draft.js';
import { createDraftWriter, getDraftKey } from './draftStorage.js';
import { saveDraft } from './saveDraft.js';

/**
 * Holds the draft that a screen edits, and stores each change as it is made.
 *
 * @param {object} store - the record store
 * @param {object} options
 * @param {{projectId: string, featureId?: string}} options.target
 * @param {object} options.initialDraft
 * @param {object|null} options.storedDraft - the result of readDraft
 * @param {(draft: object) => void} options.onChange
 * @param {(error: Error|null) => void} options.onWrite - called after each attempt to store a change
 * @returns {object} `getDraft`, and the async `saveFeature`, `discardDraft` and `updateDraft`, which takes a function
 *   from the current draft to the next
 */
export function createDraftSession(store, { target, initialDraft, storedDraft, onChange, onWrite }) {
  const writeDraft = createDraftWriter(store, getDraftKey(target), storedDraft);
  let draft = initialDraft;
  // Set once the draft is being removed, so that a second tap or a late fix neither saves it twice nor stores it again.
  let closing = null;

  async function closeSession(task) {
    try {
      closing ??= writeDraft(null, task);
      await closing;
      onWrite(null);
    } catch (error) {
      closing = null;
      throw error;
    }
  }

  return {
    async updateDraft(update) {
      if (closing) return;
      draft = update(draft);
      onChange(draft);
      await writeDraft(hasUnsavedWork(draft) ? draft : null).then(() => onWrite(null), onWrite);
    },
    getDraft: () => draft,
    saveFeature: () => closeSession((transaction) => saveDraft(transaction, draft, target)),
    discardDraft: () => closeSession(),
  };
}
