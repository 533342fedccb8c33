import fc from 'fast-check';
import { parseCoordinates } from '../parseCoordinates.js';

const PROPERTY_OPTIONS = { seed: 4326, numRuns: 1000 };

describe('parseCoordinates', () => {
  it.each([
    '42.6526, -73.9107',
    '42.6526,-73.9107',
    '  42.6526   -73.9107\n',
    '42.6526\t-73.9107',
    '42.6526\r\n-73.9107',
    '42.6526 / -73.9107',
    '42.6526, − 73.9107',
    '\u200e42.6526,\u00a0–73.9107.',
    '+42.6526-073.9107/',
    '(42.6526, -73.9107)',
    '"42.6526, -73.9107"',
    '42.6526, -73.9107 (WGS 84)',
    '42,6526 -73,9107',
    '42,6526; -73,9107',
    '42,6526,-73,9107',
    '42.6526N 73.9107W',
    '42.6526 73.9107 w',
    'n42.6526 w73.9107',
    '42.6526° N, 73.9107° W',
    '42.6526 N., -73.9107 W.',
    '42.6526 north 73.9107 west',
    '73.9107W 42.6526N',
    'Lat: 42.6526 Long: -73.9107',
    'Latitude 42.6526° N, Longitude 73.9107° W',
    'lng=-73.9107, lat=42.6526',
    '42.6526 lat, -73.9107 lon',
    'N 42 39.156 W 073 54.642',
    '42 39.156, -73 54.642',
    '42 39.156 -73 54.642',
    "N42°39.156' W73°54.642'",
    '4239.156,N,07354.642,W',
    `42°39'09.36"N 73°54'38.52"W`,
    '42° 39′ 9.36″ N, 73° 54′ 38.52″ W',
    '42º39’09.36”N 73º54’38.52”W',
    "42*39'9.36'' -73*54'38.52''",
    `42°39'09,36"N 73°54'38,52"W`,
    '42 39 9.36 N 73 54 38.52 W',
    '42, 39, 9.36 N, 73, 54, 38.52 W',
    '42d39m9.36sN 73d54m38.52sW',
    '42 deg 39 min 9.36 sec N, 73 degrees 54 minutes 38.52 seconds W',
    '42:39:09.36N 73:54:38.52W',
    '42-39-09.36N 073-54-38.52W',
    '423909.36N 0735438.52W',
    '{"lat": 42.6526, "lng": -73.9107}',
    'geo:42.6526,-73.9107;u=5',
    'POINT (-73.9107 42.6526)',
    'https://www.google.com/maps/@42.6526,-73.9107,17z',
    'https://www.google.com/maps/place/Marsh/@42.7,-73.8,12z/data=!8m2!3d42.6526!4d-73.9107',
    'https://maps.apple.com/?ll=42.6526%2C-73.9107&q=Dropped%20Pin',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(42.6526, 9), lon: expect.closeTo(-73.9107, 9) });
  });

  it.each([
    ['14 16 30 S 170 42 0 W', -14.275, -170.7],
    ['14d 16m 30s S, 170d 42m 0s W', -14.275, -170.7],
    ['14d16m30S 170d42m0W', -14.275, -170.7],
    ['13.45N 144.75E', 13.45, 144.75],
    ['-0 30, -0 45', -0.5, -0.75],
  ])('keeps the hemispheres of %j', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(lat, 9), lon: expect.closeTo(lon, 9) });
  });

  it.each([
    [' ', 'Enter a latitude and a longitude'],
    ['42.6526', 'only one coordinate'],
    ['42 39.156', 'only one coordinate'],
    ['42 39 N', 'only one coordinate'],
    [`42°39'09.4"N`, 'only one coordinate'],
    ['42 39 9 73 54', 'not clear where the latitude ends'],
    ['42°39', 'only one coordinate'],
    ['42,65', 'decimal marks or separators'],
    ['42,5, -73.9', 'more than two values'],
    ['42,39,73,54', 'decimal marks or separators'],
    ['42.6526, -73.9107, 98.4', 'more than two values'],
    ['-122.33, 47.61', 'latitude first'],
    ['42.6526, -273.9107', 'between -180 and 180'],
    ['42 65.26 N 73 54.642 W', 'Minutes must be below 60'],
    ['42 39 60 N 73 54 38 W', 'Seconds must be below 60'],
    ['-42.6526 N, 73.9107 W', 'minus sign and N'],
    ['42.6526 N 73.9107 S', 'Both values are marked north or south'],
    ['42.6526 E 73.9107 W', 'Both values are marked east or west'],
    ['18T 589289 4722812', 'UTM or State Plane'],
    ['589289.2, 4722812.7', 'UTM or State Plane'],
    ['512030E 4722812N', 'UTM or State Plane'],
    ['https://maps.app.goo.gl/abc', 'link has no coordinates'],
    ['42.65.26, -73.9107', 'could not be read'],
    ['by the big oak', 'could not be read'],
  ])('names the problem with %j', (text, expectedCause) => {
    expect(parseCoordinates(text)).toEqual({ error: expect.stringContaining(expectedCause) });
  });

  it('refuses a pasted document', () => {
    expect(parseCoordinates('1 '.repeat(100_000)).error).toContain('too long');
  });
});

