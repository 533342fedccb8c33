import { startDevServer } from '../../dev/server.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { COMMANDS } from '../cli/commands.js';
import packageJson from '../package.json';
import { logInClient } from './support/apiClient.js';
import { buildProject } from './support/items.js';
import { setUpDeployment } from './support/serverProcess.js';

const EMAIL = 'lead@example.com';
const PASSWORD = ' spaces count ';

describe('operator commands', () => {
  const deployment = setUpDeployment();

  const runCommand = (commandArguments, options) =>
    deployment.runScript(['cli/index.js', ...commandArguments], options);

  it('has an npm script for every command', () => {
    const expected = Object.keys(COMMANDS).map((name) => [name, `node cli/index.js ${name}`]);

    expect(packageJson.scripts).toMatchObject(Object.fromEntries(expected));
  });

  it.each([
    ['a missing argument', ['user:create', EMAIL], {}, 'Usage: npm run user:create -w server -- EMAIL NAME'],
    ['a short password', ['user:create', EMAIL, 'Lead'], { input: 'short' }, 'password: Use at least 8 characters.'],
    ['an unknown email', ['user:disable', EMAIL], {}, 'No account uses this email address.'],
    ['a missing setting', ['deletion:process'], { settings: { UPLOAD_DIRECTORY: '' } }, 'UPLOAD_DIRECTORY: required'],
  ])('fails with one line for %s', async (description, commandArguments, options, message) => {
    expect(await runCommand(commandArguments, options)).toEqual({ exitCode: 1, stdout: '', stderr: `${message}\n` });
  });

  it('user:create makes the first account of an empty database, with a password from standard input', async () => {
    await runCommand(['user:create', EMAIL, 'Project Lead'], {
      input: `${PASSWORD}\r\n`,
      settings: { UPLOAD_DIRECTORY: '' },
    });
    const { apiBaseUrl } = await deployment.startInstance();

    const { user } = await logInClient(apiBaseUrl, { email: EMAIL, password: PASSWORD });

    expect(user).toMatchObject({ email: EMAIL, displayName: 'Project Lead' });
  });

  describe('on a database with users', () => {
    const { email } = TEST_LOGINS.consultant;
    let server, client;

    const canLogIn = async (login) => Boolean((await logInClient(server.apiBaseUrl, login)).user);

    beforeEach(async () => {
      server = await startDevServer({ databaseUrl: deployment.databaseUrl });
      client = await logInClient(server.apiBaseUrl, TEST_LOGINS.consultant);
    });
    afterEach(() => server.close());

    it('user:disable blocks sign-in until user:enable', async () => {
      await runCommand(['user:disable', email]);
      expect(await canLogIn(TEST_LOGINS.consultant)).toBe(false);

      await runCommand(['user:enable', email]);
      expect(await canLogIn(TEST_LOGINS.consultant)).toBe(true);
    });

    it('user:reset-password sets the password from standard input', async () => {
      await runCommand(['user:reset-password', email], { input: PASSWORD });

      expect(await canLogIn({ email, password: PASSWORD })).toBe(true);
    });

    it('project:list shows the role that project:transfer gave', async () => {
      const project = buildProject();
      await client.request('POST', '/projects', project);
      await runCommand(['project:transfer', project.id, TEST_LOGINS.lead.email]);

      const { stdout } = await runCommand(['project:list', TEST_LOGINS.lead.email]);

      expect(stdout).toBe(`${project.id}\tlead\t"Mill Brook"\n`);
    });

    it('deletion:list names the users with a pending request', async () => {
      await client.request('POST', '/deletion-requests');

      expect((await runCommand(['deletion:list'])).stdout).toContain(email);
    });

    it('deletion:process erases the users with a pending request', async () => {
      await client.request('POST', '/deletion-requests');

      await runCommand(['deletion:process']);

      expect(await server.store.findUserByEmail(email)).toBeNull();
    });
  });
});
