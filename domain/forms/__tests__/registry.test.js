import fc from 'fast-check';
import { createUplandAnswers, createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { REGION_CODES } from '../../regions.js';
import { describeAnswer } from '../describeAnswer.js';
import { findFieldOwner, listFields } from '../fields.js';
import { getRegionalTemplate, getTemplate, listTemplates } from '../registry.js';

function listAnswerIds(template) {
  return listFields(template).flatMap((field) => [field.id, ...(field.items ?? []).map((item) => item.id)]);
}

/** Answers under the template's own ids, with values and row properties of any JSON type. */
function createArbitraryAnswers(template) {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(true, 10, 'herb', 'FACU', { toString: 1 }, '__proto__'),
  );
  const rowKeys = [
    'sortIndex',
    'stratum',
    'species',
    'indicatorStatus',
    'coverPercent',
    'topDepth',
    'bottomDepth',
    'matrixColors',
  ];
  const row = fc.dictionary(fc.constantFrom(...rowKeys), value, { minKeys: 6 });
  const rows = fc.dictionary(fc.constantFrom('plant:1', 'plant:2', 'layer:1', 'explanation:1'), fc.oneof(row, value));
  const fields = fc.dictionary(fc.constantFrom(...listAnswerIds(template)), value, { maxKeys: 30, size: 'max' });
  return fc.tuple(rows, fields).map(([rowAnswers, fieldAnswers]) => ({ ...rowAnswers, ...fieldAnswers }));
}

describe('getTemplate', () => {
  it('returns null for an unknown version', () => {
    expect(getTemplate('wetland_regional/NCNE/99')).toBeNull();
  });
});

describe.each(listTemplates())('template $templateVersion', (template) => {
  it('gives every answer its own id', () => {
    const answerIds = listAnswerIds(template);

    expect(answerIds).toEqual([...new Set(answerIds)]);
  });

  it('cannot be completed while it is empty', () => {
    expect(template.validateAnswers({})).not.toEqual([]);
  });

  it('links every error and warning to one of its fields', () => {
    fc.assert(
      fc.property(createArbitraryAnswers(template), (answers) => {
        const messages = [...template.validateAnswers(answers), ...template.listWarnings(answers)];

        expect(messages.filter(({ fieldId }) => !findFieldOwner(template, fieldId))).toEqual([]);
      }),
    );
  });

  it('calculates and describes answers of any JSON type without throwing', () => {
    fc.assert(
      fc.property(createArbitraryAnswers(template), (answers) => {
        const texts = [
          ...template.listResultTiles(template.calculateResults(answers)).map((tile) => tile.value),
          ...template.listWorksheets(answers).flatMap((worksheet) => worksheet.rows.flat()),
          ...Object.entries(answers).map(([fieldId, value]) => describeAnswer(template, fieldId, value).text),
        ];

        expect(texts.filter((text) => typeof text !== 'string')).toEqual([]);
      }),
    );
  });
});

describe.each(REGION_CODES)('regional sheet %s', (region) => {
  const template = getRegionalTemplate(region);

  describe.each([
    ['Wetland', createWetlandAnswers(region)],
    ['Upland', createUplandAnswers(region)],
  ])('with the answers of a typical %s', (expectedLabel, answers) => {
    it('has that outcome', () => {
      expect(template.calculateResults(answers).outcome.label).toBe(expectedLabel);
    });

    it('has no errors', () => {
      expect(template.validateAnswers(answers)).toEqual([]);
    });

    it('has no warnings', () => {
      expect(template.listWarnings(answers)).toEqual([]);
    });
  });
});
