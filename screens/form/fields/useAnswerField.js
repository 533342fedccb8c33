import { selectFieldErrors } from '../formMessages.js';
import { useAnswer, useFormState, useIsReadOnly, useSetAnswers } from '../formState.js';

/**
 * @param {string} fieldId
 * @returns {{value: *, setValue: (value: *) => void, isReadOnly: boolean, hasError: boolean}} what the editor of one
 *   answer needs; null clears the answer
 */
export function useAnswerField(fieldId) {
  const setAnswers = useSetAnswers();
  return {
    value: useAnswer(fieldId),
    setValue: (value) => setAnswers({ [fieldId]: value }),
    isReadOnly: useIsReadOnly(),
    hasError: useFormState((state) => selectFieldErrors(state, fieldId).length > 0),
  };
}
