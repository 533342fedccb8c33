import { addFeature, addSamplePoint, buildTriangle } from '../../dev/testing/sampleRecords.js';
import {
  dropReply,
  dropRequest,
  interceptRoute,
  LIST_PROJECTS,
  listPushedItems,
  PULL,
  PUSH,
  runInFlight,
} from './support/network.js';
import { getAnswers, getSheet, MINUTE_MS, runBackdated, setAnswers, setUpServer, syncInOrder } from './support/team.js';

const { startTeam } = setUpServer();

describe('the server copy', () => {
  it('shows a pulled copy with the queued changes applied', async () => {
    const { lead, consultant, sheet } = await startTeam();
    await setAnswers(lead, sheet, { slope: 2, landform: 'Terrace' });
    interceptRoute(
      consultant,
      LIST_PROJECTS,
      runInFlight(() => setAnswers(consultant, sheet, { landform: 'Swale' })),
    );

    await syncInOrder(lead, consultant);

    expect(await getAnswers(consultant, sheet)).toEqual({ slope: 2, landform: 'Swale' });
  });

  it('takes the changes of an accepted item before any pull', async () => {
    const { lead, sheet } = await startTeam();
    await setAnswers(lead, sheet, { slope: 2 });
    interceptRoute(lead, PULL, dropRequest);

    await lead.startSync();

    expect(await getSheet(lead, sheet)).toMatchObject({ version: 2, answers: { slope: 2 } });
    expect(await lead.store.countUnsynced()).toBe(0);
  });

  it('ignores an accepted item whose version is not newer', async () => {
    const { lead, sheet } = await startTeam();
    await setAnswers(lead, sheet, { slope: 2 });
    interceptRoute(lead, PUSH, ({ body }) =>
      Response.json({ results: [{ id: body.items[0].id, statusCode: 200, version: 1 }] }),
    );

    await lead.startSync();

    expect(await getAnswers(lead, sheet)).toEqual({});
  });

  it('takes the winning value from the pull when its own value lost the merge', async () => {
    const { lead, consultant, point } = await startTeam();
    await runBackdated(consultant, () => consultant.store.updateRecord('samplePoint', point.id, { label: 'Earlier' }));
    await lead.store.updateRecord('samplePoint', point.id, { label: 'Later' });

    await syncInOrder(lead, consultant);

    expect(await consultant.store.getRecord('samplePoint', point.id)).toMatchObject({ label: 'Later' });
  });
});

