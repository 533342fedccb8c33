import { useQuery } from '@tanstack/react-query';
import { findPlant } from '../../../reference/plantSearch.js';

async function findPlants(speciesNames, region) {
  const entries = speciesNames.map(async (name) => [name, await findPlant(name, { region })]);
  return new Map(await Promise.all(entries));
}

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
