import { createFakeBluetooth, FAKE_RECEIVER } from '../../dev/fakes/bluetooth.js';
import { createFakePhoneLocation } from '../../dev/fakes/phoneLocation.js';
import { createLocationTracker } from '../locationTracker.js';

/** The fake receiver's first burst arrives after 1 s and is complete 400 ms later. */
export const FIRST_EPOCH_DELAY_MS = 1400;

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

export function createServices() {
  const phoneLocation = createFakePhoneLocation();
  const items = new Map();
  const appStateListeners = new Set();
  return {
    phoneLocation,
    bluetooth: createFakeBluetooth(phoneLocation),
    settingsStore: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, text) => items.set(key, text),
    },
    appState: {
      subscribe(listener) {
        appStateListeners.add(listener);
        return () => appStateListeners.delete(listener);
      },
      setActive: (isActive) => appStateListeners.forEach((listener) => listener(isActive)),
    },
  };
}

/** Starts a tracker with one watching screen. Needs fake timers. */
export async function startTracker(services = createServices()) {
  const tracker = createLocationTracker(services);
  const stop = tracker.start();
  const removeWatcher = tracker.addWatcher();
  await advanceTime(0);
  return { ...services, tracker, stop, removeWatcher, getState: tracker.store.getState };
}

/** Also pairs the fake receiver and waits for its first fix. */
export async function startTrackerWithReceiver(services) {
  const context = await startTracker(services);
  await context.tracker.updateSettings({ source: 'gnss', receiver: FAKE_RECEIVER });
  await advanceTime(FIRST_EPOCH_DELAY_MS);
  return context;
}
