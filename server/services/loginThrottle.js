/** Limits password guessing. Failures are rows in the store, so the limits hold across server instances. */
import { formatTime } from '../clock.js';
import { ApiError } from '../errors.js';

export const FAILURE_WINDOW_MS = 15 * 60 * 1000;

// The tightest limit is per email and address together, so that guesses from elsewhere do not lock the user out.
export const MAX_FAILURES = { perEmailAndAddress: 10, perEmail: 50, perAddress: 100 };

/**
 * @param {object} context
 * @param {{email: string, address: string}} attempt - `address` is the client's IP address
 * @throws {ApiError} `too_many_attempts` with a Retry-After header, when a limit is reached
 */
export async function requireAttemptsLeft({ store, clock }, { email, address }) {
  const nowMs = clock.now();
  const failures = await store.listLoginFailures({ email, address, now: formatTime(nowMs) });
  const emailFailures = failures.filter((failure) => failure.email === email);
  const addressFailures = failures.filter((failure) => failure.address === address);
  const pairFailures = emailFailures.filter((failure) => failure.address === address);

  const blockedUntilMs = Math.max(
    getBlockedUntilMs(pairFailures, MAX_FAILURES.perEmailAndAddress),
    getBlockedUntilMs(emailFailures, MAX_FAILURES.perEmail),
    getBlockedUntilMs(addressFailures, MAX_FAILURES.perAddress),
  );
  if (blockedUntilMs <= nowMs) return;

  const error = new ApiError('too_many_attempts');
  error.headers['Retry-After'] = Math.ceil((blockedUntilMs - nowMs) / 1000);
  throw error;
}

/**
 * @param {object} context
 * @param {{email: string, address: string}} attempt
 */
export async function recordFailure({ store, clock }, { email, address }) {
  await store.insertLoginFailure({ email, address, expiresAt: formatTime(clock.now() + FAILURE_WINDOW_MS) });
}

// `failures` is ordered newest first.
function getBlockedUntilMs(failures, maxFailureCount) {
  return failures.length < maxFailureCount ? 0 : Date.parse(failures[maxFailureCount - 1].expiresAt);
}
