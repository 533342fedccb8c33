import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
// Under Jest's timeout, and long enough for a server process on a loaded machine.
const TIMEOUT_MS = 90_000;

/** Resolves to the first truthy value of `getValue`, which may be asynchronous. Rejects after TIMEOUT_MS. */
export async function waitUntil(getValue) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`getValue returned no truthy value within ${TIMEOUT_MS} ms`);
}
