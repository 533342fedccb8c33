import { range } from 'es-toolkit';
import { FAILURE_WINDOW_MS, MAX_FAILURES } from '../services/loginThrottle.js';
import { logIn, TOKEN_LIFETIMES_MS } from '../services/sessions.js';
import { sendRequest } from './support/apiClient.js';
import { PASSWORD, setUpApi, STORE_TYPES } from './support/testApi.js';

describe.each(STORE_TYPES)('accounts on the %s store', (storeType) => {
  const api = setUpApi(storeType);
  let client, email;

  const sendLogin = (credentials) =>
    api.anonymous.request('POST', '/auth/login', { email, password: PASSWORD, ...credentials });
  const sendRefresh = (refreshToken) => api.anonymous.request('POST', '/auth/refresh', { refreshToken });

  async function getProjectsStatus(accessToken) {
    const response = await sendRequest(`${api.server.apiBaseUrl}/projects`, { accessToken });
    return response.status;
  }

  beforeEach(async () => {
    client = await api.signUp('Consultant');
    email = client.user.email;
  });

  describe('POST /auth/login', () => {
    it('returns two tokens and the public fields of the user', async () => {
      const { body } = await sendLogin();

      const user = { id: client.user.id, email, displayName: 'Consultant', createdAt: expect.any(String) };
      expect(body).toEqual({ accessToken: expect.any(String), refreshToken: expect.any(String), user });
    });

    it('ignores the case and the surrounding spaces of the email', async () => {
      const { status } = await sendLogin({ email: `  ${email.toUpperCase()} ` });

      expect(status).toBe(200);
    });

    it('gives the same reply for an unknown email and a wrong password', async () => {
      const unknownEmailReply = await sendLogin({ email: 'nobody@example.com' });
      const wrongPasswordReply = await sendLogin({ password: 'wrong' });

      expect(unknownEmailReply.status).toBe(401);
      expect(wrongPasswordReply).toMatchObject({ status: 401, body: unknownEmailReply.body });
    });

    it('does not store a token as it was issued', async () => {
      expect(await api.server.store.findToken(client.accessToken)).toBeNull();
    });
  });

  describe('the limit on failed sign-ins', () => {
    async function attemptLogin(attempt) {
      const fullAttempt = { email, password: PASSWORD, ...attempt };
      return logIn(api.server.context, fullAttempt).then(
        () => 'accepted',
        (error) => error.code,
      );
    }

    const failLogins = (attemptCount) => Promise.all(range(attemptCount).map(() => sendLogin({ password: 'wrong' })));

    it('refuses even the correct password, and says when to retry', async () => {
      await failLogins(MAX_FAILURES.perEmailAndAddress);

      const { status, headers } = await sendLogin();

      expect([status, headers.get('Retry-After')]).toEqual([429, String(FAILURE_WINDOW_MS / 1000)]);
    });

    it('ends with its window', async () => {
      await failLogins(MAX_FAILURES.perEmailAndAddress);
      api.clock.timeMs += FAILURE_WINDOW_MS;

      expect((await sendLogin()).status).toBe(200);
    });

    it('resets after a successful sign-in', async () => {
      await failLogins(MAX_FAILURES.perEmailAndAddress - 1);
      await sendLogin();
      await failLogins(1);

      expect((await sendLogin()).status).toBe(200);
    });

    it('does not lock the user out at another address', async () => {
      await failLogins(MAX_FAILURES.perEmailAndAddress);

      expect(await attemptLogin({ address: 'another address' })).toBe('accepted');
    });

    it('covers guesses at one email from many addresses', async () => {
      for (const index of range(MAX_FAILURES.perEmail)) {
        await attemptLogin({ password: 'wrong', address: `address ${index}` });
      }

      expect(await attemptLogin({ address: 'new address' })).toBe('too_many_attempts');
    });

    it('covers guesses at many emails from one address', async () => {
      const address = 'one address';
      for (const index of range(MAX_FAILURES.perAddress)) {
        await attemptLogin({ email: `${index}@example.com`, address });
      }

      expect(await attemptLogin({ address })).toBe('too_many_attempts');
    });
  });

  describe('tokens', () => {
    it('refuses an expired access token', async () => {
      api.clock.timeMs += TOKEN_LIFETIMES_MS.access;

      expect(await getProjectsStatus(client.accessToken)).toBe(401);
    });

    it('refuses a refresh token as an access token', async () => {
      expect(await getProjectsStatus(client.refreshToken)).toBe(401);
    });

    it('refuses an access token as a refresh token', async () => {
      expect((await sendRefresh(client.accessToken)).status).toBe(401);
    });

    it('refreshes until the last moment of the refresh token', async () => {
      api.clock.timeMs += TOKEN_LIFETIMES_MS.refresh - 1;

      const { body } = await sendRefresh(client.refreshToken);

      expect(await getProjectsStatus(body.accessToken)).toBe(200);
    });

    it('refuses an expired refresh token', async () => {
      api.clock.timeMs += TOKEN_LIFETIMES_MS.refresh;

      expect((await sendRefresh(client.refreshToken)).status).toBe(401);
    });

    it('repeats a refresh whose reply was lost', async () => {
      await sendRefresh(client.refreshToken);

      expect((await sendRefresh(client.refreshToken)).status).toBe(200);
    });

    it("keeps the phone's new token valid when a delayed duplicate of its refresh arrives", async () => {
      const { body } = await sendRefresh(client.refreshToken);
      await sendRefresh(client.refreshToken);

      expect((await sendRefresh(body.refreshToken)).status).toBe(200);
    });

    it('revokes a refresh token once its successor is used', async () => {
      const { body } = await sendRefresh(client.refreshToken);
      await sendRefresh(body.refreshToken);

      expect((await sendRefresh(client.refreshToken)).status).toBe(401);
    });
  });

  describe('POST /auth/logout', () => {
    it('revokes the session of the refresh token in its body', async () => {
      await api.anonymous.request('POST', '/auth/logout', { refreshToken: client.refreshToken });

      expect(await getProjectsStatus(client.accessToken)).toBe(401);
    });

    it('revokes the session of its bearer token when it has no body', async () => {
      await client.request('POST', '/auth/logout');

      expect((await sendRefresh(client.refreshToken)).status).toBe(401);
    });

    it("leaves the user's other sessions", async () => {
      const tablet = await api.logIn(email);

      await client.request('POST', '/auth/logout');

      expect(await getProjectsStatus(tablet.accessToken)).toBe(200);
    });
  });

  describe('POST /auth/password', () => {
    const sendPasswordChange = (fields) =>
      client.request('POST', '/auth/password', { currentPassword: PASSWORD, newPassword: 'new password', ...fields });

    it('replaces the password', async () => {
      await sendPasswordChange();

      expect((await sendLogin()).status).toBe(401);
      expect((await sendLogin({ password: 'new password' })).status).toBe(200);
    });

    it("revokes every session but the caller's", async () => {
      const tablet = await api.logIn(email);

      await sendPasswordChange();

      expect(await getProjectsStatus(tablet.accessToken)).toBe(401);
      expect(await getProjectsStatus(client.accessToken)).toBe(200);
    });

    it('refuses a wrong current password without a 401, which would sign the phone out', async () => {
      const response = await sendPasswordChange({ currentPassword: 'wrong' });

      expect(response).toMatchObject({ status: 403, body: { error: { code: 'wrong_password' } } });
    });
  });

  describe('/deletion-requests', () => {
    it("lists the caller's own request as pending", async () => {
      const otherClient = await api.signUp();
      await otherClient.request('POST', '/deletion-requests');
      await client.request('POST', '/deletion-requests');

      const { body } = await client.request('GET', '/deletion-requests');

      expect(body.deletionRequests).toMatchObject([{ userId: client.user.id, status: 'pending' }]);
    });

    it('files one request however often it is asked', async () => {
      await Promise.all(range(3).map(() => client.request('POST', '/deletion-requests')));

      const { body } = await client.request('GET', '/deletion-requests');

      expect(body.deletionRequests).toHaveLength(1);
    });
  });
});
