import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** @returns {object} runs GDAL's programs on the files of a new temporary directory */
export function createGdalDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'sedgeline-gdal-'));
  return {
    writeFile: (fileName, bytes) => writeFileSync(path.join(directory, fileName), bytes),
    readFile: (fileName) => new Uint8Array(readFileSync(path.join(directory, fileName))),
    runProgram: (program, args) => execFileSync(program, args, { cwd: directory, encoding: 'utf8', stdio: 'pipe' }),
    remove: () => rmSync(directory, { recursive: true }),
  };
}
