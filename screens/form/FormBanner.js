import { StyleSheet, View } from 'react-native';
import Banner from '../../components/ui/Banner.js';
import { getUserMessage } from '../../hooks/errorMessages.js';
import { useProjectAccess } from '../../hooks/useRecords.js';
import { contentColumn, spacing } from '../../theme.js';
import { useFormState, useFormStore } from './formState.js';

function chooseBanner({ saveError, isDeleted, isLocked }, { isLead, isReadOnly }, actions) {
  if (saveError) {
    const message = `Your latest entries are not saved yet. ${getUserMessage(saveError)}`;
    return { tone: 'error', message, actionLabel: 'Retry', onAction: actions.saveChanges };
  }
  if (isReadOnly) {
    return { tone: 'neutral', icon: 'lock-outline', message: 'This project is read-only on this phone.' };
  }
  if (isDeleted) {
    return { message: 'This sheet was deleted. You can restore it from Recently deleted in the project menu.' };
  }
  if (!isLocked) return null;

  const lockBanner = { tone: 'neutral', icon: 'lock-outline', message: 'This sheet is complete, synced and locked.' };
  return isLead
    ? { ...lockBanner, actionLabel: 'Reopen', onAction: actions.reopenSheet }
    : { ...lockBanner, message: `${lockBanner.message} Ask the project lead to reopen it.` };
}

/** Says why entries are not being stored: a failed write, a lock or a read-only project. */
export default function FormBanner({ samplePoint }) {
  const formStore = useFormStore();
  const access = useProjectAccess(samplePoint.projectId);
  const sheetState = useFormState(({ saveError, datasheet }) => ({
    saveError,
    isDeleted: datasheet.deleted || samplePoint.deleted,
    isLocked: datasheet.status === 'synced_locked',
  }));

  const banner = chooseBanner(sheetState, access, formStore.getState());
  if (!banner) return null;
  return (
    <View style={styles.container}>
      <Banner {...banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
