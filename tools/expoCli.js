import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/**
 * Starts the Expo CLI, without its calls to Expo's servers.
 *
 * @param {string[]} cliArguments
 * @param {import('node:child_process').SpawnOptions} [options] - `env` adds to this process's environment
 * @returns {import('node:child_process').ChildProcess}
 */
export function spawnExpo(cliArguments, { env, ...options } = {}) {
  return spawn(process.execPath, [CLI_PATH, ...cliArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}

/** Runs the Expo CLI to its end, and rejects when it fails. Takes the parameters of spawnExpo. */
export async function runExpo(cliArguments, options) {
  const [exitCode] = await once(spawnExpo(cliArguments, options), 'close');
  if (exitCode !== 0) throw new Error(`expo ${cliArguments.join(' ')} exited with code ${exitCode}`);
}
