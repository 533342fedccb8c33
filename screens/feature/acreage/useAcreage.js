import { createAcreageRow } from '@sedgeline/domain/features/acreage.js';
import { listOverlapCandidates, measureOverlap } from '@sedgeline/domain/features/overlaps.js';
import { sortByLabel } from '@sedgeline/domain/labels.js';
import { useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { createYieldToUi, mapWithYields } from '../../../formats/yielding.js';
import { useServices } from '../../../hooks/useServices.js';

// Clipping a large project takes seconds, so it yields between features and stops when `signal` aborts.
async function calculateAcreage({ features, ...studyOptions }, signal) {
  const yieldToUi = createYieldToUi(signal);
  const sortedFeatures = sortByLabel(features, ({ name }) => name);
  const rows = await mapWithYields(sortedFeatures, (feature) => createAcreageRow(feature, studyOptions), yieldToUi);
  const countedFeatures = rows.filter((row) => row.exclusionReason === null).map((row) => row.feature);
  const overlaps = await mapWithYields(listOverlapCandidates(countedFeatures), measureOverlap, yieldToUi);
  return { rows, overlaps: compact(overlaps) };
}

/**
 * @param {{features: object[], studyArea: object|null, studyAreaId: string|null}} inputs
 * @returns {object} a query of `{ rows, overlaps }`: the results of createAcreageRow by name, and of measureOverlap
 */
export function useAcreage({ features, studyArea, studyAreaId }) {
  const { createId } = useServices();
  // The geometries are too large to hash, so each new set of them gets an id for the query key.
  const { inputId, inputs } = useMemo(
    () => ({ inputId: createId(), inputs: { features, studyArea, studyAreaId } }),
    [createId, features, studyArea, studyAreaId],
  );
  return useQuery({
    queryKey: ['acreage', inputId],
    queryFn: ({ signal }) => calculateAcreage(inputs, signal),
    gcTime: 0,
  });
}
