import { sortBy, uniqBy } from 'es-toolkit';
import { omitExplainedWarnings } from './explanations.js';
import { findFieldOwner, validateFields } from './fields.js';

/**
 * Completes a template with the behavior that all forms share: field validation, explained warnings, and messages in
 * the order of the form.
 *
 * @param {object} definition - the template's keys (docs/forms.md), with these two in place of `validateAnswers` and
 *   `listWarnings`
 * @param {function(object, object): object[]} [definition.findErrors] - takes the answers and their results, and finds
 *   the errors that no single field's definition expresses
 * @param {function(object, object): object[]} [definition.findWarnings] - takes the answers and the review context
 * @returns {object} the template
 */
export function defineTemplate({ findErrors = () => [], findWarnings = () => [], ...template }) {
  function sortMessages(messages) {
    const distinctMessages = uniqBy(messages, ({ fieldId, message }) => `${fieldId} ${message}`);
    return sortBy(distinctMessages, [({ fieldId }) => findFieldOwner(template, fieldId)?.fieldIndex ?? 0]);
  }

  return {
    ...template,
    // A caller that already has the results of `answers` passes them to avoid a second calculation.
    validateAnswers: (answers, results = template.calculateResults(answers)) =>
      sortMessages([...validateFields(template.sections, answers), ...findErrors(answers, results)]),
    listWarnings: (answers, context = {}) =>
      sortMessages(omitExplainedWarnings(findWarnings(answers, context), answers)),
  };
}

/**
 * @param {Object<string, string|false|null>} messagesByFieldId
 * @returns {Array<{fieldId: string, message: string}>} errors or warnings, without the falsy messages
 */
export function listMessages(messagesByFieldId) {
  return Object.entries(messagesByFieldId)
    .filter(([, message]) => message)
    .map(([fieldId, message]) => ({ fieldId, message }));
}
