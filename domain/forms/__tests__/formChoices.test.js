import { SAMPLE_SHEETS } from '../../../dev/sampleFormAnswers.js';
import { findFieldOwner } from '../fields.js';
import { getTemplate, listFormChoices } from '../registry.js';

const findStateChoice = (site) => listFormChoices(site).find((choice) => choice.formType === 'wetland_state');

describe('listFormChoices', () => {
  it('offers the four form types', () => {
    const formTypes = listFormChoices({ region: 'NCNE', state: 'MA' }).map((choice) => choice.template.formType);

    expect(formTypes).toEqual(['wetland_regional', 'wetland_state', 'ohwm', 'stream']);
  });

  it.each([
    ['MA', 'NCNE', 'wetland_state/MA/1'],
    ['FL', 'AGCP', 'wetland_state/FL/1'],
    ['NJ', 'AGCP', 'wetland_state/NJ-AGCP/1'],
    ['NJ', 'EMP', 'wetland_state/NJ-EMP/1'],
  ])('offers the form of %s with the plant ratings of %s', (state, region, expectedVersion) => {
    expect(findStateChoice({ state, region }).template.templateVersion).toBe(expectedVersion);
  });

  it('says that no form is included for another state', () => {
    expect(findStateChoice({ state: 'NY', region: 'NCNE' })).toMatchObject({
      template: null,
      unavailableMessage: 'No state form is included for New York. You can use the Corps regional sheet.',
    });
  });
});

describe.each(Object.values(SAMPLE_SHEETS))('sample sheet $templateVersion', ({ templateVersion, answers }) => {
  const template = getTemplate(templateVersion);

  it('has no errors or warnings', () => {
    expect([...template.validateAnswers(answers), ...template.listWarnings(answers)]).toEqual([]);
  });

  it('has a positive outcome', () => {
    expect(template.calculateResults(answers).outcome.tone).toBe('positive');
  });

  it('has a field for every answer', () => {
    expect(Object.keys(answers).filter((fieldId) => !findFieldOwner(template, fieldId))).toEqual([]);
  });
});
