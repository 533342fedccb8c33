import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import PromptDialog from './ui/PromptDialog.js';

/** Asks before the user leaves a screen, for as long as `isDirty` says that it holds unsaved entries. */
export default function DiscardPrompt({ isDirty }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <PromptDialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
