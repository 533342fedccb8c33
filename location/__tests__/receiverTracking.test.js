import { FAKE_RECEIVER } from '../../dev/fakes/bluetooth.js';
import { FALLBACK_DELAY_MS, MAX_FIX_AGE_MS } from '../fixRules.js';
import { RETRY_DELAY_MS } from '../receiver/receiverConnection.js';
import { SERIAL_PROFILES } from '../receiver/serialProfiles.js';
import {
  advanceTime,
  createServices,
  FIRST_EPOCH_DELAY_MS,
  startTracker,
  startTrackerWithReceiver,
} from './startTracker.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a paired receiver', () => {
  it.each(Object.keys(SERIAL_PROFILES))('supplies the fix over the %s service', async (profileName) => {
    const services = createServices();
    services.bluetooth.setReceiver({ serviceIds: [SERIAL_PROFILES[profileName].serviceId] });

    const { getState } = await startTrackerWithReceiver(services);

    expect(getState().fix).toMatchObject({ fixSource: 'gnss', fixQuality: 'dgps', satellites: 21 });
  });

  it('is remembered after a restart', async () => {
    const services = createServices();
    (await startTrackerWithReceiver(services)).stop();

    const { getState } = await startTracker(services);
    await advanceTime(FIRST_EPOCH_DELAY_MS);

    expect(getState().fix.fixSource).toBe('gnss');
  });

  it('reports no fix, and does not fall back, while it is connected without one', async () => {
    const { bluetooth, getState } = await startTrackerWithReceiver();

    bluetooth.setReceiver({ fixQuality: 'none' });
    await advanceTime(2 * FALLBACK_DELAY_MS);

    expect(getState()).toMatchObject({ fix: null, warning: 'receiverHasNoFix', activeSource: 'gnss' });
  });

  it('is released when the user chooses the phone', async () => {
    const { bluetooth, tracker } = await startTrackerWithReceiver();

    await tracker.updateSettings({ source: 'phone' });
    await advanceTime(0);

    expect(bluetooth.isConnected()).toBe(false);
  });

  it('is released when the user forgets it during a slow connection', async () => {
    const { bluetooth, tracker } = await startTracker();
    const { connect } = bluetooth;
    bluetooth.connect = (deviceId) => new Promise((resolve) => setTimeout(() => resolve(connect(deviceId)), 3000));
    await tracker.updateSettings({ source: 'gnss', receiver: FAKE_RECEIVER });
    await advanceTime(1000);

    await tracker.updateSettings({ receiver: null });
    await advanceTime(3000);

    expect(bluetooth.isConnected()).toBe(false);
    expect(bluetooth.getMonitorCount()).toBe(0);
  });

  it('leaves no timer running after the tracker stops', async () => {
    const { stop } = await startTrackerWithReceiver();

    stop();
    await advanceTime(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the receiver status', () => {
  it.each([
    ['bluetoothOff', (bluetooth) => bluetooth.setAdapterState('off')],
    ['bluetoothDenied', (bluetooth) => bluetooth.setPermission(false)],
    ['bluetoothUnsupported', (bluetooth) => bluetooth.setAdapterState('unsupported')],
    ['noSerialService', (bluetooth) => bluetooth.setReceiver({ serviceIds: [] })],
  ])('names the cause %s', async (expectedStatus, causeFailure) => {
    const services = createServices();
    causeFailure(services.bluetooth);

    const { getState } = await startTrackerWithReceiver(services);

    expect(getState().receiverStatus).toBe(expectedStatus);
  });

  it('returns to connected when Bluetooth is switched back on', async () => {
    const { bluetooth, getState } = await startTrackerWithReceiver();
    bluetooth.setAdapterState('off');

    bluetooth.setAdapterState('on');
    await advanceTime(0);

    expect(getState().receiverStatus).toBe('connected');
  });
});

describe('losing the receiver', () => {
  it('withdraws the last fix as soon as the link drops', async () => {
    const { bluetooth, getState } = await startTrackerWithReceiver();

    bluetooth.setReceiver({ isPowered: false });

    expect(getState().fix).toBeNull();
  });

  it('withdraws the last fix of a silent link once it is stale', async () => {
    const { bluetooth, getState } = await startTrackerWithReceiver();

    bluetooth.setReceiver({ isSilent: true });
    await advanceTime(MAX_FIX_AGE_MS);

    expect(getState().fix).toBeNull();
  });

  it('does not use the phone during a short dropout', async () => {
    const { bluetooth, getState } = await startTrackerWithReceiver();

    bluetooth.setReceiver({ isPowered: false });
    await advanceTime(FALLBACK_DELAY_MS - 1000);

    expect(getState()).toMatchObject({ fix: null, warning: null });
  });

  it.each([
    ['disconnects', { isPowered: false }],
    ['goes silent with no disconnect event', { isSilent: true }],
  ])('warns and falls back within 10 s when it %s', async (_description, changes) => {
    const { bluetooth, getState } = await startTrackerWithReceiver();

    bluetooth.setReceiver(changes);
    await advanceTime(10_000);

    expect(getState()).toMatchObject({ warning: 'receiverLost', fix: { fixSource: 'phone' } });
  });

  it('falls back when the link carries only binary data', async () => {
    const { bluetooth, getState } = await startTrackerWithReceiver();

    bluetooth.setReceiver({ isSilent: true });
    setInterval(() => bluetooth.sendBytes(Uint8Array.of(0xb5, 0x62, 0x01, 0x07)), 500);
    await advanceTime(FALLBACK_DELAY_MS);

    expect(getState().warning).toBe('receiverLost');
  });

  it("gives the phone's fix nothing of the receiver's RTK fix", async () => {
    const { bluetooth, tracker, getState } = await startTrackerWithReceiver();
    await tracker.updateSettings({ receiverModel: 'RTK Torch', correctionDatum: 'NAD83(2011)' });
    bluetooth.setReceiver({ fixQuality: 'rtk_fixed', accuracyM: 0.02 });
    await advanceTime(1000);

    bluetooth.setReceiver({ isPowered: false });
    await advanceTime(FALLBACK_DELAY_MS);

    expect(getState().fix).toMatchObject({
      fixQuality: 'autonomous',
      accuracyM: 3,
      satellites: null,
      receiverModel: null,
      horizontalDatum: 'WGS84',
    });
  });

  it('returns to the receiver when it is switched back on', async () => {
    const { bluetooth, getState } = await startTrackerWithReceiver();
    bluetooth.setReceiver({ isPowered: false });
    await advanceTime(60_000);

    bluetooth.setReceiver({ isPowered: true });
    await advanceTime(RETRY_DELAY_MS + FIRST_EPOCH_DELAY_MS);

    expect(getState()).toMatchObject({ warning: null, fix: { fixSource: 'gnss' } });
  });

  it('reopens a silent link', async () => {
    const { bluetooth } = await startTrackerWithReceiver();
    const connect = jest.spyOn(bluetooth, 'connect');

    bluetooth.setReceiver({ isSilent: true });
    await advanceTime(FALLBACK_DELAY_MS);

    expect(connect).toHaveBeenCalledTimes(1);
  });
});

describe('going to the background', () => {
  it('withdraws the fix', async () => {
    const { appState, getState } = await startTrackerWithReceiver();

    appState.setActive(false);

    expect(getState().fix).toBeNull();
  });

  it('reconnects by itself on return', async () => {
    const { appState, getState } = await startTrackerWithReceiver();
    appState.setActive(false);
    await advanceTime(60_000);

    appState.setActive(true);
    await advanceTime(FIRST_EPOCH_DELAY_MS);

    expect(getState()).toMatchObject({ warning: null, fix: { fixSource: 'gnss' } });
  });

  it('keeps one subscription to each source after several quick returns', async () => {
    const { appState, bluetooth, phoneLocation } = await startTrackerWithReceiver();

    for (const isActive of [false, true, false, true, false, true]) appState.setActive(isActive);
    await advanceTime(FIRST_EPOCH_DELAY_MS);

    expect(bluetooth.getMonitorCount()).toBe(1);
    expect(phoneLocation.getWatchCount()).toBe(1);
  });
});
