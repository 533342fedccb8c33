import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/ui/Banner.js';
import { getUserMessage } from '../../hooks/errorMessages.js';
import { useProjectAccess, useRecord, useRecordStore } from '../../hooks/useRecords.js';
import { useRefusedItem, useRefusedItemActions } from '../../hooks/useUnsyncedWork.js';
import { contentColumn, spacing } from '../../theme.js';
import { useFormState, useFormStore } from './formState.js';

const LOCK_STYLE = { tone: 'neutral', icon: 'lock-outline' };

function useWriteNotice() {
  const { saveChanges } = useFormStore().getState();
  const saveError = useFormState((state) => state.saveError);
  if (!saveError) return null;

  const message = `Your latest entries are not saved yet. ${getUserMessage(saveError)}`;
  return { tone: 'error', message, actionLabel: 'Retry', onAction: saveChanges };
}

function useProjectNotice(projectId) {
  const { isReadOnly } = useProjectAccess(projectId);
  const { data: project } = useRecord('project', projectId);

  if (isReadOnly) return { ...LOCK_STYLE, message: 'This project is read-only on this phone.' };
  return project?.deleted ? { message: 'This project was deleted. Its lead can restore it with your entries.' } : null;
}

function useDeletionNotice(samplePoint) {
  const recordStore = useRecordStore();
  const { id, deleted } = useFormState(({ datasheet }) => ({ id: datasheet.id, deleted: datasheet.deleted }));

  async function restoreSheet(store) {
    await store.restoreRecord('samplePoint', samplePoint.id);
    await store.restoreRecord('datasheet', id);
  }

  const restoration = useMutation({ mutationFn: () => recordStore.runTransaction(restoreSheet) });
  if (!deleted && !samplePoint.deleted) return null;
  return { message: 'This sheet was deleted.', actionLabel: 'Restore', onAction: () => restoration.mutate() };
}

// Later edits merge into a refused item, and none of them syncs until it is retried.
function useRefusalNotice() {
  const { reopenSheet } = useFormStore().getState();
  const { id, status } = useFormState(({ datasheet }) => ({ id: datasheet.id, status: datasheet.status }));
  const refusedItem = useRefusedItem(id);
  const { retryItems } = useRefusedItemActions();
  const isComplete = status === 'complete';

  const retrying = useMutation({
    async mutationFn() {
      // A server with other validation rules refuses the completion every time, and the answers with it.
      if (isComplete) await reopenSheet();
      await retryItems([refusedItem]);
    },
  });

  if (!refusedItem) return null;
  return {
    tone: 'error',
    message: `Your changes were not accepted, and are only on this phone. ${refusedItem.lastError}`,
    actionLabel: isComplete ? 'Send as draft' : 'Retry',
    onAction: () => retrying.mutate(),
  };
}

function useLockNotice(projectId) {
  const { reopenSheet } = useFormStore().getState();
  const { isLead } = useProjectAccess(projectId);
  const isLocked = useFormState((state) => state.datasheet.status === 'synced_locked');
  if (!isLocked) return null;

  const message = 'This sheet is complete, synced and locked.';
  return isLead
    ? { ...LOCK_STYLE, message, actionLabel: 'Reopen', onAction: reopenSheet }
    : { ...LOCK_STYLE, message: `${message} Ask the project lead to reopen it.` };
}

/** Gives the most urgent reason why entries are not being stored, or will not reach the team. */
export default function FormBanner({ samplePoint }) {
  const notices = [
    useWriteNotice(),
    useProjectNotice(samplePoint.projectId),
    useDeletionNotice(samplePoint),
    useRefusalNotice(),
    useLockNotice(samplePoint.projectId),
  ];

  const notice = notices.find(Boolean);
  if (!notice) return null;
  return (
    <View style={styles.container}>
      <Banner {...notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
