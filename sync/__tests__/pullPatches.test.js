import { range } from 'es-toolkit';
import { addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { interceptRoute, listRequests, PULL } from './support/network.js';
import { completeSheet, getSheet, setAnswers, setUpServer, syncInOrder } from './support/team.js';

const { startTeam } = setUpServer();

/** Returns a list that receives each change that the server sends to `phone`. */
function recordPulledChanges(phone) {
  const changes = [];
  async function recordPage(request, send) {
    const page = await (await send()).json();
    changes.push(...page.changes);
    return Response.json(page);
  }
  interceptRoute(phone, PULL, recordPage, Infinity);
  return changes;
}

it('downloads a teammate’s edit as a patch', async () => {
  const { lead, consultant, sheet } = await startTeam();
  const changes = recordPulledChanges(consultant);
  await setAnswers(lead, sheet, { slope: 2 });

  await syncInOrder(lead, consultant);

  expect(changes.filter(({ entity }) => entity === 'datasheet')).toEqual([
    { entity: 'datasheet', patch: expect.objectContaining({ id: sheet.id }) },
  ]);
});

it.each([
  ['changed an answer', (lead, sheet) => setAnswers(lead, sheet, { slope: 5 })],
  ['cleared an answer', (lead, sheet) => setAnswers(lead, sheet, { slope: null })],
  ['completed the sheet', completeSheet],
])('holds the same sheet as the teammate who %s', async (description, editSheet) => {
  const { lead, consultant, sheet } = await startTeam();
  await setAnswers(lead, sheet, { slope: 2, landform: 'Terrace' });
  await syncInOrder(lead, consultant);

  await editSheet(lead, sheet);
  await syncInOrder(lead, consultant);

  expect(await getSheet(consultant, sheet)).toEqual({ ...(await getSheet(lead, sheet)), version: 3 });
});

it('gets both of two edits that were pushed since its last pull', async () => {
  const { lead, consultant, sheet } = await startTeam();
  await setAnswers(lead, sheet, { slope: 2 });
  await lead.startSync();
  await setAnswers(lead, sheet, { landform: 'Terrace' });

  await syncInOrder(lead, consultant);

  expect((await getSheet(consultant, sheet)).answers).toEqual({ slope: 2, landform: 'Terrace' });
});

it('asks again for whole records when it does not hold the copy that a patch applies to', async () => {
  const { lead, consultant, sheet } = await startTeam();
  await completeSheet(lead, sheet);
  // The result of this stale edit already replaces the consultant's copy with the locked sheet.
  await setAnswers(consultant, sheet, { slope: 2 });

  await syncInOrder(lead, consultant);

  expect(listRequests(consultant, PULL).map(({ query }) => query.allowPatches)).toEqual(['true', undefined]);
});

it('allows patches only in the first page, because a later cursor can be past records that it never got', async () => {
  const { lead, consultant, project } = await startTeam();
  await Promise.all(range(250).map(() => addSamplePoint(lead.store, project)));

  await syncInOrder(lead, consultant);

  expect(listRequests(consultant, PULL).map(({ query }) => query.allowPatches)).toEqual(['true', undefined]);
});
