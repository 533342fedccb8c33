import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { addFeature, addProject, buildTriangle } from '../../../dev/testing/sampleRecords.js';
import { buildPosition } from '../../../dev/testing/siteGeometry.js';
import { startTestServer } from '../../../dev/testing/startTestServer.js';
import { startTestClient } from '../../../sync/__tests__/support/startTestClient.js';
import { getEndAddress, insertPoint, movePoint, undoEdit } from '../drawing/draftEdits.js';
import { createMapPoint, createWalkPoint } from '../drawing/draftPoints.js';
import { createDraftSession, readDrafts } from '../drawing/draftSession.js';
import { listDrafts } from '../drawing/draftStorage.js';

const MOVED_POSITION = [-76.5005, 42.4395];

let server;
let phone;
let project;

beforeEach(async () => {
  server = await startTestServer({ storeType: 'memory' });
  phone = await startTestClient({ apiBaseUrl: server.apiBaseUrl, login: TEST_LOGINS.lead });
  project = await addProject(phone.store);
});

afterEach(async () => {
  await phone.close();
  await server.close();
});

async function openSession({ featureId, onWrite = jest.fn() } = {}) {
  const target = { projectId: project.id, featureId };
  const drafts = await readDrafts(phone.store, target);
  return createDraftSession(phone.store, { target, ...drafts, onChange: jest.fn(), onWrite });
}

/** Adds `pointCount` points along a circle of 1,000 points. */
async function addWalkPoints(session, pointCount) {
  for (let count = 0; count < pointCount; count += 1) {
    await session.updateDraft((draft) => {
      const angleRad = (draft.rings[0].length / 1000) * 2 * Math.PI;
      const [lon, lat] = buildPosition([500 * Math.cos(angleRad), 500 * Math.sin(angleRad)]);
      return insertPoint(draft, getEndAddress(draft), createWalkPoint({ lon, lat, fixSource: 'gnss' }));
    });
  }
}

const moveFirstPoint = (draft) => movePoint(draft, { ringIndex: 0, index: 0 }, createMapPoint(MOVED_POSITION));
const listFeatures = () => phone.store.listRecords('feature', { projectId: project.id });

describe('a new drawing', () => {
  it.each([40, 250])('resumes with its %i walked vertices after the app is killed', async (pointCount) => {
    const session = await openSession();
    await addWalkPoints(session, pointCount);

    await phone.restartApp();

    expect((await openSession()).getDraft()).toEqual(session.getDraft());
  });

  it('can undo after it is resumed', async () => {
    await addWalkPoints(await openSession(), 3);
    const session = await openSession();

    await session.updateDraft(undoEdit);

    expect(session.getDraft().rings[0]).toHaveLength(2);
  });

  it('writes only its header and last page for a new vertex', async () => {
    const session = await openSession();
    await addWalkPoints(session, 350);
    const write = jest.spyOn(phone.disk, 'shouldFailWrite');

    await addWalkPoints(session, 1);

    expect(write.mock.calls.filter(([statement]) => statement.includes('local_values'))).toHaveLength(2);
  });

  it('reports a failed write', async () => {
    const onWrite = jest.fn();
    const session = await openSession({ onWrite });
    phone.disk.shouldFailWrite = (statement) => statement.includes('local_values');

    await addWalkPoints(session, 1);

    expect(onWrite).toHaveBeenLastCalledWith(expect.any(Error));
  });

  it('stores the vertices of failed writes with the next one', async () => {
    const session = await openSession();
    await addWalkPoints(session, 98);
    phone.disk.shouldFailWrite = (statement) => statement.includes('local_values');
    await addWalkPoints(session, 4);
    phone.disk.shouldFailWrite = () => false;

    await addWalkPoints(session, 1);

    expect((await openSession()).getDraft().rings).toEqual(session.getDraft().rings);
  });

  it('creates one feature when it is saved twice', async () => {
    const session = await openSession();
    await addWalkPoints(session, 10);

    await Promise.all([session.saveFeature(), session.saveFeature()]);

    expect(await listFeatures()).toHaveLength(1);
  });

  it('is not resumed when a fix arrives after it is saved', async () => {
    const session = await openSession();
    await addWalkPoints(session, 10);
    await session.saveFeature();

    await addWalkPoints(session, 1);

    expect((await openSession()).getDraft().rings).toEqual([[]]);
  });
});

describe('editing a saved feature', () => {
  it('changes nothing when it is reopened and saved five times', async () => {
    const firstSession = await openSession();
    await addWalkPoints(firstSession, 10);
    await firstSession.saveFeature();
    await phone.startSync();
    const [feature] = await listFeatures();

    for (let count = 0; count < 5; count += 1) {
      const session = await openSession({ featureId: feature.id });
      await session.saveFeature();
    }

    expect(await listFeatures()).toEqual([feature]);
    expect(await phone.store.countUnsynced()).toBe(0);
  });

  it('keeps a name that changed during the edit', async () => {
    const feature = await addFeature(phone.store, project);
    const session = await openSession({ featureId: feature.id });
    await session.updateDraft(moveFirstPoint);
    await phone.store.updateRecord('feature', feature.id, { name: 'Wetland B' });

    await session.saveFeature();

    expect(await listFeatures()).toMatchObject([
      { name: 'Wetland B', coordinates: expect.arrayContaining([MOVED_POSITION]) },
    ]);
  });

  it('restores a feature that was deleted during the edit', async () => {
    const feature = await addFeature(phone.store, project);
    const session = await openSession({ featureId: feature.id });
    await session.updateDraft(moveFirstPoint);
    await phone.store.deleteRecord('feature', feature.id);

    await session.saveFeature();

    expect(await listFeatures()).toMatchObject([{ coordinates: expect.arrayContaining([MOVED_POSITION]) }]);
  });

  it('is still listed as unsaved after its feature is deleted', async () => {
    const feature = await addFeature(phone.store, project);
    await (await openSession({ featureId: feature.id })).updateDraft(moveFirstPoint);

    await phone.store.deleteRecord('feature', feature.id);

    expect(await listDrafts(phone.store)).toMatchObject([{ name: 'Wetland A', target: { featureId: feature.id } }]);
  });

  it("keeps both shapes when another phone's shape arrived during the edit", async () => {
    const feature = await addFeature(phone.store, project);
    await phone.startSync();
    const session = await openSession({ featureId: feature.id });
    await session.updateDraft(moveFirstPoint);
    const otherPhone = await startTestClient({ apiBaseUrl: server.apiBaseUrl, login: TEST_LOGINS.lead });
    await otherPhone.startSync();
    await otherPhone.store.updateRecord('feature', feature.id, { coordinates: buildTriangle(0.002) });
    await otherPhone.startSync();
    await otherPhone.close();
    await phone.startSync();

    await session.saveFeature();
    await phone.startSync();

    expect(await phone.store.listRecords('conflict', { projectId: project.id })).toMatchObject([
      {
        serverCopy: { record: { coordinates: buildTriangle(0.002) } },
        incomingCopy: { record: { coordinates: expect.arrayContaining([MOVED_POSITION]) } },
      },
    ]);
  });
});
