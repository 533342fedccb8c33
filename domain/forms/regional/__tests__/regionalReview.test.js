import { createPlantAnswers, createUplandAnswers, createWetlandAnswers } from '../../../../dev/sampleAnswers.js';
import { getRegionalTemplate } from '../../registry.js';

const template = getRegionalTemplate('NCNE');
const WETLAND = createWetlandAnswers();

const changeRow = (fieldId, changes) => ({ [fieldId]: { ...WETLAND[fieldId], ...changes } });
const matchMessage = (fieldId, text) => ({ fieldId, message: expect.stringContaining(text) });

describe('errors', () => {
  it.each([
    ['a blank required field', { landform: '  ' }, 'landform', 'Fill this in'],
    ['cover over 100', changeRow('plant:1', { coverPercent: 101 }), 'plant:1', 'from 0 to 100'],
    ['negative cover', changeRow('plant:1', { coverPercent: -1 }), 'plant:1', 'from 0 to 100'],
    ['missing cover', changeRow('plant:1', { coverPercent: null }), 'plant:1', 'percent cover'],
    ['cover that is a range', changeRow('plant:1', { coverPercent: '5-10' }), 'plant:1', 'not a range'],
    [
      'a stratum over 200',
      { ...changeRow('plant:1', { coverPercent: 100 }), ...changeRow('plant:2', { coverPercent: 95.5 }) },
      'treePlotSize',
      'totals 200.5%',
    ],
    ['a status override without a remark', changeRow('plant:1', { indicatorStatus: 'FACW' }), 'plant:1', 'Explain'],
    ['a plant outside the strata', changeRow('plant:1', { stratum: 'canopy' }), 'plant:1', 'Move this plant'],
    [
      'one species with two statuses',
      changeRow('plant:2', { species: 'Acer rubrum' }),
      'plant:2',
      'different statuses',
    ],
    ['soil depths that do not increase', changeRow('layer:2', { bottomDepth: 4 }), 'layer:2', 'must increase'],
    ['a verdict override without a remark', { soilOverride: false }, 'soilOverrideRemark', 'Explain'],
    ['an impossible date', { samplingDate: '2027-02-30' }, 'samplingDate', 'Choose a date'],
    ['two MLRAs', { mlra: '144A/145' }, 'mlra', 'one MLRA'],
  ])('reports %s at its field', (_description, changes, fieldId, text) => {
    expect(template.validateAnswers({ ...WETLAND, ...changes })).toEqual([matchMessage(fieldId, text)]);
  });

  it('accepts a stratum that totals exactly 200', () => {
    const changes = { ...changeRow('plant:1', { coverPercent: 100 }), ...changeRow('plant:2', { coverPercent: 95 }) };

    expect(template.validateAnswers({ ...WETLAND, ...changes })).toEqual([]);
  });

  it('ignores a hidden field', () => {
    expect(template.validateAnswers({ ...WETLAND, surfaceWaterPresent: false, surfaceWaterDepth: 'deep' })).toEqual([]);
  });

  it('lists errors in the order of the form', () => {
    const answers = { ...WETLAND, soilOverride: true, ...changeRow('layer:2', { bottomDepth: 4 }), landform: null };

    expect(template.validateAnswers(answers).map((error) => error.fieldId)).toEqual([
      'landform',
      'layer:2',
      'soilOverrideRemark',
    ]);
  });
});

