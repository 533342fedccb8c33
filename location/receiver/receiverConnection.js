/** Keeps one Bluetooth link to the paired receiver open, and reopens it when it ends or goes silent. */
import { Mutex } from 'async-mutex';
import { debounce, noop } from 'es-toolkit';
import { FALLBACK_DELAY_MS } from '../fixRules.js';
import { findSerialProfile } from './serialProfiles.js';

export const RETRY_DELAY_MS = 2000;

/** Why a receiver cannot be reached, by the state of the phone's Bluetooth adapter. */
export const STATUS_BY_ADAPTER_STATE = {
  off: 'bluetoothOff',
  unauthorized: 'bluetoothDenied',
  unsupported: 'bluetoothUnsupported',
};

/**
 * @param {object} options
 * @param {object} options.bluetooth - service
 * @param {(status: string) => void} options.onStatus - `idle`, `connecting`, `connected`, `noSerialService` or a value
 *   of STATUS_BY_ADAPTER_STATE
 * @param {(bytes: Uint8Array) => void} options.onBytes
 * @returns {{setDeviceId: (deviceId: string|null) => void}} a null `deviceId` disconnects
 */
export function createReceiverConnection({ bluetooth, onStatus, onBytes }) {
  // Android drops an open link when a second attempt starts, so attempts never overlap.
  const mutex = new Mutex();
  const scheduleRetry = debounce(reconnect, RETRY_DELAY_MS);
  // A receiver that loses power may send no disconnect event.
  const restartSilenceTimeout = debounce(reconnect, FALLBACK_DELAY_MS);
  let deviceId = null;
  let linkedDeviceId = null;
  let adapterState = 'unknown';
  let attemptController = new AbortController();
  let unsubscribeFromAdapter = noop;
  let stopMonitor = noop;

  function abortAttempt() {
    attemptController.abort();
    scheduleRetry.cancel();
    restartSilenceTimeout.cancel();
    stopMonitor();
    stopMonitor = noop;
  }

  function handleFailure(signal) {
    if (signal.aborted) return;
    abortAttempt();
    onStatus('connecting');
    scheduleRetry();
  }

  function handleBytes(bytes, signal) {
    // Notifications that were already queued still arrive after a monitor is stopped.
    if (signal.aborted) return;
    restartSilenceTimeout();
    onBytes(bytes);
  }

  async function closeLink() {
    if (linkedDeviceId === null) return;
    // The call rejects when the link has already ended, which is the intended result.
    await bluetooth.disconnect(linkedDeviceId).catch(noop);
    linkedDeviceId = null;
  }

  async function openLink(signal) {
    const hasPermission = await bluetooth.hasPermission();
    if (signal.aborted) return;
    if (!hasPermission) {
      onStatus('bluetoothDenied');
      return;
    }

    linkedDeviceId = deviceId;
    const profile = findSerialProfile(await bluetooth.connect(deviceId));
    if (signal.aborted) return;
    if (!profile) {
      onStatus('noSerialService');
      await closeLink();
      return;
    }

    onStatus('connected');
    restartSilenceTimeout();
    stopMonitor = bluetooth.monitor({
      deviceId,
      ...profile,
      onBytes: (bytes) => handleBytes(bytes, signal),
      onEnd: () => handleFailure(signal),
    });
  }

  function reconnect() {
    abortAttempt();
    attemptController = new AbortController();
    const { signal } = attemptController;
    onStatus(deviceId === null ? 'idle' : (STATUS_BY_ADAPTER_STATE[adapterState] ?? 'connecting'));

    mutex
      .runExclusive(async () => {
        await closeLink();
        if (deviceId !== null && adapterState === 'on') await openLink(signal);
      })
      .catch(() => handleFailure(signal));
  }

  function handleAdapterState(state) {
    if (state === adapterState) return;
    adapterState = state;
    reconnect();
  }

  function setDeviceId(nextDeviceId) {
    deviceId = nextDeviceId;
    adapterState = 'unknown';
    unsubscribeFromAdapter();
    reconnect();
    // The first subscription shows the iOS Bluetooth prompt, so there is none until a receiver is in use.
    unsubscribeFromAdapter = deviceId === null ? noop : bluetooth.subscribeToState(handleAdapterState);
  }

  return { setDeviceId };
}
