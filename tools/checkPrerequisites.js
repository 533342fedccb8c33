// Runs before `npm test`, so that a missing prerequisite is one line instead of hundreds of failed tests.
import { createTestDatabase } from '../dev/testing/testDatabase.js';
import { findChromium } from '../e2e/support/findChromium.js';

try {
  findChromium();
  const { dropDatabase } = await createTestDatabase();
  await dropDatabase();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
