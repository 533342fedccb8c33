import { useLayoutEffect } from 'react';
import { useRecentSheets } from '../../hooks/useRecentSheets.js';
import { useProjectAccess } from '../../hooks/useRecords.js';
import { useFormStore } from './formState.js';
import { useReviewContext } from './useReviewContext.js';

/**
 * Copies what the form needs from outside its sheet into its store. It is a component that draws nothing, so that a
 * refreshed query does not render the form again.
 */
export default function ProjectDataLoader({ datasheetId, samplePoint }) {
  const formStore = useFormStore();
  const { isReadOnly } = useProjectAccess(samplePoint.projectId);
  const { data: recentSheets } = useRecentSheets(samplePoint.projectId, datasheetId);
  const { reviewContext, loadReviewContext } = useReviewContext(samplePoint);

  useLayoutEffect(() => {
    formStore.setState({
      isProjectReadOnly: isReadOnly,
      recentSheets: recentSheets ?? [],
      reviewContext,
      loadReviewContext,
    });
  }, [formStore, isReadOnly, loadReviewContext, recentSheets, reviewContext]);

  return null;
}
