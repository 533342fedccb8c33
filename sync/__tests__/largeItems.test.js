import { range } from 'es-toolkit';
import { addFeature, addPhoto, addProject } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import {
  dropReply,
  interceptRoute,
  PULL,
  PUSH,
  restoreNetwork,
  runInFlight,
  trackConcurrency,
} from './support/network.js';
import { getAnswers, listRefusedItems, setAnswers, setUpServer, syncInOrder } from './support/team.js';
import { setUpTimeouts } from './support/timeouts.js';

const LONG_LINE = range(5000).map((index) => [-73.91 + index * 1e-5, 42.65 + (index % 2) * 1e-5]);

const { startPhone, startTeam } = setUpServer();
const { timeOutRequest } = setUpTimeouts();

const addLongLine = ({ lead, project }, name = 'Long line') =>
  addFeature(lead.store, project, { name, kind: 'stream_centerline', geometryType: 'line', coordinates: LONG_LINE });
const carriesLongLine = ({ body }) => body.items.some((item) => item.changes?.coordinates?.length === LONG_LINE.length);

/** Starts a team whose lead's link passes every push but one that carries a long line, which goes to `handler`. */
async function startTeamOnSlowLink(handler = timeOutRequest) {
  const team = await startTeam();
  const handlePush = (request, send) => (carriesLongLine(request) ? handler(request, send) : send());
  interceptRoute(team.lead, PUSH, handlePush, Infinity);
  return team;
}

async function listFeatureNames(phone, project) {
  const features = await phone.store.listRecords('feature', { projectId: project.id });
  return features.map((feature) => feature.name);
}

it('sends two large items one after the other, because together they might not fit the link', async () => {
  const lead = await startPhone(TEST_LOGINS.lead, { maxBatchBytes: 1 });
  const project = await addProject(lead.store);
  await addLongLine({ lead, project }, 'Line 1');
  await addLongLine({ lead, project }, 'Line 2');
  const activeCounts = trackConcurrency(lead);

  await lead.startSync();

  expect(Math.max(...activeCounts)).toBe(1);
});

describe('an item that is too large for the link', () => {
  it('does not block later items', async () => {
    const { lead, consultant, project } = await startTeamOnSlowLink();
    await addLongLine({ lead, project });
    await addFeature(lead.store, project);

    await syncInOrder(lead, consultant);

    expect(await listFeatureNames(consultant, project)).toEqual(['Wetland A']);
  });

  it.each([1, 5])('does not block the pull, with %i such items queued', async (lineCount) => {
    const { lead, consultant, project, sheet } = await startTeamOnSlowLink();
    for (const index of range(lineCount)) await addLongLine({ lead, project }, `Line ${index}`);
    await setAnswers(consultant, sheet, { slope: 2 });

    await syncInOrder(consultant, lead, lead);

    expect(await getAnswers(lead, sheet)).toEqual({ slope: 2 });
  });

  it('stays pending, and the result says why', async () => {
    const { lead, project } = await startTeamOnSlowLink();
    await addLongLine({ lead, project });

    const result = await lead.startSync();

    expect(result).toMatchObject({ outcome: 'incomplete', message: '1 change needs a better signal.' });
    expect(await lead.store.getUnsyncedWork()).toMatchObject({
      pendingItems: [{ label: 'Long line' }],
      refusedItems: [],
    });
  });

  it('keeps its photo waiting, not refused', async () => {
    const { lead, project } = await startTeamOnSlowLink();
    await addPhoto(lead, await addLongLine({ lead, project }));

    await syncInOrder(lead, lead);

    expect(await listRefusedItems(lead)).toEqual([]);
  });

  it('arrives on a better link, with an edit made during its request', async () => {
    const { lead, consultant, project } = await startTeam();
    const line = await addLongLine({ lead, project });
    const renameLine = () => lead.store.updateRecord('feature', line.id, { name: 'Mill Creek' });
    interceptRoute(lead, PUSH, runInFlight(renameLine, timeOutRequest));

    await syncInOrder(lead, lead, consultant);

    const expected = { name: 'Mill Creek', coordinates: LONG_LINE, version: 1 };
    expect(await consultant.store.getRecord('feature', line.id)).toMatchObject(expected);
  });

  it('is not sent again when only its reply timed out', async () => {
    const timeOutReply = (request, send) => send().then(() => timeOutRequest(request));
    const { lead, project } = await startTeamOnSlowLink(timeOutReply);
    await addLongLine({ lead, project });

    await lead.startSync();

    expect(await lead.store.countUnsynced()).toBe(0);
  });

  it('arrives once when the reply to its withdrawal is lost', async () => {
    const { lead, consultant, project } = await startTeam();
    const line = await addLongLine({ lead, project });
    interceptRoute(lead, PUSH, dropReply, Infinity);
    interceptRoute(lead, PUSH, timeOutRequest);
    await lead.startSync();
    restoreNetwork(lead);

    await syncInOrder(lead, consultant);

    expect(await consultant.store.getRecord('feature', line.id)).toMatchObject({ version: 1 });
  });
});

describe('a record that is too large to pull', () => {
  /** Starts a team whose consultant's link passes every page but one that carries the lead's long line. */
  async function startTeamWithLongLine() {
    const team = await startTeam();
    const line = await addLongLine(team);
    await team.lead.startSync();

    async function handlePull(request, send) {
      const page = await (await send()).json();
      const hasLongLine = page.changes.some(({ record }) => record.id === line.id);
      return hasLongLine ? timeOutRequest(request) : Response.json(page);
    }
    interceptRoute(team.consultant, PULL, handlePull, Infinity);
    return team;
  }

  it('does not hold up another project', async () => {
    const { lead, consultant } = await startTeamWithLongLine();
    const otherProject = await addProject(lead.store, { name: 'Second' });
    await lead.store.addMember(otherProject.id, TEST_LOGINS.consultant.email);
    await addFeature(lead.store, otherProject);

    await syncInOrder(lead, consultant);

    expect(await listFeatureNames(consultant, otherProject)).toEqual(['Wetland A']);
  });

  it('does not hold up a file upload', async () => {
    const { consultant, sheet } = await startTeamWithLongLine();
    const photo = await addPhoto(consultant, sheet);

    await consultant.startSync();

    expect(await consultant.store.getRecord('photo', photo.id)).toMatchObject({ remoteKey: expect.any(String) });
  });

  it('gives a result that names its project', async () => {
    const { consultant, project } = await startTeamWithLongLine();

    const result = await consultant.startSync();

    const message = `Changes to ${project.name} need a better signal to download.`;
    expect(result).toMatchObject({ outcome: 'incomplete', message });
  });

  it('leaves its project’s sync time unchanged', async () => {
    const { consultant } = await startTeamWithLongLine();
    const getSyncTimes = () => consultant.workspace.engine.state.getState().lastSyncedAtByProject;
    const expected = getSyncTimes();

    await consultant.startSync();

    expect(getSyncTimes()).toEqual(expected);
  });

  it('arrives on a better link', async () => {
    const { consultant, project } = await startTeamWithLongLine();
    await consultant.startSync();
    restoreNetwork(consultant);

    await consultant.startSync();

    expect(await listFeatureNames(consultant, project)).toEqual(['Long line']);
  });

  it('is not confused with a link that stops passing anything', async () => {
    const { consultant } = await startTeamWithLongLine();
    function stallLink() {
      consultant.handleRequest = timeOutRequest;
    }
    interceptRoute(consultant, PULL, runInFlight(stallLink, timeOutRequest));

    const result = await consultant.startSync();

    expect(result.outcome).toBe('failed');
  });
});
