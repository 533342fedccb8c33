/** A wetland west of Albany, New York. */
export const DEFAULT_POSITION = { lat: 42.6526, lon: -73.9107 };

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
  const positionListeners = new Set();
  const headingListeners = new Set();
  let position = { ...DEFAULT_POSITION, accuracyM: 3, altitudeM: 66.8, altitudeAccuracyM: 5, mocked: false };
  let permission = 'granted';
  let promptAnswer = 'granted';
  let isEnabled = true;
  let hasSignal = true;
  let headingDeg = 45;
  let walkIntervalId;
  const callCounts = { requestPermission: 0, openSettings: 0 };

  function emitPosition(listener) {
    if (hasSignal && isEnabled) listener({ altitudeDatum: 'ellipsoid', timestampMs: Date.now(), ...position });
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      callCounts.requestPermission += 1;
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    },
    isEnabled: async () => isEnabled,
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
      headingListeners.add(onHeading);
      onHeading(headingDeg);
      return () => headingListeners.delete(onHeading);
    },

    callCounts,
    getWatchCount: () => positionListeners.size,
    getPosition: () => position,
    /** Changes any of `lat`, `lon`, `accuracyM`, `altitudeM`, `mocked` and `timestampMs`, and emits at once. */
    setPosition(changes) {
      position = { ...position, ...changes };
      positionListeners.forEach(emitPosition);
    },
    /** `answer` is the user's choice in the prompt that an `undetermined` permission shows. */
    setPermission(nextPermission, answer = 'granted') {
      permission = nextPermission;
      promptAnswer = answer;
    },
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },
    setSignal(nextHasSignal) {
      hasSignal = nextHasSignal;
    },
    setHeading(nextHeadingDeg) {
      headingDeg = nextHeadingDeg;
      headingListeners.forEach((listener) => listener(headingDeg));
    },
    setWalking(isWalking) {
      clearInterval(walkIntervalId);
      if (!isWalking) return;

      const origin = position;
      let stepIndex = 0;
      walkIntervalId = setInterval(() => {
        stepIndex += 1;
        position = { ...position, ...calculateWalkPosition(origin, stepIndex) };
      }, UPDATE_INTERVAL_MS);
    },
  };
}
