import { stallRequest } from './network.js';

export const REQUEST_TIMEOUT_MS = 20_000;

// Everything but setTimeout and clearTimeout stays real, because the server runs in the same process.
const REAL_APIS = [
  'Date',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
];

/** Fakes setTimeout for each test of the file, so that no test waits for a timeout or depends on the machine's speed. */
export function setUpTimeouts() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: REAL_APIS }));
  afterEach(() => jest.useRealTimers());

  function timeOutRequest(request) {
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    return stallRequest(request);
  }

  return { timeOutRequest };
}
