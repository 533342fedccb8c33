import { createAdaptiveLimit } from '../adaptiveLimit.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['grows by its largest factor after an instant request', { requestSize: 100, durationMs: 10 }, 800],
  ['grows to the size that would take half of the timeout', { requestSize: 100, durationMs: 4000 }, 250],
  ['stops at its largest size', { requestSize: 200, durationMs: 10 }, 1000],
  ['keeps its size after a slow request', { requestSize: 100, durationMs: 15_000 }, 100],
  ['keeps its size after a small request', { requestSize: 0, durationMs: 0 }, 100],
])('the limit %s', async (description, { requestSize, durationMs }, expectedSize) => {
  const limit = createAdaptiveLimit({ initialSize: 100, maxSize: 1000, maxGrowthFactor: 8, timeoutMs: 20_000 });

  await limit.measureRequest(requestSize, async () => jest.advanceTimersByTime(durationMs));

  expect(limit.getSize()).toBe(expectedSize);
});