describe('parseCoordinates properties', () => {
  const CENTISECONDS_PER_DEGREE = 360_000;
  const CENTISECONDS_PER_MINUTE = 6000;

  function splitAngle(centiseconds, partCount) {
    const degrees = centiseconds / CENTISECONDS_PER_DEGREE;
    const minutes = (centiseconds % CENTISECONDS_PER_DEGREE) / CENTISECONDS_PER_MINUTE;
    const seconds = (centiseconds % CENTISECONDS_PER_MINUTE) / 100;
    const parts = [degrees, minutes, seconds].slice(0, partCount);
    return parts.map((part, index) => (index === partCount - 1 ? part.toFixed(8) : Math.floor(part)));
  }

  function formatAngle(centiseconds, hemispheres, { partCount, units, direction }) {
    const magnitude = splitAngle(Math.abs(centiseconds), partCount)
      .map((part, index) => `${part}${units[index]}`)
      .join('');
    const hemisphere = hemispheres[centiseconds < 0 ? 1 : 0];
    const sign = centiseconds < 0 ? '-' : '';
    return { sign: sign + magnitude, prefix: hemisphere + magnitude, suffix: magnitude + hemisphere }[direction];
  }

  const buildAngleArbitrary = (maxDegrees) =>
    fc.integer({ min: -maxDegrees * CENTISECONDS_PER_DEGREE, max: maxDegrees * CENTISECONDS_PER_DEGREE });

  it('reads back any position in any notation', () => {
    const notationArbitrary = fc.record({
      partCount: fc.constantFrom(1, 2, 3),
      units: fc.constantFrom('   ', `°'"`, '°′″', 'º’”'),
      direction: fc.constantFrom('sign', 'prefix', 'suffix'),
      separator: fc.constantFrom(' ', ',', ', ', '; ', '\t', '\n'),
    });
    const arbitraries = [buildAngleArbitrary(90), buildAngleArbitrary(180), notationArbitrary];
    const property = fc.property(...arbitraries, (lat, lon, notation) => {
      const text = formatAngle(lat, 'NS', notation) + notation.separator + formatAngle(lon, 'EW', notation);

      expect(parseCoordinates(text)).toEqual({
        lat: expect.closeTo(lat / CENTISECONDS_PER_DEGREE, 7),
        lon: expect.closeTo(lon / CENTISECONDS_PER_DEGREE, 7),
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives a position on Earth or a message for any text', () => {
    const coordinateLikeText = fc.string({ unit: fc.constantFrom(...`0123456789  ..,,-+°'":NSEWdms`), maxLength: 30 });
    const property = fc.property(fc.oneof(coordinateLikeText, fc.string({ unit: 'binary' })), (text) => {
      const { lat, lon, error } = parseCoordinates(text);

      expect(typeof error === 'string' || (Math.abs(lat) <= 90 && Math.abs(lon) <= 180)).toBe(true);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
