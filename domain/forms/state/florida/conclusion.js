import { createRemarksField, groupFields } from '../../fieldBuilders.js';

export const METHOD_FIELD = {
  id: 'determinationMethod',
  type: 'choice',
  label: 'Decide by',
  required: true,
  defaultValue: 'tests',
  options: [
    { value: 'tests', label: 'Tests A to D', description: 'Calculated from this sheet. One test is enough.' },
    {
      value: 'definition',
      label: 'The wetland definition',
      description: 'The boundary is easy to place from the definition itself.',
    },
    {
      value: 'altered',
      label: 'Altered site',
      description: 'The tests cannot be applied, so you judge from all reliable evidence.',
    },
  ],
};

export const ALTERATIONS_FIELD = {
  id: 'alterations',
  type: 'chipList',
  label: 'Alterations',
  items: [
    { id: 'hasLegalSurfaceChange', label: 'Legal change to vegetation or soil' },
    { id: 'hasLegalHydrologyChange', label: 'Legal change to hydrology' },
    { id: 'hasUnauthorizedChange', label: 'Unauthorized change' },
  ],
  isVisible: (answers) => answers[METHOD_FIELD.id] === 'altered',
};

/**
 * @param {object} answers
 * @returns {boolean} whether the user's judgment decides, in place of tests A to D
 */
export function isDecidedByJudgment(answers) {
  return ['definition', 'altered'].includes(answers[METHOD_FIELD.id]);
}

export const CONCLUSION_SECTION = {
  id: 'conclusion',
  title: 'Conclusion',
  helpTopic: 'state-methods#FL',
  isCopyable: false,
  fields: [
    ...groupFields('Determination', [
      METHOD_FIELD,
      ALTERATIONS_FIELD,
      {
        id: 'isJudgedWetland',
        type: 'yesNo',
        label: 'Is the point in a wetland?',
        required: true,
        isVisible: isDecidedByJudgment,
      },
      createRemarksField('judgmentEvidence', 'Evidence for your judgment', {
        required: true,
        isVisible: isDecidedByJudgment,
      }),
    ]),
    ...groupFields('Summary', [
      {
        id: 'isSurfaceWater',
        type: 'checkbox',
        label: 'Within another surface water',
        description: 'A point that is not a wetland is then reported as a non-wetland surface water, not as upland.',
      },
      {
        id: 'connection',
        type: 'choice',
        label: 'Connection to other surface waters',
        options: [
          { value: 'connected', label: 'Connected' },
          { value: 'isolated', label: 'Isolated' },
        ],
      },
      createRemarksField('siteRemarks', 'Notes'),
    ]),
  ],
};
