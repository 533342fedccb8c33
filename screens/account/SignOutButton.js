import { formatCount } from '@sedgeline/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import Button from '../../components/ui/Button.js';
import PromptDialog from '../../components/ui/PromptDialog.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useSession } from '../../hooks/useSession.js';

/** Signs out, after a warning when there are unsynced records. */
export default function SignOutButton() {
  const { signOut } = useSession();
  const store = useRecordStore();

  const signingOut = useMutation({ mutationFn: signOut });
  // Counts at the moment of the press: a count that was still loading would skip the warning.
  const counting = useMutation({
    mutationFn: () => store.countUnsynced(),
    onSuccess(unsyncedCount) {
      if (unsyncedCount === 0) signingOut.mutate();
    },
  });

  return (
    <>
      <Button
        variant="outlined"
        icon="logout"
        label="Sign out"
        isBusy={signingOut.isPending}
        onPress={() => counting.mutate()}
      />
      {counting.data > 0 && (
        <PromptDialog
          title={`You have ${formatCount(counting.data, 'unsynced record')}`}
          message="Your team cannot see that work yet. It stays on this phone until you sign in here again and sync."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          isDestructive
          isBusy={signingOut.isPending}
          onConfirm={() => signingOut.mutate()}
          onCancel={counting.reset}
        />
      )}
    </>
  );
}
