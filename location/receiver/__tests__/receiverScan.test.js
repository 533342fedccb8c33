import { FAKE_RECEIVER } from '../../../dev/fakes/bluetooth.js';
import { createReceiverScan, SCAN_DURATION_MS } from '../receiverScan.js';
import { advanceTime, createServices } from '../../__tests__/startTracker.js';

let bluetooth;
let scan;

beforeEach(() => {
  jest.useFakeTimers();
  ({ bluetooth } = createServices());
  scan = createReceiverScan(bluetooth);
});
afterEach(() => jest.useRealTimers());

describe('createReceiverScan', () => {
  it('lists each named device once, with receivers first', async () => {
    await scan.start();
    await advanceTime(3000);

    expect(scan.store.getState().devices.map((device) => device.name)).toEqual([FAKE_RECEIVER.name, 'Truck radio']);
  });

  it('finishes after the scan duration', async () => {
    await scan.start();

    await advanceTime(SCAN_DURATION_MS);

    expect(scan.store.getState().status).toBe('finished');
  });

  it('leaves no timer running after it finishes', async () => {
    await scan.start();

    await advanceTime(SCAN_DURATION_MS);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('reports a refused permission', async () => {
    bluetooth.setPermission(false);

    await scan.start();

    expect(scan.store.getState().status).toBe('bluetoothDenied');
  });

  it('starts once Bluetooth is switched on', async () => {
    bluetooth.setAdapterState('off');
    await scan.start();

    bluetooth.setAdapterState('on');

    expect(scan.store.getState().devices).not.toEqual([]);
  });

  it('does not start when it is stopped during the permission prompt', async () => {
    const pendingStart = scan.start();

    scan.stop();
    await pendingStart;

    expect(scan.store.getState()).toEqual({ status: 'idle', devices: [] });
  });
});