describe('merging edits', () => {
  it('sends several edits of a record as one item', async () => {
    const { lead, sheet } = await startTeam();
    await setAnswers(lead, sheet, { slope: 1, landform: 'Swale' });
    await setAnswers(lead, sheet, { slope: 2 });

    await lead.startSync();

    expect(listPushedItems(lead).map((item) => item.changes)).toEqual([
      { 'answers.slope': 2, 'answers.landform': 'Swale' },
    ]);
  });

  it('keeps the time at which each field was edited', async () => {
    const { lead, sheet } = await startTeam();
    const firstEdit = await setAnswers(lead, sheet, { landform: 'Swale' });
    lead.clockOffsetMs = MINUTE_MS;
    const secondEdit = await setAnswers(lead, sheet, { slope: 2 });

    await lead.startSync();

    const [{ updatedAt, fieldUpdatedAt }] = listPushedItems(lead);
    expect(updatedAt).toBe(secondEdit.updatedAt);
    expect(fieldUpdatedAt).toEqual({ 'answers.landform': firstEdit.updatedAt });
  });

  it('sends no field times with a record that the server does not have', async () => {
    const { lead, project } = await startTeam();
    const point = await addSamplePoint(lead.store, project);
    await lead.store.updateRecord('samplePoint', point.id, { label: 'SP-2' });

    await lead.startSync();

    expect(listPushedItems(lead).map((item) => item.fieldUpdatedAt)).toEqual([{}]);
  });

  it('sends a new record with baseVersion 0 and all its fields', async () => {
    const { lead, project } = await startTeam();
    await addSamplePoint(lead.store, project, { label: 'SP-2' });

    await lead.startSync();

    expect(listPushedItems(lead)).toMatchObject([
      { baseVersion: 0, changes: { label: 'SP-2', note: null, deleted: false } },
    ]);
  });

  it('leaves an unchanged field out of the item', async () => {
    const { lead, point } = await startTeam();
    await lead.store.updateRecord('samplePoint', point.id, { label: point.label, note: 'Culvert' });

    await lead.startSync();

    expect(listPushedItems(lead)[0].changes).toEqual({ note: 'Culvert' });
  });

  it('sends the whole geometry when one part of it changes', async () => {
    const { lead, project } = await startTeam();
    const feature = await addFeature(lead.store, project);
    await lead.startSync();
    await lead.store.updateRecord('feature', feature.id, { coordinates: buildTriangle(0.002) });

    await lead.startSync();

    expect(Object.keys(listPushedItems(lead)[1].changes)).toEqual([
      'geometryType',
      'coordinates',
      'vertices',
      'inclusions',
    ]);
  });

  it('sends an edit and a later delete as one delete that carries the edit', async () => {
    const { lead, sheet } = await startTeam();
    await setAnswers(lead, sheet, { slope: 2 });
    await lead.store.deleteRecord('datasheet', sheet.id);

    await lead.startSync();

    expect(listPushedItems(lead)).toMatchObject([{ op: 'delete', changes: { 'answers.slope': 2 } }]);
  });

  it('resends a sent item unchanged, and then the later edit', async () => {
    const { lead, sheet } = await startTeam();
    await setAnswers(lead, sheet, { slope: 1 });
    interceptRoute(lead, PUSH, dropReply);
    await lead.startSync();
    await setAnswers(lead, sheet, { slope: 2 });

    await lead.startSync();

    const [firstItem, resentItem, laterItem] = listPushedItems(lead);
    expect(resentItem).toEqual(firstItem);
    expect(laterItem.changes).toEqual({ 'answers.slope': 2 });
  });
});

describe('baseVersion', () => {
  it('is the version of the accepted item before it', async () => {
    const { lead, sheet } = await startTeam();
    await setAnswers(lead, sheet, { slope: 1 });
    interceptRoute(
      lead,
      PUSH,
      runInFlight(() => setAnswers(lead, sheet, { slope: 2 })),
    );

    await lead.startSync();

    expect(listPushedItems(lead).map((item) => item.baseVersion)).toEqual([1, 2]);
  });

  it('stays that of the item before it after a 409', async () => {
    const { lead, consultant, sheet } = await startTeam();
    await setAnswers(consultant, sheet, { landform: 'Swale' });
    await setAnswers(lead, sheet, { slope: 1 });
    interceptRoute(
      lead,
      PUSH,
      runInFlight(() => setAnswers(lead, sheet, { landform: 'Terrace' })),
    );

    await syncInOrder(consultant, lead);

    expect(listPushedItems(lead).map((item) => item.baseVersion)).toEqual([1, 1]);
  });

  it('is not changed by a pull', async () => {
    const { lead, consultant, sheet } = await startTeam();
    await setAnswers(consultant, sheet, { slope: 1 });
    interceptRoute(
      lead,
      LIST_PROJECTS,
      runInFlight(() => setAnswers(lead, sheet, { slope: 2 })),
    );
    await syncInOrder(consultant, lead);
    await setAnswers(lead, sheet, { landform: 'Swale' });

    await lead.startSync();

    expect(listPushedItems(lead)).toMatchObject([{ baseVersion: 1 }]);
  });

  it('is the version at which a long edit began, so that a shape pulled since is kept in a conflict', async () => {
    const { lead, consultant, project } = await startTeam();
    const { id, version } = await addFeature(lead.store, project);
    await syncInOrder(lead, consultant);
    await consultant.store.updateRecord('feature', id, { coordinates: buildTriangle(0.002) });
    await syncInOrder(consultant, lead);

    await lead.store.updateRecord('feature', id, { coordinates: buildTriangle(0.003) }, { baseVersion: version });
    await lead.startSync();

    const [{ conflict }] = await lead.store.listOpenConflicts();
    expect(conflict.serverCopy.record.coordinates).toEqual(buildTriangle(0.002));
  });
});
