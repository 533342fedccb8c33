/**
 * The app's one source of positions. The receiver stays connected while the app is in the foreground, so that a new
 * point never waits for Bluetooth. The phone's location runs only while a screen shows it, to save the battery.
 */
import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, loadLocationSettings, saveLocationSettings } from './locationSettings.js';
import { createPhoneSource } from './phone/phoneSource.js';
import { createReceiverSource } from './receiver/receiverSource.js';
import { selectLocation } from './selectLocation.js';

/**
 * @param {{phoneLocation: object, bluetooth: object, settingsStore: object, appState: object}} services
 * @returns {object} tracker whose `store` holds `settings` and the result of `selectLocation`
 */
export function createLocationTracker({ phoneLocation, bluetooth, settingsStore, appState }) {
  const phone = createPhoneSource(phoneLocation);
  const receiver = createReceiverSource(bluetooth);
  let settings = DEFAULT_SETTINGS;
  let hasLoadedSettings = false;
  let isAppActive = false;
  let watcherCount = 0;

  function buildState() {
    const sources = { phone: phone.store.getState(), receiver: receiver.store.getState() };
    return { settings, ...selectLocation({ settings, ...sources }) };
  }

  const store = createStore(buildState);

  function publishState() {
    const previousState = store.getState();
    const state = buildState();
    // Averaging and walking treat each new `fix` object as a new measurement.
    if (isEqual(state.fix, previousState.fix)) state.fix = previousState.fix;
    if (!isEqual(state, previousState)) store.setState(state);
  }

  function updateSources() {
    // Before the settings load, a phone fix could be stored although the user chose the receiver.
    const isRunning = hasLoadedSettings && isAppActive;
    const usesReceiver = isRunning && settings.source === 'gnss' && settings.receiver !== null;
    receiver.setDeviceId(usesReceiver ? settings.receiver.id : null);
    // The phone also runs beside the receiver, so that a fallback has a fix at once.
    phone.setWatching(isRunning && watcherCount > 0);
    publishState();
  }

  function setAppActive(isActive) {
    isAppActive = isActive;
    updateSources();
  }

  async function loadSettings() {
    // Unreadable settings must not stop field work. Every screen names the source that is in use.
    settings = await loadLocationSettings(settingsStore).catch(() => DEFAULT_SETTINGS);
    hasLoadedSettings = true;
    updateSources();
  }

  phone.store.subscribe(publishState);
  receiver.store.subscribe(publishState);

  return {
    store,

    /** Connects the remembered receiver. Returns the function that stops both sources. */
    start() {
      const unsubscribe = appState.subscribe(setAppActive);
      setAppActive(true);
      loadSettings();
      return () => {
        unsubscribe();
        setAppActive(false);
      };
    },

    /** Registers a screen that shows the position. Returns the function that removes it. */
    addWatcher() {
      watcherCount += 1;
      updateSources();
      return () => {
        watcherCount -= 1;
        updateSources();
      };
    },

    /** Applies `changes` at once. The returned promise rejects when they cannot be stored. */
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      updateSources();
      return saveLocationSettings(settingsStore, settings);
    },

    dismissMockProviderWarning: phone.dismissMockProviderWarning,
  };
}
