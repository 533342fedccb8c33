import { startTestServer } from '../testing/startTestServer.js';

describe("the local server's switches", () => {
  let server;

  const fetchHealth = () => fetch(`${server.apiBaseUrl}/health`);

  beforeEach(async () => {
    server = await startTestServer();
  });
  afterEach(() => server.close());

  it('delays a request', async () => {
    server.switches.delayMs = 10_000;

    const pendingResponse = fetch(`${server.apiBaseUrl}/health`, { signal: AbortSignal.timeout(100) });

    await expect(pendingResponse).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('closes the connection when offline', async () => {
    server.switches.isOffline = true;

    await expect(fetchHealth()).rejects.toThrow('fetch failed');
  });

  it('refuses with the chosen status', async () => {
    server.switches.refusalStatus = 503;

    expect((await fetchHealth()).status).toBe(503);
  });

  it('replies with a web page as a captive portal', async () => {
    server.switches.isCaptivePortal = true;

    expect(await (await fetchHealth()).text()).toContain('<!doctype html>');
  });

  it('does not affect a path outside pathPrefix', async () => {
    Object.assign(server.switches, { isOffline: true, pathPrefix: '/photos' });

    expect((await fetchHealth()).status).toBe(200);
  });

  it('can be switched back online over HTTP', async () => {
    server.switches.isOffline = true;
    const headers = { 'Content-Type': 'application/json' };

    await fetch(`${server.apiBaseUrl}/dev/switches`, { method: 'PATCH', headers, body: '{"isOffline":false}' });

    expect((await fetchHealth()).status).toBe(200);
  });
});
