import { buildFeature, buildPath } from '../../../dev/testing/siteGeometry.js';
import { formatFlagLabel, listFlags } from '../flags.js';
import { suggestFeatureName, validateFeatureName } from '../names.js';

const buildVertices = (...flagNumbers) => flagNumbers.map((flagNumber) => ({ method: 'flag', flagNumber }));

describe('formatFlagLabel', () => {
  it.each([
    ['Wetland A', 'A-7'],
    [' wetland  AB ', 'AB-7'],
    ['Wetland 2', 'W2-7'],
    ['Stream 2', 'S2-7'],
    ['Stream A', 'Stream A-7'],
    ['Wetland A north', 'A north-7'],
    ['Wetland SP', 'Wetland SP-7'],
    ['South Pond', 'South Pond-7'],
  ])('labels flag 7 of "%s" as %s', (name, expected) => {
    expect(formatFlagLabel(name, 7)).toBe(expected);
  });
});

describe('listFlags', () => {
  it('lists the numbered vertices of the boundary and its inclusions in order', () => {
    const inclusion = { coordinates: buildPath('10,10 20,10 10,20'), vertices: buildVertices(3, null, null) };
    const feature = buildFeature({ vertices: buildVertices(1, 10, null, 2), inclusions: [inclusion] });

    expect(listFlags(feature).map((flag) => flag.label)).toEqual(['A-1', 'A-2', 'A-3', 'A-10']);
  });

  it('gives each flag the position of its vertex', () => {
    const feature = buildFeature({ vertices: buildVertices(null, 1, null, null) });
    const [lon, lat] = feature.coordinates[1];

    expect(listFlags(feature)).toMatchObject([{ lon, lat }]);
  });
});

describe('suggestFeatureName', () => {
  it('skips a name whose flag labels are in use', () => {
    expect(suggestFeatureName('stream_centerline', [{ name: 'Stream 1' }, { name: 's2' }])).toBe('Stream 3');
  });

  it('continues with AA after Z', () => {
    const features = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => ({ name: `Wetland ${letter}` }));

    expect(suggestFeatureName('wetland_boundary', features)).toBe('Wetland AA');
  });
});

describe('validateFeatureName', () => {
  const otherFeatures = [{ name: 'Wetland A' }];

  it.each([
    ['wetland a', /Another feature has this name/],
    ['A', /“Wetland A” already uses the flag labels A-1/],
    ['SP', /would read as sample points/],
  ])('refuses "%s"', (name, message) => {
    expect(validateFeatureName(name, otherFeatures)).toMatch(message);
  });

  it('accepts the same letter on a stream', () => {
    expect(validateFeatureName('Stream A', otherFeatures)).toBeNull();
  });
});
