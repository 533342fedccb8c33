import { createPlantAnswers } from '../../../../dev/sampleAnswers.js';
import { getRegionalTemplate } from '../../registry.js';
import { MASSACHUSETTS_TEMPLATE } from '../massachusetts/index.js';

const { calculateResults, validateAnswers } = MASSACHUSETTS_TEMPLATE;
const listErrorFieldIds = (answers) => validateAnswers(answers).map((error) => error.fieldId);

const ONE_FAC_AND_ONE_UPL = createPlantAnswers([
  ['tree', 'Acer rubrum', '', 'FAC', 40],
  ['tree', 'Quercus velutina', '', 'UPL', 40],
]);

describe('vegetation', () => {
  it('passes with one FAC and one UPL dominant', () => {
    expect(calculateResults(ONE_FAC_AND_ONE_UPL).verdicts.vegetation.value).toBe(true);
  });

  it('fails on the Corps sheet with the same dominants', () => {
    const { verdicts } = getRegionalTemplate('NCNE').calculateResults(ONE_FAC_AND_ONE_UPL);

    expect(verdicts.vegetation.value).toBe(false);
  });

  it('is undecided when an unrated dominant could make 50%', () => {
    const answers = createPlantAnswers([
      ['herb', 'Carex sp.', '', null, 40],
      ['tree', 'Quercus velutina', '', 'UPL', 40],
    ]);

    expect(calculateResults(answers).verdicts.vegetation.value).toBeNull();
  });

  it('counts a species once in each stratum where it is dominant', () => {
    const strata = ['tree', 'sapling_shrub', 'herb', 'woody_vine'];
    const answers = createPlantAnswers([
      ...strata.map((stratum) => [stratum, 'Pinus strobus', '', 'FACU', 38]),
      ['tree', 'Quercus velutina', '', 'UPL', 20.5],
      ['tree', 'Quercus rubra', '', 'FACU', 20.5],
      ['herb', 'Trientalis borealis', '', 'FAC', 20.5],
    ]);

    expect(calculateResults(answers).vegetation).toMatchObject({
      hydrophyteCount: 1,
      dominantCount: 7,
      passesDominanceTest: false,
    });
  });

  it.each([
    ['Tsuga canadensis', 'FACU'],
    ['Sphagnum sp.', null],
  ])('counts %s as an indicator plant', (species, status) => {
    const answers = createPlantAnswers([['herb', species, '', status, 40]]);

    expect(calculateResults(answers).vegetation.dominancePercent).toBe(100);
  });

  describe('with a plant that the user marks as an indicator', () => {
    const { 'plant:1': pine } = createPlantAnswers([['tree', 'Pinus strobus', '', 'FACU', 40]]);
    const answers = { 'plant:1': { ...pine, isWetlandIndicator: true } };

    it('counts that plant', () => {
      expect(calculateResults(answers).verdicts.vegetation.value).toBe(true);
    });

    it('needs a remark', () => {
      expect(listErrorFieldIds(answers)).toContain('plant:1');
    });
  });
});

describe('hydrology', () => {
  const DRY_PIT = { surfaceWaterPresent: false, waterTablePresent: false, saturationPresent: false };

  it.each([
    ['a reliable indicator', { ironDeposits: true }, true],
    ['an indicator that needs interpretation', { waterMarks: true }, null],
    ['only indicators of the influence of water', { driftLines: true, scouredAreas: true }, false],
    ['saturation whose box is not checked', { saturationPresent: true }, null],
    ['no indicator', {}, false],
  ])('with %s (%j) is %s', (_description, answers, expectedValue) => {
    expect(calculateResults({ ...DRY_PIT, ...answers }).verdicts.hydrology.value).toBe(expectedValue);
  });
});

describe('determination', () => {
  it.each([
    [{ soilOverride: true, hydrologyOverride: false }, 'Wetland'],
    [{ soilOverride: false, hydrologyOverride: true }, 'Wetland'],
    [{ soilOverride: false, hydrologyOverride: false }, 'Upland'],
    [{}, 'Undetermined'],
    [{ vegetationAloneBasis: 'buffer_zone' }, 'Wetland'],
    [{ vegetationAloneBasis: 'abrupt_boundary' }, 'Undetermined'],
    [{ soilOverride: true, wetlandOverride: false }, 'Upland'],
  ])('with wetland vegetation and %j is %s', (answers, expectedLabel) => {
    expect(calculateResults({ ...ONE_FAC_AND_ONE_UPL, ...answers }).outcome.label).toBe(expectedLabel);
  });

  it('needs no soil pit when vegetation alone is enough', () => {
    const errorFieldIds = listErrorFieldIds({ ...ONE_FAC_AND_ONE_UPL, vegetationAloneBasis: 'buffer_zone' });

    expect(errorFieldIds).toEqual(['climateTypical', 'town', 'lrr', 'projectSite', 'investigators', 'samplingDate']);
  });
});
