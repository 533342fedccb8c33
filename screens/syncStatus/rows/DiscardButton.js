import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../../components/ui/Button.js';
import PromptDialog from '../../../components/ui/PromptDialog.js';

/** Permanently discards the unsynced work of `name`, after a confirmation. `onDiscard` returns a promise. */
export default function DiscardButton({ name, title, message, onDiscard }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation({ mutationFn: onDiscard, onSettled: () => setIsConfirming(false) });

  return (
    <>
      <Button variant="danger" label="Discard" aria-label={`Discard ${name}`} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <PromptDialog
          title={title}
          message={`${message} This cannot be undone. Export first to keep a copy.`}
          confirmLabel="Discard for good"
          isDestructive
          isBusy={isPending}
          onConfirm={() => mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
