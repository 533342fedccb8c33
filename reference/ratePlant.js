import { identifyListedPlant, identifyUnratedPlant } from '@sedgeline/domain/forms/plants/plantIdentities.js';
import { rateIdentity } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { findPlant } from './plantSearch.js';

/**
 * Looks up the status of `plant` for `plantTable`, ignoring any status that it already has.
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
