import { addFeature, buildTriangle } from '../../dev/testing/sampleRecords.js';
import { dropRequest, interceptRoute, PULL } from './support/network.js';
import {
  completeSheet,
  getAnswers,
  getSheet,
  runBackdated,
  setAnswers,
  setUpServer,
  syncInOrder,
} from './support/team.js';

const { startTeam } = setUpServer();

async function getOnlyReview(phone) {
  const reviews = await phone.store.listOpenConflicts();
  expect(reviews).toHaveLength(1);
  return reviews[0];
}

/** The lead edits a minute before the consultant, and syncs. The consultant has yet to sync. */
async function editOnBothPhones(leadAnswers = { slope: 1 }, consultantAnswers = { slope: 2 }) {
  const team = await startTeam();
  await runBackdated(team.lead, () => setAnswers(team.lead, team.sheet, leadAnswers));
  await team.lead.startSync();
  await setAnswers(team.consultant, team.sheet, consultantAnswers);
  return team;
}

async function startWithConflict(leadAnswers, consultantAnswers) {
  const team = await editOnBothPhones(leadAnswers, consultantAnswers);
  await syncInOrder(team.consultant, team.lead);
  return { ...team, review: await getOnlyReview(team.lead) };
}

async function startWithLockConflict() {
  const team = await startTeam();
  await completeSheet(team.lead, team.sheet);
  await setAnswers(team.consultant, team.sheet, { slope: 2 });
  await syncInOrder(team.lead, team.consultant, team.lead);
  return { ...team, review: await getOnlyReview(team.lead) };
}

describe('a review', () => {
  it('lists a field that both sides changed, beside its current value', async () => {
    const { review } = await startWithConflict({ slope: 1, landform: 'Swale' }, { slope: 2 });

    expect(review.fields).toMatchObject([
      { key: 'answers.slope', server: { value: 1 }, incoming: { value: 2 }, current: { value: 2 } },
    ]);
  });

  it('leaves out a field that both sides gave the same value', async () => {
    const { review } = await startWithConflict({ slope: 2 }, { slope: 2 });

    expect(review.fields).toEqual([]);
  });

  it('lists a field that a lock kept out', async () => {
    const { review } = await startWithLockConflict();

    expect(review.fields).toMatchObject([{ key: 'answers.slope', incoming: { value: 2 }, current: { value: null } }]);
  });

  it('is ready from the 409 alone, before any pull', async () => {
    const { consultant } = await editOnBothPhones();
    interceptRoute(consultant, PULL, dropRequest);

    await consultant.startSync();

    expect(await getOnlyReview(consultant)).toMatchObject({ isReady: true, label: 'SP-1' });
  });

  it('cannot be resolved until the record has reached the conflict’s version', async () => {
    const { lead, consultant } = await editOnBothPhones();
    interceptRoute(lead, PULL, async (request, send) => {
      const page = await (await send()).json();
      return Response.json({ ...page, changes: page.changes.filter(({ entity }) => entity === 'conflict') });
    });
    await syncInOrder(consultant, lead);

    const { isReady, conflict } = await getOnlyReview(lead);

    expect(isReady).toBe(false);
    await expect(lead.store.resolveConflict(conflict.id)).rejects.toThrow('ahead of its record');
  });

  it('says that a completion was left out of the merge', async () => {
    const { consultant, sheet } = await editOnBothPhones();
    await completeSheet(consultant, sheet);

    await consultant.startSync();

    expect(await getOnlyReview(consultant)).toMatchObject({ needsCompletion: true, record: { status: 'draft' } });
  });
});

describe('resolving', () => {
  it('writes a pick that differs, and closes the conflict on every phone', async () => {
    const { lead, consultant, sheet, review } = await startWithConflict();

    await lead.store.resolveConflict(review.conflict.id, { 'answers.slope': 'server' });
    await syncInOrder(lead, consultant);

    expect(await getAnswers(consultant, sheet)).toEqual({ slope: 1 });
    expect(await consultant.store.listOpenConflicts()).toEqual([]);
  });

  it('does not edit the sheet when the pick is its current value', async () => {
    const { lead, review } = await startWithConflict();

    await lead.store.resolveConflict(review.conflict.id, { 'answers.slope': 'incoming' });

    expect((await lead.store.getUnsyncedWork()).pendingItems).toMatchObject([{ entity: 'conflict' }]);
  });

  it('picks a feature’s geometry as one field', async () => {
    const { lead, consultant, project } = await startTeam();
    const feature = await addFeature(lead.store, project);
    await syncInOrder(lead, consultant);
    await lead.store.updateRecord('feature', feature.id, { coordinates: buildTriangle(0.002) });
    await lead.startSync();
    await consultant.store.updateRecord('feature', feature.id, { geometryType: 'line' });
    await consultant.startSync();
    const { conflict } = await getOnlyReview(consultant);

    await consultant.store.resolveConflict(conflict.id, { geometry: 'server' });

    const expectedShape = { geometryType: 'polygon', coordinates: buildTriangle(0.002) };
    expect(await consultant.store.getRecord('feature', feature.id)).toMatchObject(expectedShape);
  });

  it('reopens a locked sheet for the lead’s pick', async () => {
    const { lead, consultant, sheet, review } = await startWithLockConflict();

    await lead.store.resolveConflict(review.conflict.id, { 'answers.slope': 'incoming' });
    await syncInOrder(lead, consultant);

    expect(await getSheet(consultant, sheet)).toMatchObject({ status: 'draft', answers: { slope: 2 } });
  });

  it('refuses a consultant’s pick on a locked sheet', async () => {
    const { consultant, review } = await startWithLockConflict();

    const resolution = consultant.store.resolveConflict(review.conflict.id, { 'answers.slope': 'incoming' });

    await expect(resolution).rejects.toMatchObject({ userMessage: expect.stringContaining('Ask the project lead') });
  });

  it('accepts a merge that has nothing to decide', async () => {
    const { lead } = await startWithConflict({ slope: 1 }, { landform: 'Swale' });

    expect(await lead.store.acceptMerges()).toBe(1);
    expect(await lead.store.listOpenConflicts()).toEqual([]);
  });

  it('does not accept a merge that has a field to decide', async () => {
    const { lead } = await startWithConflict();

    expect(await lead.store.acceptMerges()).toBe(0);
  });
});
