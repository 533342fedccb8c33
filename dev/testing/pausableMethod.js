/**
 * Wraps the asynchronous `service[methodName]`, so that a test can hold an operation in progress without a timer. The
 * app copies its services when it launches, so call this first.
 *
 * @param {object} service
 * @param {string} methodName
 * @returns {{pause: Function, resume: Function, countPendingCalls: () => number}} calls that are made after `pause()`
 *   stay pending until `resume()`
 */
export function makePausable(service, methodName) {
  const method = service[methodName];
  let isPaused = false;
  let pendingResolvers = [];

  service[methodName] = async (...args) => {
    if (isPaused) await new Promise((resolve) => pendingResolvers.push(resolve));
    return method(...args);
  };

  return {
    pause() {
      isPaused = true;
    },
    resume() {
      isPaused = false;
      for (const resolve of pendingResolvers) resolve();
      pendingResolvers = [];
    },
    countPendingCalls: () => pendingResolvers.length,
  };
}
