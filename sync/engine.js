import { MAX_PULL_PAGE_SIZE } from '@sedgeline/domain/records/limits.js';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { noop, pick } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { createAdaptiveLimit } from './adaptiveLimit.js';
import { createApi } from './api.js';
import { pullProjects } from './pull.js';
import { pushQueue } from './push.js';
import { getFinishedResult, getStoppedResult } from './syncResult.js';
import { listDueUploads, uploadFiles } from './uploads.js';

// Uncompressed bytes of changes in flight, and records in a page. The initial sizes hold a crew's day.
const PUSH_LIMIT = { initialSize: 512 * 1024, maxSize: 2 * 1024 * 1024, maxGrowthFactor: 8 };
const PULL_LIMIT = { initialSize: 200, maxSize: MAX_PULL_PAGE_SIZE, maxGrowthFactor: 2 };

const MAX_CLOCK_ERROR_MS = minutesToMilliseconds(5);
const STORED_STATE_KEYS = ['lastResult', 'lastSyncedAtByProject'];

const INITIAL_SYNC_STATE = {
  isSyncing: false,
  progress: null,
  lastResult: null,
  lastSyncedAtByProject: {},
  clockErrorMs: null,
};

/**
 * Creates one user's sync engine. A run pushes the queue, pulls, then uploads files, and one runs at a time.
 *
 * @param {object} dependencies - see `openWorkspace`
 * @returns {Promise<{state: object, startSync: Function, cancelSync: Function}>} `state` is a zustand store
 */
export async function createSyncEngine(dependencies) {
  const { connection, database, getNow, isAvailable, settingsStore, user } = dependencies;
  const { requestTimeoutMs: timeoutMs, uploadRetryDelayMs } = dependencies;
  const storageKey = `syncStatus.${user.id}`;
  const storedState = JSON.parse(await settingsStore.getItem(storageKey));
  const state = createStore(() => ({ ...INITIAL_SYNC_STATE, ...storedState }));
  const pushLimit = createAdaptiveLimit({ ...PUSH_LIMIT, timeoutMs });
  const pullLimit = createAdaptiveLimit({ ...PULL_LIMIT, timeoutMs });

  let activeSync = null;
  let abortController = null;
  let isRunRequested = false;
  let uploadRetryTimer = null;

  function reportServerTime(serverTime) {
    const errorMs = getNow().getTime() - Date.parse(serverTime);
    state.setState({ clockErrorMs: Math.abs(errorMs) > MAX_CLOCK_ERROR_MS ? errorMs : null });
  }

  async function scheduleUploadRetry(signal) {
    const [nextUpload] = await listDueUploads(database);
    if (!nextUpload || signal.aborted) return;
    uploadRetryTimer = setTimeout(startSync, uploadRetryDelayMs * 2 ** nextUpload.attempts);
  }

  async function runPhases(signal, reportProjectSynced) {
    const context = {
      ...dependencies,
      api: createApi(connection, signal),
      pushLimit,
      pullLimit,
      isInterrupted: () => signal.aborted || !isAvailable(),
      isRerunRequested: () => isRunRequested,
      reportProgress: (progress) => state.setState({ progress }),
      reportProjectSynced,
      reportServerTime,
    };
    const { deferredRecordIds, projectList } = await pushQueue(context);
    const deferredProjects = await pullProjects(context, projectList);
    await uploadFiles(context);
    await scheduleUploadRetry(signal);
    return database.read((sql) => getFinishedResult(sql, { deferredRecordIds, deferredProjects }));
  }

  async function runSync() {
    clearTimeout(uploadRetryTimer);
    abortController = new AbortController();
    const lastSyncedAtByProject = { ...state.getState().lastSyncedAtByProject };
    function reportProjectSynced(projectId) {
      lastSyncedAtByProject[projectId] = getNow().toISOString();
    }

    const result = await runPhases(abortController.signal, reportProjectSynced).catch(getStoppedResult);
    state.setState({ lastResult: { ...result, finishedAt: getNow().toISOString() }, lastSyncedAtByProject });
    // These values are only displayed, so a failure to store them does not fail the sync.
    await settingsStore.setItem(storageKey, JSON.stringify(pick(state.getState(), STORED_STATE_KEYS))).catch(noop);
  }

  async function runRequestedSyncs() {
    state.setState({ isSyncing: true });
    while (isRunRequested) {
      isRunRequested = false;
      await runSync();
    }
    activeSync = null;
    state.setState({ isSyncing: false, progress: null });
    return state.getState().lastResult;
  }

  /** Resolves to the result and never rejects. A call during a run adds one more run, for edits made since. */
  function startSync() {
    isRunRequested = true;
    activeSync ??= runRequestedSyncs();
    return activeSync;
  }

  /** Resolves once no run is active. */
  async function cancelSync() {
    isRunRequested = false;
    clearTimeout(uploadRetryTimer);
    abortController?.abort();
    await activeSync;
  }

  return { state, startSync, cancelSync };
}
