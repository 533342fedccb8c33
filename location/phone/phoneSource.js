/** The system location as a position source: its permission, its current position and its mock provider. */
import { debounce, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { FALLBACK_DELAY_MS, MAX_FIX_AGE_MS } from '../fixRules.js';
import { createAgeEstimator } from './positionAge.js';
import { makeCancelable } from '../subscriptions.js';

const RETRY_DELAY_MS = 3000;
const WATCHABLE_PERMISSIONS = ['granted', 'approximate'];
const INITIAL_STATE = { permission: 'unknown', isEnabled: true, position: null, hasMockProviderStopped: false };

/**
 * @param {object} phoneLocation - service
 * @returns {object} `store` holds `{ permission, isEnabled, position, hasMockProviderStopped }`; `position` is null
 *   when it is stale
 */
export function createPhoneSource(phoneLocation) {
  const store = createStore(() => INITIAL_STATE);
  const estimateAgeMs = createAgeEstimator();
  const scheduleRetry = debounce(startWatch, RETRY_DELAY_MS);
  const restartSilenceTimeout = debounce(handleSilence, FALLBACK_DELAY_MS);
  let isWatching = false;
  let canRequestPermission = true;
  let wasLastPositionMocked = false;
  let watchController = new AbortController();
  let cancelWatch = noop;
  let expiryTimeoutId;

  function clearPosition() {
    clearTimeout(expiryTimeoutId);
    store.setState({ position: null });
  }

  function trackMockProvider(isMocked) {
    if (isMocked !== wasLastPositionMocked) store.setState({ hasMockProviderStopped: !isMocked });
    wasLastPositionMocked = isMocked;
  }

  function handlePosition(position) {
    restartSilenceTimeout();
    const ageMs = estimateAgeMs(position.timestampMs);
    if (ageMs >= MAX_FIX_AGE_MS) return;

    clearTimeout(expiryTimeoutId);
    expiryTimeoutId = setTimeout(clearPosition, MAX_FIX_AGE_MS - ageMs);
    store.setState({ position: { ...position, capturedAtMs: Date.now() - ageMs } });
    trackMockProvider(position.mocked === true);
  }

  /** Neither system sends an event when location is switched off or a mock provider stops. */
  function handleSilence() {
    trackMockProvider(false);
    restartSilenceTimeout();
    const { signal } = watchController;
    phoneLocation.isEnabled().then((isEnabled) => {
      if (!isEnabled && !signal.aborted) startWatch();
    }, noop);
  }

  /** Asks once each time the permission is missing, which includes an expired "only this time" grant. */
  async function resolvePermission() {
    const permission = await phoneLocation.getPermission();
    // Android's prompt sends the app to the background and back, which restarts the watch. Asking again would loop.
    if (WATCHABLE_PERMISSIONS.includes(permission) || !canRequestPermission) return permission;

    canRequestPermission = false;
    const answer = await phoneLocation.requestPermission();
    canRequestPermission = WATCHABLE_PERMISSIONS.includes(answer);
    return answer;
  }

  function stopWatch() {
    watchController.abort();
    scheduleRetry.cancel();
    restartSilenceTimeout.cancel();
    cancelWatch();
    cancelWatch = noop;
    clearPosition();
  }

  async function openWatch(signal, onError) {
    const isEnabled = await phoneLocation.isEnabled();
    const permission = await resolvePermission();
    if (signal.aborted) return;

    store.setState({ permission, isEnabled });
    if (!isEnabled || !WATCHABLE_PERMISSIONS.includes(permission)) {
      // Location can be switched on in the quick settings, without leaving the app.
      scheduleRetry();
      return;
    }

    const onPosition = (position) => {
      if (!signal.aborted) handlePosition(position);
    };
    restartSilenceTimeout();
    cancelWatch = makeCancelable(phoneLocation.watchPosition(onPosition, onError), onError);
  }

  function startWatch() {
    stopWatch();
    watchController = new AbortController();
    const { signal } = watchController;
    // An error ends the position stream on iOS.
    const handleError = () => {
      if (!signal.aborted) scheduleRetry();
    };
    openWatch(signal, handleError).catch(handleError);
  }

  return {
    store,
    setWatching(shouldWatch) {
      if (shouldWatch === isWatching) return;
      isWatching = shouldWatch;
      if (isWatching) startWatch();
      else stopWatch();
    },
    dismissMockProviderWarning: () => store.setState({ hasMockProviderStopped: false }),
  };
}
