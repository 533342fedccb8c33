// `npm run dev`: the local API with demo data, Metro for a development build, and the browser preview.
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { spawnExpo } from '../tools/expoCli.js';
import { addDemoData } from './demo/index.js';
import { startDevServer } from './server.js';
import { TEST_LOGINS } from './testLogins.js';

const { API_PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '8082', DEV_DATABASE_URL } = process.env;
const ROOT_DIRECTORY = path.dirname(import.meta.dirname);

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanAddress.address;
}

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const host = isLan ? findLanAddress() : '127.0.0.1';

const server = await startDevServer({
  host,
  port: Number(API_PORT),
  databaseUrl: DEV_DATABASE_URL,
  // Records in PostgreSQL outlive this process, so their files must too.
  uploadDirectory: DEV_DATABASE_URL && path.join(ROOT_DIRECTORY, 'build/uploads'),
});
await addDemoData(server.apiBaseUrl);

const spawnOptions = {
  cwd: ROOT_DIRECTORY,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { API_BASE_URL: server.apiBaseUrl, EXPO_PUBLIC_API_BASE_URL: server.apiBaseUrl, BROWSER: 'none' },
};
const bundlers = [
  spawnExpo(['start', '--dev-client', '--host', isLan ? 'lan' : 'localhost', '--port', METRO_PORT], spawnOptions),
  spawnExpo(['start', 'dev/preview', '--web', '--host', 'localhost', '--port', PREVIEW_PORT], spawnOptions),
];

const loginLines = Object.values(TEST_LOGINS).map(({ email, password }) => `  ${email.padEnd(24)} ${password}`);
console.log(`
Sedgeline
  Browser preview          http://localhost:${PREVIEW_PORT}
  API                      ${server.apiBaseUrl} (${DEV_DATABASE_URL ? 'PostgreSQL' : 'in-memory tables'})
  Metro, for a phone       http://${host}:${METRO_PORT}

Test logins
${loginLines.join('\n')}
`);

process.exitCode = await new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => resolve(0));
  for (const bundler of bundlers) bundler.once('exit', (exitCode) => resolve(exitCode ?? 0));
});
for (const bundler of bundlers) bundler.kill();
await server.close();
