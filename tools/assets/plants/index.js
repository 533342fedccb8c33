import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { REGION_CODES } from '@sedgeline/domain/regions.js';
import { createPlantList } from './createPlantList.js';
import { readPlantSource } from './readPlantSource.js';

/**
 * Writes plants.json, the searchable list, and summary.json, which describes it.
 *
 * @param {{outputDirectory: string, rootDirectory: string, agencyDirectory: string|null, log: Function}} options
 */
export async function buildAsset({ outputDirectory, ...sourceOptions }) {
  const source = await readPlantSource(sourceOptions);
  const summary = {
    edition: source.edition,
    listedCount: source.taxa.filter((taxon) => Object.keys(taxon.ratings).length > 0).length,
    isComplete: source.isAgencyList && source.regions.length === REGION_CODES.length,
  };
  await writeFile(path.join(outputDirectory, 'plants.json'), JSON.stringify(createPlantList(source)));
  await writeFile(path.join(outputDirectory, 'summary.json'), JSON.stringify(summary));
}
