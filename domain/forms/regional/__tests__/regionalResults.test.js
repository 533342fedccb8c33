import { createPlantAnswers, createUplandAnswers, createWetlandAnswers } from '../../../../dev/sampleAnswers.js';
import { getRegionalTemplate } from '../../registry.js';

const DRY_PIT = { surfaceWaterPresent: false, waterTablePresent: false, saturationPresent: false };
const createHerbs = (...rows) => createPlantAnswers(rows.map(([status, cover]) => ['herb', status, '', status, cover]));

/** Dominance is 50% and fails; only the prevalence index of 2.67 passes. */
const INDEX_ONLY_PLANTS = createHerbs(['FACW', 40], ['FACU', 20]);

const getVerdicts = (answers, region = 'NCNE') => getRegionalTemplate(region).calculateResults(answers).verdicts;

describe('the determination', () => {
  const template = getRegionalTemplate('NCNE');

  it('leaves every verdict of an empty sheet unanswered', () => {
    expect(Object.values(getVerdicts({})).map((verdict) => verdict.value)).toEqual([null, null, null]);
  });

  it('is undetermined while one factor is unanswered and none is No', () => {
    expect(template.calculateResults({ soilF3: true, primaryA1: true }).isWetland).toBeNull();
  });

  it.each(['vegetation', 'soil', 'hydrology'])('is No when %s is overridden to No', (factor) => {
    const answers = { ...createWetlandAnswers(), [`${factor}Override`]: false };

    expect(template.calculateResults(answers).isWetland).toBe(false);
  });

  it('keeps the calculated verdict beside an override', () => {
    const { soil } = getVerdicts({ ...createUplandAnswers(), soilOverride: true });

    expect(soil).toMatchObject({ value: true, calculatedValue: false });
  });

  it('shows a failing prevalence index with enough decimals to differ from 3.00', () => {
    const results = template.calculateResults(createHerbs(['FAC', 99.6], ['FACU', 0.4]));

    expect(template.listResultTiles(results, 'vegetation')).toContainEqual({ label: 'Prevalence', value: '3.004' });
  });
});

describe('vegetation that passes only the prevalence index', () => {
  it('is hydrophytic, with its condition, while soil and hydrology are unanswered', () => {
    expect(getVerdicts(INDEX_ONLY_PLANTS).vegetation).toMatchObject({
      value: true,
      reason: 'Hydrophytic (prevalence index 2.67). This holds only if hydric soil and wetland hydrology are present.',
    });
  });

  it.each([
    ['No once hydrology is absent', DRY_PIT, false],
    ['Yes when the absent hydrology is disturbed', { ...DRY_PIT, hydrologyDisturbed: true }, true],
    ['Yes with hydric soil and hydrology', { soilF3: true, primaryB1: true }, true],
    ['undecided when the soil rests on it in turn', { problematicF22: true, primaryB1: true }, null],
    [
      'Yes when that soil is marked problematic',
      { problematicF22: true, primaryB1: true, soilProblematic: true },
      true,
    ],
    ['Yes when that soil is overridden to Yes', { problematicF22: true, primaryB1: true, soilOverride: true }, true],
  ])('is %s', (_description, answers, expected) => {
    expect(getVerdicts({ ...INDEX_ONLY_PLANTS, ...answers }).vegetation.value).toBe(expected);
  });
});

describe('vegetation that fails both tests', () => {
  const plants = createHerbs(['FACU', 60]);
  const adaptedPlants = { 'plant:1': { ...plants['plant:1'], hasAdaptations: true } };

  it('is hydrophytic with morphological adaptations', () => {
    expect(getVerdicts(adaptedPlants).vegetation.value).toBe(true);
  });

  it('gains nothing from adaptations on a sheet without that indicator', () => {
    expect(getVerdicts(adaptedPlants, 'AGCP').vegetation.value).toBe(false);
  });

  it.each([
    ['', false],
    ['Hemlock swamp.', true],
  ])('is problematic with the remark "%s": %s', (vegetationRemarks, expected) => {
    expect(getVerdicts({ ...plants, problematicVegetation: true, vegetationRemarks }).vegetation.value).toBe(expected);
  });
});

