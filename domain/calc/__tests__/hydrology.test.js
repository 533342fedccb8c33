import { hasWetlandHydrology, suggestHydrologyIndicators } from '../hydrology.js';

describe('hasWetlandHydrology', () => {
  it.each([
    [1, 0, true],
    [0, 2, true],
    [0, 1, false],
  ])('with %i primary and %i secondary indicators is %s', (primaryCount, secondaryCount, expected) => {
    expect(hasWetlandHydrology({ primaryCount, secondaryCount })).toBe(expected);
  });
});

describe('suggestHydrologyIndicators', () => {
  it.each([
    ['nothing without observations', { waterTableDepthIn: null, restrictiveLayerDepthIn: null }, []],
    ['A1 for surface water', { hasSurfaceWater: true }, ['A1']],
    ['A2 for a water table at exactly 12 in', { waterTableDepthIn: 12 }, ['A2']],
    ['C2 for a water table just below 12 in', { waterTableDepthIn: 12.5 }, ['C2']],
    ['C2 for a water table at exactly 24 in', { waterTableDepthIn: 24 }, ['C2']],
    ['nothing for a water table below 24 in', { waterTableDepthIn: 25 }, []],
    ['A3 for saturation above a water table', { saturationDepthIn: 0, hasWaterTable: true }, ['A3']],
    ['nothing for saturation alone', { saturationDepthIn: 4 }, []],
    ['A3 and D3 for perched saturation', { saturationDepthIn: 4, restrictiveLayerDepthIn: 12 }, ['A3', 'D3']],
    [
      'only D3 when the restrictive layer is below 12 in',
      { saturationDepthIn: 4, restrictiveLayerDepthIn: 13 },
      ['D3'],
    ],
    ['C1 for a sulfide odor', { hasSulfideOdor: true }, ['C1']],
    ['C7 for 1 in of surface muck', { surfaceMuckThicknessIn: 1 }, ['C7']],
    ['nothing for thicker muck', { surfaceMuckThicknessIn: 1.5 }, []],
    ['D5 for a passed FAC-neutral test', { passesFacNeutralTest: true }, ['D5']],
  ])('suggests %s', (_description, observations, expectedCodes) => {
    expect(suggestHydrologyIndicators(observations).map(({ code }) => code)).toEqual(expectedCodes);
  });

  it('says that C2 needs a dry season', () => {
    const [suggestion] = suggestHydrologyIndicators({ waterTableDepthIn: 18 });

    expect(suggestion.condition).toMatch('dry season');
  });

  it("applies a region's own aquitard depth", () => {
    expect(suggestHydrologyIndicators({ restrictiveLayerDepthIn: 18 }, { maxAquitardDepthIn: 12 })).toEqual([]);
  });
});
