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

  function openReviews(reviews) {
    if (reviews.length > 1) openSyncStatus();
    else navigation.navigate(ROUTES.conflictReview, { conflictId: reviews[0].conflict.id });
  }

  async function syncAndReport() {
    const { outcome, message } = await engine.startSync();
    const reviews = await store.listOpenConflicts();

    if (outcome !== 'synced') {
      showSnackbar({ message, actionLabel: 'Details', onAction: openSyncStatus });
    } else if (reviews.length > 0) {
      const conflictMessage = `Synced, with ${formatCount(reviews.length, 'conflict')} to review.`;
      showSnackbar({ message: conflictMessage, actionLabel: 'Review', onAction: () => openReviews(reviews) });
    } else {
      showSnackbar({ message });
    }
  }

  const { mutate, isPending } = useMutation({ mutationFn: syncAndReport });
  return { requestSync: () => mutate(), isRequestPending: isPending };
}
