// The wetland list has no symbols or synonyms, and follows another taxonomy than USDA PLANTS. This module finds, for
// each PLANTS name, the listed plants that it can mean; a species that leads to none is unlisted.
import { sortBy, uniq, without } from 'es-toolkit';
import { isBinomial, splitWords } from '../../../reference/plantNames.js';

function groupToMap(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

function getNameKey(name) {
  return splitWords(name).join(' ');
}

/** Equal for spellings that differ in gender or diphthong: Arctous ruber and rubra, caespitosa and cespitosa. */
function getSpellingKey(name) {
  return getNameKey(name)
    .replaceAll('ae', 'e')
    .replace(/er$/, 'r')
    .replace(/(us|um|a|is|e|ii|i)$/, '');
}

function capitalizeWords(text) {
  return text.replace(/(^|[ -])[a-z]/g, (start) => start.toUpperCase());
}

/** A type variety, such as Cornus sericea ssp. sericea, stands for its species. */
function getTaxonName({ name, speciesName }) {
  const epithet = speciesName.split(' ')[1];
  return name.endsWith(` ${epithet}`) ? speciesName : name;
}

/** Pairs each listed plant with the PLANTS record of its name, preferring an accepted name to a synonym. */
function linkListedPlants(listedPlants, records) {
  const recordsByName = groupToMap(records, (record) => getNameKey(record.name));
  const recordsBySpelling = groupToMap(records, (record) => getSpellingKey(record.name));

  return listedPlants.map((plant) => {
    const { scientificName } = plant;
    const matches =
      recordsByName.get(getNameKey(scientificName)) ?? recordsBySpelling.get(getSpellingKey(scientificName));
    return { plant, record: matches?.[0] };
  });
}

function summarizeLinks(links) {
  return {
    names: links.map((link) => link.plant.scientificName),
    isCertain: !links.some((link) => link.record.isMisapplied),
  };
}

/** Returns a function from an accepted PLANTS record to the names under which the app offers that plant. */
function createResolver(links, mergedSpecies) {
  const foundLinks = links.filter((link) => link.record);
  const linksByTaxon = groupToMap(foundLinks, (link) => getTaxonName(link.record.accepted));
  const linksBySpecies = groupToMap(foundLinks, (link) => link.record.accepted.speciesName);

  return function resolveTaxon(accepted) {
    const ownLinks = linksByTaxon.get(getTaxonName(accepted));
    if (ownLinks) return summarizeLinks(ownLinks);

    // A variety that the list does not name takes the rating of its species.
    const speciesLinks = linksByTaxon.get(accepted.speciesName);
    if (speciesLinks) return { ...summarizeLinks(speciesLinks), isInherited: true };

    const varietyLinks = linksBySpecies.get(accepted.speciesName) ?? [];
    const names = [...summarizeLinks(varietyLinks).names, ...(mergedSpecies.get(accepted.speciesName) ?? [])];
    if (names.length > 0) return { names, isCertain: false };
    return { names: [accepted.speciesName], isCertain: true, isUnlisted: true };
  };
}

function createTaxon({ scientificName, commonName, ratings }, record) {
  const checklistName = record && !record.isMisapplied ? capitalizeWords(record.accepted.commonName) : '';
  const commonNames = [commonName, checklistName].filter(Boolean);
  return { scientificName, commonNames, symbol: record?.symbol ?? '', ratings, synonyms: [], isCommon: false };
}

/** Returns the plants that a name can mean. `homonyms` are the PLANTS records with that name. */
function resolveName(homonyms, resolveTaxon, listedNames) {
  const { name, speciesName } = homonyms[0];
  const resolutions = homonyms.map((record) => resolveTaxon(record.accepted));
  // The varieties of unlisted species would enlarge the asset, and none changes a result.
  if (name !== speciesName && resolutions.every((resolution) => resolution.isUnlisted)) return { candidateNames: [] };

  const names = resolutions.flatMap((resolution) => resolution.names);
  // PLANTS can file a variety under another species although the list rates the species in its name.
  if (listedNames.has(speciesName) && resolutions.some((resolution) => resolution.isInherited)) names.push(speciesName);

  const candidateNames = uniq(names);
  const isCertain =
    resolutions.every((resolution) => resolution.isCertain) && !homonyms.some((record) => record.isDoubtful);
  return { candidateNames, isAmbiguous: candidateNames.length > 1 || !isCertain };
}

/** A species that keeps its epithet is the same in every taxonomy. The Corps may not accept any other synonym. */
function isRenamedSpecies(record, candidateName) {
  const getEpithetKey = (name) => getSpellingKey(name).split(' ').at(-1);
  const taxonName = getTaxonName(record);
  return isBinomial(taxonName) && getEpithetKey(taxonName) === getEpithetKey(candidateName);
}

function addSynonyms(taxaByName, { recordsByName, resolveTaxon, listedNames, mergedSpecies }) {
  const listedKeys = new Set([...listedNames].map(getNameKey));
  for (const [name, homonyms] of recordsByName) {
    if (listedKeys.has(getNameKey(name))) continue;

    const { candidateNames, isAmbiguous } = resolveName(homonyms, resolveTaxon, listedNames);
    for (const candidateName of without(candidateNames, name)) {
      const isConfirmed =
        isRenamedSpecies(homonyms[0], candidateName) || mergedSpecies.get(name)?.includes(candidateName);
      const synonym = { name, symbol: homonyms[0].symbol, isAmbiguous: isAmbiguous || !isConfirmed };
      taxaByName.get(candidateName)?.synonyms.push(synonym);
    }
  }
}

/**
 * A name such as "Juncus marginatus var. biflorus" shows that some authors unite two species. When only one of them is
 * listed, the list may include the other in it, so the unlisted name also leads to the listed one.
 */
function addUnlistedRelatives(taxaByName, { recordsByName, resolveTaxon }) {
  for (const record of [...recordsByName.values()].flat()) {
    const speciesRecord = recordsByName.get(record.speciesName)?.[0];
    if (record.name === record.speciesName || !speciesRecord) continue;

    const resolutions = [resolveTaxon(record.accepted), resolveTaxon(speciesRecord.accepted)];
    const unlisted = resolutions.find((resolution) => resolution.isUnlisted);
    const listed = resolutions.find((resolution) => !resolution.isUnlisted);
    if (!unlisted || !listed) continue;

    for (const listedName of listed.names) {
      taxaByName
        .get(listedName)
        .synonyms.push({ name: unlisted.names[0], symbol: '', isAmbiguous: true, isRelative: true });
    }
  }
}

/**
 * @param {Array<{scientificName: string, commonName: string, ratings: object}>} listedPlants
 * @param {import('./readChecklist.js').ChecklistRecord[]} checklist
 * @param {Map<string, string[]>} mergedSpecies - the listed names that include each synonym of the project's table
 * @returns {import('./createPlantList.js').Taxon[]} the listed plants, then the unlisted species
 */
export function joinChecklist(listedPlants, checklist, mergedSpecies) {
  const acceptedBySymbol = new Map(
    checklist.filter((record) => record.isAccepted).map((record) => [record.symbol, record]),
  );
  const records = sortBy(checklist, [(record) => Number(!record.isAccepted), (record) => Number(record.isDoubtful)])
    .map((record) => ({ ...record, accepted: acceptedBySymbol.get(record.acceptedSymbol) }))
    .filter((record) => record.accepted);

  const links = linkListedPlants(listedPlants, records);
  const resolveTaxon = createResolver(links, mergedSpecies);
  const unlistedSpecies = records.filter(
    (record) => record.isAccepted && record.name === record.speciesName && resolveTaxon(record).isUnlisted,
  );

  const taxa = [
    ...links.map(({ plant, record }) => createTaxon(plant, record)),
    ...unlistedSpecies.map((record) => createTaxon({ scientificName: record.name, ratings: {} }, record)),
  ];
  const taxaByName = new Map(taxa.map((taxon) => [taxon.scientificName, taxon]));
  const listedNames = new Set(listedPlants.map((plant) => plant.scientificName));
  const recordsByName = groupToMap(records, (record) => record.name);
  addSynonyms(taxaByName, { recordsByName, resolveTaxon, listedNames, mergedSpecies });
  addUnlistedRelatives(taxaByName, { recordsByName, resolveTaxon });
  return [...taxaByName.values()];
}
