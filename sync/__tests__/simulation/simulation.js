import { range } from 'es-toolkit';
import { createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { addDatasheet, addFeature, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { startTestServer } from '../../../dev/testing/startTestServer.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { startTestClient } from '../support/startTestClient.js';
import { MINUTE_MS, syncInOrder } from '../support/team.js';

// Only the scenario starts syncs, so the upload retry timer must never fire.
const CLIENT_OPTIONS = { uploadRetryDelayMs: 60 * MINUTE_MS };
const FOURTH_LOGIN = { ...TEST_LOGINS.consultant, email: 'botanist@example.com', displayName: 'Botanist' };
export const MEMBER_LOGINS = [TEST_LOGINS.consultant, TEST_LOGINS.outsider, FOURTH_LOGIN];

// The lead works on two phones, and leads every project.
export const LEAD_PHONE_COUNT = 2;
export const PHONE_LOGINS = [...range(LEAD_PHONE_COUNT).map(() => TEST_LOGINS.lead), ...MEMBER_LOGINS];
export const PHONE_COUNT = PHONE_LOGINS.length;

/** Creates a point with a sheet, which is valid for completion only when `isFilled`. */
export async function addSite(simulation, store, project, isFilled) {
  const point = await addSamplePoint(store, project);
  const sheet = await addDatasheet(store, point, { answers: isFilled ? createWetlandAnswers() : {} });
  simulation.records.push({ entity: 'samplePoint', id: point.id }, { entity: 'datasheet', id: sheet.id });
}

export async function addSharedProject(simulation, store) {
  const project = await addProject(store);
  const feature = await addFeature(store, project);
  simulation.records.push({ entity: 'project', id: project.id }, { entity: 'feature', id: feature.id });
  for (const { email } of MEMBER_LOGINS) await store.addMember(project.id, email);
  await addSite(simulation, store, project, true);
}

/** Starts the real server and five real clients that share one project. */
export async function startSimulation(storeType, clientOptions) {
  const server = await startTestServer({ storeType });
  await server.createUser(FOURTH_LOGIN);
  const phones = [];
  for (const login of PHONE_LOGINS) {
    phones.push(await startTestClient({ apiBaseUrl: server.apiBaseUrl, login, ...CLIENT_OPTIONS, ...clientOptions }));
  }

  const simulation = {
    server,
    phones,
    /** `{ entity, id }` of each record that a user created, oldest first. */
    records: [],
    /** `{ sheetId, path, value }` of each answer that a user typed. No value is typed twice. */
    entries: [],
    /** The values that a user saw and then overwrote, discarded or decided against. */
    replacedValues: new Set(),
    /** Each sheet as a user saw it while it was marked complete. */
    completedSheets: [],
    /** Each locked sheet as the server stored it. */
    lockedSheets: [],
    /** `{ phone, item, result }` for each item that the server answered, in order. */
    answeredItems: [],
    /** Functions that deliver a request on which its phone has already given up. */
    delayedRequests: [],
    async close() {
      for (const phone of phones) await phone.close();
      await server.close();
    },
  };

  await addSharedProject(simulation, phones[0].store);
  await syncInOrder(...phones);
  return simulation;
}
