import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address to test reachability. The app contacts only its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor = {
  /**
   * @param {(isOnline: boolean) => void} listener - called with the current state and on each change
   * @returns {() => void} unsubscribes
   */
  subscribe(listener) {
    // isConnected is null while the state is unknown; a request is the better test then.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
