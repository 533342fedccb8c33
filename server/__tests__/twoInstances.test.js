import { chunk, range, sumBy } from 'es-toolkit';
import { createWetlandAnswers } from '../../dev/sampleAnswers.js';
import { startDevServer } from '../../dev/server.js';
import { createApiClient, logInClient } from './support/apiClient.js';
import { buildEdit, buildPoint, buildProject, buildSheet } from './support/items.js';
import { setUpDeployment } from './support/serverProcess.js';
import { suspendPush } from './support/suspendPush.js';
import { PASSWORD } from './support/testApi.js';

const CLIENT_COUNT = 200;
const CREW_SIZE = 10;

const deployment = setUpDeployment();

/** Signs a crew in through the local server, whose password hashes are cheap. Its sessions hold on every instance. */
async function createCrew(server, userNumbers) {
  const logins = userNumbers.map((number) => ({
    email: `${number}@example.com`,
    password: PASSWORD,
    displayName: 'User',
  }));
  await Promise.all(logins.map(server.createUser));
  const [lead, ...members] = await Promise.all(logins.map((login) => logInClient(server.apiBaseUrl, login)));

  const project = buildProject();
  await lead.request('POST', '/projects', project);
  for (const member of members) await lead.addMember(project.id, member.user.email);
  return [lead, ...members].map(({ accessToken, user }) => ({ accessToken, userId: user.id, projectId: project.id }));
}

/** Creates a phone that repeats a failed request at `fallbackUrl`, as it would through a load balancer. */
function createPhone({ accessToken, userId, projectId }, apiBaseUrl, fallbackUrl) {
  const [client, fallbackClient] = [apiBaseUrl, fallbackUrl].map((url) =>
    createApiClient(url, { session: { accessToken } }),
  );
  const phone = {
    userId,
    projectId,
    ...buildFieldWork(projectId),
    results: [],
    versionsById: {},
    retryCount: 0,
    syncItems,
  };
  let cursor = {};

  async function sendWithRetry(send) {
    let response = await send(client).catch(() => null);
    // A 5xx means that the surviving instance is overloaded. A phone keeps its queue and tries again.
    while (response === null || response.status >= 500) {
      phone.retryCount += 1;
      response = await send(fallbackClient);
    }
    return response.body;
  }

  async function syncItems(items) {
    const { results } = await sendWithRetry((target) => target.sendPush(items, { deviceId: client.deviceId }));
    phone.results.push(...results);

    const pullPath = `/sync/pull?${new URLSearchParams({ projectId, ...cursor })}`;
    const page = await sendWithRetry((target) => target.request('GET', pullPath));
    for (const { entity, record } of page.changes) {
      if (entity !== 'project') phone.versionsById[record.id] = record.version;
    }
    cursor = page.nextCursor;
  }

  return phone;
}

/** Builds three pushes, which create a point with its sheet and edit the sheet twice. */
function buildFieldWork(projectId) {
  const point = buildPoint(projectId);
  const sheet = buildSheet(point, { answers: createWetlandAnswers() });
  const pushes = [
    [point, sheet],
    [buildEdit(sheet, { 'answers.remarks': 'First' }, { baseVersion: 1 })],
    [buildEdit(sheet, { 'answers.remarks': 'Second' }, { baseVersion: 2 })],
  ];
  return { pushes, expectedVersions: { [point.entityId]: 1, [sheet.entityId]: 3 } };
}

async function syncFieldWork(phone) {
  for (const items of phone.pushes) await phone.syncItems(items);
}

it(`loses and duplicates nothing when one of two instances dies under ${CLIENT_COUNT} syncing clients`, async () => {
  const [killedInstance, survivingInstance] = await Promise.all([
    deployment.startInstance(),
    deployment.startInstance(),
  ]);
  const setupServer = await startDevServer({ databaseUrl: deployment.databaseUrl });
  const crews = await Promise.all(
    chunk(range(CLIENT_COUNT), CREW_SIZE).map((numbers) => createCrew(setupServer, numbers)),
  );
  await setupServer.close();
  const phones = crews.flat().map((session, index) => {
    const instance = index % 2 === 0 ? killedInstance : survivingInstance;
    return createPhone(session, instance.apiBaseUrl, survivingInstance.apiBaseUrl);
  });
  const [interruptedItem] = phones[0].pushes[1];
  const suspension = await suspendPush(deployment.databaseUrl, {
    userId: phones[0].userId,
    itemId: interruptedItem.id,
  });

  const pendingWork = Promise.all(phones.map(syncFieldWork));
  await suspension.waitForPush();
  killedInstance.childProcess.kill('SIGKILL');
  await suspension.release();
  await pendingWork;
  await Promise.all(phones.map((phone) => phone.syncItems([])));

  expect(sumBy(phones, (phone) => phone.retryCount)).toBeGreaterThan(0);
  expect(phones.flatMap((phone) => phone.results).filter((result) => result.statusCode !== 200)).toEqual([]);
  for (const phone of phones) {
    const crew = phones.filter(({ projectId }) => projectId === phone.projectId);
    expect(phone.versionsById).toEqual(Object.assign({}, ...crew.map((crewPhone) => crewPhone.expectedVersions)));
  }
});
