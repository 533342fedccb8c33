import { useMutation } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { getUserMessage } from '../../hooks/errorMessages.js';
import { useServices } from '../../hooks/useServices.js';

/**
 * Runs a long task with the display kept on. Unmounting cancels it.
 *
 * @param {(options: {signal: AbortSignal, onProgress: Function}) => Promise<*>} runTask
 * @param {object} callbacks - of TanStack Query's `mutate`, which are not called after unmounting
 * @returns {object} `{ start, cancel, reset, isRunning, progress, result, errorMessage }`; `result` is null
 *   after a cancel
 */
export function useCancelableTask(runTask, callbacks) {
  const { keepAwake } = useServices();
  const keepAwakeTag = useId();
  const [progress, setProgress] = useState(null);

  async function runUnlessCanceled({ signal }) {
    setProgress(null);
    try {
      return await runTask({ signal, onProgress: setProgress });
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    }
  }

  const mutation = useMutation({ mutationFn: runUnlessCanceled, meta: { showsOwnError: true } });
  const controller = mutation.isPending ? mutation.variables : null;

  useEffect(() => {
    if (!controller) return undefined;

    keepAwake.activate(keepAwakeTag);
    return () => {
      controller.abort();
      keepAwake.deactivate(keepAwakeTag);
    };
  }, [controller, keepAwake, keepAwakeTag]);

  return {
    start: () => mutation.mutate(new AbortController(), callbacks),
    cancel: () => controller.abort(),
    reset: mutation.reset,
    isRunning: mutation.isPending,
    progress,
    result: mutation.data,
    errorMessage: mutation.error && getUserMessage(mutation.error),
  };
}
