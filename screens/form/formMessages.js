/** Selectors for errors and warnings. Every field asks for its own, so each list is calculated once per edit. */
import { findFieldOwner, validateValue } from '@sedgeline/domain/forms/fields.js';

function memoizeByAnswers(listMessages) {
  const cache = new WeakMap();
  return ({ template, answers, reviewContext }) => {
    const entry = cache.get(answers);
    if (entry?.template === template && entry.reviewContext === reviewContext) return entry.messages;

    const messages = listMessages(template, answers, reviewContext);
    cache.set(answers, { template, reviewContext, messages });
    return messages;
  };
}

/** Returns the `{ fieldId, message }` of each error that blocks Mark complete. */
export const selectErrors = memoizeByAnswers((template, answers) => template.validateAnswers(answers));

/** Returns the `{ fieldId, message }` of each review warning. */
export const selectWarnings = memoizeByAnswers((template, answers, context) => template.listWarnings(answers, context));

function listFieldMessages(messages, fieldId) {
  return messages.filter((entry) => entry.fieldId === fieldId).map((entry) => entry.message);
}

/**
 * An invalid value is reported as it is typed. A missing one is reported only after Mark complete.
 *
 * @param {object} state
 * @param {string} fieldId
 * @returns {string[]}
 */
export function selectFieldErrors(state, fieldId) {
  if (state.showsErrors) return listFieldMessages(selectErrors(state), fieldId);

  const owner = findFieldOwner(state.template, fieldId);
  const message = owner?.field.id === fieldId && validateValue(owner.field, state.answers[fieldId]);
  return message ? [message] : [];
}

/** Returns the warning messages of `fieldId`, or none until `state.showsWarnings` is set. */
export function selectFieldWarnings(state, fieldId) {
  return state.showsWarnings ? listFieldMessages(selectWarnings(state), fieldId) : [];
}
