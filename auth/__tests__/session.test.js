import { hoursToMilliseconds } from 'date-fns';
import { waitUntil } from '../../dev/testing/waitUntil.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import {
  dropReply,
  dropRequest,
  interceptRoute,
  LIST_PROJECTS,
  listRequestRoutes,
  listRequests,
  PUSH,
  REFRESH,
  replyWithError,
  replyWithPortalPage,
  runInFlight,
} from '../../sync/__tests__/support/network.js';
import { getAnswers, listRefusedItems, setAnswers, setUpServer } from '../../sync/__tests__/support/team.js';
import { SIGNED_OUT_REASONS } from '../../sync/client.js';

const DAY_MS = hoursToMilliseconds(24);

const { startPhone, startTeam } = setUpServer();

/** Returns the lead's phone, with one unsynced answer. */
async function startWithEdit() {
  const { lead, sheet } = await startTeam();
  await setAnswers(lead, sheet, { slope: 2 });
  return { phone: lead, sheet };
}

describe('signing in', () => {
  it('starts signed out on a new phone', async () => {
    const phone = await startPhone();

    expect(phone.session).toMatchObject({ status: 'signedOut', signedOutReason: null });
  });

  it('says that the password is wrong', async () => {
    const phone = await startPhone();

    const signIn = phone.client.signIn({ ...TEST_LOGINS.lead, password: 'wrong-password' });

    await expect(signIn).rejects.toMatchObject({ userMessage: 'The email or password is incorrect.' });
  });

  it('asks for a connection when offline', async () => {
    const phone = await startPhone();
    phone.controls.network.setOnline(false);

    await expect(phone.client.signIn(TEST_LOGINS.lead)).rejects.toMatchObject({ userMessage: 'Connect to sign in.' });
  });

  it('says that the server is unreachable when online', async () => {
    const phone = await startPhone();
    phone.handleRequest = dropRequest;

    await expect(phone.client.signIn(TEST_LOGINS.lead)).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('says so when the stored session cannot be opened', async () => {
    const phone = await startPhone(TEST_LOGINS.lead);
    phone.services.settingsStore.getItem = () => Promise.reject(new Error('disk I/O error'));

    await phone.restartApp();

    expect(phone.session).toMatchObject({ status: 'signedOut', signedOutReason: SIGNED_OUT_REASONS.storageFailure });
  });
});

describe('a 401', () => {
  it('is followed by one refresh and the same request', async () => {
    const { phone } = await startWithEdit();
    interceptRoute(phone, PUSH, replyWithError(401));

    await phone.startSync();

    expect(listRequestRoutes(phone).slice(0, 3)).toEqual([PUSH, REFRESH, PUSH]);
    expect(await phone.store.countUnsynced()).toBe(0);
  });

  it('shares one refresh between concurrent requests', async () => {
    const phone = await startPhone(TEST_LOGINS.lead);
    interceptRoute(phone, 'GET /deletion-requests', replyWithError(401), 2);
    const { listDeletionRequests } = phone.workspace.api;

    await Promise.all([listDeletionRequests(), listDeletionRequests()]);

    expect(listRequests(phone, REFRESH)).toHaveLength(1);
  });

  it('needs no second refresh when it arrives after another request has refreshed the token', async () => {
    const { lead: phone } = await startTeam();
    interceptRoute(phone, LIST_PROJECTS, replyWithError(401));
    interceptRoute(phone, LIST_PROJECTS, runInFlight(phone.workspace.api.listProjects, replyWithError(401)));

    await phone.workspace.api.listProjects();

    expect(listRequests(phone, REFRESH)).toHaveLength(1);
  });

  it.each([REFRESH, PUSH])('returns to Sign in with the queue intact when %s then gets a 401 too', async (route) => {
    const { phone } = await startWithEdit();
    interceptRoute(phone, PUSH, replyWithError(401));
    interceptRoute(phone, route, replyWithError(401));

    await phone.startSync();

    expect(phone.session).toMatchObject({ status: 'signedOut', signedOutReason: SIGNED_OUT_REASONS.revoked });
    expect((await phone.store.getUnsyncedWork()).pendingItems).toHaveLength(1);
  });

  it.each([
    ['loses its reply', dropReply],
    ['gets a captive portal’s page', replyWithPortalPage(401)],
    ['gets a 403', replyWithError(403)],
    ['gets a 503', replyWithError(503)],
  ])('neither signs out nor refuses the item when the refresh %s', async (description, handler) => {
    const { phone } = await startWithEdit();
    interceptRoute(phone, PUSH, replyWithError(401));
    interceptRoute(phone, REFRESH, handler);

    await phone.startSync();

    expect(phone.session.status).toBe('signedIn');
    expect(await listRefusedItems(phone)).toEqual([]);
  });
});

describe('the offline window', () => {
  async function restartOffline(phone, dayCount) {
    phone.controls.network.setOnline(false);
    phone.clockOffsetMs = dayCount * DAY_MS;
    await phone.restartApp();
  }

  it('opens a cached session offline within 30 days', async () => {
    const { phone, sheet } = await startWithEdit();

    await restartOffline(phone, 29.9);

    expect(await getAnswers(phone, sheet)).toEqual({ slope: 2 });
  });

  it('asks for a connection after 30 days', async () => {
    const { phone } = await startWithEdit();

    await restartOffline(phone, 30.1);

    expect(phone.session).toMatchObject({ status: 'signedOut', signedOutReason: SIGNED_OUT_REASONS.offlineTooLong });
  });

  it('is also checked on return to the foreground', async () => {
    const { phone } = await startWithEdit();
    phone.controls.network.setOnline(false);
    phone.clockOffsetMs = 31 * DAY_MS;

    phone.controls.appState.setActive(true);

    expect(phone.session.status).toBe('signedOut');
  });

  it('reopens with all data when the connection returns', async () => {
    const { phone, sheet } = await startWithEdit();
    await restartOffline(phone, 31);

    phone.controls.network.setOnline(true);
    await waitUntil(() => phone.session.status === 'signedIn');

    expect(await getAnswers(phone, sheet)).toEqual({ slope: 2 });
  });

  it('counts from the last sync', async () => {
    const { phone } = await startWithEdit();
    phone.clockOffsetMs = 20 * DAY_MS;
    await phone.startSync();

    await restartOffline(phone, 45);

    expect(phone.session.status).toBe('signedIn');
  });

  it('stays open when the clock jumps back', async () => {
    const { phone } = await startWithEdit();

    await restartOffline(phone, -730);

    expect(phone.session.status).toBe('signedIn');
  });
});
