import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * The main action of a screen that closes once it has succeeded. A double tap runs it once.
 *
 * @param {(values: *) => Promise<*>} submitValues - resolves to null when the user cancels
 * @param {(result: *) => void} onSubmitted - leaves the screen
 * @returns {{submit: (values: *) => void, isBusy: boolean, isSubmitted: boolean}}
 */
export function useSubmission(submitValues, onSubmitted) {
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);
  const { mutate, data, isPending, isSuccess } = useMutation({
    mutationFn: submitValues,
    onSettled(result, error) {
      isLockedRef.current = !error && result !== null;
    },
  });
  const isSubmitted = isSuccess && data !== null;

  function submit(values) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    mutate(values);
  }

  // Leaves in an effect, so that DiscardPrompt has already stopped guarding the screen.
  const leaveScreen = useEffectEvent(() => onSubmitted(data));
  useEffect(() => {
    if (isSubmitted) leaveScreen();
  }, [isSubmitted]);

  return { submit, isBusy: isPending || isSubmitted, isSubmitted };
}
