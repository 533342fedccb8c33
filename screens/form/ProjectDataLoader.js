import { useEffect } from 'react';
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
  const reviewContext = useReviewContext(samplePoint);

  useEffect(() => {
    formStore.setState({ isProjectReadOnly: isReadOnly, recentSheets: recentSheets ?? [], reviewContext });
  }, [formStore, isReadOnly, recentSheets, reviewContext]);

  return null;
}
