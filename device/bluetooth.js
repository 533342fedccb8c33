import { toByteArray } from 'base64-js';
import { noop, once } from 'es-toolkit';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ScanMode, State } from 'react-native-ble-plx';

// Android's default MTU carries 20 bytes a packet, which is too slow for a multi-constellation receiver.
const CONNECTION_OPTIONS = { timeout: 10_000, requestMTU: 247 };
const ANDROID_12_API_LEVEL = 31;
const ADAPTER_STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

// Creating the manager shows the iOS Bluetooth prompt, so it waits for the first use.
const getManager = once(() => new BleManager());

/** iOS has no request call: it reports a refusal as the adapter state `unauthorized`. */
function listRuntimePermissions() {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION, BLUETOOTH_SCAN, BLUETOOTH_CONNECT } =
    PermissionsAndroid.PERMISSIONS;
  if (Platform.Version < ANDROID_12_API_LEVEL) return [ACCESS_FINE_LOCATION];
  return [BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];
}

const listServiceIds = (device) => (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase());

/** Bluetooth LE. `subscribeToState`, `startScan` and `monitor` return the function that ends them. */
export const bluetooth = {
  /** Resolves to whether the app may connect. Shows no prompt. */
  async hasPermission() {
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return true;
    return PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  },

  /** Resolves to whether the app may scan and connect. */
  async requestPermission() {
    const permissions = listRuntimePermissions();
    if (permissions.length === 0) return true;
    const results = await PermissionsAndroid.requestMultiple(permissions);
    return permissions.every((permission) => results[permission] === PermissionsAndroid.RESULTS.GRANTED);
  },

  /** Also reports the current state. */
  subscribeToState(onState) {
    const subscription = getManager().onStateChange((state) => onState(ADAPTER_STATES[state]), true);
    return () => subscription.remove();
  },

  startScan({ onDevice, onError }) {
    const handleResult = (error, device) => {
      if (error) onError(error);
      else onDevice({ id: device.id, name: device.localName ?? device.name, serviceIds: listServiceIds(device) });
    };
    getManager().startDeviceScan(null, { scanMode: ScanMode.LowLatency }, handleResult).catch(onError);
    // Stopping can fail only when the scan has already ended.
    return () => getManager().stopDeviceScan().catch(noop);
  },

  /** Resolves to the UUIDs of the device's services. */
  async connect(deviceId) {
    await getManager().connectToDevice(deviceId, CONNECTION_OPTIONS);
    return listServiceIds(await getManager().discoverAllServicesAndCharacteristicsForDevice(deviceId));
  },

  /** `onEnd` reports a disconnect or a failed notification, and can be called for both. */
  monitor({ deviceId, serviceId, characteristicId, onBytes, onEnd }) {
    const handleNotification = (error, characteristic) => {
      if (error) onEnd();
      else if (characteristic.value) onBytes(toByteArray(characteristic.value));
    };
    const subscriptions = [
      getManager().onDeviceDisconnected(deviceId, () => onEnd()),
      getManager().monitorCharacteristicForDevice(deviceId, serviceId, characteristicId, handleNotification),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  disconnect: (deviceId) => getManager().cancelDeviceConnection(deviceId),
};
