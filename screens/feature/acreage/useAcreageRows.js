import { createAcreageRow } from '@sedgeline/domain/features/acreage.js';
import { sortByLabel } from '@sedgeline/domain/labels.js';
import { useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useMemo } from 'react';
import { useServices } from '../../../hooks/useServices.js';

const MAX_BLOCKING_MS = 50;

/** Clipping a large project takes seconds, so this yields to touches between features and stops when `signal` aborts. */
async function createRows({ features, ...studyOptions }, signal) {
  const rows = [];
  let yieldTime = Date.now();
  for (const feature of sortByLabel(features, ({ name }) => name)) {
    rows.push(createAcreageRow(feature, studyOptions));
    if (Date.now() - yieldTime < MAX_BLOCKING_MS) continue;
    await delay(0, { signal });
    yieldTime = Date.now();
  }
  return rows;
}

/**
 * @param {{features: object[], studyArea: object|null, studyAreaId: string|null}} inputs
 * @returns {object} a query of the results of createAcreageRow, by name
 */
export function useAcreageRows({ features, studyArea, studyAreaId }) {
  const { createId } = useServices();
  // The geometries are too large to hash, so each new set of them gets an id for the query key.
  const { inputId, inputs } = useMemo(
    () => ({ inputId: createId(), inputs: { features, studyArea, studyAreaId } }),
    [createId, features, studyArea, studyAreaId],
  );
  return useQuery({
    queryKey: ['acreageRows', inputId],
    queryFn: ({ signal }) => createRows(inputs, signal),
    gcTime: 0,
  });
}
