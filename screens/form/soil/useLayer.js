import { readEntries } from '@sedgeline/domain/calc/soil/layers.js';
import { changeLayer } from '@sedgeline/domain/forms/soil/layerEdits.js';
import { useSnackbar } from '../../../hooks/useSnackbar.js';
import { useAnswer, useFormStore } from '../formState.js';

/**
 * @param {string} fieldId - of a layer row
 * @returns {object} the `row`, empty once it is deleted, and functions that store edits to it. A `listName` is
 *   `matrixColors` or `redoxFeatures`; updating the index after the last entry appends one.
 */
export function useLayer(fieldId) {
  const formStore = useFormStore();
  const showSnackbar = useSnackbar();
  const row = useAnswer(fieldId) ?? {};

  function updateLayer(changes) {
    const { answers, setAnswers } = formStore.getState();
    if (answers[fieldId]) setAnswers(changeLayer(answers, fieldId, changes));
  }

  function spliceEntries(listName, ...spliceArguments) {
    const entries = readEntries(formStore.getState().answers[fieldId]?.[listName]);
    const removedEntries = entries.splice(...spliceArguments);
    updateLayer({ [listName]: entries });
    return removedEntries;
  }

  function updateEntry(listName, index, changes) {
    const entry = readEntries(formStore.getState().answers[fieldId]?.[listName])[index];
    spliceEntries(listName, index, 1, { ...entry, ...changes });
  }

  function removeEntry(listName, index, name) {
    const removedEntries = spliceEntries(listName, index, 1);
    showSnackbar({
      message: `${name} deleted.`,
      actionLabel: 'Undo',
      onAction: () => spliceEntries(listName, index, 0, ...removedEntries),
    });
  }

  return { row, updateLayer, updateEntry, removeEntry };
}
