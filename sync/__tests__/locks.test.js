import { interceptRoute, PUSH, runInFlight } from './support/network.js';
import { completeSheet, getSheet, listRefusedItems, setUpServer, syncInOrder } from './support/team.js';

const { startTeam } = setUpServer();

const getPoint = (phone, point) => phone.store.getRecord('samplePoint', point.id);
const movePoint = (phone, point, fields) => phone.store.updateRecord('samplePoint', point.id, fields);

it('delivers an edit made while its completion was in flight, once the lead reopens the sheet', async () => {
  const { lead, consultant, sheet } = await startTeam();
  const edit = { status: 'draft', answers: { landform: 'Oxbow' } };
  await completeSheet(consultant, sheet);
  const editSheet = () => consultant.store.updateRecord('datasheet', sheet.id, edit);
  interceptRoute(consultant, PUSH, runInFlight(editSheet));
  await syncInOrder(consultant, consultant, lead);
  const [refusedItem] = await listRefusedItems(consultant);

  await lead.store.updateRecord('datasheet', sheet.id, { status: 'draft' });
  await consultant.store.retryRefusedItems([refusedItem.id]);
  await syncInOrder(lead, consultant, lead);

  expect(await getSheet(lead, sheet)).toMatchObject(edit);
});

it('restores a sheet that was completed and deleted before one sync', async () => {
  const { lead, consultant, sheet } = await startTeam();
  await completeSheet(consultant, sheet);
  await consultant.store.deleteRecord('datasheet', sheet.id);
  await consultant.startSync();

  await consultant.store.restoreRecord('datasheet', sheet.id);
  await syncInOrder(consultant, lead);

  expect(await getSheet(lead, sheet)).toMatchObject({ deleted: false, status: 'synced_locked' });
});

describe('a corrected position', () => {
  it('never takes the fix quality of another phone’s correction', async () => {
    const { lead, consultant, point } = await startTeam();
    await movePoint(lead, point, { lat: 42.1, fixSource: 'gnss', fixQuality: 'rtk_fixed' });
    await lead.startSync();
    await movePoint(consultant, point, { lat: 42.2 });

    await consultant.startSync();

    expect(await getPoint(consultant, point)).toMatchObject({ lat: 42.2, fixQuality: 'autonomous' });
  });

  it('is accepted in the sync that locks its sheet', async () => {
    const { lead, consultant, point, sheet } = await startTeam();
    await completeSheet(consultant, sheet);
    await movePoint(consultant, point, { lat: 42.2 });

    await syncInOrder(consultant, lead);

    expect(await getPoint(lead, point)).toMatchObject({ lat: 42.2 });
  });

  it('is not accepted from a consultant after a teammate locked the sheet', async () => {
    const { lead, consultant, point, sheet } = await startTeam();
    await completeSheet(lead, sheet);
    await movePoint(consultant, point, { lat: 42.2 });

    await syncInOrder(lead, consultant);

    expect(await listRefusedItems(consultant)).toMatchObject([{ lastError: expect.stringContaining('locked sheet') }]);
  });
});
