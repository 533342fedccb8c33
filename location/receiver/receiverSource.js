/** The Bluetooth receiver as a position source: its current epoch, and whether it has been silent for too long. */
import { debounce } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { FALLBACK_DELAY_MS, MAX_FIX_AGE_MS } from '../fixRules.js';
import { createReceiverConnection } from './receiverConnection.js';
import { createEpochReader } from './receiverEpochs.js';

/**
 * @param {object} bluetooth - service
 * @returns {{store: object, setDeviceId: (deviceId: string|null) => void}} the store holds
 *   `{ status, epoch, isLost }`; `epoch` is null when it is stale or its link has ended
 */
export function createReceiverSource(bluetooth) {
  const store = createStore(() => ({ status: 'idle', epoch: null, isLost: false }));
  const restartLossTimeout = debounce(() => store.setState({ isLost: true }), FALLBACK_DELAY_MS);
  const restartEpochTimeout = debounce(() => store.setState({ epoch: null }), MAX_FIX_AGE_MS);
  let deviceId = null;
  let epochReader = null;

  function handleSentence() {
    restartLossTimeout();
    if (store.getState().isLost) store.setState({ isLost: false });
  }

  function handleEpoch(epoch) {
    restartEpochTimeout();
    store.setState({ epoch });
  }

  function handleStatus(status) {
    // Each link has its own reader, so a fragment from before a disconnect is never joined to new bytes.
    epochReader?.close();
    epochReader = createEpochReader({ onEpoch: handleEpoch, onSentence: handleSentence });
    restartEpochTimeout.cancel();
    store.setState({ status, epoch: null });
  }

  const connection = createReceiverConnection({
    bluetooth,
    onStatus: handleStatus,
    onBytes: (bytes) => epochReader.pushBytes(bytes),
  });

  function setDeviceId(nextDeviceId) {
    if (nextDeviceId === deviceId) return;
    deviceId = nextDeviceId;

    if (deviceId === null) restartLossTimeout.cancel();
    else restartLossTimeout();
    store.setState({ epoch: null, isLost: false });
    connection.setDeviceId(deviceId);
  }

  return { store, setDeviceId };
}
