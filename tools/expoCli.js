/** Runs the Expo CLI from the repository root, without its calls to Expo's servers. */
import { execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const CLI_PATH = path.resolve('node_modules/expo/bin/cli');

function addEnvironment({ env, ...options } = {}) {
  return { ...options, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } };
}

/**
 * @param {string[]} cliArguments
 * @param {import('node:child_process').SpawnOptions} [options] - `env` adds to this process's environment
 * @returns {import('node:child_process').ChildProcess}
 */
export function spawnExpo(cliArguments, options) {
  return spawn(process.execPath, [CLI_PATH, ...cliArguments], addEnvironment(options));
}

/**
 * @param {string[]} cliArguments
 * @param {{cwd?: string, env?: object}} [options] - `env` adds to this process's environment
 * @returns {Promise<string>} standard output; rejects with standard error when the command fails
 */
export async function runExpo(cliArguments, options) {
  const { stdout } = await promisify(execFile)(process.execPath, [CLI_PATH, ...cliArguments], addEnvironment(options));
  return stdout;
}
