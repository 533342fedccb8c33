/** The part of a plant row that says which plant it is and how it is rated. */
import { capitalize, upperFirst } from 'es-toolkit';
import { REGION_NAMES } from '../../regions.js';
import { IDENTIFICATION } from './plantRows.js';

const UNRATED = {
  commonName: '',
  indicatorStatus: null,
  listedStatus: null,
  listEdition: null,
  statusRemark: '',
  hasAdaptations: false,
};

// "Carex", "Carex spp.", or a working name with a number or letter, such as "Carex sp. 1".
const GENUS_ONLY_NAME = /^([a-z]{3,})(?: spp?\.?| species)?(?: ?#?(\d+)| ([a-z]))?$/i;
// "Unknown grass", "unk. sedge", "unidentified forb"
const UNKNOWN_NAME = /^(unk|unid)/i;

// Rows with one name are summed as one species, so each unidentified plant needs a name of its own.
function makeNameUnique(name, usedNames) {
  let uniqueName = name;
  for (let number = 2; usedNames.includes(uniqueName); number += 1) uniqueName = `${name} ${number}`;
  return uniqueName;
}

/**
 * @param {{scientificName: string, commonName: string, indicatorStatus: ?string, listEdition: string}} listedPlant
 * @returns {object} row fields; the status stays null when the list gives none
 */
export function identifyListedPlant({ scientificName, commonName, indicatorStatus, listEdition }) {
  return {
    ...UNRATED,
    species: scientificName,
    commonName,
    identification: IDENTIFICATION.species,
    indicatorStatus,
    listedStatus: indicatorStatus,
    listEdition,
  };
}

/**
 * @param {{species: string, commonName?: string, identification?: string}} plant - one that is not on the plant list
 * @returns {object} row fields, with no status
 */
export function identifyUnratedPlant({ species, commonName = '', identification = IDENTIFICATION.species }) {
  return { ...UNRATED, species, commonName, identification };
}

/**
 * Reads a name that is not on the plant list: one word is a genus, and blank text is an unknown plant.
 *
 * @param {string} text - as typed
 * @param {string[]} usedNames - the names already in the stratum
 * @returns {object} row fields, with no status
 */
export function identifyTypedPlant(text, usedNames) {
  const name = text.trim().replace(/\s+/g, ' ');
  if (name === '' || UNKNOWN_NAME.test(name)) {
    const species = makeNameUnique(upperFirst(name) || 'Unknown plant', usedNames);
    return { ...UNRATED, species, identification: IDENTIFICATION.unknown };
  }
  const [, genus, number, letter] = GENUS_ONLY_NAME.exec(name) ?? [];
  if (genus) {
    const suffix = number ?? letter?.toUpperCase();
    const genusName = `${capitalize(genus)} sp.`;
    const species = suffix ? `${genusName} ${suffix}` : makeNameUnique(genusName, usedNames);
    return { ...UNRATED, species, identification: IDENTIFICATION.genus };
  }
  return { ...UNRATED, species: upperFirst(name), identification: IDENTIFICATION.species };
}

/**
 * Lists the statuses that the rules allow for a plant that the list knows, but does not rate in this region.
 *
 * @param {{ratings: Object<string, string>, listing: string, listEdition: string}} listedPlant
 * @returns {Array<{indicatorStatus: string, statusRemark: string}>}
 */
export function listStatusChoices({ ratings, listing, listEdition }) {
  // Without the region's own list, nothing shows that the plant is unrated there.
  if (listing === 'unknown') return [];

  const borrowedChoices = Object.entries(ratings).map(([region, indicatorStatus]) => ({
    indicatorStatus,
    statusRemark: `Rating of the ${REGION_NAMES[region]} region.`,
  }));
  const uplandRemark = `Not rated for this region on the ${listEdition} plant list.`;
  return [...borrowedChoices, { indicatorStatus: 'UPL', statusRemark: uplandRemark }];
}
