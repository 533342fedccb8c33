import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

const UPDATE_INTERVAL_MS = 200;
const UNKNOWN_HEADING = -1;
// At rest, the acceleration that iOS reports points down and Android's points up.
const UPWARD_SIGN = Platform.select({ ios: -1, android: 1 });

/** The raw sensors behind the compass. Vectors are in the phone's axes: x to the right, y to the top, z to the user. */
export const compass = {
  /**
   * Needs the location permission, for the declination.
   *
   * @param {(reading: object) => void} onReading - receives `{ up, magneticField, declinationDeg }`, each null while
   *   it is unknown
   * @returns {Promise<() => void>} the function that ends the watch
   */
  async watchSensors(onReading) {
    let magneticField = null;
    let declinationDeg = null;

    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscriptions = [
      await watchHeadingAsync(({ trueHeading, magHeading }) => {
        declinationDeg = trueHeading === UNKNOWN_HEADING ? null : trueHeading - magHeading;
      }),
      Magnetometer.addListener(({ x, y, z }) => {
        magneticField = { x, y, z };
      }),
      Accelerometer.addListener(({ x, y, z }) => {
        const up = { x: x * UPWARD_SIGN, y: y * UPWARD_SIGN, z: z * UPWARD_SIGN };
        onReading({ up, magneticField, declinationDeg });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
