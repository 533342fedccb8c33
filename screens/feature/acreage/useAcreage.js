import { createAcreageRow } from '@sedgeline/domain/features/acreage.js';
import { listOverlapCandidates, measureOverlap } from '@sedgeline/domain/features/overlaps.js';
import { sortByLabel } from '@sedgeline/domain/labels.js';
import { useQuery } from '@tanstack/react-query';
import { compact, delay } from 'es-toolkit';
import { useMemo } from 'react';
import { useServices } from '../../../hooks/useServices.js';

const MAX_BLOCKING_MS = 50;

/** Clipping a large project takes seconds, so this yields to touches between items and stops when `signal` aborts. */
async function mapInBatches(items, transform, signal) {
  const results = [];
  let batchStartMs = Date.now();
  for (const item of items) {
    results.push(transform(item));
    if (Date.now() - batchStartMs < MAX_BLOCKING_MS) continue;
    await delay(0, { signal });
    batchStartMs = Date.now();
  }
  return results;
}

async function calculateAcreage({ features, ...studyOptions }, signal) {
  const sortedFeatures = sortByLabel(features, ({ name }) => name);
  const rows = await mapInBatches(sortedFeatures, (feature) => createAcreageRow(feature, studyOptions), signal);
  const countedFeatures = rows.filter((row) => row.exclusionReason === null).map((row) => row.feature);
  const overlaps = await mapInBatches(listOverlapCandidates(countedFeatures), measureOverlap, signal);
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
