import { strFromU8 } from 'fflate';
import { addDatasheet, addPhoto, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { shareRefusedItems } from '../shareRefusedItems.js';
import { interceptRoute, listPushedItems, PUSH, refuseItems, replyWithError, runInFlight } from './support/network.js';
import { getAnswers, listRefusedItems, setAnswers, setUpServer, syncInOrder } from './support/team.js';

const { startTeam } = setUpServer();

/** Starts a team whose consultant has a refused edit of `slope`. */
async function startWithRefusal(statusCode = 422) {
  const team = await startTeam();
  await setAnswers(team.consultant, team.sheet, { slope: 2 });
  interceptRoute(team.consultant, PUSH, refuseItems(statusCode));
  const result = await team.consultant.startSync();
  const [item] = await listRefusedItems(team.consultant);
  return { ...team, result, item };
}

it.each([403, 422])('moves an item that gets %i from pending to not accepted, with its error', async (statusCode) => {
  const { consultant } = await startWithRefusal(statusCode);

  expect(await consultant.store.getUnsyncedWork()).toMatchObject({
    pendingItems: [],
    refusedItems: [{ label: 'SP-1', lastError: `Status ${statusCode}.` }],
  });
});

it('does not report a sync with a refused item as synced', async () => {
  const { result } = await startWithRefusal();

  expect(result).toMatchObject({ outcome: 'incomplete', message: '1 change was not accepted.' });
});

it('counts a refused item as unsynced', async () => {
  const { consultant } = await startWithRefusal();

  expect(await consultant.store.countUnsynced()).toBe(1);
});

it('does not send a refused item again by itself', async () => {
  const { consultant } = await startWithRefusal();

  await consultant.startSync();

  expect(listPushedItems(consultant)).toHaveLength(1);
});

it('keeps the refused values through a pull of the same field', async () => {
  const { lead, consultant, sheet } = await startWithRefusal();
  await setAnswers(lead, sheet, { slope: 9, landform: 'Swale' });

  await syncInOrder(lead, consultant);

  expect(await getAnswers(consultant, sheet)).toEqual({ slope: 2, landform: 'Swale' });
});

it('merges a later edit into the refused item', async () => {
  const { consultant, sheet } = await startWithRefusal();

  await setAnswers(consultant, sheet, { landform: 'Swale' });

  expect(await consultant.store.getUnsyncedWork()).toMatchObject({
    pendingItems: [],
    refusedItems: [{ changes: { 'answers.slope': 2, 'answers.landform': 'Swale' } }],
  });
});

it('merges an edit that waited for the refused item into it', async () => {
  const { lead, sheet } = await startTeam();
  await setAnswers(lead, sheet, { slope: 1, landform: 'Swale' });
  interceptRoute(
    lead,
    PUSH,
    runInFlight(() => setAnswers(lead, sheet, { slope: 2 }), refuseItems(403)),
  );

  await lead.startSync();

  expect(await listRefusedItems(lead)).toMatchObject([
    { changes: { 'answers.slope': 2, 'answers.landform': 'Swale' } },
  ]);
});

it('retries with a new id and the original baseVersion', async () => {
  const { lead, consultant, sheet, item } = await startWithRefusal();
  await setAnswers(lead, sheet, { landform: 'Swale' });
  await syncInOrder(lead, consultant);

  await consultant.store.retryRefusedItems([item.id]);
  await consultant.startSync();

  const retriedItem = listPushedItems(consultant).at(-1);
  expect(retriedItem.id).not.toBe(item.id);
  expect(retriedItem.baseVersion).toBe(1);
});

it('returns to the server copy when the item is discarded', async () => {
  const { consultant, sheet, item } = await startWithRefusal();

  await consultant.store.discardRefusedItem(item.id);

  expect(await getAnswers(consultant, sheet)).toEqual({});
});

it('does not discard an item that is pending', async () => {
  const { lead, sheet } = await startTeam();
  await setAnswers(lead, sheet, { slope: 2 });
  const { pendingItems } = await lead.store.getUnsyncedWork();

  await lead.store.discardRefusedItem(pendingItems[0].id);

  expect(await getAnswers(lead, sheet)).toEqual({ slope: 2 });
});

it('removes the file and the upload of a new photo whose item is discarded', async () => {
  const { lead, sheet } = await startTeam();
  const photo = await addPhoto(lead, sheet);
  interceptRoute(lead, PUSH, refuseItems(422));
  await lead.startSync();
  const [item] = await listRefusedItems(lead);

  await lead.store.discardRefusedItem(item.id);

  expect(await lead.services.fileSystem.exists(lead.store.getFileUri('photo', photo.id))).toBe(false);
  expect(await lead.store.countUnsynced()).toBe(0);
});

it('still lists the work of a refused project whose own item was discarded', async () => {
  const { lead } = await startTeam();
  const project = await addProject(lead.store);
  await addSamplePoint(lead.store, project);
  interceptRoute(lead, 'POST /projects', replyWithError(422));
  await lead.startSync();
  const projectItem = (await listRefusedItems(lead)).find((item) => item.entity === 'project');

  await lead.store.discardRefusedItem(projectItem.id);

  expect((await listRefusedItems(lead)).map((item) => item.label)).toEqual(['consultant@example.com', 'SP-1']);
});

it('explains that a child waits for its refused parent', async () => {
  const { lead, project } = await startTeam();
  const point = await addSamplePoint(lead.store, project);
  interceptRoute(lead, PUSH, refuseItems(422));
  await lead.startSync();
  await addDatasheet(lead.store, point);

  await lead.startSync();

  expect((await listRefusedItems(lead))[1].lastError).toMatch('Retry that one first.');
});

it('refuses only the item that makes the server reject a whole request', async () => {
  const { lead, project } = await startTeam();
  for (const label of ['SP-2', 'Too large', 'SP-4']) await addSamplePoint(lead.store, project, { label });
  const hasBadItem = ({ body }) => body.items.some((item) => item.changes.label === 'Too large');
  interceptRoute(lead, PUSH, (request, send) => (hasBadItem(request) ? replyWithError(413)() : send()), Infinity);

  await lead.startSync();

  expect(await lead.store.getUnsyncedWork()).toMatchObject({
    pendingItems: [],
    refusedItems: [{ label: 'Too large' }],
  });
});

it('exports a refused item with its reason and its whole record', async () => {
  const { consultant, item } = await startWithRefusal();
  const { fileSystem } = consultant.services;
  const shareFile = jest.fn();

  await shareRefusedItems({ fileSystem, shareFile }, consultant.store, [item]);

  const [fileUri] = shareFile.mock.lastCall;
  const entries = JSON.parse(strFromU8(await fileSystem.readBytes(fileUri)));
  expect(entries).toMatchObject([{ label: 'SP-1', reason: 'Status 422.', record: { answers: { slope: 2 } } }]);
});
