import { createInterface } from 'node:readline';

/**
 * Reads a password from the first line of standard input, so that it is in neither the process list nor the shell's
 * history. A terminal gets a prompt and no echo.
 *
 * @returns {Promise<string>} empty when there is no input
 */
export async function readPassword() {
  const isTerminal = Boolean(process.stdin.isTTY);
  if (isTerminal) process.stderr.write('Password: ');

  const lines = createInterface({ input: process.stdin, terminal: isTerminal });
  const { value: password = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();

  if (isTerminal) process.stderr.write('\n');
  return password;
}
