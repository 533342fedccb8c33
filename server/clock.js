/** A clock's `now()` returns milliseconds since the epoch. Tests inject their own. */
export const systemClock = { now: () => Date.now() };

/**
 * @param {number} timeMs - milliseconds since the epoch
 * @returns {string} the ISO time in UTC, which is how the store and the API hold every time
 */
export function formatTime(timeMs) {
  return new Date(timeMs).toISOString();
}
