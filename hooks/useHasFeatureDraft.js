import { useFocusEffect } from '@react-navigation/native';
import { getDraftKey } from '@sedgeline/domain/features/drawing/draftStorage.js';
import { useCallback } from 'react';
import { useStoreQuery } from './useStoreQuery.js';

/**
 * @param {{projectId: string, featureId?: string}} target - without `featureId`, the project's new feature
 * @returns {boolean} whether an unsaved drawing existed when the calling screen was last focused
 */
export function useHasFeatureDraft(target) {
  const draftKey = getDraftKey(target);
  const { data = false, refetch } = useStoreQuery({
    key: ['hasFeatureDraft', draftKey],
    topics: [],
    read: async (store) => (await store.getLocalValue(draftKey)) !== null,
  });

  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  return data;
}
