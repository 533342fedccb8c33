import { getRegionalTemplate } from '../../registry.js';
import { planRegionChange } from '../regionChange.js';

const ELM = {
  stratum: 'tree',
  species: 'Ulmus americana',
  indicatorStatus: 'FACW',
  listedStatus: 'FACW',
  coverPercent: 30,
};

function planChange(answers, newRegion, elmStatus = 'FAC') {
  return planRegionChange({
    answers,
    oldTemplate: getRegionalTemplate('NCNE'),
    newTemplate: getRegionalTemplate(newRegion),
    listedPlants: new Map([[ELM.species, { indicatorStatus: elmStatus, listEdition: '2022' }]]),
  });
}

describe('planRegionChange', () => {
  it('re-rates a plant and keeps its cover', () => {
    const { answerChanges } = planChange({ 'plant:1': ELM }, 'AGCP');

    expect(answerChanges['plant:1']).toMatchObject({ indicatorStatus: 'FAC', listedStatus: 'FAC', coverPercent: 30 });
  });

  it('leaves a plant that the new region does not rate without a status', () => {
    const { reratedPlants } = planChange({ 'plant:1': ELM }, 'AK', null);

    expect(reratedPlants).toEqual([{ fieldId: 'plant:1', species: ELM.species, oldStatus: 'FACW', newStatus: null }]);
  });

  it('keeps a status that the user set against the list', () => {
    const { reratedPlants } = planChange(
      { 'plant:1': { ...ELM, indicatorStatus: 'OBL', statusRemark: 'Swamp ecotype.' } },
      'AGCP',
    );

    expect(reratedPlants).toEqual([]);
  });

  it("replaces a status that only filled a gap in the old region's list", () => {
    const { answerChanges } = planChange(
      { 'plant:1': { ...ELM, listedStatus: null, statusRemark: 'Borrowed.' } },
      'AGCP',
    );

    expect(answerChanges['plant:1']).toMatchObject({ indicatorStatus: 'FAC', statusRemark: '' });
  });

  it('names the plants whose stratum the new sheet lacks', () => {
    const plan = planChange({ 'plant:1': { ...ELM, stratum: 'woody_vine' } }, 'AK');

    expect(plan.speciesWithoutStratum).toEqual([ELM.species]);
  });

  it('moves a checked indicator to its category in the new region', () => {
    expect(planChange({ secondaryB6: true }, 'AW').answerChanges).toEqual({ secondaryB6: null, primaryB6: true });
  });

  it('keeps the answer of an indicator that the new sheet lacks', () => {
    expect(planChange({ secondaryB16: true }, 'AW').answerChanges).toEqual({});
  });

  it('reports an indicator that the new sheet lacks', () => {
    expect(planChange({ secondaryB16: true }, 'AW').droppedBoxes).toMatchObject([{ code: 'B16' }]);
  });
});
