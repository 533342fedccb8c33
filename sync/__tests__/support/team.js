import { createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { addDatasheet, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { startTestServer } from '../../../dev/testing/startTestServer.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { startTestClient } from './startTestClient.js';

export const MINUTE_MS = 60_000;
export const TWO_YEARS_MS = 2 * 365 * 24 * 60 * MINUTE_MS;

/** Runs `edit` with the phone's clock a minute behind, so that a request's latency cannot make it the later edit. */
export async function runBackdated(phone, edit) {
  phone.clockOffsetMs = -MINUTE_MS;
  await edit();
  phone.clockOffsetMs = 0;
}

export async function syncInOrder(...phones) {
  for (const phone of phones) await phone.startSync();
}

export function setAnswers(phone, sheet, answers) {
  return phone.store.updateRecord('datasheet', sheet.id, { answers });
}

export function completeSheet(phone, sheet) {
  const changeSet = { answers: createWetlandAnswers(), status: 'complete', completedAt: new Date().toISOString() };
  return phone.store.updateRecord('datasheet', sheet.id, changeSet);
}

export function getSheet(phone, sheet) {
  return phone.store.getRecord('datasheet', sheet.id);
}

export async function getAnswers(phone, sheet) {
  return (await getSheet(phone, sheet)).answers;
}

export async function listRefusedItems(phone) {
  return (await phone.store.getUnsyncedWork()).refusedItems;
}

export function waitForSync(phone) {
  return waitUntil(() => !phone.workspace.engine.state.getState().isSyncing);
}

/** Gives each test of the file its own server, and closes the test's phones after it. */
export function setUpServer() {
  let server;
  let phones;

  beforeEach(async () => {
    server = await startTestServer();
    phones = [];
  });

  afterEach(async () => {
    for (const phone of phones) await phone.close();
    await server.close();
  });

  async function startPhone(login, clientOptions) {
    const phone = await startTestClient({ apiBaseUrl: server.apiBaseUrl, login, ...clientOptions });
    phones.push(phone);
    return phone;
  }

  /** Starts a lead and a consultant who share one synced project, point and empty sheet at version 1. */
  async function startTeam() {
    const lead = await startPhone(TEST_LOGINS.lead);
    const consultant = await startPhone(TEST_LOGINS.consultant);
    const project = await addProject(lead.store);
    const point = await addSamplePoint(lead.store, project);
    const sheet = await addDatasheet(lead.store, point);
    await syncInOrder(lead, consultant);

    lead.requests = [];
    consultant.requests = [];
    return { lead, consultant, project, point, sheet };
  }

  return { startPhone, startTeam };
}
