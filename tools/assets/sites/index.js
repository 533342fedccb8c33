import { listPolygons } from '@sedgeline/domain/calc/geometryPositions.js';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { STATE_NAMES } from '@sedgeline/domain/states.js';
import { bbox } from '@turf/bbox';
import { invert } from 'es-toolkit';
import { feature } from 'topojson-client';
import { encodeRing } from '../../../reference/areaIndex.js';
import { findAgencyFile } from '../agencyFiles.js';
import { readMlraArchive } from './readMlraArchive.js';

// A county's FIPS code starts with that of its state.
const STATE_FIPS_LENGTH = 2;
const STATE_CODES_BY_NAME = {
  ...invert(STATE_NAMES),
  'Commonwealth of the Northern Mariana Islands': 'MP',
  'United States Virgin Islands': 'VI',
};

async function readCounties(rootDirectory) {
  const topologyPath = path.join(rootDirectory, 'node_modules/us-atlas/counties-10m.json');
  const topology = JSON.parse(await readFile(topologyPath, 'utf8'));
  const stateCodesByFips = new Map(
    topology.objects.states.geometries.map((state) => [state.id, STATE_CODES_BY_NAME[state.properties.name]]),
  );

  return feature(topology, topology.objects.counties).features.map((county) => ({
    geometry: county.geometry,
    properties: { name: county.properties.name, state: stateCodesByFips.get(county.id.slice(0, STATE_FIPS_LENGTH)) },
  }));
}

async function readMlras(agencyDirectory) {
  const archivePath = findAgencyFile(agencyDirectory, /mlra.*\.zip$/i);
  return archivePath ? readMlraArchive(archivePath) : [];
}

function convertToAreas({ geometry, properties }) {
  return listPolygons(geometry).map((rings) => {
    const [west, south, east, north] = bbox({ type: 'Polygon', coordinates: rings });
    return { properties, bbox: { west, south, east, north }, rings: rings.map(encodeRing) };
  });
}

/**
 * Writes areas.json: every county and, from the agency data, every major land resource area (MLRA).
 *
 * @param {{outputDirectory: string, agencyDirectory: string|null, rootDirectory: string}} options
 */
export async function buildAsset({ outputDirectory, agencyDirectory, rootDirectory }) {
  const counties = await readCounties(rootDirectory);
  const mlras = await readMlras(agencyDirectory);
  const areas = { counties: counties.flatMap(convertToAreas), mlras: mlras.flatMap(convertToAreas) };
  await writeFile(path.join(outputDirectory, 'areas.json'), JSON.stringify(areas));
}
