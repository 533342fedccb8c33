import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { phoneLocation } from '../phoneLocation.js';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

describe('phoneLocation', () => {
  it.each([
    [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
    [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
    [{ status: 'denied', ios: { accuracy: 'reduced' } }, 'denied'],
    [{ status: 'undetermined', android: { accuracy: 'none' } }, 'undetermined'],
  ])('reads the permission %j as %s', async (response, expected) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await phoneLocation.getPermission()).toBe(expected);
  });

  it('asks for the best fix every second, also when the user stands still', async () => {
    const onError = jest.fn();

    await phoneLocation.watchPosition(jest.fn(), onError);

    expect(Location.watchPositionAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        accuracy: Location.Accuracy.BestForNavigation,
        distanceInterval: 0,
        timeInterval: 1000,
      }),
      expect.any(Function),
      onError,
    );
  });

  it("passes on a position with the platform's altitude datum", async () => {
    const onPosition = jest.fn();
    await phoneLocation.watchPosition(onPosition, jest.fn());
    const [, emitLocation] = Location.watchPositionAsync.mock.lastCall;

    emitLocation({
      coords: { latitude: 42, longitude: -73, accuracy: 4, altitude: 9, altitudeAccuracy: 6 },
      timestamp: 1,
    });

    expect(onPosition).toHaveBeenCalledWith({
      lat: 42,
      lon: -73,
      accuracyM: 4,
      altitudeM: 9,
      altitudeAccuracyM: 6,
      altitudeDatum: { ios: 'mean_sea_level', android: 'ellipsoid' }[Platform.OS],
      timestampMs: 1,
      mocked: null,
    });
  });

  it('removes the subscription when the watch ends', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const stopWatch = await phoneLocation.watchPosition(jest.fn(), jest.fn());

    stopWatch();

    expect(remove).toHaveBeenCalled();
  });

  it.each([
    [90, 90],
    [-13, 347],
    [-1, null],
  ])('reads trueHeading %i as %s', async (trueHeading, expected) => {
    const onHeading = jest.fn();
    await phoneLocation.watchHeading(onHeading);
    const [emitHeading] = Location.watchHeadingAsync.mock.lastCall;

    emitHeading({ trueHeading, magHeading: 0 });

    expect(onHeading).toHaveBeenCalledWith(expected);
  });

  it("opens the app's page of the system settings", () => {
    phoneLocation.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
