import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sedgeline/domain/text.js';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import EqualColumns from '../../components/ui/EqualColumns.js';
import PromptDialog from '../../components/ui/PromptDialog.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import { selectErrors, selectWarnings } from './formMessages.js';
import { useFormState, useFormStore, useIsReadOnly } from './formState.js';
import { selectIsReadOnly } from './formStore.js';

/** Save draft and Mark complete. Errors block completion; warnings ask first. */
export default function FormActions({ pointLabel }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const formStore = useFormStore();
  const isReadOnly = useIsReadOnly();
  const isComplete = useFormState((state) => state.storedRecord.status === 'complete');
  const [warnings, setWarnings] = useState([]);

  async function leaveOnceSaved(savePromise, message) {
    const isSaved = await savePromise;
    // A second tap must not also close the screen below.
    if (!isSaved || !navigation.isFocused()) return;
    showSnackbar({ message });
    navigation.goBack();
  }

  function completeSheet() {
    leaveOnceSaved(formStore.getState().markComplete(new Date().toISOString()), `${pointLabel} is complete.`);
  }

  function showErrors(errors) {
    formStore.setState({ showsErrors: true });
    formStore.getState().showField(errors[0].fieldId);
    showSnackbar({ message: `Fix ${formatCount(errors.length, 'error')} to complete this sheet.` });
  }

  function reviewSheet({ acceptsWarnings }) {
    setWarnings([]);
    const errors = selectErrors(formStore.getState());
    const openWarnings = acceptsWarnings ? [] : selectWarnings(formStore.getState());

    if (errors.length > 0) showErrors(errors);
    else if (openWarnings.length > 0) setWarnings(openWarnings);
    else completeSheet();
  }

  // The sheet locks when it syncs, so its review must not miss a photo just taken or a lookup that is still running.
  async function startReview() {
    Keyboard.dismiss();
    formStore.setState({ reviewContext: await formStore.getState().loadReviewContext() });
    if (!selectIsReadOnly(formStore.getState())) reviewSheet({ acceptsWarnings: false });
  }

  function showWarnings() {
    formStore.getState().showField(warnings[0].fieldId);
    setWarnings([]);
  }

  if (isReadOnly || isComplete) return <Button variant="outlined" label="Close sheet" onPress={navigation.goBack} />;

  return (
    <>
      <EqualColumns>
        <Button
          variant="outlined"
          label="Save draft"
          onPress={() => leaveOnceSaved(formStore.getState().saveChanges(), `${pointLabel} is saved on this phone.`)}
        />
        <Button label="Mark complete" onPress={startReview} />
      </EqualColumns>
      {warnings.length > 0 && (
        <PromptDialog
          title={`Complete with ${formatCount(warnings.length, 'warning')}?`}
          message="A reviewer may question the following. The sheet locks when it syncs."
          confirmLabel="Complete anyway"
          cancelLabel="Review"
          onConfirm={() => reviewSheet({ acceptsWarnings: true })}
          onCancel={showWarnings}
        >
          {warnings.map(({ fieldId, message }) => (
            <Banner key={`${fieldId} ${message}`} message={message} />
          ))}
        </PromptDialog>
      )}
    </>
  );
}
