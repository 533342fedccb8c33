import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { createSession } from '../auth/session.js';
import { getExportDirectoryUri } from '../files/recordFiles.js';
import { ApiError } from './ApiError.js';
import { createHttpClient } from './httpClient.js';
import { openWorkspace } from './workspace.js';

const DEFAULT_OPTIONS = {
  getNow: () => new Date(),
  maxBatchBytes: 512 * 1024,
  requestTimeoutMs: 20_000,
  uploadRetryDelayMs: 2_000,
};

/** The values of `signedOutReason`, which the Sign in screen shows. */
export const SIGNED_OUT_REASONS = {
  revoked: 'Your session has ended. Sign in again. Your work is safe on this phone.',
  offlineTooLong:
    'By its clock, this phone has been offline for more than 30 days. Connect to continue. Your work is safe.',
  storageFailure: 'Your data could not be opened. Check this phone’s free storage, then restart the app.',
};

/**
 * Creates the phone's whole data layer, without React: the session, and the signed-in user's workspace. It syncs only
 * when asked; see `startAutomaticSync`.
 *
 * `state` is a zustand store. Its `user` and `workspace` stay set until the next user signs in, because screens stay
 * mounted, and may still save, while they animate out.
 *
 * @param {object} services
 * @param {object} [options]
 * @param {() => Date} [options.getNow] - the phone's clock
 * @param {number} [options.maxBatchBytes] - uncompressed bytes of changes in one push request
 * @param {number} [options.requestTimeoutMs] - see `createHttpClient`
 * @param {number} [options.uploadRetryDelayMs] - an upload is retried after this delay × 2^(failed attempts)
 * @returns {{state: object, start: Function, stop: Function, signIn: Function, signOut: Function}}
 */
export function createClient(services, options) {
  const settings = { ...DEFAULT_OPTIONS, ...options };
  const state = createStore(() => ({
    status: 'loading',
    user: null,
    workspace: null,
    signedOutReason: null,
    isOnline: true,
    isActive: true,
  }));
  const http = createHttpClient(services, settings.requestTimeoutMs);
  const session = createSession({
    http,
    secureStore: services.secureStore,
    getNow: settings.getNow,
    onRevoked: () => setSignedOut(SIGNED_OUT_REASONS.revoked),
  });
  const workspaceMutex = new Mutex();
  let subscriptions = [];

  const isAvailable = () => state.getState().isOnline && state.getState().isActive;

  function setSignedOut(signedOutReason) {
    state.getState().workspace?.engine.cancelSync();
    state.setState({ status: 'signedOut', signedOutReason });
    // Exports are outside the user's directory. After a failure, the next export or sign-out removes them.
    services.fileSystem.remove(getExportDirectoryUri(services.fileSystem)).catch(noop);
  }

  function setSignedIn() {
    return workspaceMutex.runExclusive(async () => {
      const user = session.getUser();
      if (!user || session.isPastOfflineWindow()) return;

      const backupTime = session.getRestoredBackupTime();
      const previousWorkspace = state.getState().workspace;
      const isSameUser = previousWorkspace?.userId === user.id;
      const dependencies = { ...services, ...settings, http, session, isAvailable };
      const workspace = isSameUser ? previousWorkspace : await openWorkspace(dependencies, user);
      if (backupTime) await workspace.requeueWorkSinceBackup(backupTime);
      state.setState({ status: 'signedIn', user, workspace, signedOutReason: null });
      if (!isSameUser) await previousWorkspace?.close();
    });
  }

  /** Opens the stored session. One that is past the offline window stays closed until the server renews it. */
  async function resumeSession() {
    if (!session.getUser()) return;

    if (session.isPastOfflineWindow()) {
      setSignedOut(SIGNED_OUT_REASONS.offlineTooLong);
      await session.refreshTokens().catch(noop);
    }
    await setSignedIn();
  }

  const reportStorageFailure = () => setSignedOut(SIGNED_OUT_REASONS.storageFailure);

  function updateAvailability(change) {
    state.setState(change);
    if (change.isOnline || change.isActive) resumeSession().catch(reportStorageFailure);
  }

  async function restoreSession() {
    await session.loadCredentials();
    if (session.getUser()) await resumeSession();
    else setSignedOut(null);
  }

  return {
    state,

    /** Resolves once `status` is no longer `loading`. */
    async start() {
      subscriptions = [
        services.networkMonitor.subscribe((isOnline) => updateAvailability({ isOnline })),
        services.appState.subscribe((isActive) => updateAvailability({ isActive })),
      ];
      await restoreSession().catch(reportStorageFailure);
    },

    async stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await workspaceMutex.runExclusive(async () => {
        await state.getState().workspace?.close();
        state.setState({ status: 'loading', user: null, workspace: null });
      });
    },

    async signIn({ email, password }) {
      try {
        await session.signIn({ email, password });
      } catch (error) {
        const isOffline = error.kind === 'unreachable' && !state.getState().isOnline;
        throw isOffline ? new ApiError('offline', { cause: error }) : error;
      }
      await setSignedIn();
    },

    /** Keeps the user's database and files, with any unsynced work, for that user's next sign-in. */
    async signOut() {
      await session.signOut();
      setSignedOut(null);
    },
  };
}
