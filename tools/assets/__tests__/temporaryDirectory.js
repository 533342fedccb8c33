import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/**
 * Gives each test of the calling file an empty directory.
 *
 * @returns {function(...string): string} resolves path segments inside the current test's directory
 */
export function setUpTemporaryDirectory() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'sedgeline-assets-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return (...segments) => path.join(directory, ...segments);
}
