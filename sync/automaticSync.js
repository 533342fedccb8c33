const canSync = ({ status, isOnline, isActive }) => status === 'signedIn' && isOnline && isActive;

/**
 * Starts a sync on sign-in, on reconnect and on return to the foreground.
 *
 * @param {object} client - from `createClient`
 * @returns {() => void} stops the automatic syncs
 */
export function startAutomaticSync(client) {
  return client.state.subscribe((state, previousState) => {
    if (canSync(state) && !canSync(previousState)) state.workspace.engine.startSync();
  });
}
