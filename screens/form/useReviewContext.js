import { hasPairedUpland } from '@sedgeline/domain/forms/pairedUpland.js';
import { listSpeciesNames } from '@sedgeline/domain/forms/plants/plantRows.js';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useRecords, useSamplePointSummaries } from '../../hooks/useRecords.js';
import { lookUpSite } from '../../reference/siteLookup.js';
import { useFormState, useFormStore } from './formState.js';
import { useListedPlants } from './plants/useListedPlants.js';

function buildReviewContext(samplePoint, [listedPlants, samplePoints, photos, mappedSite]) {
  return {
    samplePoint,
    mappedSite,
    listedPlants,
    photos,
    hasPairedUpland: samplePoints && hasPairedUpland(samplePoint, samplePoints),
  };
}

/**
 * @param {object} samplePoint
 * @returns {{reviewContext: object, loadReviewContext: () => Promise<object>}} the context of the template's
 *   `listWarnings`. A key of `reviewContext` is undefined until it has loaded, and lags behind a write.
 */
export function useReviewContext(samplePoint) {
  const { lat, lon, projectId } = samplePoint;
  const formStore = useFormStore();
  const datasheetId = useFormState((state) => state.datasheet.id);
  const region = useFormState((state) => state.template.region);
  // A plant that is added while the sheet is open has the current list's status, and needs no check.
  const [speciesNames] = useState(() => listSpeciesNames(formStore.getState().answers));

  const { data: listedPlants, refetch: refetchPlants } = useListedPlants(speciesNames, region);
  const { data: samplePoints, refetch: refetchPoints } = useSamplePointSummaries(projectId);
  const { data: photos, refetch: refetchPhotos } = useRecords('photo', { parentId: datasheetId });
  const { data: mappedSite, refetch: refetchSite } = useQuery({
    queryKey: ['mappedSite', lat, lon],
    queryFn: () => lookUpSite({ lat, lon }),
  });

  const reviewContext = useMemo(
    () => buildReviewContext(samplePoint, [listedPlants, samplePoints, photos, mappedSite]),
    [listedPlants, mappedSite, photos, samplePoint, samplePoints],
  );
  const loadReviewContext = useCallback(async () => {
    const results = await Promise.all([refetchPlants(), refetchPoints(), refetchPhotos(), refetchSite()]);
    const values = results.map((result) => result.data);
    return buildReviewContext(samplePoint, values);
  }, [refetchPhotos, refetchPlants, refetchPoints, refetchSite, samplePoint]);

  return { reviewContext, loadReviewContext };
}
