import { samplePointSchema } from '@sedgeline/domain/records/schemas.js';
import { buildPhoneFix, buildReceiverFix, buildTypedFix } from '../fixes.js';
import { DEFAULT_SETTINGS } from '../locationSettings.js';

const COORDINATES = { lat: 42.6526, lon: -73.9107, capturedAtMs: 0 };
const EPOCH = {
  ...COORDINATES,
  fixQuality: 'rtk_fixed',
  elevationM: 98.4,
  geoidSeparationM: -31.6,
  accuracyM: 0.02,
  hdop: 0.8,
  satellites: 21,
};
const POSITION = {
  ...COORDINATES,
  accuracyM: 4,
  altitudeM: 66.8,
  altitudeAccuracyM: 6,
  altitudeDatum: 'ellipsoid',
  mocked: false,
};
const SETTINGS = { ...DEFAULT_SETTINGS, receiver: { id: '1', name: 'Rover 3E21' } };

describe('buildReceiverFix', () => {
  it.each([
    ['GST', {}, 0.02, 'gst'],
    ['HDOP when there is no GST, even with an RTK fix', { accuracyM: null }, 4, 'hdop_estimate'],
    ['nothing when HDOP is also missing', { accuracyM: null, hdop: null }, null, null],
  ])('takes the accuracy from %s', (_description, changes, accuracyM, accuracyMethod) => {
    expect(buildReceiverFix({ ...EPOCH, ...changes }, SETTINGS)).toMatchObject({ accuracyM, accuracyMethod });
  });

  it.each([
    ['autonomous', 'NAD83(2011)', 'WGS84'],
    ['dgps', null, 'WGS84'],
    ['dgps', 'NAD83(2011)', null],
    ['rtk_float', 'NAD83(2011)', 'NAD83(2011)'],
    ['rtk_fixed', null, null],
  ])('gives a fix of quality %s with correction datum %s the datum %s', (fixQuality, correctionDatum, expected) => {
    const fix = buildReceiverFix({ ...EPOCH, fixQuality }, { ...SETTINGS, correctionDatum });

    expect(fix.horizontalDatum).toBe(expected);
  });

  it.each([
    [' RTK Torch ', 'RTK Torch'],
    ['', 'Rover 3E21'],
  ])('records the model %j as %j', (receiverModel, expected) => {
    expect(buildReceiverFix(EPOCH, { ...SETTINGS, receiverModel }).receiverModel).toBe(expected);
  });
});

describe('buildPhoneFix', () => {
  it.each([0, -1, null])('reads the accuracy %s as unknown', (accuracyM) => {
    expect(buildPhoneFix({ ...POSITION, accuracyM }, SETTINGS).accuracyM).toBeNull();
  });

  it.each([{ altitudeM: 0 }, { altitudeAccuracyM: -1 }])('reads %j as no height', (changes) => {
    expect(buildPhoneFix({ ...POSITION, ...changes }, SETTINGS).elevationM).toBeNull();
  });

  it.each([
    ['an Android mock provider', true, 'phone', 'Arrow 100'],
    ["an Android phone's own fix", false, 'phone', null],
    ['an iPhone that is the chosen source', null, 'phone', 'Arrow 100'],
    ['an iPhone that replaces a lost receiver', null, 'gnss', null],
  ])('records the right receiver model for %s', (_description, mocked, source, expected) => {
    const fix = buildPhoneFix({ ...POSITION, mocked }, { ...SETTINGS, source, receiverModel: 'Arrow 100' });

    expect(fix.receiverModel).toBe(expected);
  });
});

describe('the surface that a height is measured from', () => {
  it.each([
    ['an Android phone', 'ellipsoid', buildPhoneFix(POSITION, SETTINGS)],
    ['an iPhone', 'mean_sea_level', buildPhoneFix({ ...POSITION, altitudeDatum: 'mean_sea_level' }, SETTINGS)],
    ['a mock provider', 'unknown', buildPhoneFix({ ...POSITION, mocked: true }, SETTINGS)],
    ['a receiver', 'mean_sea_level', buildReceiverFix(EPOCH, SETTINGS)],
    ['a receiver with no geoid', 'unknown', buildReceiverFix({ ...EPOCH, geoidSeparationM: null }, SETTINGS)],
  ])('is stored for %s as %s', (_description, expected, fix) => {
    expect(samplePointSchema.parse({ label: 'SP-1', ...fix }).elevationDatum).toBe(expected);
  });
});

describe('buildTypedFix', () => {
  it('has the source phone and no accuracy', () => {
    expect(buildTypedFix(COORDINATES)).toMatchObject({ fixSource: 'phone', fixQuality: 'none', accuracyM: null });
  });
});
