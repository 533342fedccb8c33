import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { noop } from 'es-toolkit';
import { ApiError } from '../sync/ApiError.js';

const STORAGE_KEY = 'session';
const UNAUTHORIZED_STATUS = 401;
const OFFLINE_WINDOW_MS = hoursToMilliseconds(30 * 24);

// A keychain write is slow, so `verifiedAt` is not stored after every request.
const VERIFICATION_INTERVAL_MS = hoursToMilliseconds(1);

/**
 * Keeps the signed-in user's tokens in the secure store, and renews them.
 *
 * @param {object} dependencies
 * @param {object} dependencies.http - from `createHttpClient`
 * @param {object} dependencies.secureStore
 * @param {() => Date} dependencies.getNow
 * @param {() => void} dependencies.onRevoked - called when the server no longer accepts the session
 * @returns {object} the session, which has no user until `loadCredentials` or `signIn`
 */
export function createSession({ http, secureStore, getNow, onRevoked }) {
  // The reply to a sign-in, and `verifiedAt`, which is the phone's time in milliseconds.
  let credentials = null;
  let pendingRefresh = null;

  async function saveCredentials(fields) {
    credentials = { ...fields, verifiedAt: getNow().getTime() };
    await secureStore.setItem(STORAGE_KEY, JSON.stringify(credentials));
  }

  async function clearCredentials() {
    credentials = null;
    await secureStore.removeItem(STORAGE_KEY);
  }

  async function revokeSession() {
    await clearCredentials();
    onRevoked();
  }

  async function requestNewTokens() {
    const { refreshToken } = credentials;
    // The user may sign out while the request is in flight.
    const isCurrentSession = () => credentials?.refreshToken === refreshToken;
    try {
      const request = { method: 'POST', path: '/auth/refresh', body: { refreshToken }, expectedKey: 'accessToken' };
      const tokens = await http.requestJson(request);
      if (isCurrentSession()) await saveCredentials({ ...credentials, ...tokens });
    } catch (error) {
      if (error.status === UNAUTHORIZED_STATUS && isCurrentSession()) await revokeSession();
      // A refusal of the refresh must not be reported as a refusal of the request that needed it.
      throw error.isRefusal ? new ApiError('serverFailure', { cause: error }) : error;
    }
  }

  function refreshTokens() {
    pendingRefresh ??= requestNewTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  const isSignedInAs = (userId) => credentials?.user.id === userId;
  const getTimeSinceVerificationMs = () => getNow().getTime() - credentials.verifiedAt;

  async function sendAuthorized(userId, sendRequest, canRefresh = true) {
    // A sync that outlives its user's session must never send with the next user's token.
    if (!isSignedInAs(userId)) throw new ApiError('signedOut');
    const { accessToken } = credentials;
    try {
      const reply = await sendRequest(accessToken);
      if (isSignedInAs(userId) && Math.abs(getTimeSinceVerificationMs()) > VERIFICATION_INTERVAL_MS) {
        await saveCredentials(credentials);
      }
      return reply;
    } catch (error) {
      if (error.status !== UNAUTHORIZED_STATUS || !isSignedInAs(userId)) throw error;
    }

    // A concurrent request has refreshed the token. Further refreshes would revoke the one that it now uses.
    if (credentials.accessToken !== accessToken) return sendAuthorized(userId, sendRequest, canRefresh);

    await (canRefresh ? refreshTokens() : revokeSession());
    return sendAuthorized(userId, sendRequest, false);
  }

  return {
    /** Calls `sendRequest(accessToken)` as `userId`. A 401 gets one refresh, and a second 401 ends the session. */
    sendAuthorized,
    refreshTokens,
    getUser: () => credentials?.user ?? null,
    getRestoredBackupTime: () => credentials.restoredBackupTime ?? null,
    isPastOfflineWindow: () => getTimeSinceVerificationMs() > OFFLINE_WINDOW_MS,

    async loadCredentials() {
      credentials = JSON.parse(await secureStore.getItem(STORAGE_KEY));
    },

    async signIn({ email, password }) {
      const request = { method: 'POST', path: '/auth/login', body: { email, password }, expectedKey: 'accessToken' };
      await saveCredentials(await http.requestJson(request));
    },

    async signOut() {
      if (!credentials) return;

      const { accessToken, refreshToken } = credentials;
      await clearCredentials();
      // Signing out must work offline. Tokens that the server is not told about expire by themselves.
      http.requestJson({ method: 'POST', path: '/auth/logout', accessToken, body: { refreshToken } }).catch(noop);
    },
  };
}
