import { createYieldToUi, mapWithYields } from '../yielding.js';

it('lets a timer run during a long task', async () => {
  const yieldToUi = createYieldToUi();
  const handleTimer = jest.fn();
  const endMs = Date.now() + 200;
  setTimeout(handleTimer, 0);

  while (Date.now() < endMs) await yieldToUi();
  await yieldToUi();

  expect(handleTimer).toHaveBeenCalled();
});

it('stops at the item during which the signal is aborted', async () => {
  const controller = new AbortController();
  const transform = jest.fn(() => controller.abort());

  await expect(mapWithYields([1, 2], transform, createYieldToUi(controller.signal))).rejects.toThrow('aborted');

  expect(transform).toHaveBeenCalledTimes(1);
});
