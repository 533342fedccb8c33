import { addPhoto } from '../../dev/testing/sampleRecords.js';
import { getListTopics, TOPICS } from '../topics.js';
import { openSeededStore } from './support/testStore.js';

function collectTopics(database) {
  const topics = [];
  database.subscribe((changedTopics) => topics.push(...changedTopics));
  return topics;
}

it('reports only the sheet and its lists for a keystroke', async () => {
  const { database, store, project, point, sheet } = await openSeededStore();
  const topics = collectTopics(database);

  await store.updateRecord('datasheet', sheet.id, { 'answers.landform': 'S' });

  expect(topics).toEqual([
    TOPICS.record(sheet.id),
    TOPICS.list('datasheet'),
    TOPICS.list('datasheet', project.id),
    TOPICS.list('datasheet', point.id),
  ]);
});

it.each([{ status: 'complete' }, { deleted: true }])('reports the summary when a sheet gets %j', async (changeSet) => {
  const { database, store, project, sheet } = await openSeededStore();
  const topics = collectTopics(database);

  await store.updateRecord('datasheet', sheet.id, changeSet);

  expect(topics).toContain(TOPICS.summary(project.id));
});

it('reports the queue when a member is added', async () => {
  const { database, store, project } = await openSeededStore();
  const topics = collectTopics(database);

  await store.addMember(project.id, 'botanist@example.com');

  expect(topics).toEqual([TOPICS.queue]);
});

it('reports a topic of the photo list when an ancestor is deleted', async () => {
  const phone = await openSeededStore();
  await addPhoto(phone, phone.sheet);
  const topics = collectTopics(phone.database);

  await phone.store.deleteRecord('samplePoint', phone.point.id);

  const listTopics = getListTopics('photo', { parentId: phone.sheet.id });
  expect(listTopics.some((topic) => topics.includes(topic))).toBe(true);
});

it('reports nothing for an update that changes no value', async () => {
  const { database, store, point } = await openSeededStore();
  const topics = collectTopics(database);

  await store.updateRecord('samplePoint', point.id, { label: ' SP-1 ' });

  expect(topics).toEqual([]);
});

it('reports nothing for a transaction that rolls back', async () => {
  const { database, store, point } = await openSeededStore();
  const topics = collectTopics(database);

  const transaction = store.runTransaction(async ({ deleteRecord }) => {
    await deleteRecord('samplePoint', point.id);
    throw new Error('failed');
  });

  await expect(transaction).rejects.toThrow('failed');
  expect(topics).toEqual([]);
});
