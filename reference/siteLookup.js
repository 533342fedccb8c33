import { listRegionLrrs } from '@sedgeline/domain/regions.js';
import { findArea } from './areaIndex.js';
import { getMlraRegion, listStateRegions } from './stateRegions.js';

// The boundaries are generalized, so a tidal marsh or a small island can lie outside every polygon.
const COAST_TOLERANCE_KM = 5;
const NEAR_STATE_TOLERANCE_KM = 25;

async function loadAreas() {
  const areas = await import('./siteAreas.js');
  return areas.SITE_AREAS;
}

function getOnlyItem(items) {
  return items.length === 1 ? items[0] : null;
}

/**
 * Suggests the header values of a data sheet from a position. A value that the bundled data cannot determine is null.
 *
 * @param {{lat: number, lon: number}} position - WGS 84 degrees
 * @returns {Promise<{state: ?string, county: ?string, region: ?string, lrr: ?string, mlra: ?string}>}
 */
export async function lookUpSite(position) {
  const { counties, mlras } = await loadAreas();
  const county = findArea(counties, position, COAST_TOLERANCE_KM);
  const resourceArea = findArea(mlras, position, COAST_TOLERANCE_KM);
  const region = getOnlyItem(listStateRegions(county?.state)) ?? (resourceArea && getMlraRegion(resourceArea));

  return {
    state: county?.state ?? null,
    county: county?.name ?? null,
    region,
    lrr: resourceArea?.lrr ?? getOnlyItem(listRegionLrrs(region)),
    mlra: resourceArea?.mlra ?? null,
  };
}

/**
 * @param {{lat: number, lon: number}} position - WGS 84 degrees
 * @param {string} state - postal code
 * @returns {Promise<boolean>} whether the position is in the state or within 25 km of it
 */
export async function isNearState(position, state) {
  const { counties } = await loadAreas();
  const stateCounties = counties.filter((county) => county.properties.state === state);
  return findArea(stateCounties, position, NEAR_STATE_TOLERANCE_KM) !== null;
}
