import { calculateCameraBearing } from '../cameraBearing.js';
import { buildPhotoMetadata } from '../photoMetadata.js';

const toVector = ([x, y, z]) => ({ x, y, z });

function calculateBearing(up, magneticField, declinationDeg = 0) {
  return calculateCameraBearing({ up: toVector(up), magneticField: toVector(magneticField), declinationDeg });
}

// The field in every case is 20 µT toward magnetic north and 48 µT down.
describe('calculateCameraBearing', () => {
  it.each([
    ['portrait, facing north', [0, 1, 0], [0, -48, -20], 0],
    ['portrait, facing east', [0, 1, 0], [-20, -48, 0], 90],
    ['portrait, facing south', [0, 1, 0], [0, -48, 20], 180],
    ['landscape with its top to the left, facing north', [1, 0, 0], [-48, 0, -20], 0],
    ['landscape with its top to the left, facing east', [1, 0, 0], [-48, 20, 0], 90],
    ['landscape with its top to the right, facing west', [-1, 0, 0], [48, 20, 0], 270],
    ['portrait, facing north and 37° down', [0, 0.8, 0.6], [0, -26.4, -44.8], 0],
    ['portrait, facing north and 37° up', [0, 0.8, -0.6], [0, -50.4, 12.8], 0],
  ])('follows the camera of a phone in %s', (_pose, up, magneticField, expectedDeg) => {
    expect(calculateBearing(up, magneticField)).toBe(expectedDeg);
  });

  it('adds the declination', () => {
    expect(calculateBearing([0, 1, 0], [0, -48, -20], -13)).toBe(347);
  });

  it.each([
    ['the camera points at the ground', [0, 0, 1], [0, 20, -48], 0],
    ['the magnetometer is uncalibrated', [0, 1, 0], [0, 0, 0], 0],
    ['the declination is unknown', [0, 1, 0], [0, -48, -20], null],
  ])('is null when %s', (_cause, up, magneticField, declinationDeg) => {
    expect(calculateBearing(up, magneticField, declinationDeg)).toBeNull();
  });
});

describe('buildPhotoMetadata', () => {
  it('gives a time zone west of Greenwich a negative offset', () => {
    const date = Object.assign(new Date('2026-10-06T14:10:00Z'), { getTimezoneOffset: () => 240 });

    expect(buildPhotoMetadata(date, null)).toMatchObject({
      takenAt: '2026-10-06T14:10:00.000Z',
      utcOffsetMinutes: -240,
    });
  });

  it('leaves out a position that is worse than 30 m', () => {
    const fix = { lat: 42.6526, lon: -73.9107, accuracyM: 2000 };

    expect(buildPhotoMetadata(new Date(), fix)).toMatchObject({ lat: null, lon: null });
  });
});
