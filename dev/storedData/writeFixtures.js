/** Writes what the current version stores on a phone and on the server, and the expected records of both. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { ENTITY_NAMES } from '@sedgeline/domain/records/entities.js';
import { getEndAddress, insertPoint } from '@sedgeline/domain/features/drawing/draftEdits.js';
import { createMapPoint } from '@sedgeline/domain/features/drawing/draftPoints.js';
import { createDraftSession, readDrafts } from '@sedgeline/domain/features/drawing/draftSession.js';
import { noop } from 'es-toolkit';
import { enterFieldDay } from '../demo/fieldDay.js';
import { SAMPLE_SHEETS } from '../sampleFormAnswers.js';
import { addDatasheet, addPhoto, addSamplePoint, buildTriangle } from '../testing/sampleRecords.js';
import { startTestServer } from '../testing/startTestServer.js';
import { createTeam } from '../testing/testPhone.js';
import { TEST_LOGINS } from '../testLogins.js';
import { dumpPostgres, dumpSqlite } from './dumps.js';

async function addStateFormsAndTombstone(store, project) {
  for (const name of ['massachusetts', 'florida', 'newJersey']) {
    await addDatasheet(store, await addSamplePoint(store, project, { label: name }), SAMPLE_SHEETS[name]);
  }
  await addSamplePoint(store, project, { label: 'SP-9', deleted: true });
}

async function addRefusedItem({ store, syncNow }, project) {
  await addDatasheet(store, await addSamplePoint(store, project, { label: 'SP-3' }), { status: 'complete' });
  await syncNow();
}

async function addQueuedItems(phone) {
  const datasheets = await phone.store.listRecords('datasheet');
  const draft = datasheets.find(({ status }) => status === 'draft');
  await phone.store.updateRecord('datasheet', draft.id, { answers: { investigators: 'Owner’s agent & "crew"' } });
  await addPhoto(phone, draft);
}

async function addUnsavedDrawing(store, project) {
  const target = { projectId: project.id };
  const drafts = await readDrafts(store, target);
  const session = createDraftSession(store, { target, ...drafts, onChange: noop, onWrite: noop });
  for (const position of buildTriangle(0.001)) {
    await session.updateDraft((draft) => insertPoint(draft, getEndAddress(draft), createMapPoint(position)));
  }
}

/** Returns `{ entity, record, isSynced }` for each record on the phone. */
async function listEntries(store, project) {
  const { pendingItems, refusedItems } = await store.getUnsyncedWork();
  const unsyncedIds = [...pendingItems, ...refusedItems].map((item) => item.entityId);

  const entries = await store.listDeletedRecords({ projectId: project.id });
  for (const entity of ENTITY_NAMES) {
    for (const record of await store.listRecords(entity)) entries.push({ entity, record });
  }
  return entries.map(({ entity, record }) => ({ entity, record, isSynced: !unsyncedIds.includes(record.id) }));
}

async function createFixtures(team, databaseUrl) {
  await enterFieldDay(team);
  const phone = await team.addTeammate(TEST_LOGINS.lead);
  const [project] = await phone.store.listRecords('project');
  await addStateFormsAndTombstone(phone.store, project);
  await addRefusedItem(phone, project);
  await addQueuedItems(phone);
  await addUnsavedDrawing(phone.store, project);
  const entries = await listEntries(phone.store, project);

  return {
    'records.jsonl': entries.map((entry) => `${JSON.stringify(entry)}\n`).join(''),
    'phone.sql': await dumpSqlite(phone.disk.connection),
    'server.sql': await dumpPostgres(databaseUrl),
  };
}

const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
const directoryUrl = new URL(`fixtures/${version}/`, import.meta.url);
const server = await startTestServer({ storeType: 'postgres' });
const team = createTeam(server.apiBaseUrl);

try {
  const fixtures = await createFixtures(team, server.databaseUrl);
  await mkdir(directoryUrl, { recursive: true });
  for (const [fileName, text] of Object.entries(fixtures)) {
    await writeFile(new URL(fileName, directoryUrl), text, { flag: 'wx' });
  }
} finally {
  await team.close();
  await server.close();
}
