import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createDraftSession, readDrafts } from '@sedgeline/domain/features/drawing/draftSession.js';
import { listDrafts } from '@sedgeline/domain/features/drawing/draftStorage.js';
import { getTemplate } from '@sedgeline/domain/forms/registry.js';
import { noop } from 'es-toolkit';
import { startTestClient } from '../../../sync/__tests__/support/startTestClient.js';
import { startDevServer } from '../../server.js';
import { buildTriangle } from '../../testing/sampleRecords.js';
import { createTestDatabase, queryDatabase } from '../../testing/testDatabase.js';
import { TEST_LOGINS } from '../../testLogins.js';

const FIXTURE_DIRECTORY = path.resolve('dev/storedData/fixtures');

describe.each(readdirSync(FIXTURE_DIRECTORY))('the data that release %s stored', (version) => {
  const readFixture = (fileName) => readFileSync(path.join(FIXTURE_DIRECTORY, version, fileName), 'utf8');
  const entryLines = readFixture('records.jsonl').trim().split('\n');
  const entries = entryLines.map((line) => JSON.parse(line));
  let database, server, oldPhone, newPhone;

  const readRecords = ({ store }, expectedEntries) =>
    Promise.all(expectedEntries.map(({ entity, record }) => store.getRecord(entity, record.id)));

  beforeEach(async () => {
    database = await createTestDatabase();
    await queryDatabase(database.databaseUrl, readFixture('server.sql'));
    server = await startDevServer({ databaseUrl: database.databaseUrl });
    newPhone = await startTestClient({ apiBaseUrl: server.apiBaseUrl, login: TEST_LOGINS.lead });

    oldPhone = await startTestClient({ apiBaseUrl: server.apiBaseUrl });
    const connection = await oldPhone.disk.openDatabase(`sedgeline-${newPhone.session.user.id}.db`);
    await connection.execAsync(readFixture('phone.sql'));
    await oldPhone.client.signIn(TEST_LOGINS.lead);
  });

  afterEach(async () => {
    await oldPhone.close();
    await newPhone.close();
    await server.close();
    await database.dropDatabase();
  });

  it('keeps every field of every record on the server', async () => {
    const syncedEntries = entries.filter((entry) => entry.isSynced);

    await newPhone.startSync();

    expect(await readRecords(newPhone, syncedEntries)).toMatchObject(syncedEntries.map((entry) => entry.record));
  });

  it('keeps every field of every record on the phone', async () => {
    expect(await readRecords(oldPhone, entries)).toMatchObject(entries.map((entry) => entry.record));
  });

  it('gives each sheet the same outcome under its own template', async () => {
    const datasheets = await oldPhone.store.listRecords('datasheet');

    const outcomes = datasheets.map(
      (sheet) => getTemplate(sheet.templateVersion).calculateResults(sheet.answers).outcome,
    );

    expect(outcomes).toEqual(datasheets.map((sheet) => sheet.results.outcome));
  });

  it('keeps the queued items, the refused item and the upload', async () => {
    expect(await oldPhone.store.getUnsyncedWork()).toMatchObject({
      pendingItems: [{ entity: 'datasheet' }, { entity: 'photo' }],
      refusedItems: [{ label: 'SP-3', changes: { status: 'complete' } }],
      uploads: [{ uploadState: 'pending' }],
    });
  });

  it('delivers the queued answer to another phone', async () => {
    const [{ entityId }] = (await oldPhone.store.getUnsyncedWork()).pendingItems;
    const { answers } = await oldPhone.store.getRecord('datasheet', entityId);

    await oldPhone.startSync();
    await newPhone.startSync();

    expect(await newPhone.store.getRecord('datasheet', entityId)).toMatchObject({ answers });
  });

  it('shows both values of the conflict', async () => {
    expect(await oldPhone.store.listOpenConflicts()).toMatchObject([
      { fields: [{ key: 'answers.waterTableDepth', server: { value: 7 }, incoming: { value: 10 } }] },
    ]);
  });

  it('saves the unsaved drawing', async () => {
    const { store } = oldPhone;
    const [{ target }] = await listDrafts(store);
    const drafts = await readDrafts(store, target);

    await createDraftSession(store, { target, ...drafts, onChange: noop, onWrite: noop }).saveFeature();

    const features = await store.listRecords('feature');
    expect(features.map((feature) => feature.coordinates)).toContainEqual(buildTriangle(0.001));
  });
});
