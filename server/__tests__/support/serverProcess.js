/** Runs the production entry points as child processes, on loopback and a new database. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { createTestDatabase } from '../../../dev/testing/testDatabase.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';

const SERVER_DIRECTORY = path.join(__dirname, '..', '..');

/** Gives each test of the enclosing `describe` an empty database and upload directory, and ends its processes. */
export function setUpDeployment() {
  const childProcesses = [];
  let database;

  function spawnScript(scriptArguments, settings) {
    const env = {
      DATABASE_URL: deployment.databaseUrl,
      UPLOAD_DIRECTORY: deployment.directory,
      PORT: '0',
      ...settings,
    };
    const childProcess = spawn(process.execPath, scriptArguments, { cwd: SERVER_DIRECTORY, env });
    childProcesses.push(childProcess);
    return childProcess;
  }

  /** Resolves to `{ exitCode, stdout, stderr }` when the script ends. */
  async function runScript(scriptArguments, { settings, input } = {}) {
    const childProcess = spawnScript(scriptArguments, settings);
    childProcess.stdin.end(input);
    const [stdout, stderr] = await Promise.all([
      text(childProcess.stdout),
      text(childProcess.stderr),
      once(childProcess, 'exit'),
    ]);
    return { exitCode: childProcess.exitCode, stdout, stderr };
  }

  /** Resolves to `{ childProcess, port, apiBaseUrl, waitForLog }` when the instance listens. */
  async function startInstance(settings) {
    const childProcess = spawnScript(['index.js'], settings);
    const logEntries = [];
    childProcess.stderr.pipe(process.stderr);
    createInterface({ input: childProcess.stdout }).on('line', (line) => logEntries.push(JSON.parse(line)));

    const waitForLog = (message) => waitUntil(() => logEntries.find((entry) => entry.msg === message));
    const { port } = await waitForLog('listening');
    return { childProcess, port, apiBaseUrl: `http://127.0.0.1:${port}`, waitForLog };
  }

  const deployment = {
    databaseUrl: null,
    directory: null,
    dropDatabase: () => database.dropDatabase(),
    runScript,
    startInstance,
  };

  beforeEach(async () => {
    database = await createTestDatabase();
    deployment.databaseUrl = database.databaseUrl;
    deployment.directory = await mkdtemp(path.join(tmpdir(), 'sedgeline-deployment-'));
  });

  afterEach(async () => {
    for (const childProcess of childProcesses.splice(0)) childProcess.kill('SIGKILL');
    await database.dropDatabase();
    await rm(deployment.directory, { recursive: true });
  });

  return deployment;
}
