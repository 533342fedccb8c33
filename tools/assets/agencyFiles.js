import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

// Hidden files, and the lock file that Excel keeps beside an open workbook.
const TEMPORARY_FILE_PATTERN = /^(\.|~\$)/;

/**
 * @param {string|null} directory - null when no agency data is configured
 * @param {RegExp} namePattern
 * @returns {string[]} paths of the matching files, sorted
 */
export function listAgencyFiles(directory, namePattern) {
  if (!directory || !existsSync(directory)) return [];

  const names = readdirSync(directory).filter((name) => namePattern.test(name) && !TEMPORARY_FILE_PATTERN.test(name));
  return names.sort().map((name) => path.join(directory, name));
}

/**
 * @param {string|null} directory - null when no agency data is configured
 * @param {RegExp} namePattern
 * @returns {string|null} path of the one matching file
 */
export function findAgencyFile(directory, namePattern) {
  const filePaths = listAgencyFiles(directory, namePattern);
  if (filePaths.length > 1) throw new Error(`${filePaths.join(' and ')} match ${namePattern}; expected one file`);
  return filePaths[0] ?? null;
}
