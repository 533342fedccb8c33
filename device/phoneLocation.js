import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

// The library's defaults are 100 m accuracy and one update per 100 m moved.
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  // Android would ask for network location and refuse to start if the user declines. GPS works without it.
  mayShowUserSettingsDialog: false,
};
// The library documents the ellipsoid for both systems, but passes on CLLocation.altitude on iOS.
const ALTITUDE_DATUM = Platform.select({ ios: 'mean_sea_level', android: 'ellipsoid' });
const UNKNOWN_HEADING = -1;

function convertPermission({ status, ios, android }) {
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return status === 'granted' && isApproximate ? 'approximate' : status;
}

function convertPosition({ coords, timestamp, mocked }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: coords.altitude,
    altitudeAccuracyM: coords.altitudeAccuracy,
    altitudeDatum: ALTITUDE_DATUM,
    timestampMs: timestamp,
    // Only Android reports it.
    mocked: mocked ?? null,
  };
}

function convertHeading({ trueHeading }) {
  if (trueHeading === UNKNOWN_HEADING) return null;
  // Android adds a westerly declination without wrapping, which gives negative headings near north.
  return (trueHeading + 360) % 360;
}

/** The system location and compass. A permission is `undetermined`, `denied`, `approximate` or `granted`. */
export const phoneLocation = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
  isEnabled: () => Location.hasServicesEnabledAsync(),
  openSettings: () => Linking.openSettings(),

  /** Resolves to the function that ends the watch. */
  async watchPosition(onPosition, onError) {
    const handleLocation = (location) => onPosition(convertPosition(location));
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, handleLocation, onError);
    return () => subscription.remove();
  },

  /** `onHeading` receives degrees from true north, or null. Resolves to the function that ends the watch. */
  async watchHeading(onHeading) {
    const subscription = await Location.watchHeadingAsync((heading) => onHeading(convertHeading(heading)));
    return () => subscription.remove();
  },
};
