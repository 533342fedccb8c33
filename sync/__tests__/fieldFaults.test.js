import { addDatasheet } from '../../dev/testing/sampleRecords.js';
import { getAnswers, getSheet, MINUTE_MS, setAnswers, setUpServer, syncInOrder, TWO_YEARS_MS } from './support/team.js';

const { startTeam } = setUpServer();

it.each([
  ['NUL', 'wet\0land', 'wetland'],
  ['an unpaired surrogate', 'wet\ud83c', 'wet\ufffd'],
  ['emoji', 'wet 🌿', 'wet 🌿'],
])('syncs text that holds %s to the same value on both phones', async (description, text, expectedText) => {
  const { lead, consultant, sheet } = await startTeam();
  await setAnswers(lead, sheet, { landform: text });

  await syncInOrder(lead, consultant);

  expect(await getAnswers(consultant, sheet)).toEqual({ landform: expectedText });
  expect(await getAnswers(lead, sheet)).toEqual({ landform: expectedText });
});

describe.each([
  ['first', ['lead', 'consultant', 'lead']],
  ['last', ['consultant', 'lead', 'consultant']],
])('when a delete reaches the server %s', (description, phoneNames) => {
  const syncAll = (team) => syncInOrder(...phoneNames.map((name) => team[name]));

  it('drains the queue of a phone that edited the record, whose edit returns with a restore', async () => {
    const team = await startTeam();
    const { lead, consultant, sheet } = team;
    await lead.store.deleteRecord('datasheet', sheet.id);
    await setAnswers(consultant, sheet, { slope: 2 });
    await syncAll(team);

    await lead.store.restoreRecord('datasheet', sheet.id);

    expect(await consultant.store.countUnsynced()).toBe(0);
    expect(await getSheet(lead, sheet)).toMatchObject({ deleted: false, answers: { slope: 2 } });
  });

  it('flags the edit of the deleted sheet', async () => {
    const team = await startTeam();
    await team.lead.store.deleteRecord('datasheet', team.sheet.id);
    await setAnswers(team.consultant, team.sheet, { slope: 2 });

    await syncAll(team);

    expect(await team.consultant.store.listOpenConflicts()).toMatchObject([{ isRecordDeleted: true }]);
  });

  it('drains the queue of a phone that added a child, which returns with a restore', async () => {
    const team = await startTeam();
    const { lead, consultant, point } = team;
    await lead.store.deleteRecord('samplePoint', point.id);
    await addDatasheet(consultant.store, point);
    await syncAll(team);

    await lead.store.restoreRecord('samplePoint', point.id);

    expect(await consultant.store.countUnsynced()).toBe(0);
    expect(await lead.store.listRecords('datasheet', { parentId: point.id })).toHaveLength(2);
  });
});

describe.each([
  ['ahead', TWO_YEARS_MS],
  ['behind', -TWO_YEARS_MS],
])('a phone whose clock is two years %s', (description, clockOffsetMs) => {
  it('still exchanges later edits with its teammate', async () => {
    const { lead, consultant, sheet } = await startTeam();
    consultant.clockOffsetMs = clockOffsetMs;
    await setAnswers(consultant, sheet, { slope: 1, landform: 'Swale' });
    await syncInOrder(consultant, lead);

    await setAnswers(lead, sheet, { slope: 2 });
    await syncInOrder(lead, consultant);

    expect(await getAnswers(consultant, sheet)).toEqual({ slope: 2, landform: 'Swale' });
  });

  it('reports the error of its clock', async () => {
    const { consultant } = await startTeam();
    consultant.clockOffsetMs = clockOffsetMs;

    await consultant.startSync();

    expect(consultant.workspace.engine.state.getState().clockErrorMs).toBeCloseTo(clockOffsetMs, -5);
  });
});

it('applies an edit made after the clock jumped back', async () => {
  const { lead, consultant, sheet } = await startTeam();
  await setAnswers(consultant, sheet, { slope: 1 });
  await consultant.startSync();
  consultant.clockOffsetMs = -TWO_YEARS_MS;
  await setAnswers(consultant, sheet, { slope: 2 });
  consultant.clockOffsetMs = 0;

  await syncInOrder(consultant, lead);

  expect(await getAnswers(lead, sheet)).toEqual({ slope: 2 });
});

it('does not report a clock that is a minute off', async () => {
  const { consultant } = await startTeam();
  consultant.clockOffsetMs = MINUTE_MS;

  await consultant.startSync();

  expect(consultant.workspace.engine.state.getState().clockErrorMs).toBeNull();
});
