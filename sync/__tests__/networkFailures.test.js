import { range } from 'es-toolkit';
import { addDatasheet, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import {
  dropReply,
  dropRequest,
  interceptRoute,
  listRequestRoutes,
  listRequests,
  PULL,
  PUSH,
  replyWithError,
  replyWithPortalPage,
  restoreNetwork,
  stallRequest,
  truncateReply,
} from './support/network.js';
import { getSheet, setAnswers, setUpServer, syncInOrder } from './support/team.js';
import { setUpTimeouts } from './support/timeouts.js';

const { startTeam } = setUpServer();
const { timeOutRequest } = setUpTimeouts();

describe.each([
  ['a request that is dropped', dropRequest],
  ['a reply that is lost after the commit', dropReply],
  ['a reply that is cut off', truncateReply],
  ['a timeout', timeOutRequest],
  ['a 429', replyWithError(429)],
  ['a 500', replyWithError(500)],
  ['a 403 for a misconfigured proxy', replyWithError(403, 'https_required')],
  ['a 400 for a body that was damaged on the way', replyWithError(400, 'malformed_request')],
  ['a proxy’s 502 page', replyWithPortalPage(502)],
  ['a captive portal’s 200', replyWithPortalPage(200)],
  ['a captive portal’s 401', replyWithPortalPage(401)],
  ['a captive portal’s 403', replyWithPortalPage(403)],
  ['JSON from another server', () => Response.json({ captive: true })],
  ['a reply without the item’s result', () => Response.json({ results: [] })],
])('after %s', (description, handler) => {
  async function failPush() {
    const team = await startTeam();
    await setAnswers(team.lead, team.sheet, { slope: 2 });
    interceptRoute(team.lead, PUSH, handler, Infinity);
    return { ...team, result: await team.lead.startSync() };
  }

  it('fails with the item still queued', async () => {
    const { lead, result } = await failPush();

    expect(result.outcome).toBe('failed');
    expect(await lead.store.getUnsyncedWork()).toMatchObject({ pendingItems: [{ label: 'SP-1' }], refusedItems: [] });
  });

  it('stays signed in', async () => {
    const { lead } = await failPush();

    expect(lead.session.status).toBe('signedIn');
  });

  it('applies the edit once, with no conflict, on the next sync', async () => {
    const { lead, consultant, sheet } = await failPush();
    restoreNetwork(lead);

    await syncInOrder(lead, consultant);

    expect(await getSheet(consultant, sheet)).toMatchObject({ version: 2, answers: { slope: 2 } });
    expect(await consultant.store.listOpenConflicts()).toEqual([]);
  });
});

it('keeps an item and its attempts through any number of failures and restarts', async () => {
  const { lead, sheet } = await startTeam();
  await setAnswers(lead, sheet, { slope: 2 });
  interceptRoute(lead, PUSH, dropRequest, Infinity);

  for (let attempt = 0; attempt < 7; attempt += 1) {
    await lead.startSync();
    await lead.restartApp();
  }

  expect((await lead.store.getUnsyncedWork()).pendingItems).toMatchObject([{ attempts: 7 }]);
});

it('creates a project once when the reply to its creation is lost', async () => {
  const { lead } = await startTeam();
  await addProject(lead.store, { name: 'Second' });
  interceptRoute(lead, 'POST /projects', dropReply);

  await syncInOrder(lead, lead);

  expect(await lead.store.listProjectSummaries()).toMatchObject([{ unsyncedCount: 0 }, { unsyncedCount: 0 }]);
});

it('does not pull while a sent item has no result', async () => {
  const { lead, sheet } = await startTeam();
  await setAnswers(lead, sheet, { slope: 2 });
  interceptRoute(lead, PUSH, dropReply);

  await lead.startSync();

  expect(listRequestRoutes(lead)).toEqual([PUSH]);
});

it('keeps the queue when the user cancels', async () => {
  const { lead, sheet } = await startTeam();
  await setAnswers(lead, sheet, { slope: 2 });
  interceptRoute(lead, PUSH, (request) => {
    lead.workspace.engine.cancelSync();
    return stallRequest(request);
  });

  const result = await lead.startSync();

  expect(result.outcome).toBe('canceled');
  expect(await lead.store.countUnsynced()).toBe(1);
});

describe('on a slow link', () => {
  async function addPoints({ lead, project }, count) {
    for (const index of range(count)) await addSamplePoint(lead.store, project, { label: `P-${index}` });
  }

  it('gzips the push body', async () => {
    const team = await startTeam();
    await addPoints(team, 1);

    await team.lead.startSync();

    expect(listRequests(team.lead, PUSH)[0].headers).toMatchObject({ 'Content-Encoding': 'gzip' });
  });

  it('bounds a batch by its bytes', async () => {
    const { lead, point } = await startTeam();
    const answers = Object.fromEntries(range(20).map((index) => [`note${index}`, 'x'.repeat(10_000)]));
    await Promise.all(range(3).map(() => addDatasheet(lead.store, point, { answers })));

    await lead.startSync();

    expect(listRequests(lead, PUSH).map(({ body }) => body.items.length)).toEqual([2, 1]);
  });

  it('halves the batch after each timeout', async () => {
    const team = await startTeam();
    await addPoints(team, 8);
    interceptRoute(team.lead, PUSH, timeOutRequest, Infinity);

    await team.lead.startSync();

    expect(listRequests(team.lead, PUSH).map(({ body }) => body.items.length)).toEqual([8, 4, 2]);
  });

  it('drains the queue when only single items fit in the timeout', async () => {
    const team = await startTeam();
    await addPoints(team, 8);
    const limitToOneItem = (request, send) => (request.body.items.length > 1 ? timeOutRequest(request) : send());
    interceptRoute(team.lead, PUSH, limitToOneItem, Infinity);

    await syncInOrder(team.lead, team.lead);

    expect(await team.lead.store.countUnsynced()).toBe(0);
  });

  it('halves the pull page after each timeout', async () => {
    const team = await startTeam();
    await addPoints(team, 1);
    interceptRoute(team.consultant, PULL, timeOutRequest, 2);

    await syncInOrder(team.lead, team.consultant);

    expect(listRequests(team.consultant, PULL).map(({ query }) => query.limit)).toEqual(['200', '100', '50']);
  });
});
