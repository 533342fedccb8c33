import { useMutation } from '@tanstack/react-query';
import Button from '../../../components/ui/Button.js';
import { useRefusedItemActions } from '../../../hooks/useUnsyncedWork.js';

/** Sends all the `items` that were not accepted again, as a member who was added back needs to. */
export default function RetryAllButton({ items }) {
  const { retryItems } = useRefusedItemActions();
  const { mutate } = useMutation({ mutationFn: () => retryItems(items) });

  return <Button variant="outlined" icon="sync" label="Retry all" onPress={() => mutate()} />;
}
