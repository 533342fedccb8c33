import { getDraftKey } from '@sedgeline/domain/features/drawing/draftStorage.js';
import { TOPICS } from '../db/topics.js';
import { useStoreQuery } from './useStoreQuery.js';

/**
 * @param {{projectId: string, featureId?: string}} target - without `featureId`, the project's new feature
 * @returns {boolean} whether `target` has an unsaved drawing; false while loading
 */
export function useHasFeatureDraft(target) {
  const draftKey = getDraftKey(target);
  const { data = false } = useStoreQuery({
    key: ['hasFeatureDraft', draftKey],
    topics: [TOPICS.localValues],
    read: async (store) => (await store.getLocalValue(draftKey)) !== null,
  });
  return data;
}
