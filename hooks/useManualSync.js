import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sedgeline/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { ROUTES } from '../navigation/routes.js';
import { useWorkspace } from './useSession.js';
import { useSnackbar } from './useSnackbar.js';

/** @returns {{requestSync: () => void, isRequestPending: boolean}} a sync that reports its result in a snackbar */
export function useManualSync() {
  const { engine, store } = useWorkspace();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  const openSyncStatus = () => navigation.navigate(ROUTES.home, { screen: ROUTES.syncStatus }, { pop: true });

  async function syncAndReport() {
    const { outcome, message } = await engine.startSync();
    const conflictCount = (await store.listOpenConflicts()).length;

    if (outcome !== 'synced') {
      showSnackbar({ message, actionLabel: 'Details', onAction: openSyncStatus });
    } else if (conflictCount > 0) {
      const conflictMessage = `Synced, with ${formatCount(conflictCount, 'conflict')} to review.`;
      showSnackbar({ message: conflictMessage, actionLabel: 'Review', onAction: openSyncStatus });
    } else {
      showSnackbar({ message });
    }
  }

  const { mutate, isPending } = useMutation({ mutationFn: syncAndReport });
  return { requestSync: () => mutate(), isRequestPending: isPending };
}
