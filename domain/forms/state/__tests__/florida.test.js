import { createFloridaAnswers, createFloridaPlantAnswers } from '../../../../dev/sampleFormAnswers.js';
import { describeAnswer } from '../../describeAnswer.js';
import { evaluateSoilAnswers } from '../../soil/index.js';
import { FLORIDA_TEMPLATE } from '../florida/index.js';

const { calculateResults, listResultTiles, validateAnswers } = FLORIDA_TEMPLATE;
const WETLAND = createFloridaAnswers();
const listErrorFieldIds = (changes) => validateAnswers({ ...WETLAND, ...changes }).map((error) => error.fieldId);

describe('vegetation', () => {
  describe.each([null, 'FACU'])('with a plant whose status is %s', (indicatorStatus) => {
    const changes = { 'plant:3': { ...WETLAND['plant:3'], indicatorStatus, listedStatus: indicatorStatus } };

    it('leaves tests A and B undecided', () => {
      expect(calculateResults({ ...WETLAND, ...changes }).tests).toMatchObject({ A: null, B: null });
    });

    it('asks for the Florida status', () => {
      expect(validateAnswers({ ...WETLAND, ...changes })).toEqual([
        { fieldId: 'plant:3', message: 'Choose its Florida status.' },
      ]);
    });
  });

  it('tests only the chosen stratum', () => {
    const { vegetation } = calculateResults({ ...WETLAND, testedStratum: 'ground_cover' });

    expect(vegetation).toMatchObject({ obligateCover: 25, facultativeWetCover: 0, uplandCover: 0 });
  });

  it('needs a reason for testing a lower stratum', () => {
    expect(listErrorFieldIds({ testedStratum: 'ground_cover' })).toEqual(['stratumReason']);
  });

  it('refuses a tested stratum that has no plants', () => {
    const changes = { testedStratum: 'subcanopy', stratumReason: 'The canopy is planted.', 'plant:4': null };

    expect(listErrorFieldIds(changes)).toEqual(['testedStratum']);
  });

  it('never shows a failing share as 80%', () => {
    const answers = createFloridaPlantAnswers([
      ['canopy', 'Acer rubrum', '', 'FACW', 79.97],
      ['canopy', 'Pinus elliottii', '', 'UPL', 20.03],
    ]);

    expect(listResultTiles(calculateResults(answers), 'vegetation').at(-1).value).toBe('79.9%');
  });
});

describe('soil', () => {
  it('needs the depths of each checked indicator', () => {
    expect(listErrorFieldIds({ soilS6: true })).toEqual(['soilS6TopDepth', 'soilS6BottomDepth']);
  });

  it('refuses an indicator that ends where it begins', () => {
    expect(listErrorFieldIds({ soilF3BottomDepth: 5 })).toEqual(['soilF3BottomDepth']);
  });

  it.each([
    [70, 'met'],
    [69, 'not_met'],
  ])('with %d percent organic coating has Dark Surface %s', (organicCoatingPercent, expectedStatus) => {
    const createLayer = (topDepth, bottomDepth, color) => ({
      sortIndex: topDepth,
      topDepth,
      bottomDepth,
      matrixColors: [{ color }],
      textureClass: 'sandy',
    });
    const answers = {
      lrr: 'U',
      'layer:1': { ...createLayer(0, 6, '10YR 2/1'), organicCoatingPercent },
      'layer:2': createLayer(6, 20, '10YR 6/1'),
    };

    expect(evaluateSoilAnswers(answers).find(({ code }) => code === 'S7').status).toBe(expectedStatus);
  });

  it('describes the organic coating with its layer', () => {
    expect(describeAnswer(FLORIDA_TEMPLATE, 'layer:1', WETLAND['layer:1']).text).toContain('Organic coating: 80%');
  });
});

describe('test C', () => {
  it.each([
    [{ testCSoil: 'taxon', isExcludedFromTestC: false }, true],
    [{ testCSoil: 'taxon', isExcludedFromTestC: true }, false],
    [{ testCSoil: 'taxon' }, null],
    [{ testCSoil: 'map_unit', isExcludedFromTestC: false, soilOverride: false }, false],
  ])('with %j is %s', (answers, expectedValue) => {
    expect(calculateResults(answers).tests.C).toBe(expectedValue);
  });
});

describe('test D', () => {
  it.each([
    ['muck', { soilA8: true }, true],
    ['an indicator that begins at the surface', { soilS7: true, soilS7TopDepth: 0 }, true],
    ['a deeper indicator alone', { soilS6: true, soilS6TopDepth: 4 }, false],
    ['a predicted hydrologic indicator', { soilS6: true, algalMats: true, algalMatsOccurrence: 'predicted' }, true],
    ['a hydrologic indicator waterward', { soilS6: true, algalMats: true, algalMatsOccurrence: 'waterward' }, false],
  ])('with %s (%j) is %s', (_description, answers, expectedValue) => {
    expect(calculateResults({ hasNoHydrologicIndicator: true, ...answers }).tests.D).toBe(expectedValue);
  });
});

describe('conclusion', () => {
  it.each(['definition', 'altered'])('follows the user when the method is %s', (determinationMethod) => {
    expect(calculateResults({ determinationMethod, isJudgedWetland: true }).outcome.label).toBe('Wetland');
  });

  it('needs the alteration, the judgment and its evidence on an altered site', () => {
    expect(listErrorFieldIds({ determinationMethod: 'altered' })).toEqual([
      'alterations',
      'isJudgedWetland',
      'judgmentEvidence',
    ]);
  });

  it('cannot be completed by tests that lack their evidence', () => {
    const changes = { testedStratum: 'impossible', stratumReason: 'Cleared.', lichenLinesOccurrence: 'waterward' };

    expect(listErrorFieldIds(changes)).toEqual(['determinationMethod']);
  });

  it('reports a non-wetland surface water', () => {
    const answers = { determinationMethod: 'definition', isJudgedWetland: false, isSurfaceWater: true };

    expect(calculateResults(answers).outcome.label).toBe('Surface water');
  });
});

it('warns of standing water when no hydrologic indicator is checked', () => {
  const warnings = FLORIDA_TEMPLATE.listWarnings({ hasNoHydrologicIndicator: true, surfaceWaterDepth: 3 });

  expect(warnings).toContainEqual({
    fieldId: 'surfaceWaterDepth',
    message: expect.stringContaining('Hydrologic data'),
  });
});

it('leaves the hydrology finding out of the summary of a blank form', () => {
  const [summary] = FLORIDA_TEMPLATE.listWorksheets({});

  expect(summary.note).not.toContain('not recorded yet');
});
