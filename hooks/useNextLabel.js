import { assignLabelPrefixes, DEFAULT_LABEL_PREFIX, getNextLabel } from '@sedgeline/domain/labels.js';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRecord, useRecords, useRecordStore } from './useRecords.js';
import { useSession } from './useSession.js';

/**
 * @param {string} projectId
 * @returns {{labelPrefix: string|null, setLabelPrefix: (prefix: string) => Promise<void>}} the user's label prefix in
 *   the project; null while loading
 */
export function useLabelPrefix(projectId) {
  const store = useRecordStore();
  const queryClient = useQueryClient();
  const { user } = useSession();
  const { data: project } = useRecord('project', projectId);

  const storageKey = `labelPrefix:${projectId}`;
  const queryKey = ['labelPrefix', user.id, projectId];
  const { data: chosenPrefix, isPending } = useQuery({ queryKey, queryFn: () => store.getLocalValue(storageKey) });

  async function setLabelPrefix(prefix) {
    await store.setLocalValue(storageKey, prefix);
    queryClient.setQueryData(queryKey, prefix);
  }

  if (!project || isPending) return { labelPrefix: null, setLabelPrefix };
  const labelPrefix = chosenPrefix ?? assignLabelPrefixes(project).get(user.id) ?? DEFAULT_LABEL_PREFIX;
  return { labelPrefix, setLabelPrefix };
}

/**
 * @param {string} projectId
 * @returns {string|null} the label of the user's next sample point; null while loading
 */
export function useNextLabel(projectId) {
  const { labelPrefix } = useLabelPrefix(projectId);
  const { data: samplePoints } = useRecords('samplePoint', { projectId });

  return useMemo(() => {
    if (!labelPrefix || !samplePoints) return null;
    const labels = samplePoints.map((samplePoint) => samplePoint.label);
    return getNextLabel(labelPrefix, labels);
  }, [labelPrefix, samplePoints]);
}
