import { readPlants } from '@sedgeline/domain/forms/plants/plantRows.js';
import { listRecentSpecies } from '@sedgeline/domain/forms/recentValues.js';
import { useMemo } from 'react';
import { useFormState } from '../formState.js';

/**
 * @param {object} plantTable - the open sheet's plant table field
 * @param {string} [stratumId]
 * @returns {{plantTable: object, recentNames: string[], addedNames: string[]}} the `scope` of a SpeciesSearchSheet:
 *   the project's recent species, and those already in the stratum
 */
export function useSearchScope(plantTable, stratumId) {
  const answers = useFormState((state) => state.answers);
  const recentSheets = useFormState((state) => state.recentSheets);

  return useMemo(() => {
    const plants = readPlants(answers, plantTable.listStrata(answers));
    return {
      plantTable,
      recentNames: listRecentSpecies([{ answers }, ...recentSheets], stratumId),
      addedNames: plants.filter((plant) => plant.stratum === stratumId).map((plant) => plant.species),
    };
  }, [answers, plantTable, recentSheets, stratumId]);
}