describe('warnings', () => {
  it.each([
    ['an override against its section', { hydrologyOverride: false }, 'hydrologyOverride', 'its section shows Yes'],
    ['A1 without surface water', { primaryA1: true }, 'primaryA1', 'not recorded as present'],
    ['A2 with a deep water table', { waterTableDepth: 13 }, 'primaryA2', 'no water table is recorded within 12 in'],
    ['A3 without a water table', { waterTablePresent: false }, 'primaryA3', 'no restrictive layer'],
    ['a missing depth', { saturationDepth: null }, 'saturationDepth', 'has no depth'],
    ['saturation below the water table', { saturationDepth: 10 }, 'saturationDepth', 'below the water table'],
    ['a met D5 that is not checked', { secondaryD5: null }, 'secondaryD5', 'is not checked'],
    ['C1 unchecked beside soil indicator A4', { soilA4: true }, 'primaryC1', 'is not checked'],
    [
      'C7 unchecked over thin muck',
      changeRow('layer:1', { bottomDepth: 1, textureClass: 'muck' }),
      'primaryC7',
      '1 in of muck',
    ],
    ['an unrated species', changeRow('plant:3', { indicatorStatus: null }), 'plant:3', 'no indicator status'],
    ['a genus-only dominant', changeRow('plant:6', { identification: 'genus' }), 'plant:6', 'Identify dominants'],
    [
      'a subregional rating near the Great Lakes',
      { lrr: 'K', ...changeRow('plant:1', { species: 'Populus tremuloides' }) },
      'plant:1',
      'Great Lakes subregion',
    ],
    ['a repeated species', { 'plant:9': { ...WETLAND['plant:1'], sortIndex: 9 } }, 'plant:9', 'twice'],
    ['a blank plot size', { herbPlotSize: null }, 'herbPlotSize', 'plot size is blank'],
    [
      'adaptations without data',
      changeRow('plant:3', { hasAdaptations: true }),
      'vegetationRemarks',
      'supporting data',
    ],
    ['atypical conditions without a remark', { climateTypical: false }, 'siteRemarks', 'not typical'],
    ['a disturbance without a remark', { soilDisturbed: true }, 'siteRemarks', 'Soil significantly disturbed'],
    ['Other without a remark', { primaryOther: true }, 'hydrologyRemarks', 'remarks explain it'],
    ['an indicator outside its LRR', { soilF10: true }, 'soilF10', 'LRR K, L'],
    ['an LRR outside the region', { lrr: 'A' }, 'lrr', 'outside the Northcentral and Northeast'],
    ['a blank soil map unit', { soilMapUnit: null }, 'soilMapUnit', 'is blank'],
  ])('reports %s at its field', (_description, changes, fieldId, text) => {
    expect(template.listWarnings({ ...WETLAND, ...changes })).toContainEqual(matchMessage(fieldId, text));
  });

  it.each([
    ['a missing upland point', { hasPairedUpland: false }, 'position', 'no paired upland point'],
    ['a point in another region', { mappedSite: { region: 'MW' } }, 'position', 'Midwest'],
    ["a state other than the point's", { samplePoint: { state: 'PA' } }, 'state', 'its point is in PA'],
    [
      'an outdated status',
      { listedPlants: new Map([['Acer rubrum', { indicatorStatus: 'FACW' }]]) },
      'plant:1',
      'rates it FACW',
    ],
  ])('reports %s from the context', (_description, context, fieldId, text) => {
    expect(template.listWarnings(WETLAND, context)).toEqual([matchMessage(fieldId, text)]);
  });

  it.each([
    ['A3 over shallow bedrock', { waterTablePresent: false, bedrockDepth: 10 }, 'primaryA3'],
    ['C1 unchecked when the odor of A4 is below 12 in', { soilA4: true, hydrogenSulfideOdorDepth: 15 }, 'primaryC1'],
  ])('accepts %s', (_description, changes, fieldId) => {
    expect(template.listWarnings({ ...WETLAND, ...changes })).not.toContainEqual(expect.objectContaining({ fieldId }));
  });

  it('reports a failing index that would round to 3.0', () => {
    const answers = createPlantAnswers([
      ['herb', 'Onoclea sensibilis', '', 'FACW', 49],
      ['herb', 'Podophyllum peltatum', '', 'FACU', 51],
    ]);

    expect(template.listWarnings(answers)).toContainEqual(matchMessage('plants', 'index of 3.02 fails'));
  });

  it('reports a problematic soil indicator on a site without vegetation and hydrology', () => {
    const answers = { ...createUplandAnswers(), problematicF22: true };

    expect(template.listWarnings(answers)).toContainEqual(matchMessage('problematicF22', 'counts only with'));
  });

  it('clears only the warning that an explanation names', () => {
    const explanation = {
      warningFieldId: 'soilMapUnit',
      warningMessage: 'Soil map unit name is blank.',
      text: 'Not mapped.',
    };
    const answers = { ...WETLAND, soilMapUnit: null, slopePercent: null, 'explanation:1': explanation };

    expect(template.listWarnings(answers)).toEqual([matchMessage('slopePercent', 'is blank')]);
  });
});
