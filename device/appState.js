import { AppState } from 'react-native';

export const appState = {
  /**
   * @param {(isActive: boolean) => void} listener - called when the app enters or leaves the background
   * @returns {() => void} unsubscribes
   */
  subscribe(listener) {
    // iOS reports `inactive` behind a permission prompt or Control Center, where the app keeps running.
    let wasActive = AppState.currentState !== 'background';

    const subscription = AppState.addEventListener('change', (state) => {
      const isActive = state !== 'background';
      if (isActive !== wasActive) listener(isActive);
      wasActive = isActive;
    });
    return () => subscription.remove();
  },
};
