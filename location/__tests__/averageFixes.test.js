import { appendFix, averageFixes, MAX_AVERAGED_FIX_COUNT } from '../averageFixes.js';

function buildFix(changes) {
  return {
    lat: 42,
    lon: -73,
    capturedAt: '2027-05-04T14:00:00.000Z',
    fixSource: 'gnss',
    fixQuality: 'dgps',
    accuracyM: 2,
    accuracyMethod: 'gst',
    elevationM: 100,
    elevationDatum: 'mean_sea_level',
    horizontalDatum: 'WGS84',
    mocked: false,
    ...changes,
  };
}

describe('averageFixes', () => {
  it('weights a fix that is twice as accurate four times as much', () => {
    const average = averageFixes([buildFix({ accuracyM: 1 }), buildFix({ lat: 42.00001, accuracyM: 2 })]);

    expect(average.lat).toBeCloseTo(42.000002, 9);
  });

  it('does not claim a better accuracy for more fixes', () => {
    const average = averageFixes(Array(100).fill(buildFix()));

    expect(average).toMatchObject({ accuracyM: 2, averagedFixCount: 100 });
  });

  it('reports the scatter when the user moved', () => {
    const average = averageFixes([buildFix(), buildFix({ lat: 42.001 })]);

    expect(average.accuracyM).toBeCloseTo(55.6, 1);
  });

  it('has the quality of its worst fix', () => {
    const average = averageFixes([buildFix({ fixQuality: 'rtk_float' }), buildFix({ fixQuality: 'rtk_fixed' })]);

    expect(average.fixQuality).toBe('rtk_float');
  });

  it('leaves a missing height out of the mean', () => {
    const average = averageFixes([buildFix({ elevationM: null, elevationDatum: null }), buildFix()]);

    expect(average.elevationM).toBe(100);
  });

  it('has an unknown accuracy when no fix has one', () => {
    expect(averageFixes([buildFix({ accuracyM: null })]).accuracyM).toBeNull();
  });

  it('averages across the antimeridian', () => {
    const average = averageFixes([buildFix({ lon: 179.99999 }), buildFix({ lon: -179.99997 })]);

    expect(average.lon).toBeCloseTo(-179.99999, 9);
  });
});

describe('appendFix', () => {
  it.each([
    { fixSource: 'phone' },
    { mocked: true },
    { horizontalDatum: 'NAD83(2011)' },
    { capturedAt: '2027-05-04T14:05:00.000Z' },
  ])('starts a new series at %j', (changes) => {
    expect(appendFix([buildFix()], buildFix(changes))).toEqual([buildFix(changes)]);
  });

  it('keeps a bounded number of fixes', () => {
    const fixes = Array(MAX_AVERAGED_FIX_COUNT).fill(buildFix());

    expect(appendFix(fixes, buildFix())).toHaveLength(MAX_AVERAGED_FIX_COUNT);
  });
});
