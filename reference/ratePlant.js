import { identifyListedPlant, identifyUnratedPlant } from '@sedgeline/domain/forms/plants/plantIdentities.js';
import { rateIdentity } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { findPlant } from './plantSearch.js';

/**
 * Rates a plant afresh for a table, whatever status it had elsewhere.
 *
 * @param {object} plantTable - a plant table field
 * @param {{species: string, commonName?: string, identification?: string}} plant
 * @param {Map<string, string>} savedStatuses - see rateIdentity
 * @returns {Promise<object>} row fields; the status is null when the table's list gives none
 */
export async function ratePlant(plantTable, plant, savedStatuses) {
  const listedPlant = await findPlant(plant.species, { region: plantTable.region });
  const identity = listedPlant ? identifyListedPlant(listedPlant) : identifyUnratedPlant(plant);
  return rateIdentity(plantTable, identity, savedStatuses);
}
