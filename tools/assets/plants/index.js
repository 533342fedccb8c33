import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createPlantList } from './createPlantList.js';
import { readCommonPlants } from './readCommonPlants.js';

/**
 * Writes plants.json, the searchable list, and summary.json, which describes it.
 *
 * @param {{outputDirectory: string, rootDirectory: string}} options
 */
export async function buildAsset({ outputDirectory, rootDirectory }) {
  const plantList = createPlantList(await readCommonPlants(rootDirectory));
  const summary = {
    edition: plantList.edition,
    listedCount: plantList.plants.filter((plant) => plant.isListed).length,
    isComplete: false,
  };
  await writeFile(path.join(outputDirectory, 'plants.json'), JSON.stringify(plantList));
  await writeFile(path.join(outputDirectory, 'summary.json'), JSON.stringify(summary));
}
