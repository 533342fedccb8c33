import { useAnswer, useFormStore } from '../formState.js';

/**
 * @param {string} fieldId
 * @returns {[object|null, (changes: object) => void]} the row, null once it is removed, and a function that updates it
 */
export function usePlantRow(fieldId) {
  const formStore = useFormStore();

  function updateRow(changes) {
    const { answers, setAnswers } = formStore.getState();
    if (answers[fieldId]) setAnswers({ [fieldId]: { ...answers[fieldId], ...changes } });
  }

  return [useAnswer(fieldId), updateRow];
}
