import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import https from 'node:https';
import path from 'node:path';
import { range } from 'es-toolkit';
import { generate as generateCertificate } from 'selfsigned';
import { startDevServer } from '../../dev/server.js';
import { queryDatabase } from '../../dev/testing/testDatabase.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { MAX_FAILURES } from '../services/loginThrottle.js';
import { logInClient, sendRequest } from './support/apiClient.js';
import { buildPoint, buildProject } from './support/items.js';
import { setUpDeployment } from './support/serverProcess.js';
import { suspendPush } from './support/suspendPush.js';

const deployment = setUpDeployment();

async function failLogin({ apiBaseUrl }, headers) {
  const body = { email: 'nobody@example.com', password: 'wrong' };
  return (await sendRequest(`${apiBaseUrl}/auth/login`, { method: 'POST', body, headers })).status;
}

/** The local server adds them to its database when it starts. */
async function createTestLogins() {
  const server = await startDevServer({ databaseUrl: deployment.databaseUrl });
  await server.close();
}

function reachLoginLimit(instance, headers) {
  return Promise.all(range(MAX_FAILURES.perEmailAndAddress).map(() => failLogin(instance, headers)));
}

describe('start-up', () => {
  it('fails with one line without DATABASE_URL', async () => {
    const result = await deployment.runScript(['index.js'], { settings: { DATABASE_URL: '' } });

    expect(result).toMatchObject({ exitCode: 1, stderr: 'The server cannot start. DATABASE_URL: required\n' });
  });

  it('fails with one line when the database does not exist', async () => {
    await deployment.dropDatabase();

    const result = await deployment.runScript(['index.js']);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^.*does not exist\n$/) });
  });

  it('has no test login', async () => {
    const { apiBaseUrl } = await deployment.startInstance();

    expect((await logInClient(apiBaseUrl, TEST_LOGINS.lead)).user).toBeUndefined();
  });

  it('has no fault switches', async () => {
    const { apiBaseUrl } = await deployment.startInstance();

    expect((await sendRequest(`${apiBaseUrl}/dev/switches`)).status).toBe(404);
  });
});

describe('transport', () => {
  const FORWARDED_HTTPS = { 'X-Forwarded-Proto': 'https' };

  it('terminates TLS from certificate files', async () => {
    const pems = await generateCertificate([{ name: 'commonName', value: 'localhost' }], { algorithm: 'sha256' });
    const TLS_CERTIFICATE_FILE = path.join(deployment.directory, 'certificate.pem');
    const TLS_KEY_FILE = path.join(deployment.directory, 'key.pem');
    await writeFile(TLS_CERTIFICATE_FILE, pems.cert);
    await writeFile(TLS_KEY_FILE, pems.private);
    const { port } = await deployment.startInstance({ TLS_CERTIFICATE_FILE, TLS_KEY_FILE });

    const request = https.get(`https://127.0.0.1:${port}/health`, {
      ca: pems.cert,
      servername: 'localhost',
      agent: false,
    });

    const [response] = await once(request, 'response');
    response.resume();
    expect(response.statusCode).toBe(200);
  });

  it.each([
    ['passes on HTTPS from a declared proxy', '127.0.0.1', FORWARDED_HTTPS, 'invalid_token'],
    ['refuses plain HTTP from a declared proxy', '127.0.0.1', { 'X-Forwarded-Proto': 'http' }, 'https_required'],
    ['refuses a client that bypasses the declared proxy', '127.0.0.2', FORWARDED_HTTPS, 'https_required'],
  ])('%s', async (description, TRUSTED_PROXIES, headers, expectedCode) => {
    const { apiBaseUrl } = await deployment.startInstance({ TRUSTED_PROXIES });

    const { body } = await sendRequest(`${apiBaseUrl}/projects`, { headers });

    expect(body.error.code).toBe(expectedCode);
  });

  it.each([
    ['limits sign-ins by the address that a declared proxy reports', '127.0.0.1', 401],
    ['ignores X-Forwarded-For without a declared proxy', '', 429],
  ])('%s', async (description, TRUSTED_PROXIES, expectedStatus) => {
    const instance = await deployment.startInstance({ TRUSTED_PROXIES });
    await reachLoginLimit(instance, { ...FORWARDED_HTTPS, 'X-Forwarded-For': '127.0.0.8' });

    const status = await failLogin(instance, { ...FORWARDED_HTTPS, 'X-Forwarded-For': '127.0.0.9' });

    expect(status).toBe(expectedStatus);
  });

  it('holds the sign-in limit across instances', async () => {
    const [firstInstance, secondInstance] = await Promise.all([deployment.startInstance(), deployment.startInstance()]);

    await reachLoginLimit(firstInstance);

    expect(await failLogin(secondInstance)).toBe(429);
  });
});

describe('with a push in flight', () => {
  let instance, client, point, suspension, pendingResponse, backendPid;

  beforeEach(async () => {
    await createTestLogins();
    instance = await deployment.startInstance();
    client = await logInClient(instance.apiBaseUrl, TEST_LOGINS.lead);
    const { body } = await client.request('POST', '/projects', buildProject());
    point = buildPoint(body.project.id);

    suspension = await suspendPush(deployment.databaseUrl, { userId: client.user.id, itemId: point.id });
    pendingResponse = client.sendPush([point]);
    backendPid = await suspension.waitForPush();
  });

  it('finishes the push after SIGTERM, then exits with 0', async () => {
    const pendingExit = once(instance.childProcess, 'exit');

    instance.childProcess.kill('SIGTERM');
    await instance.waitForLog('shutting down');
    await suspension.release();

    expect((await pendingResponse).body.results).toMatchObject([{ statusCode: 200 }]);
    expect(await pendingExit).toEqual([0, null]);
  });

  it('survives the loss of its database connection, and accepts the retry', async () => {
    await queryDatabase(deployment.databaseUrl, `select pg_terminate_backend(${backendPid})`);
    const { body } = await pendingResponse;
    await suspension.release();

    expect(body).toEqual({ error: { code: 'internal_error', message: 'The server failed to handle the request.' } });
    expect(await client.pushItem(point)).toMatchObject({ statusCode: 200, version: 1 });
  });
});

describe('GET /health', () => {
  it('replies 503 when the database is gone', async () => {
    const { apiBaseUrl } = await deployment.startInstance();
    await sendRequest(`${apiBaseUrl}/health`);

    await deployment.dropDatabase();

    expect((await sendRequest(`${apiBaseUrl}/health`)).status).toBe(503);
  });
});
