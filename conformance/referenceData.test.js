import path from 'node:path';
import { REGION_CODES } from '@sedgeline/domain/regions.js';
import { groupBy, mapValues, pickBy } from 'es-toolkit';
import { createPlantCatalog } from '../reference/plantCatalog.js';
import { getMlraRegion, listStateRegions } from '../reference/stateRegions.js';
import { createPlantList } from '../tools/assets/plants/createPlantList.js';
import { readCommonPlants } from '../tools/assets/plants/readCommonPlants.js';
import { readPlantSource } from '../tools/assets/plants/readPlantSource.js';
import { readMlraArchive } from '../tools/assets/sites/readMlraArchive.js';
import { getConformancePath, readConformanceCsv, readConformanceJson } from './conformanceData.js';

const rootDirectory = process.cwd();
const agencyDirectory = process.env.AGENCY_DATA_DIRECTORY ?? getConformancePath('../agency-data');

const listRows = readConformanceCsv('nwpl_2022.csv');
const synonymRows = readConformanceCsv('nwpl_synonyms.csv');

function readRatings(row) {
  return pickBy(Object.fromEntries(REGION_CODES.map((region) => [region, row[region.toLowerCase()]])), Boolean);
}

const expectedRatings = new Map(listRows.map((row) => [row.scientific_name, readRatings(row)]));

function listRatings(taxa) {
  return taxa.map(({ scientificName, ratings }) => [scientificName, ratings]);
}

function listExpectedRatings(taxa) {
  return taxa.map(({ scientificName }) => [scientificName, expectedRatings.get(scientificName) ?? {}]);
}

/** Returns the names in `rows` for which `taxa` omit an expected candidate. */
function listIncompleteSynonyms(rows, taxa) {
  const links = new Set(taxa.flatMap((taxon) => taxon.synonyms.map(({ name }) => `${name}>${taxon.scientificName}`)));
  return rows
    .filter((row) => row.nwpl_name.split('|').some((candidate) => !links.has(`${row.alternate_name}>${candidate}`)))
    .map((row) => row.alternate_name);
}

describe('the table of commonly recorded plants', () => {
  let taxa;
  beforeAll(async () => {
    ({ taxa } = await readCommonPlants(rootDirectory));
  });

  it('has every rating as the 2022 list gives it', () => {
    expect(listRatings(taxa)).toEqual(listExpectedRatings(taxa));
  });

  it('holds no unlisted species that is a synonym of a listed one', () => {
    const synonyms = new Set(synonymRows.map((row) => row.alternate_name));

    expect(taxa.filter((taxon) => synonyms.has(taxon.scientificName))).toEqual([]);
  });

  it('holds every candidate of each of its synonyms', () => {
    const ownSynonyms = new Set(taxa.flatMap((taxon) => taxon.synonyms.map((synonym) => synonym.name)));
    const rows = synonymRows.filter((row) => ownSynonyms.has(row.alternate_name));

    expect(listIncompleteSynonyms(rows, taxa)).toEqual([]);
  });

  it('holds the species of the NCNE supplement example', () => {
    const { cases } = readConformanceJson('vegetation-cases.json');
    const { strata } = cases.find(({ id }) => id === 'ncne_supplement_tables_3_4');
    const expectedNames = Object.values(strata).flatMap((plants) => plants.map((plant) => plant.species));

    expect(taxa.map((taxon) => taxon.scientificName)).toEqual(expect.arrayContaining(expectedNames));
  });
});

describe('the whole plant list', () => {
  let source;
  let catalog;
  beforeAll(async () => {
    source = await readPlantSource({ rootDirectory, agencyDirectory, log: () => {} });
    catalog = createPlantCatalog(createPlantList(source));
  });

  it('has every rating as the 2022 list gives it', () => {
    expect(listRatings(source.taxa)).toEqual(listExpectedRatings(source.taxa));
  });

  it('finds every listed name first, with its ratings', () => {
    const results = listRows.map((row) => catalog.searchPlants(row.scientific_name, { region: 'NCNE' })[0]);

    expect(listRatings(results)).toEqual([...expectedRatings]);
  });

  it('has the expected USDA symbols, except for one name with two misapplied records', () => {
    const rows = listRows.filter((row) => catalog.findPlant(row.scientific_name).symbol !== row.usda_symbol);

    expect(rows.map((row) => row.scientific_name)).toEqual(['Rumex britannica']);
  });

  it('asks for confirmation of every doubtful synonym, except for four species that only changed genus', () => {
    const certainNames = new Set(
      source.taxa.flatMap((taxon) => taxon.synonyms.filter((synonym) => !synonym.isAmbiguous).map(({ name }) => name)),
    );

    const rows = synonymRows.filter(
      (row) => row.requires_confirmation === 'true' && certainNames.has(row.alternate_name),
    );

    expect(rows.map((row) => row.alternate_name)).toEqual([
      'Gerardia paupercula',
      'Hicoria ovalis',
      'Mariscus californicus',
      'Poa refracta',
    ]);
  });

  it('links every synonym to each candidate, except for two names that PLANTS misprints', () => {
    expect(listIncompleteSynonyms(synonymRows, source.taxa)).toEqual([
      'Melanthium racemosum',
      'Scirpus littoralis var. capensis',
    ]);
  });
});

describe('regions', () => {
  const mlraRows = readConformanceCsv('mlra_2022_regions.csv');

  it('gives each state its regions, largest share first', () => {
    const rowsByState = groupBy(readConformanceCsv('state_regions.csv'), (row) => row.state_code);

    const regionsByState = mapValues(rowsByState, (rows, state) => listStateRegions(state));

    expect(regionsByState).toEqual(mapValues(rowsByState, (rows) => rows.map((row) => row.region_code)));
  });

  it('gives each MLRA its region, except for the evenly split MLRA 39', () => {
    const rows = mlraRows.filter(
      (row) => getMlraRegion({ lrr: row.lrr_symbol[0], mlra: row.mlra_symbol }) !== row.region_code,
    );

    expect(rows.map((row) => row.mlra_symbol)).toEqual(['39']);
  });

  it('reads each MLRA and its LRR from the NRCS shapefile', async () => {
    const features = await readMlraArchive(path.join(agencyDirectory, 'MLRA_52_2022.zip'));

    const pairs = features.map(({ properties }) => `${properties.mlra} ${properties.lrr}`);
    expect(pairs.sort()).toEqual(mlraRows.map((row) => `${row.mlra_symbol} ${row.lrr_symbol[0]}`).sort());
  });
});
