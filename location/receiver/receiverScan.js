/** Finds nearby Bluetooth LE devices that the user can pair as a receiver. */
import { MAX_RECEIVER_MODEL_LENGTH } from '@sedgeline/domain/records/limits.js';
import { noop, orderBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { STATUS_BY_ADAPTER_STATE } from './receiverConnection.js';
import { findSerialProfile } from './serialProfiles.js';

export const SCAN_DURATION_MS = 15_000;

/**
 * @param {object} bluetooth - service
 * @returns {{store: object, start: () => Promise<void>, stop: () => void}} the store holds `devices`, each
 *   `{ id, name, hasSerialService }`, and `status`: `idle`, `scanning`, `finished`, `failed` or a value of
 *   STATUS_BY_ADAPTER_STATE
 */
export function createReceiverScan(bluetooth) {
  const store = createStore(() => ({ status: 'idle', devices: [] }));
  let scanController = new AbortController();
  let unsubscribeFromAdapter = noop;
  let stopDiscovery = noop;
  let timeoutId;

  function endDiscovery(status) {
    clearTimeout(timeoutId);
    stopDiscovery();
    stopDiscovery = noop;
    store.setState({ status });
  }

  function finishScan(status) {
    scanController.abort();
    unsubscribeFromAdapter();
    unsubscribeFromAdapter = noop;
    endDiscovery(status);
  }

  /** An advertisement can omit its services, so every named device is listed, with likely receivers first. */
  function addDevice({ id, name, serviceIds }) {
    const { devices } = store.getState();
    if (!name || devices.some((device) => device.id === id)) return;

    const hasSerialService = findSerialProfile(serviceIds) !== undefined;
    const device = { id, name: name.slice(0, MAX_RECEIVER_MODEL_LENGTH), hasSerialService };
    store.setState({ devices: orderBy([...devices, device], ['hasSerialService'], ['desc']) });
  }

  function handleAdapterState(state) {
    endDiscovery(STATUS_BY_ADAPTER_STATE[state] ?? 'scanning');
    if (state !== 'on') return;
    timeoutId = setTimeout(() => finishScan('finished'), SCAN_DURATION_MS);
    stopDiscovery = bluetooth.startScan({ onDevice: addDevice, onError: () => finishScan('failed') });
  }

  async function start() {
    finishScan('scanning');
    store.setState({ devices: [] });
    scanController = new AbortController();
    const { signal } = scanController;

    const hasPermission = await bluetooth.requestPermission().catch(() => false);
    if (signal.aborted) return;
    if (hasPermission) unsubscribeFromAdapter = bluetooth.subscribeToState(handleAdapterState);
    else finishScan('bluetoothDenied');
  }

  return { store, start, stop: () => finishScan('idle') };
}
