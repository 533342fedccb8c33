import { clamp } from 'es-toolkit';

// Bounds how long a sync waits on a link that passes nothing. The next sync continues from the reduced limit.
const MAX_CONSECUTIVE_TIMEOUTS = 3;

/**
 * A limit on the data in flight. It halves after a timeout, and after a fast request it grows toward the size that
 * would take half of the timeout.
 *
 * @param {{initialSize: number, maxSize: number, maxGrowthFactor: number, timeoutMs: number}} options - sizes are in the
 *   caller's unit
 */
export function createAdaptiveLimit({ initialSize, maxSize, maxGrowthFactor, timeoutMs }) {
  let size = initialSize;
  let consecutiveTimeoutCount = 0;
  let reductionCount = 0;

  function recordSuccess(actualSize, durationMs) {
    const growthFactor = Math.min(maxGrowthFactor, timeoutMs / 2 / durationMs);
    // Growing straight after a timeout would return to the size that just failed.
    if (consecutiveTimeoutCount === 0) size = clamp(Math.floor(actualSize * growthFactor), size, maxSize);
    consecutiveTimeoutCount = 0;
  }

  function recordTimeout(requestSize, error) {
    size = Math.min(size, Math.ceil(requestSize / 2));
    reductionCount += 1;
    consecutiveTimeoutCount += 1;
    if (consecutiveTimeoutCount % MAX_CONSECUTIVE_TIMEOUTS === 0) throw error;
  }

  return {
    getSize: () => size,

    /**
     * Resolves to the reply of `sendRequest()`, or to null after a timeout that a smaller request may avoid.
     * `requestSize` includes the requests that are already in flight. `getActualSize(reply)` is for a request that can
     * transfer less than that.
     */
    async measureRequest(requestSize, sendRequest, getActualSize = () => requestSize) {
      const startMs = performance.now();
      const initialReductionCount = reductionCount;
      // A request that started before the last reduction says nothing about the present size.
      const isCurrent = () => reductionCount === initialReductionCount;
      try {
        const reply = await sendRequest();
        if (isCurrent()) recordSuccess(getActualSize(reply), performance.now() - startMs);
        return reply;
      } catch (error) {
        if (error.kind !== 'timeout') throw error;
        if (isCurrent()) recordTimeout(requestSize, error);
        return null;
      }
    },
  };
}
