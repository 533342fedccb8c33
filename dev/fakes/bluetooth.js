import { createStore } from 'zustand/vanilla';
import { SERIAL_PROFILES } from '../../location/receiver/serialProfiles.js';
import { buildEpochSentences, encodeSentences } from './nmeaSentences.js';

export const FAKE_RECEIVER = { id: 'C4:7F:51:0A:3E:21', name: 'RTK Rover 3E21' };

const OTHER_DEVICES = [
  { id: '5B:11:90:C2:7D:04', name: 'Truck radio', serviceIds: [] },
  { id: '72:E8:0B:64:A9:D3', name: null, serviceIds: [] },
];
const INITIAL_RECEIVER_STATE = {
  isPowered: true,
  isSilent: false,
  serviceIds: [SERIAL_PROFILES.nordicUart.serviceId],
  fixQuality: 'dgps',
  satellites: 21,
  accuracyM: 0.5,
};
const EPOCH_INTERVAL_MS = 1000;
// The payload of one notification at Android's default MTU.
const PACKET_BYTE_COUNT = 20;

/**
 * A Bluetooth adapter with one GNSS receiver in range, which sends NMEA bytes once a second.
 *
 * @param {{getPosition: () => {lat: number, lon: number}}} phoneLocation - the fake phone that carries the receiver
 * @returns {object} the interface of device/bluetooth.js, and controls for tests and the preview
 */
export function createFakeBluetooth({ getPosition }) {
  const adapter = createStore(() => ({ adapterState: 'on' }));
  const receiver = createStore(() => INITIAL_RECEIVER_STATE);
  const monitors = new Set();
  let hasPermission = true;
  let isConnected = false;

  function sendBytes(bytes) {
    for (let offset = 0; offset < bytes.length; offset += PACKET_BYTE_COUNT) {
      monitors.forEach((monitor) => monitor.onBytes(bytes.subarray(offset, offset + PACKET_BYTE_COUNT)));
    }
  }

  function sendEpoch() {
    if (!isConnected || receiver.getState().isSilent) return;
    const { lat, lon } = getPosition();
    sendBytes(encodeSentences(buildEpochSentences({ ...receiver.getState(), lat, lon, timeMs: Date.now() })));
  }

  function dropLink() {
    isConnected = false;
    monitors.forEach((monitor) => monitor.onEnd());
  }

  return {
    hasPermission: async () => hasPermission,
    requestPermission: async () => hasPermission,
    subscribeToState(onState) {
      onState(adapter.getState().adapterState);
      return adapter.subscribe(({ adapterState }) => onState(adapterState));
    },
    startScan({ onDevice }) {
      function advertiseDevices() {
        const { isPowered, serviceIds } = receiver.getState();
        OTHER_DEVICES.forEach((device) => onDevice(device));
        if (isPowered && !isConnected) onDevice({ ...FAKE_RECEIVER, serviceIds });
      }
      const intervalId = setInterval(advertiseDevices, EPOCH_INTERVAL_MS);
      advertiseDevices();
      return () => clearInterval(intervalId);
    },
    async connect(deviceId) {
      if (deviceId !== FAKE_RECEIVER.id) return [];
      const { isPowered, serviceIds } = receiver.getState();
      if (!isPowered) throw new Error(`Connection to device ${deviceId} timed out`);
      isConnected = true;
      return serviceIds;
    },
    monitor(monitor) {
      const intervalId = setInterval(sendEpoch, EPOCH_INTERVAL_MS);
      monitors.add(monitor);
      return () => {
        clearInterval(intervalId);
        monitors.delete(monitor);
      };
    },
    disconnect: async () => dropLink(),

    adapter,
    receiver,
    sendBytes,
    getMonitorCount: () => monitors.size,
    isConnected: () => isConnected,
    /** Changes any key of INITIAL_RECEIVER_STATE. A null `accuracyM` turns GST off. */
    setReceiver(changes) {
      receiver.setState(changes);
      if (!receiver.getState().isPowered) dropLink();
    },
    setAdapterState(adapterState) {
      if (adapterState !== 'on') dropLink();
      adapter.setState({ adapterState });
    },
    setPermission(nextHasPermission) {
      hasPermission = nextHasPermission;
    },
  };
}
