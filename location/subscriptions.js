import { noop } from 'es-toolkit';

/**
 * Makes a subscription that starts asynchronously cancelable at once, so that an early cancel does not leak it.
 *
 * @param {Promise<() => void>} pendingSubscription - resolves to its unsubscribe function
 * @param {(error: Error) => void} onError - called when the subscription cannot start, unless it was canceled
 * @returns {() => void} cancels the subscription
 */
export function makeCancelable(pendingSubscription, onError) {
  let isCanceled = false;
  pendingSubscription.catch((error) => {
    if (!isCanceled) onError(error);
  });

  return () => {
    isCanceled = true;
    pendingSubscription.then((unsubscribe) => unsubscribe(), noop);
  };
}
