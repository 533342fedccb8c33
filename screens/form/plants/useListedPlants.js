import { useQuery } from '@tanstack/react-query';
import { findPlants } from '../../../reference/plantSearch.js';

/**
 * @param {string[]} speciesNames - scientific names
 * @param {string} region
 * @returns {object} a query of a Map from each name to its entry on the plant list, or to null
 */
export function useListedPlants(speciesNames, region) {
  return useQuery({
    queryKey: ['listedPlants', region, speciesNames],
    queryFn: () => findPlants(speciesNames, region),
  });
}
