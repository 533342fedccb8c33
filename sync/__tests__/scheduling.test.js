import { TEST_LOGINS } from '../../dev/testLogins.js';
import { startAutomaticSync } from '../automaticSync.js';
import { interceptRoute, LIST_PROJECTS, listPushedItems, listRequests, PUSH, runInFlight } from './support/network.js';
import { setAnswers, setUpServer, waitForSync } from './support/team.js';

const { startPhone, startTeam } = setUpServer();

const getSyncState = (phone) => phone.workspace.engine.state.getState();

it('runs one sync at a time', async () => {
  const { lead, sheet } = await startTeam();
  await setAnswers(lead, sheet, { slope: 2 });

  await Promise.all([lead.startSync(), lead.startSync(), lead.startSync()]);

  expect(listPushedItems(lead)).toHaveLength(1);
});

it('sends an edit whose sync was requested during another', async () => {
  const { lead, sheet } = await startTeam();
  async function editAndRequestSync() {
    await setAnswers(lead, sheet, { slope: 2 });
    lead.startSync();
  }
  interceptRoute(lead, LIST_PROJECTS, runInFlight(editAndRequestSync));

  await lead.startSync();

  expect(await lead.store.countUnsynced()).toBe(0);
});

it.each([
  ['reconnect', (phone, value) => phone.controls.network.setOnline(value)],
  ['return to the foreground', (phone, value) => phone.controls.appState.setActive(value)],
])('syncs on %s', async (description, setAvailable) => {
  const { lead, sheet } = await startTeam();
  startAutomaticSync(lead.client);
  setAvailable(lead, false);
  await setAnswers(lead, sheet, { slope: 2 });

  setAvailable(lead, true);
  await waitForSync(lead);

  expect(await lead.store.countUnsynced()).toBe(0);
});

it('syncs on sign-in', async () => {
  const phone = await startPhone();
  startAutomaticSync(phone.client);

  await phone.client.signIn(TEST_LOGINS.lead);
  await waitForSync(phone);

  expect(listRequests(phone, LIST_PROJECTS)).toHaveLength(1);
});

it('reports its progress while it pushes', async () => {
  const { lead, sheet } = await startTeam();
  await setAnswers(lead, sheet, { slope: 2 });
  const states = [];
  interceptRoute(
    lead,
    PUSH,
    runInFlight(() => states.push(getSyncState(lead))),
  );

  await lead.startSync();

  expect(states).toMatchObject([{ isSyncing: true, progress: { phase: 'push', completedCount: 0, totalCount: 1 } }]);
});

it('remembers the last result and each project’s sync time across a restart', async () => {
  const { lead, project } = await startTeam();

  await lead.restartApp();

  expect(getSyncState(lead)).toMatchObject({
    lastResult: { outcome: 'synced' },
    lastSyncedAtByProject: { [project.id]: expect.any(String) },
  });
});
