import { STATE_CODES } from '@sedgeline/domain/states.js';
import { encodeRing, findArea } from '../areaIndex.js';
import { isNearState, lookUpSite } from '../siteLookup.js';
import { getMlraRegion, listStateRegions } from '../stateRegions.js';

const AMHERST = { lat: 42.38, lon: -72.52 };

describe('lookUpSite', () => {
  it.each([
    [AMHERST, { state: 'MA', county: 'Hampshire', region: 'NCNE' }],
    [
      { lat: 13.45, lon: 144.78 },
      { state: 'GU', region: 'HI' },
    ],
    [
      { lat: 52.9, lon: 173 },
      { state: 'AK', county: 'Aleutians West', region: 'AK' },
    ],
    [
      { lat: 17.73, lon: -64.75 },
      { state: 'VI', region: 'CB', lrr: 'Z' },
    ],
  ])('places %j in %j', async (position, expectedSite) => {
    expect(await lookUpSite(position)).toMatchObject(expectedSite);
  });

  it('places a point just off the generalized coast in the nearest county', async () => {
    expect(await lookUpSite({ lat: 42.75, lon: -70.78 })).toMatchObject({ state: 'MA', county: 'Essex' });
  });

  it('suggests nothing outside the United States', async () => {
    const site = await lookUpSite({ lat: 0, lon: 0 });

    expect(site).toEqual({ state: null, county: null, region: null, lrr: null, mlra: null });
  });
});

describe('isNearState', () => {
  it('accepts a position just across the state line', async () => {
    expect(await isNearState({ lat: 41.95, lon: -72.6 }, 'MA')).toBe(true);
  });

  it('rejects a longitude that lost its sign', async () => {
    expect(await isNearState({ ...AMHERST, lon: 72.52 }, 'MA')).toBe(false);
  });
});

describe('findArea', () => {
  const encodeSquare = (low, high) =>
    encodeRing([
      [low, low],
      [high, low],
      [high, high],
      [low, high],
      [low, low],
    ]);
  const areaWithHole = {
    properties: { name: 'Outer' },
    bbox: { west: 0, south: 0, east: 3, north: 3 },
    rings: [encodeSquare(0, 3), encodeSquare(1, 2)],
  };

  it('excludes a hole', () => {
    expect(findArea([areaWithHole], { lat: 1.5, lon: 1.5 }, 5)).toBeNull();
  });

  it('measures the tolerance from an edge, not from its vertices', () => {
    expect(findArea([areaWithHole], { lat: -0.04, lon: 1.5 }, 5)).toEqual({ name: 'Outer' });
  });

  it('finds nothing beyond the tolerance', () => {
    expect(findArea([areaWithHole], { lat: -0.05, lon: 1.5 }, 5)).toBeNull();
  });
});

describe('region rules', () => {
  it('gives every state a region', () => {
    expect(STATE_CODES.filter((state) => listStateRegions(state).length === 0)).toEqual([]);
  });

  it.each([
    ['S', '148', 'EMP'],
    ['S', '149A', 'AGCP'],
    ['S', '149B', 'NCNE'],
    ['D', '39', null],
  ])('puts LRR %s, MLRA %s in %s', (lrr, mlra, expectedRegion) => {
    expect(getMlraRegion({ lrr, mlra })).toBe(expectedRegion);
  });
});
