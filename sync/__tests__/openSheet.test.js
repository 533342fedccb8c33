/** The Form screen's store over the real data layer, while syncs change the sheet beneath it. */
import { createFormStore } from '../../screens/form/formStore.js';
import { completeSheet, getSheet, setAnswers, setUpServer, syncInOrder } from './support/team.js';

const { startTeam } = setUpServer();

const PLANT = { sortIndex: 0, stratum: 'tree', species: 'Acer rubrum', indicatorStatus: 'FAC', coverPercent: 20 };
const TEAMMATE_PLANT = { ...PLANT, stratum: 'herb' };
const EDITED_PLANT = { ...PLANT, coverPercent: 30 };
const ROW_CONFLICT = { fields: [{ server: { value: TEAMMATE_PLANT }, incoming: { value: EDITED_PLANT } }] };

let lead, consultant, sheet, form;

beforeEach(async () => {
  ({ lead, consultant, sheet } = await startTeam());
  await setAnswers(lead, sheet, { 'plant:a': PLANT });
  await syncInOrder(lead, consultant);
  form = createFormStore({ datasheet: await getSheet(consultant, sheet), recordStore: consultant.store }).getState();
});

async function syncForm() {
  await form.saveChanges();
  await consultant.startSync();
}

it('keeps a teammate’s row in a conflict when a keystroke lands before the form shows the pull', async () => {
  await setAnswers(lead, sheet, { 'plant:a': TEAMMATE_PLANT });
  await syncInOrder(lead, consultant);

  form.setAnswers({ 'plant:a': EDITED_PLANT });
  await syncForm();

  expect(await consultant.store.listOpenConflicts()).toMatchObject([ROW_CONFLICT]);
});

it('keeps a teammate’s row in a conflict when it was pulled between a failed write and its retry', async () => {
  consultant.disk.shouldFailWrite = () => true;
  form.setAnswers({ 'plant:a': EDITED_PLANT });
  await form.saveChanges();
  consultant.disk.shouldFailWrite = () => false;
  await setAnswers(lead, sheet, { 'plant:a': TEAMMATE_PLANT });
  await syncInOrder(lead, consultant);

  await syncForm();

  expect(await consultant.store.listOpenConflicts()).toMatchObject([ROW_CONFLICT]);
});

it('keeps a keystroke in a conflict when it lands just after a lock', async () => {
  await setAnswers(lead, sheet, { 'plant:a': null });
  await completeSheet(lead, sheet);
  await syncInOrder(lead, consultant);

  form.setAnswers({ landform: 'Oxbow' });
  await syncForm();

  expect(await consultant.store.listOpenConflicts()).toMatchObject([{ fields: [{ incoming: { value: 'Oxbow' } }] }]);
});

it('does not lock answers that were pulled just before Mark complete', async () => {
  await setAnswers(lead, sheet, { landform: 'Oxbow' });
  await syncInOrder(lead, consultant);

  await form.markComplete(new Date().toISOString());
  await syncForm();

  expect(await consultant.store.listOpenConflicts()).toMatchObject([{ needsCompletion: true }]);
});

it('makes no conflict once the form has shown the pull', async () => {
  await setAnswers(lead, sheet, { 'plant:a': TEAMMATE_PLANT });
  await syncInOrder(lead, consultant);
  await form.saveChanges();

  form.setAnswers({ 'plant:a': EDITED_PLANT });
  await syncForm();

  expect(await consultant.store.listOpenConflicts()).toEqual([]);
});

it('makes no conflict with the user’s own push', async () => {
  form.setAnswers({ landform: 'Ox' });
  await syncForm();

  form.setAnswers({ landform: 'Oxbow' });
  await syncForm();

  expect(await consultant.store.listOpenConflicts()).toEqual([]);
});
