import { findLikelyPosition, getDefaultRegion, suggestSite } from '../suggestSite.js';

const PROJECT = { state: 'NY', region: 'NCNE' };

describe('suggestSite', () => {
  it('suggests the state and region of the position', async () => {
    expect(await suggestSite({ lat: 28.5, lon: -81.4 }, PROJECT)).toEqual({ state: 'FL', region: 'AGCP' });
  });

  it("keeps the project's state and region at sea", async () => {
    expect(await suggestSite({ lat: 35, lon: -50 }, PROJECT)).toEqual(PROJECT);
  });
});

describe('getDefaultRegion', () => {
  it("keeps the project's region in a state that shares it", () => {
    expect(getDefaultRegion('PA', PROJECT)).toBe('NCNE');
  });

  it("uses the state's largest region otherwise", () => {
    expect(getDefaultRegion('WV', PROJECT)).toBe('EMP');
  });
});

describe('findLikelyPosition', () => {
  it.each([
    ['a missing minus sign', { lat: 42.65, lon: 73.91 }],
    ['swapped values', { lat: -73.91, lon: 42.65 }],
    ['a minus sign on the latitude', { lat: -42.65, lon: 73.91 }],
  ])('corrects %s', async (_description, position) => {
    expect(await findLikelyPosition(position, 'NY')).toEqual({ lat: 42.65, lon: -73.91 });
  });

  it('finds no correction for a position in another state', async () => {
    expect(await findLikelyPosition({ lat: 47.6, lon: -122.3 }, 'NY')).toBeNull();
  });
});
