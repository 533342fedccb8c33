import { NavigationContext } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useWorkspace } from './useSession.js';

/** Like React Navigation's `useIsFocused`, which throws outside a screen, as in a portal or the floating menu. */
function useIsVisible() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange) => {
      const subscriptions = navigation ? ['focus', 'blur'].map((event) => navigation.addListener(event, onChange)) : [];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Reads from the record store, and again after each transaction that changes one of `topics`. On a screen that is
 * hidden in the stack, that second read waits until the screen is shown.
 *
 * @param {object} options
 * @param {Array} options.key - identifies the read, with all its arguments
 * @param {string[]} options.topics - from db/topics.js
 * @param {(store: object) => Promise<*>} options.read
 * @param {Function} [options.select] - as in `useQuery`
 * @param {boolean} [options.refreshesWhileHidden] - reads again at once, even on a hidden screen
 * @returns {object} a TanStack Query result
 */
export function useStoreQuery({ key, topics, read, select, refreshesWhileHidden = false }) {
  const { store, userId } = useWorkspace();
  const isVisible = useIsVisible();

  return useQuery({
    queryKey: ['store', userId, ...key],
    queryFn: () => read(store),
    meta: { topics },
    select,
    enabled: isVisible || refreshesWhileHidden,
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    // An unused result is not refreshed, so a screen that opens later must not start from it.
    gcTime: 0,
  });
}
