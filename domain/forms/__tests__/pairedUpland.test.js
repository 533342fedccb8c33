import { hasPairedUpland } from '../pairedUpland.js';

const wetlandPoint = { id: 'wetland', lat: 42, lon: -76, resourceNames: ['Wetland A'] };

describe('hasPairedUpland', () => {
  it.each([
    ['an upland point 55 m away', 'Upland', 42.0005, [], true],
    ['an upland point 1 km away', 'Upland', 42.01, [], false],
    ['a distant upland point of the same wetland', 'Upland', 42.01, ['Wetland A'], true],
    ['a distant upland point that spells the wetland otherwise', 'Upland', 42.01, ['wetland  a'], true],
    ['a nearby upland point of another wetland', 'Upland', 42.0005, ['Wetland B'], false],
    ['a second wetland point nearby', 'Wetland', 42.0005, [], false],
  ])('judges %s', (_description, label, lat, resourceNames, expected) => {
    const otherPoint = { id: 'other', lat, lon: -76, resourceNames, datasheets: [{ outcome: { label } }] };

    expect(hasPairedUpland(wetlandPoint, [otherPoint])).toBe(expected);
  });
});
