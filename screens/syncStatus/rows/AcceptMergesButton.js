import { formatCount } from '@sedgeline/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import Button from '../../../components/ui/Button.js';
import { useRecordStore } from '../../../hooks/useRecords.js';

/** Resolves, in one tap, the `mergeCount` conflicts that have nothing to decide. */
export default function AcceptMergesButton({ mergeCount }) {
  const store = useRecordStore();
  const { mutate, isPending } = useMutation({ mutationFn: () => store.acceptMerges() });

  return (
    <Button
      variant="outlined"
      icon="check-all"
      label={`Accept ${formatCount(mergeCount, 'merge')}`}
      isBusy={isPending}
      onPress={() => mutate()}
    />
  );
}
