import { findAgencyFile, listAgencyFiles } from '../agencyFiles.js';
import { joinChecklist } from './joinChecklist.js';
import { readChecklist } from './readChecklist.js';
import { readCommonPlants } from './readCommonPlants.js';
import { readWetlandList } from './readWetlandList.js';

function mapSynonymsToNames(commonTaxa, listedPlants) {
  const listedNames = new Set(listedPlants.map((plant) => plant.scientificName));
  const namesBySynonym = new Map();
  for (const { scientificName, synonyms } of commonTaxa.filter((taxon) => listedNames.has(taxon.scientificName))) {
    for (const { name } of synonyms) namesBySynonym.set(name, [...(namesBySynonym.get(name) ?? []), scientificName]);
  }
  return namesBySynonym;
}

/** Adds the project's names to the agencies' taxa. Ratings come from the agency's edition alone. */
function addCommonTaxa(taxa, commonTaxa) {
  const commonTaxaByName = new Map(commonTaxa.map((taxon) => [taxon.scientificName, taxon]));
  return taxa.map((taxon) => {
    const commonTaxon = commonTaxaByName.get(taxon.scientificName);
    if (!commonTaxon) return taxon;

    const ambiguousNames = commonTaxon.synonyms.filter(({ isAmbiguous }) => isAmbiguous).map(({ name }) => name);
    const agencySynonyms = taxon.synonyms.map((synonym) =>
      ambiguousNames.includes(synonym.name) ? { ...synonym, isAmbiguous: true } : synonym,
    );
    return {
      ...taxon,
      commonNames: [...taxon.commonNames, ...commonTaxon.commonNames],
      synonyms: [...agencySynonyms, ...commonTaxon.synonyms],
      isCommon: true,
    };
  });
}

/**
 * Reads the whole National Wetland Plant List when the agency data holds it, and the project's own table otherwise.
 *
 * @param {{rootDirectory: string, agencyDirectory: string|null, log: function(string): void}} options
 * @returns {Promise<{edition: string, regions: string[], taxa: object[], isAgencyList: boolean}>}
 */
export async function readPlantSource({ rootDirectory, agencyDirectory, log }) {
  const commonPlants = await readCommonPlants(rootDirectory);
  const workbookPaths = listAgencyFiles(agencyDirectory, /\.xlsx$/i);
  if (workbookPaths.length === 0) {
    if (agencyDirectory) log(`${agencyDirectory} has no .xlsx workbook; using the table of commonly recorded plants`);
    return { ...commonPlants, isAgencyList: false };
  }

  const checklistPath = findAgencyFile(agencyDirectory, /^plantlst.*\.(txt|csv)$/i);
  if (!checklistPath) throw new Error(`${agencyDirectory} has no plantlst.txt; the plant list needs its synonyms`);

  const { edition, regions, plants } = await readWetlandList(workbookPaths, log);
  const checklist = await readChecklist(checklistPath, log);
  const taxa = joinChecklist(plants, checklist, mapSynonymsToNames(commonPlants.taxa, plants));
  return { edition, regions, taxa: addCommonTaxa(taxa, commonPlants.taxa), isAgencyList: true };
}
