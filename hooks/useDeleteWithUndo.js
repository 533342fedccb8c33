import { useMutation } from '@tanstack/react-query';
import { useRecordStore } from './useRecords.js';
import { useSnackbar } from './useSnackbar.js';

/**
 * @returns {(record: {entity: string, id: string, name: string}, options?: {onSuccess: Function}) => void} deletes a
 *   record, and offers Undo in a snackbar that names it
 */
export function useDeleteWithUndo() {
  const store = useRecordStore();
  const showSnackbar = useSnackbar();

  const restoration = useMutation({ mutationFn: ({ entity, id }) => store.restoreRecord(entity, id) });
  const deletion = useMutation({
    mutationFn: ({ record }) => store.deleteRecord(record.entity, record.id),
    // The caller's `onSuccess` is a mutation variable, because TanStack Query skips the callbacks of mutate() after an
    // unmount, and the deletion unmounts a screen that shows the record.
    onSuccess: (_result, { record, onSuccess }) => {
      onSuccess?.();
      showSnackbar({
        message: `${record.name} deleted.`,
        actionLabel: 'Undo',
        onAction: () => restoration.mutate(record),
      });
    },
  });

  return (record, { onSuccess } = {}) => deletion.mutate({ record, onSuccess });
}
