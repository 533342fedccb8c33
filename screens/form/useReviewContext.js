import { hasPairedUpland } from '@sedgeline/domain/forms/pairedUpland.js';
import { listSpeciesNames } from '@sedgeline/domain/forms/plants/plantRows.js';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useRecords, useSamplePointSummaries } from '../../hooks/useRecords.js';
import { lookUpSite } from '../../reference/siteLookup.js';
import { useFormState, useFormStore } from './formState.js';
import { useListedPlants } from './plants/useListedPlants.js';

/**
 * @param {object} samplePoint
 * @returns {object} the context of the template's `listWarnings`; a key is undefined until it has loaded
 */
export function useReviewContext(samplePoint) {
  const { lat, lon, projectId } = samplePoint;
  const formStore = useFormStore();
  const datasheetId = useFormState((state) => state.datasheet.id);
  const region = useFormState((state) => state.template.region);
  // A plant that is added while the sheet is open has the current list's status, and needs no check.
  const [speciesNames] = useState(() => listSpeciesNames(formStore.getState().answers));

  const { data: listedPlants } = useListedPlants(speciesNames, region);
  const { data: samplePoints } = useSamplePointSummaries(projectId);
  const { data: photos } = useRecords('photo', { parentId: datasheetId });
  const { data: mappedSite } = useQuery({
    queryKey: ['mappedSite', lat, lon],
    queryFn: () => lookUpSite({ lat, lon }),
  });

  return useMemo(
    () => ({
      samplePoint,
      mappedSite,
      listedPlants,
      photos,
      hasPairedUpland: samplePoints && hasPairedUpland(samplePoint, samplePoints),
    }),
    [listedPlants, mappedSite, photos, samplePoint, samplePoints],
  );
}
