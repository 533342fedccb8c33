import { randomUUID } from 'node:crypto';
import { startTestServer } from '../../../dev/testing/startTestServer.js';
import { createApiClient, logInClient } from './apiClient.js';
import { buildProject, SERVER_START_MS } from './items.js';

/** The contract tests run on both, so the stand-in cannot drift from production. */
export const STORE_TYPES = ['memory', 'postgres'];

export const PASSWORD = 'correct horse';

/**
 * Starts one server for the enclosing `describe`. Its clock stands still unless a test sets `clock.timeMs`. Tests stay
 * independent by creating their own users and projects.
 */
export function setUpApi(storeType, serverOptions) {
  const clock = { timeMs: SERVER_START_MS, now: () => clock.timeMs };
  const logIn = (email, password = PASSWORD) => logInClient(api.server.apiBaseUrl, { email, password }, clock);

  async function signUp(displayName = 'Consultant') {
    const user = await api.server.createUser({ email: `${randomUUID()}@example.com`, password: PASSWORD, displayName });
    return logIn(user.email);
  }

  async function createProject(lead, members = []) {
    const project = buildProject();
    await lead.request('POST', '/projects', project);
    for (const member of members) await lead.addMember(project.id, member.user.email);
    return project.id;
  }

  async function createTeam() {
    const lead = await signUp('Lead');
    const member = await signUp('Member');
    return { lead, member, projectId: await createProject(lead, [member]) };
  }

  const api = { server: null, anonymous: null, clock, logIn, signUp, createProject, createTeam };

  beforeAll(async () => {
    api.server = await startTestServer({ storeType, clock, ...serverOptions });
    api.anonymous = createApiClient(api.server.apiBaseUrl);
  });
  beforeEach(() => {
    clock.timeMs = SERVER_START_MS;
    api.server.switches.reset();
  });
  afterAll(() => api.server?.close());

  return api;
}
