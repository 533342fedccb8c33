import { range } from 'es-toolkit';
import { addDatasheet, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { waitUntil } from '../../dev/testing/waitUntil.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import {
  dropRequest,
  interceptRoute,
  LIST_PROJECTS,
  listRequestRoutes,
  listRequests,
  PULL,
  PUSH,
  runInFlight,
  stallRequest,
  trackConcurrency,
} from './support/network.js';
import { setUpServer } from './support/team.js';
import { setUpTimeouts } from './support/timeouts.js';

const { startPhone } = setUpServer();
const { timeOutRequest } = setUpTimeouts();

/** Starts a phone that sends each item in a request of its own, with `pointCount` points queued. */
async function startWithQueuedPoints(pointCount) {
  const phone = await startPhone(TEST_LOGINS.lead, { maxBatchBytes: 1 });
  const project = await addProject(phone.store);
  await phone.startSync();
  phone.requests = [];
  const points = await Promise.all(range(pointCount).map(() => addSamplePoint(phone.store, project)));
  return { phone, project, points };
}

const waitForUnsyncedCount = (phone, count) => waitUntil(async () => (await phone.store.countUnsynced()) === count);

it('has up to four batches in flight', async () => {
  const { phone } = await startWithQueuedPoints(9);
  const activeCounts = trackConcurrency(phone);

  await phone.startSync();

  expect(Math.max(...activeCounts)).toBe(4);
});

it('sends each item once', async () => {
  const { phone, points } = await startWithQueuedPoints(9);

  await phone.startSync();

  expect(listRequests(phone, PUSH).map(({ body }) => body.items[0].entityId)).toEqual(points.map(({ id }) => id));
});

it('sends a record only after its parent has its result', async () => {
  const { phone, points } = await startWithQueuedPoints(1);
  await addDatasheet(phone.store, points[0]);
  const activeCounts = trackConcurrency(phone);

  await phone.startSync();

  expect(activeCounts).toEqual([1, 1]);
});

it('sends a member change alone', async () => {
  const { phone, project } = await startWithQueuedPoints(1);
  await phone.store.addMember(project.id, TEST_LOGINS.outsider.email);
  const activeCounts = trackConcurrency(phone);

  await phone.startSync();

  expect(Math.max(...activeCounts)).toBe(1);
});

it('lists the projects only after every concurrent batch has its result', async () => {
  const { phone } = await startWithQueuedPoints(2);

  await phone.startSync();

  expect(listRequestRoutes(phone)).toEqual([PUSH, PUSH, LIST_PROJECTS]);
});

it('does not download its own push when the replies arrive out of commit order', async () => {
  const { phone } = await startWithQueuedPoints(2);
  let firstResponse;
  const waitForFirstCommit = () => waitUntil(() => firstResponse);
  interceptRoute(phone, PUSH, runInFlight(waitForFirstCommit));
  interceptRoute(phone, PUSH, async (request, send) => {
    firstResponse = await send();
    await waitForUnsyncedCount(phone, 1);
    return firstResponse;
  });

  await phone.startSync();

  expect(listRequests(phone, PULL)).toEqual([]);
});

it('stores the other batches’ results before it reports a failed one', async () => {
  const { phone } = await startWithQueuedPoints(3);
  interceptRoute(phone, PUSH, dropRequest);

  const { outcome } = await phone.startSync();

  expect([outcome, await phone.store.countUnsynced()]).toEqual(['failed', 1]);
});

it('counts batches that time out together as one timeout', async () => {
  const { phone } = await startWithQueuedPoints(4);
  interceptRoute(phone, PUSH, timeOutRequest);
  interceptRoute(phone, PUSH, stallRequest, 3);

  const { outcome } = await phone.startSync();

  expect(outcome).toBe('synced');
});

it('sends one batch at a time after a timeout', async () => {
  const { phone } = await startWithQueuedPoints(2);
  const activeCounts = trackConcurrency(phone);
  interceptRoute(phone, PUSH, timeOutRequest);
  interceptRoute(phone, PUSH, stallRequest);

  await phone.startSync();

  expect(activeCounts).toEqual([1, 1]);
});
