// Bounds how long a sync waits on a link that passes nothing. The next sync continues from the reduced limit.
const MAX_CONSECUTIVE_TIMEOUTS = 3;

// A request that takes at most this share of the timeout would still fit in half of it at twice the size.
const FAST_REQUEST_FRACTION = 0.25;

/**
 * A request size that halves after a timeout, and doubles again after a request that was large and fast.
 *
 * @param {{initialSize: number, maxSize: number, timeoutMs: number}} options - sizes are in the caller's unit
 */
export function createAdaptiveLimit({ initialSize, maxSize, timeoutMs }) {
  let size = initialSize;
  let timeoutCount = 0;

  return {
    getSize: () => size,

    /**
     * Resolves to the reply of `sendRequest()`, or to null after a timeout that a smaller request may avoid.
     * `getActualSize(reply)` is for a request that can transfer less than `requestSize`.
     */
    async measureRequest(requestSize, sendRequest, getActualSize = () => requestSize) {
      const startMs = performance.now();
      try {
        const reply = await sendRequest();
        const isFast = performance.now() - startMs < timeoutMs * FAST_REQUEST_FRACTION;
        // Growing straight after a timeout would return to the size that just failed.
        if (isFast && timeoutCount === 0) size = Math.min(maxSize, Math.max(size, getActualSize(reply) * 2));
        timeoutCount = 0;
        return reply;
      } catch (error) {
        if (error.kind !== 'timeout') throw error;

        size = Math.min(size, Math.ceil(requestSize / 2));
        timeoutCount += 1;
        if (timeoutCount % MAX_CONSECUTIVE_TIMEOUTS === 0) throw error;
        return null;
      }
    },
  };
}
