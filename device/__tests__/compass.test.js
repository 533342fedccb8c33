import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { compass } from '../compass.js';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
  Magnetometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

const UPRIGHT_ACCELERATION = { x: 0, y: Platform.select({ ios: -1, android: 1 }), z: 0 };

async function startWatch() {
  const onReading = jest.fn();
  const remove = jest.fn();
  const subscribeMocks = [watchHeadingAsync, Magnetometer.addListener, Accelerometer.addListener];
  for (const subscribe of subscribeMocks) subscribe.mockReturnValue({ remove });

  const stopWatch = await compass.watchSensors(onReading);
  const [emitHeading, emitField, emitAcceleration] = subscribeMocks.map(({ mock }) => mock.lastCall[0]);

  function getReading() {
    emitAcceleration(UPRIGHT_ACCELERATION);
    return onReading.mock.lastCall[0];
  }
  return { emitHeading, emitField, getReading, stopWatch, remove };
}

describe('compass', () => {
  it("points `up` along an upright phone's y axis", async () => {
    const { getReading } = await startWatch();

    expect(getReading().up.y).toBe(1);
  });

  it('reports the latest magnetic field', async () => {
    const { emitField, getReading } = await startWatch();

    emitField({ x: 1, y: -48, z: -20, timestamp: 5 });

    expect(getReading().magneticField).toEqual({ x: 1, y: -48, z: -20 });
  });

  it.each([
    [77, -13],
    [-1, null],
  ])('reads trueHeading %i at magHeading 90 as a declination of %s', async (trueHeading, expected) => {
    const { emitHeading, getReading } = await startWatch();

    emitHeading({ trueHeading, magHeading: 90 });

    expect(getReading().declinationDeg).toBe(expected);
  });

  it('removes its three subscriptions when the watch ends', async () => {
    const { stopWatch, remove } = await startWatch();

    stopWatch();

    expect(remove).toHaveBeenCalledTimes(3);
  });
});
