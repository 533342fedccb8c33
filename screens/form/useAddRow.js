import { getNextSortIndex } from '@sedgeline/domain/forms/tableRows.js';
import { useServices } from '../../hooks/useServices.js';
import { useFormStore } from './formState.js';

/** @returns {(rowPrefix: string, row: object) => string} appends a row to a table, and returns its field id */
export function useAddRow() {
  const { createId } = useServices();
  const formStore = useFormStore();

  return (rowPrefix, row) => {
    const { answers, setAnswers } = formStore.getState();
    const fieldId = `${rowPrefix}:${createId()}`;
    setAnswers({ [fieldId]: { sortIndex: getNextSortIndex(answers, rowPrefix), ...row } });
    return fieldId;
  };
}
