import { access } from 'node:fs/promises';
import { systemClock } from '../clock.js';
import { describeFailure } from '../errors.js';
import { createLogger } from '../logger.js';
import { createPasswordHasher } from '../services/passwordHasher.js';
import { readStorageSetting } from '../settings.js';
import { createFileStorage } from '../store/fileStorage.js';
import { openPostgresStore } from '../store/postgresStore.js';
import { COMMANDS } from './commands.js';

async function runCommand([commandName, ...commandArguments]) {
  if (!Object.hasOwn(COMMANDS, commandName)) throw new Error(Object.keys(COMMANDS).map(formatUsage).join('\n'));
  const command = COMMANDS[commandName];
  if (commandArguments.length !== command.parameters.length) throw new Error(formatUsage(commandName));

  const databaseUrl = readStorageSetting(process.env, 'DATABASE_URL');
  const fileStorage = command.needsFileStorage ? await openFileStorage() : null;
  const store = await openPostgresStore({ databaseUrl, logger: createLogger({ level: 'silent' }) });
  const context = { store, fileStorage, clock: systemClock, passwordHasher: createPasswordHasher() };
  try {
    await command.run(context, ...commandArguments);
  } finally {
    await store.close();
  }
}

async function openFileStorage() {
  const uploadDirectory = readStorageSetting(process.env, 'UPLOAD_DIRECTORY');
  // With a mistyped directory, an erasure would report success and leave the files behind.
  await access(uploadDirectory);
  return createFileStorage(uploadDirectory);
}

function formatUsage(commandName) {
  return `Usage: npm run ${commandName} -w server -- ${COMMANDS[commandName].parameters.join(' ')}`;
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
