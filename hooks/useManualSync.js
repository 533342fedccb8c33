import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ROUTES } from '../navigation/routes.js';
import { useWorkspace } from './useSession.js';
import { useSnackbar } from './useSnackbar.js';

/** @returns {{requestSync: () => void, isRequestPending: boolean}} a sync that reports its result in a snackbar */
export function useManualSync() {
  const { engine } = useWorkspace();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  const openSyncStatus = () => navigation.navigate(ROUTES.home, { screen: ROUTES.syncStatus }, { pop: true });

  const { mutate, isPending } = useMutation({
    mutationFn: engine.startSync,
    onSuccess: ({ outcome, message }) =>
      showSnackbar(outcome === 'synced' ? { message } : { message, actionLabel: 'Details', onAction: openSyncStatus }),
  });

  return { requestSync: () => mutate(), isRequestPending: isPending };
}
