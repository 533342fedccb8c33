import { createStore } from 'zustand/vanilla';

/**
 * One phone's connection, with an airplane mode switch.
 *
 * @param {Function} fetch - makes the requests while online
 * @returns {{networkMonitor: object, fetch: Function, state: object, setOnline: (isOnline: boolean) => void}}
 */
export function createFakeNetwork(fetch) {
  const state = createStore(() => ({ isOnline: true }));

  return {
    state,
    setOnline: (isOnline) => state.setState({ isOnline }),
    networkMonitor: {
      subscribe(listener) {
        listener(state.getState().isOnline);
        return state.subscribe(({ isOnline }) => listener(isOnline));
      },
    },
    async fetch(url, options) {
      if (!state.getState().isOnline) throw new TypeError('Network request failed');
      return fetch(url, options);
    },
  };
}
