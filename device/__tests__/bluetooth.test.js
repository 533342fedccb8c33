import { PermissionsAndroid, Platform } from 'react-native';
import { State } from 'react-native-ble-plx';
import { bluetooth } from '../bluetooth.js';

const mockRemove = jest.fn();
const mockManager = {
  onStateChange: jest.fn(() => ({ remove: mockRemove })),
  startDeviceScan: jest.fn(async () => {}),
  connectToDevice: jest.fn(),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => ({ serviceUUIDs: ['6E400001'] })),
  onDeviceDisconnected: jest.fn(() => ({ remove: mockRemove })),
  monitorCharacteristicForDevice: jest.fn(() => ({ remove: mockRemove })),
};

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockManager),
}));

function startMonitor() {
  const listeners = { onBytes: jest.fn(), onEnd: jest.fn() };
  const stopMonitor = bluetooth.monitor({ deviceId: 'A1', serviceId: 'S', characteristicId: 'C', ...listeners });
  const emitNotification = mockManager.monitorCharacteristicForDevice.mock.lastCall[3];
  return { ...listeners, stopMonitor, emitNotification };
}

beforeEach(() => jest.clearAllMocks());

describe('bluetooth', () => {
  it('reports the current adapter state', () => {
    const onState = jest.fn();
    bluetooth.subscribeToState(onState);
    const [emitState, emitsCurrentState] = mockManager.onStateChange.mock.lastCall;

    emitState(State.PoweredOff);

    expect(emitsCurrentState).toBe(true);
    expect(onState).toHaveBeenCalledWith('off');
  });

  it('scans without a service filter', () => {
    const onDevice = jest.fn();
    bluetooth.startScan({ onDevice, onError: jest.fn() });
    const [serviceFilter, , emitResult] = mockManager.startDeviceScan.mock.lastCall;

    emitResult(null, { id: 'A1', name: null, localName: 'Rover', serviceUUIDs: null });

    expect(serviceFilter).toBeNull();
    expect(onDevice).toHaveBeenCalledWith({ id: 'A1', name: 'Rover', serviceIds: [] });
  });

  it('connects with a timeout and a large MTU', async () => {
    await bluetooth.connect('A1');

    expect(mockManager.connectToDevice).toHaveBeenCalledWith('A1', { timeout: 10_000, requestMTU: 247 });
  });

  it('lists the discovered services in lowercase', async () => {
    expect(await bluetooth.connect('A1')).toEqual(['6e400001']);
  });

  it('decodes a notification to bytes, not text', () => {
    const { onBytes, emitNotification } = startMonitor();

    emitNotification(null, { value: 'tWIk' });

    expect(onBytes).toHaveBeenCalledWith(Uint8Array.of(0xb5, 0x62, 0x24));
  });

  it('reports the end of a monitor that fails', () => {
    const { onEnd, emitNotification } = startMonitor();

    emitNotification(new Error('Device A1 was disconnected'), null);

    expect(onEnd).toHaveBeenCalled();
  });

  it('removes both subscriptions of a monitor', () => {
    startMonitor().stopMonitor();

    expect(mockRemove).toHaveBeenCalledTimes(2);
  });
});

describe('bluetooth.requestPermission', () => {
  it.each([
    ['ios', 17, []],
    ['android', 30, ['ACCESS_FINE_LOCATION']],
    ['android', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
  ])('on %s %i requests %j', async (system, version, expectedNames) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

    await bluetooth.requestPermission();

    expect(requestMultiple.mock.calls.flat(2)).toEqual(expectedNames.map((name) => `android.permission.${name}`));
  });
});
