import { startDevServer } from '../../dev/server.js';
import { addDatasheet, addPhoto, addProject, addSamplePoint, JPEG_BYTES } from '../../dev/testing/sampleRecords.js';
import { createTestDatabase } from '../../dev/testing/testDatabase.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { startTestClient } from './support/startTestClient.js';
import {
  completeSheet,
  getAnswers,
  getSheet,
  listRefusedItems,
  runBackdated,
  setAnswers,
  syncInOrder,
} from './support/team.js';

let liveDatabase, backupDatabase, backupTime, server, phones;
let lead, consultant, project, sheet;

async function startPhone(login) {
  const phone = await startTestClient({ apiBaseUrl: server.apiBaseUrl, login });
  phones.push(phone);
  await phone.startSync();
  return phone;
}

async function startServer(options) {
  server = await startDevServer(options);
  for (const phone of phones) {
    phone.services.apiBaseUrl = server.apiBaseUrl;
    await phone.restartApp();
  }
}

async function restoreServer() {
  await server.close();
  await startServer({ databaseUrl: backupDatabase.databaseUrl, restoredBackupTime: backupTime });
}

async function signInAndSync(phone, login) {
  await phone.client.signIn(login);
  await phone.startSync();
}

async function restoreServerAndSync() {
  await restoreServer();
  await signInAndSync(lead, TEST_LOGINS.lead);
  await signInAndSync(consultant, TEST_LOGINS.consultant);
}

const addSheet = async ({ store }, sheetProject) => addDatasheet(store, await addSamplePoint(store, sheetProject));

// The backup holds one project with one empty sheet.
beforeEach(async () => {
  phones = [];
  liveDatabase = await createTestDatabase();
  await startServer({ databaseUrl: liveDatabase.databaseUrl });
  lead = await startPhone(TEST_LOGINS.lead);
  project = await addProject(lead.store);
  sheet = await addSheet(lead, project);
  await lead.startSync();
  consultant = await startPhone(TEST_LOGINS.consultant);

  await server.close();
  backupDatabase = await createTestDatabase(liveDatabase.databaseName);
  backupTime = new Date().toISOString();
  await startServer({ databaseUrl: liveDatabase.databaseUrl });
});

afterEach(async () => {
  for (const phone of phones) await phone.close();
  await server.close();
  await Promise.all([liveDatabase.dropDatabase(), backupDatabase.dropDatabase()]);
});

it('ends a session that the backup holds', async () => {
  await restoreServer();

  await lead.startSync();

  expect(lead.session.status).toBe('signedOut');
});

it('sends nothing when nothing synced after the backup', async () => {
  await restoreServer();

  await lead.client.signIn(TEST_LOGINS.lead);

  expect(await lead.store.countUnsynced()).toBe(0);
});

it('recreates a lost project with its members and its locked sheet', async () => {
  const lostSheet = await addSheet(lead, await addProject(lead.store, { name: 'Mill Creek' }));
  await completeSheet(lead, lostSheet);
  await lead.startSync();
  const { answers } = await getSheet(lead, lostSheet);

  await restoreServerAndSync();

  expect(await getSheet(consultant, lostSheet)).toMatchObject({ status: 'synced_locked', answers });
});

it('sends lost answers together with those that were still queued', async () => {
  await setAnswers(consultant, sheet, { landform: 'Swale', slopePercent: 1 });
  await consultant.startSync();
  await setAnswers(consultant, sheet, { slopePercent: 2 });

  await restoreServerAndSync();

  expect(await getAnswers(await startPhone(TEST_LOGINS.lead), sheet)).toEqual({ landform: 'Swale', slopePercent: 2 });
});

it('keeps the later of two phones’ copies of a lost answer', async () => {
  await runBackdated(consultant, () => setAnswers(consultant, sheet, { slopePercent: 1 }));
  await syncInOrder(consultant, lead);
  await setAnswers(lead, sheet, { slopePercent: 2 });
  await lead.startSync();

  await restoreServerAndSync();

  expect(await getAnswers(consultant, sheet)).toEqual({ slopePercent: 2 });
});

it('sends a lost edit of the project', async () => {
  await lead.store.updateRecord('project', project.id, { name: 'Cedar Run II' });
  await lead.startSync();

  await restoreServerAndSync();

  expect(await consultant.store.getRecord('project', project.id)).toMatchObject({ name: 'Cedar Run II' });
});

it('uploads a lost photo again', async () => {
  const { id } = await addPhoto(consultant, sheet);
  await syncInOrder(consultant, lead);

  await restoreServerAndSync();

  await lead.startSync();
  const fileUri = await lead.workspace.ensureLocalFile('photo', await lead.store.getRecord('photo', id));
  expect(await lead.services.fileSystem.readBytes(fileUri)).toEqual(JPEG_BYTES);
});

it('keeps a member’s work in a lost project until the lead’s phone has recreated it', async () => {
  const lostProject = await addProject(lead.store, { name: 'Mill Creek' });
  await syncInOrder(lead, consultant);
  const lostSheet = await addSheet(consultant, lostProject);
  await consultant.startSync();
  await restoreServer();
  await signInAndSync(consultant, TEST_LOGINS.consultant);
  await signInAndSync(lead, TEST_LOGINS.lead);

  await consultant.store.retryRefusedItems((await listRefusedItems(consultant)).map((item) => item.id));
  await syncInOrder(consultant, lead);

  expect(await getSheet(lead, lostSheet)).not.toBeNull();
});

it('lets a lost conflict be resolved', async () => {
  await runBackdated(consultant, () => setAnswers(consultant, sheet, { slopePercent: 1 }));
  await setAnswers(lead, sheet, { slopePercent: 2 });
  await syncInOrder(consultant, lead, consultant);
  const [{ conflict }] = await lead.store.listOpenConflicts();
  await restoreServerAndSync();
  await lead.startSync();

  await lead.store.resolveConflict(conflict.id, { 'answers.slopePercent': 'server' });

  expect(await lead.startSync()).toMatchObject({ outcome: 'synced' });
  expect(await getAnswers(lead, sheet)).toEqual({ slopePercent: 1 });
});

it('resends only once for one restore', async () => {
  await setAnswers(lead, sheet, { landform: 'Swale' });
  await lead.startSync();
  await restoreServerAndSync();

  await lead.restartApp();

  expect(await lead.store.countUnsynced()).toBe(0);
});