describe('vegetation with an unrated dominant', () => {
  it('is undecided when that plant could pass the dominance test', () => {
    expect(getVerdicts(createHerbs([null, 60], ['FACW', 40])).vegetation.value).toBeNull();
  });

  it('is No when the dominance test fails whatever its status', () => {
    expect(getVerdicts(createHerbs([null, 60], ['FACU', 40])).vegetation.value).toBe(false);
  });
});

describe('a sparse stratum that is merged into another', () => {
  const plants = createPlantAnswers([
    ['tree', 'Acer rubrum', '', 'FAC', 4],
    ['sapling_shrub', 'Rosa multiflora', '', 'FACU', 10],
  ]);

  it.each([
    ['AW', 2],
    ['NCNE', 1],
  ])('in %s gives %i dominants', (region, expectedCount) => {
    const { vegetation } = getRegionalTemplate(region).calculateResults({ ...plants, treeSparseRule: 'sapling_shrub' });

    expect(vegetation.dominantCount).toBe(expectedCount);
  });
});

describe('five strata', () => {
  const plants = createPlantAnswers([
    ['sapling', 'Acer rubrum', '', 'FAC', 60],
    ['shrub', 'Rosa multiflora', '', 'FACU', 10],
  ]);

  it.each([
    ['five', 2],
    ['four', 1],
  ])('with %s strata, saplings and shrubs give %i dominants', (strataCount, expectedCount) => {
    const { vegetation } = getRegionalTemplate('EMP').calculateResults({ ...plants, strataCount });

    expect(vegetation.dominantCount).toBe(expectedCount);
  });
});

describe('soil', () => {
  it('is unanswered, not No, while the profile supports an indicator that is not checked', () => {
    expect(getVerdicts({ ...createWetlandAnswers(), soilA11: null, soilF3: null }).soil.value).toBeNull();
  });

  it('is not hydric by a problematic indicator on an upland', () => {
    expect(getVerdicts({ ...createUplandAnswers(), problematicF22: true }).soil.value).toBe(false);
  });

  it('is hydric by a problematic indicator with vegetation and hydrology', () => {
    expect(getVerdicts({ ...createHerbs(['OBL', 50]), primaryB1: true, problematicF22: true }).soil.value).toBe(true);
  });
});

describe('a problematic soil indicator in Alaska', () => {
  const secondaryIndicators = { secondaryD2: true, secondaryB10: true };

  it.each([
    ['counts with a primary hydrology indicator', { primaryB1: true }, true],
    ['does not count with only secondary ones', secondaryIndicators, false],
    ['counts when the hydrology is problematic', { ...secondaryIndicators, hydrologyProblematic: true }, true],
  ])('%s', (_description, hydrologyAnswers, expected) => {
    const answers = { ...createHerbs(['OBL', 50]), problematicTA4: true, ...hydrologyAnswers };

    expect(getVerdicts(answers, 'AK').soil.value).toBe(expected);
  });
});

describe('hydrology', () => {
  it.each([
    ['one secondary indicator', { secondaryD2: true }, false],
    ['two secondary indicators', { secondaryD2: true, secondaryB10: true }, true],
    ['Other without a remark', { primaryOther: true }, false],
    ['Other with a remark', { primaryOther: true, hydrologyRemarks: 'Well data attached.' }, true],
    ['D2 and a D5 that the plants pass', { secondaryD2: true, secondaryD5: true, ...createHerbs(['OBL', 50]) }, true],
    ['D2 and a D5 that the plants fail', { secondaryD2: true, secondaryD5: true, ...createHerbs(['UPL', 50]) }, false],
    ['a shallow water table whose A2 is not checked', { waterTablePresent: true, waterTableDepth: 6 }, null],
    ['a water table without a depth', { waterTablePresent: true }, null],
    ['D2 and a passed D5 that is not checked', { secondaryD2: true, ...createHerbs(['OBL', 50]) }, null],
    ['only a passed D5 that is not checked', createHerbs(['OBL', 50]), false],
    ["another region's box", { primaryB6: true }, false],
  ])('with %s (%j) is %s', (_description, answers, expected) => {
    expect(getVerdicts({ ...DRY_PIT, ...answers }).hydrology.value).toBe(expected);
  });
});
