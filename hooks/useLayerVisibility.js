import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import { useWorkspace } from './useSession.js';

const STORAGE_KEY = 'hiddenLayerIds';

const readHiddenLayerIds = async (store) => (await store.getLocalValue(STORAGE_KEY)) ?? [];

/**
 * Each user hides layers for themselves; the choice is not synced.
 *
 * @returns {{hiddenLayerIds: string[]|undefined, toggleLayer: (layerId: string) => void}} undefined while loading
 */
export function useLayerVisibility() {
  const { store, userId } = useWorkspace();
  const queryClient = useQueryClient();
  const queryKey = [STORAGE_KEY, userId];

  const { data: hiddenLayerIds } = useQuery({ queryKey, queryFn: () => readHiddenLayerIds(store) });
  const { mutate: toggleLayer } = useMutation({
    // Toggles run one at a time, so that each reads the list that the previous one wrote.
    scope: { id: STORAGE_KEY },
    mutationFn: async (layerId) => store.setLocalValue(STORAGE_KEY, xor(await readHiddenLayerIds(store), [layerId])),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });

  return { hiddenLayerIds, toggleLayer };
}
