import { calculateFloridaVegetation, runFloridaTests, suggestFloridaStratum } from '../florida.js';

function createPlants(coverByStatus, stratum = 'canopy') {
  return Object.entries(coverByStatus).map(([indicatorStatus, coverPercent]) => ({
    stratum,
    species: `${indicatorStatus} plant`,
    indicatorStatus,
    coverPercent,
  }));
}

describe('calculateFloridaVegetation', () => {
  it.each([
    ['a tie fails test A, and exactly 80% passes test B', { OBL: 10, FACW: 30, FAC: 50, UPL: 10 }, false, true],
    ['more OBL than Upland passes test A at 60%', { OBL: 15, FAC: 60, UPL: 10 }, true, false],
    ['79.6% fails test B', { FACW: 39, UPL: 10 }, false, false],
    ['only FAC plants meet neither test', { FAC: 90 }, false, false],
    ['decimal covers reach exactly 80%', { OBL: 0.1, FACW: 0.7, UPL: 0.2 }, false, true],
  ])('finds that %s', (_description, coverByStatus, passesTestA, passesTestB) => {
    expect(calculateFloridaVegetation(createPlants(coverByStatus))).toMatchObject({ passesTestA, passesTestB });
  });

  it.each(['Vine', 'Aquatic', 'Introduced'])('leaves out a plant whose status is %s', (status) => {
    expect(calculateFloridaVegetation(createPlants({ OBL: 5, [status]: 90 })).wetlandPlantPercent).toBe(100);
  });
});

describe('suggestFloridaStratum', () => {
  const subcanopy = createPlants({ OBL: 30 }, 'subcanopy');

  it('takes the canopy at exactly 10% cover', () => {
    expect(suggestFloridaStratum([...createPlants({ UPL: 10 }), ...subcanopy])).toBe('canopy');
  });

  it('skips a canopy that reaches 10% only with its FAC plants', () => {
    expect(suggestFloridaStratum([...createPlants({ UPL: 9, FAC: 70 }), ...subcanopy])).toBe('subcanopy');
  });

  it('takes the ground cover when no stratum has 10%', () => {
    expect(suggestFloridaStratum(createPlants({ OBL: 5 }))).toBe('ground_cover');
  });
});

describe('runFloridaTests', () => {
  const NO_EVIDENCE = {
    passesTestA: false,
    passesTestB: false,
    hasHydricSoil: false,
    hasHydrologicIndicator: false,
    hasOtherSupport: false,
    hasTestCSoil: false,
  };

  it.each([
    [{ passesTestA: true, passesTestB: true }, false],
    [{ passesTestA: true, hasHydrologicIndicator: true }, true],
    [{ passesTestB: true, hasHydricSoil: true }, true],
    [{ passesTestB: true, hasOtherSupport: true }, true],
    [{ hasTestCSoil: true }, true],
    [{ hasHydricSoil: true }, false],
    [{ hasHydricSoil: true, hasHydrologicIndicator: true }, true],
    [{ passesTestA: true, hasHydricSoil: null }, null],
  ])('turns %j into isWetland %s', (findings, expectedIsWetland) => {
    expect(runFloridaTests({ ...NO_EVIDENCE, ...findings }).isWetland).toBe(expectedIsWetland);
  });
});
