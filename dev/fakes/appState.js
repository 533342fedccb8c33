import { createStore } from 'zustand/vanilla';

/** @returns {object} a fake `appState`; `setActive(false)` sends the app to the background */
export function createFakeAppState() {
  const state = createStore(() => ({ isActive: true }));

  return {
    state,
    setActive: (isActive) => state.setState({ isActive }),
    subscribe: (listener) => state.subscribe(({ isActive }) => listener(isActive)),
  };
}
