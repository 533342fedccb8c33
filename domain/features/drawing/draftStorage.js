/**
 * Keeps a draft in the record store's local values, so that it survives the app being killed. Points are stored in
 * pages and only changed pages are written: otherwise each step of a long walk would rewrite megabytes.
 */
import { chunk, Mutex, range, sum, uniqBy } from 'es-toolkit';

const PAGE_POINT_COUNT = 100;
const KEY_PREFIX = 'featureDraft:';
const NEW_FEATURE_ID = 'new';

const getPageKey = (key, pageIndex) => `${key}:page:${pageIndex}`;
const getBaseKey = (key) => `${key}:base`;
const listPages = (draft) => (draft ? chunk(draft.rings.flat(), PAGE_POINT_COUNT) : []);

/** Returns the key of the draft that edits `featureId`, or without one the key of the new feature of `projectId`. */
export function getDraftKey({ projectId, featureId }) {
  return `${KEY_PREFIX}${projectId}:${featureId ?? NEW_FEATURE_ID}`;
}

function parseTarget(key) {
  const [projectId, featureId] = key.slice(KEY_PREFIX.length).split(':');
  return featureId === NEW_FEATURE_ID ? { projectId } : { projectId, featureId };
}

/**
 * The draft of a project that is deleted or has left the phone is not listed, and returns with that project.
 *
 * @param {object} store - the record store
 * @returns {Promise<Array<{id: string, target: object, name: string, pointCount: number, projectName: string}>>}
 */
export async function listDrafts(store) {
  const keys = await store.listLocalKeys(KEY_PREFIX);
  const drafts = [];

  for (const target of uniqBy(keys.map(parseTarget), getDraftKey)) {
    const id = getDraftKey(target);
    const header = await store.getLocalValue(id);
    const project = await store.getRecord('project', target.projectId);
    if (!header || !project || project.deleted) continue;

    const pointCount = sum(header.ringLengths);
    drafts.push({ id, target, name: header.fields.name, pointCount, projectName: project.name });
  }
  return drafts;
}

/** Returns the draft that the record store `store` holds under `key`, or null. */
export function readDraft(store, key) {
  return store.runTransaction(async (transaction) => {
    const header = await transaction.getLocalValue(key);
    if (!header) return null;

    const { ringLengths, ...properties } = header;
    const pageIndexes = range(Math.ceil(sum(ringLengths) / PAGE_POINT_COUNT));
    const pages = await Promise.all(pageIndexes.map((index) => transaction.getLocalValue(getPageKey(key, index))));
    const remainingPoints = pages.flat();
    const rings = ringLengths.map((length) => remainingPoints.splice(0, length));
    return { ...properties, rings, base: await transaction.getLocalValue(getBaseKey(key)) };
  });
}

function createHeader({ fields, rings, activeRingIndex, undoStack }) {
  return { fields, activeRingIndex, undoStack, ringLengths: rings.map((ring) => ring.length) };
}

function isSamePage(page = [], storedPage = []) {
  return page.length === storedPage.length && page.every((point, index) => point === storedPage[index]);
}

async function writeDifferences(transaction, key, { draft, storedDraft }) {
  const pages = listPages(draft);
  const storedPages = listPages(storedDraft);
  for (const index of range(Math.max(pages.length, storedPages.length))) {
    if (isSamePage(pages[index], storedPages[index])) continue;
    await transaction.setLocalValue(getPageKey(key, index), pages[index] ?? null);
  }
  if (draft?.base !== storedDraft?.base) await transaction.setLocalValue(getBaseKey(key), draft?.base ?? null);
  await transaction.setLocalValue(key, draft && createHeader(draft));
}

/**
 * @param {object} store - the record store
 * @param {string} key - from getDraftKey
 * @param {object|null} initialDraft - the result of readDraft
 * @returns {(draft: object|null, task?: Function) => Promise<void>} stores `draft`, or removes it when null; `task`
 *   runs in the same transaction and is passed its store
 */
export function createDraftWriter(store, key, initialDraft) {
  const mutex = new Mutex();
  let storedDraft = initialDraft;

  return async function writeDraft(draft, task) {
    await mutex.acquire();
    try {
      await store.runTransaction(async (transaction) => {
        await task?.(transaction);
        await writeDifferences(transaction, key, { draft, storedDraft });
      });
      storedDraft = draft;
    } finally {
      mutex.release();
    }
  };
}
