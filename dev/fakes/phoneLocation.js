import { createStore } from 'zustand/vanilla';

/** A wetland west of Albany, New York. */
export const DEFAULT_POSITION = { lat: 42.6526, lon: -73.9107 };

const INITIAL_STATE = {
  position: { ...DEFAULT_POSITION, accuracyM: 3, altitudeM: 66.8, altitudeAccuracyM: 5, mocked: false },
  permission: 'granted',
  promptAnswer: 'granted',
  isEnabled: true,
  hasSignal: true,
  isWalking: false,
  headingDeg: 45,
};
const APPROXIMATE_ACCURACY_M = 2000;
const UPDATE_INTERVAL_MS = 1000;
const METERS_PER_DEGREE = 111_195;
const WALK_RADIUS_M = 25;
const WALK_STEP_COUNT = 45;

/** A closed, slightly lobed loop that starts and ends at `origin`. */
function calculateWalkPosition(origin, stepIndex) {
  const angle = (2 * Math.PI * stepIndex) / WALK_STEP_COUNT;
  const radiusM = WALK_RADIUS_M * (1 + Math.sin(3 * angle) / 6);
  const northM = WALK_RADIUS_M - radiusM * Math.cos(angle);
  const eastM = radiusM * Math.sin(angle);
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: origin.lon + eastM / (METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180)),
  };
}

/** @returns {object} the interface of device/phoneLocation.js, and controls for tests and the preview */
export function createFakePhoneLocation() {
  const state = createStore(() => INITIAL_STATE);
  const positionListeners = new Set();
  const callCounts = { requestPermission: 0, openSettings: 0 };
  let walkIntervalId;

  const getPosition = () => state.getState().position;
  const updatePosition = (changes) => state.setState({ position: { ...getPosition(), ...changes } });

  function emitPosition(listener) {
    const { position, permission, hasSignal, isEnabled } = state.getState();
    if (!hasSignal || !isEnabled) return;
    const accuracyM = permission === 'approximate' ? APPROXIMATE_ACCURACY_M : position.accuracyM;
    listener({ altitudeDatum: 'ellipsoid', timestampMs: Date.now(), ...position, accuracyM });
  }

  return {
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      callCounts.requestPermission += 1;
      const { permission, promptAnswer } = state.getState();
      if (permission === 'undetermined') state.setState({ permission: promptAnswer });
      return state.getState().permission;
    },
    isEnabled: async () => state.getState().isEnabled,
    async openSettings() {
      callCounts.openSettings += 1;
    },
    async watchPosition(onPosition) {
      const intervalId = setInterval(() => emitPosition(onPosition), UPDATE_INTERVAL_MS);
      positionListeners.add(onPosition);
      emitPosition(onPosition);
      return () => {
        clearInterval(intervalId);
        positionListeners.delete(onPosition);
      };
    },
    async watchHeading(onHeading) {
      onHeading(state.getState().headingDeg);
      return state.subscribe(({ headingDeg }) => onHeading(headingDeg));
    },

    state,
    callCounts,
    getPosition,
    getWatchCount: () => positionListeners.size,
    /** Changes any of `lat`, `lon`, `accuracyM`, `altitudeM`, `mocked` and `timestampMs`, and emits at once. */
    setPosition(changes) {
      updatePosition(changes);
      positionListeners.forEach(emitPosition);
    },
    /** `promptAnswer` is the user's choice in the prompt that an `undetermined` permission shows. */
    setPermission: (permission, promptAnswer = 'granted') => state.setState({ permission, promptAnswer }),
    setEnabled: (isEnabled) => state.setState({ isEnabled }),
    setSignal: (hasSignal) => state.setState({ hasSignal }),
    setHeading: (headingDeg) => state.setState({ headingDeg }),
    setWalking(isWalking) {
      state.setState({ isWalking });
      clearInterval(walkIntervalId);
      if (!isWalking) return;

      const origin = getPosition();
      let stepIndex = 0;
      walkIntervalId = setInterval(() => {
        stepIndex += 1;
        updatePosition(calculateWalkPosition(origin, stepIndex));
      }, UPDATE_INTERVAL_MS);
    },
  };
}
