import { useSnackbar } from '../../hooks/useSnackbar.js';
import { useFormStore } from './formState.js';

/** @returns {(fieldId: string, name: string) => void} removes a table row, and offers Undo under its `name` */
export function useRemoveRow() {
  const formStore = useFormStore();
  const showSnackbar = useSnackbar();

  return (fieldId, name) => {
    const { answers, setAnswers } = formStore.getState();
    setAnswers({ [fieldId]: null });
    showSnackbar({
      message: `${name} deleted.`,
      actionLabel: 'Undo',
      onAction: () => setAnswers({ [fieldId]: answers[fieldId] }),
    });
  };
}
