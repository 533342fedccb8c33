import { delay, noop } from 'es-toolkit';

const MAX_BLOCKING_MS = 40;

/**
 * @param {AbortSignal} [signal]
 * @returns {() => Promise<void>} `yieldToUi`, for a long task to await between steps. It lets React render and handle
 *   touches when MAX_BLOCKING_MS have passed since it last did, and rejects once `signal` is aborted.
 */
export function createYieldToUi(signal) {
  let lastYieldMs = Date.now();

  return async function yieldToUi() {
    if (Date.now() - lastYieldMs >= MAX_BLOCKING_MS) {
      await delay(0);
      lastYieldMs = Date.now();
    }
    if (signal?.aborted) throw new Error('signal was aborted');
  };
}

/**
 * @param {Array} items
 * @param {(item: *, index: number) => *} transform - may be asynchronous
 * @param {() => Promise<void>} [yieldToUi] - awaited after each item
 * @returns {Promise<Array>} the results, in order
 */
export async function mapWithYields(items, transform, yieldToUi = noop) {
  const results = [];
  for (const item of items) {
    results.push(await transform(item, results.length));
    await yieldToUi();
  }
  return results;
}
