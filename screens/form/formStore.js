/**
 * The state of one open data sheet. An edit shows at once and is then written to SQLite. It stays in `unsavedChanges`
 * until that write commits, so neither a failed write nor a teammate's pulled change can remove it.
 */
import { findFieldOwner } from '@sedgeline/domain/forms/fields.js';
import { getTemplate } from '@sedgeline/domain/forms/registry.js';
import { applyChanges, flattenFields } from '@sedgeline/domain/records/changes.js';
import { replaceEqualDeep } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { isEqual, omitBy } from 'es-toolkit';
import { createStore } from 'zustand';

const DRAFT_FIELDS = { status: 'draft', completedAt: null };

function deriveState(datasheet, previousState = {}) {
  const template = getTemplate(datasheet.templateVersion);
  // Unchanged rows keep their identity, so that each field's selector compares them at no cost.
  const answers = replaceEqualDeep(previousState.answers, datasheet.answers);
  if (template === previousState.template && answers === previousState.answers) return { datasheet };

  // A teammate with a newer release can move the sheet to a template that this release lacks. The screen then closes
  // the form, which keeps its last template until it unmounts.
  if (!template) return { datasheet };
  return { datasheet, template, answers, results: template.calculateResults(answers) };
}

/** Returns whether the sheet is locked or its project is read-only. */
export function selectIsReadOnly(state) {
  return state.isProjectReadOnly || state.datasheet.status === 'synced_locked';
}

/** Returns the open section of the template. */
export function selectSection({ template, sectionId }) {
  return template.sections.find((section) => section.id === sectionId) ?? template.sections[0];
}

function createStorageActions(set, get, { recordStore, initialRecord }) {
  // Reads and writes are serialized, so that a read never delivers a record older than the last write.
  const mutex = new Mutex();
  // The sheet on which the unsaved changes were made. A row is written whole, so a change that lands on top of a pull
  // that the user has not seen must reach the server as stale, and keep the teammate's values in a conflict.
  let baseRecord = initialRecord;

  async function writeAndRead() {
    const { datasheet, unsavedChanges: sentChanges } = get();
    const storedRecord =
      Object.keys(sentChanges).length > 0
        ? await recordStore.updateRecord('datasheet', datasheet.id, sentChanges, { baseRecord })
        : await recordStore.getRecord('datasheet', datasheet.id);
    if (!storedRecord) return;

    const unsavedChanges = omitBy(get().unsavedChanges, (value, path) => value === sentChanges[path]);
    baseRecord = Object.keys(unsavedChanges).length > 0 ? applyChanges(baseRecord, sentChanges) : storedRecord;
    set({
      storedRecord,
      unsavedChanges,
      saveError: null,
      ...deriveState(applyChanges(storedRecord, unsavedChanges), get()),
    });
  }

  /** Resolves to whether every change made before the call is stored. */
  async function saveChanges() {
    try {
      await mutex.runExclusive(writeAndRead);
      return true;
    } catch (saveError) {
      set({ saveError });
      return false;
    }
  }

  function updateSheet(fields) {
    const changes = flattenFields(fields);
    set((state) => ({
      unsavedChanges: { ...state.unsavedChanges, ...changes },
      ...deriveState(applyChanges(state.datasheet, changes), state),
    }));
    return saveChanges();
  }

  return {
    saveChanges,
    markComplete: (completedAt) => updateSheet({ status: 'complete', completedAt }),
    reopenSheet: () => updateSheet(DRAFT_FIELDS),

    /** An edit to a complete sheet returns it to draft, because nobody has validated the result. */
    editSheet(fields) {
      if (selectIsReadOnly(get())) return;
      updateSheet(get().datasheet.status === 'complete' ? { ...fields, ...DRAFT_FIELDS } : fields);
    },
    setAnswers: (answers) => get().editSheet({ answers }),

    /** `record` may be older than the last write, so it only prompts a fresh read. */
    reloadIfChanged(record) {
      if (!isEqual(record, get().storedRecord)) saveChanges();
    },
  };
}

function createViewActions(set, get) {
  return {
    openSection: (sectionId) => set({ sectionId, scrollRequest: null, showsResultDetails: false }),

    /** Opens the field's section, scrolls to the field, and turns on the warnings at all fields. */
    showField(fieldId) {
      const sectionId = findFieldOwner(get().template, fieldId)?.section.id ?? get().sectionId;
      const requestNumber = (get().scrollRequest?.requestNumber ?? 0) + 1;
      set({ sectionId, scrollRequest: { fieldId, requestNumber }, showsWarnings: true, showsResultDetails: false });
    },
  };
}

/**
 * @param {object} options
 * @param {object} options.datasheet - a record whose template is known
 * @param {object} options.recordStore
 * @returns {import('zustand').StoreApi}
 */
export function createFormStore({ datasheet, recordStore }) {
  const derivedState = deriveState(datasheet);

  return createStore((set, get) => ({
    ...derivedState,
    storedRecord: datasheet,
    unsavedChanges: {},
    saveError: null,
    isProjectReadOnly: false,
    reviewContext: {},
    loadReviewContext: async () => get().reviewContext,
    recentSheets: [],
    sectionId: derivedState.template.sections[0].id,
    scrollRequest: null,
    showsErrors: false,
    showsWarnings: false,
    showsResultDetails: false,
    ...createStorageActions(set, get, { recordStore, initialRecord: datasheet }),
    ...createViewActions(set, get),
  }));
}
