import { isAnswered, stringifyValue } from '@sedgeline/domain/forms/answerTypes.js';
import { describeAnswer } from '@sedgeline/domain/forms/describeAnswer.js';
import { findFieldOwner, isFieldVisible } from '@sedgeline/domain/forms/fields.js';

/**
 * Collects what the layout of one sheet reads. Layout adds to `notes` the values that do not fit their blanks.
 *
 * @param {object} pdf - from createPdf
 * @param {object} content
 * @param {object} content.template
 * @param {object} [content.datasheet] - omitted for a blank form, as is `point`
 * @param {object} [content.point]
 * @param {object[]} [content.photos] - each with its `number` in the photo log
 * @returns {object} with `getField(fieldId)`, `formatAnswer(fieldId)`, which is '' for a blank or hidden field, and
 *   `formatUnitlessAnswer(fieldId)` for a number whose label names its unit
 */
export function createSheet(pdf, { template, datasheet, point, photos = [] }) {
  const answers = datasheet?.answers ?? {};
  const getField = (fieldId) => findFieldOwner(template, fieldId)?.definition;

  function formatAnswer(fieldId) {
    const field = isAnswered(answers[fieldId]) && getField(fieldId);
    return field && isFieldVisible(field, answers) ? describeAnswer(template, fieldId, answers[fieldId]).text : '';
  }

  return {
    pdf,
    template,
    answers,
    results: template.calculateResults(answers),
    point,
    photos,
    isBlank: !datasheet,
    isDraft: datasheet?.status === 'draft',
    notes: new Map(),
    getField,
    formatAnswer,
    formatUnitlessAnswer: (fieldId) => formatAnswer(fieldId) && stringifyValue(answers[fieldId]),
  };
}
