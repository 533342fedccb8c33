import { getTemplate } from '@sedgeline/domain/forms/registry.js';
import { waitUntil } from '../../dev/testing/waitUntil.js';
import { createLogger } from '../logger.js';
import { buildPoint, buildSheet } from './support/items.js';
import { PASSWORD, setUpApi } from './support/testApi.js';

describe('request logs and headers', () => {
  const lines = [];
  const logger = createLogger({ level: 'info', destination: { write: (line) => lines.push(line) } });
  const api = setUpApi('postgres', { logger });

  async function waitForEntry(text) {
    return JSON.parse(await waitUntil(() => lines.find((line) => line.includes(text))));
  }

  beforeEach(() => {
    lines.length = 0;
  });

  it('logs a request as JSON with its path, status and user', async () => {
    const client = await api.signUp();

    await client.pullPage({ limit: 1 });

    const expected = { req: { method: 'GET', path: '/sync/pull' }, res: { statusCode: 200, userId: client.user.id } };
    expect(await waitForEntry('/sync/pull')).toMatchObject(expected);
  });

  it('logs no password, token or email', async () => {
    const { lead, member, projectId } = await api.createTeam();
    await lead.request('POST', '/auth/login', `{"password": "${PASSWORD}"`);
    await lead.request('POST', '/auth/refresh', { refreshToken: lead.refreshToken });
    await lead.removeMember(projectId, member.user.email);
    await waitForEntry('DELETE');

    const loggedSecrets = [PASSWORD, lead.accessToken, lead.refreshToken, 'example.com'].filter((secret) =>
      lines.join().includes(secret),
    );

    expect(loggedSecrets).toEqual([]);
  });

  it("logs a failed query's cause without its parameters", async () => {
    const error = await api.server.store
      .insertUser({ id: 'not a uuid', passwordHash: 'secret hash' })
      .catch((queryError) => queryError);

    logger.error({ err: error }, 'query failed');

    expect((await waitForEntry('query failed')).err.message).toContain('invalid input syntax');
    expect(lines.join()).not.toContain('secret hash');
  });

  it('logs a fault in one item, refuses that item and accepts the next', async () => {
    const { lead, projectId } = await api.createTeam();
    const point = buildPoint(projectId);
    const sheet = buildSheet(point);
    jest.spyOn(getTemplate(sheet.changes.templateVersion), 'calculateResults').mockImplementationOnce(() => {
      throw new TypeError('template fault');
    });

    const results = await lead.pushItems([point, sheet, buildPoint(projectId)]);

    expect(results.map((result) => result.statusCode)).toEqual([200, 422, 200]);
    expect(await waitForEntry('item failed')).toMatchObject({ err: { message: 'template fault' } });
  });

  it('sets security headers', async () => {
    const { headers } = await api.anonymous.request('GET', '/health');

    expect(Object.fromEntries(headers)).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
  });

  it('forbids caching', async () => {
    const { headers } = await api.anonymous.request('GET', '/health');

    expect(headers.get('Cache-Control')).toBe('no-store');
  });
});
