import { applyChanges } from '@sedgeline/domain/records/changes.js';
import { createFormStore } from '../formStore.js';

/** `storage.onWrite` runs while a write is in progress. */
function createTestForm(fields) {
  const storage = {
    record: { id: 'sheet-1', templateVersion: 'wetland_regional/NCNE/1', status: 'draft', answers: {}, ...fields },
    onWrite: jest.fn(),
  };
  const recordStore = {
    getRecord: async () => storage.record,
    async updateRecord(entity, id, changes) {
      await storage.onWrite();
      storage.record = applyChanges(storage.record, changes);
      return storage.record;
    },
  };
  const formStore = createFormStore({ datasheet: storage.record, recordStore });
  return { storage, formStore, actions: formStore.getState() };
}

it('stores a keystroke that is typed while the previous one is being written', async () => {
  const { storage, actions } = createTestForm();
  storage.onWrite.mockImplementationOnce(() => actions.setAnswers({ landform: 'Sw' }));

  actions.setAnswers({ landform: 'S' });
  await actions.saveChanges();

  expect(storage.record.answers).toEqual({ landform: 'Sw' });
});

it('is not reverted by a record that was read before the last write', async () => {
  const { storage, formStore, actions } = createTestForm();
  const staleRecord = storage.record;
  actions.setAnswers({ landform: 'Swale' });
  await actions.saveChanges();

  actions.reloadIfChanged(staleRecord);
  await actions.saveChanges();

  expect(formStore.getState().answers).toEqual({ landform: 'Swale' });
});

it('stores the entries of a failed write with the next edit', async () => {
  const { storage, actions } = createTestForm();
  storage.onWrite.mockRejectedValue(new Error('database or disk is full'));
  actions.setAnswers({ landform: 'Swale' });
  await actions.saveChanges();
  storage.onWrite.mockReset();

  actions.setAnswers({ slopePercent: 2 });
  await actions.saveChanges();

  expect(storage.record.answers).toEqual({ landform: 'Swale', slopePercent: 2 });
});

it('ignores an edit to a locked sheet', async () => {
  const { storage, actions } = createTestForm({ status: 'synced_locked' });

  actions.setAnswers({ landform: 'Swale' });
  await actions.saveChanges();

  expect(storage.record.answers).toEqual({});
});
