/** Relates a new point's position to its project: the state and region to offer, and likely typing mistakes. */
import { isNearState, lookUpSite } from '../reference/siteLookup.js';
import { listStateRegions } from '../reference/stateRegions.js';

/**
 * @param {string} state - postal code
 * @param {{state: string, region: string}} project
 * @returns {string} the project's region if it reaches `state`; otherwise that state's largest region
 */
export function getDefaultRegion(state, project) {
  const regions = listStateRegions(state);
  return state === project.state || regions.includes(project.region) ? project.region : regions[0];
}

/**
 * The bundled boundaries are generalized, so a point beside the project's state keeps the project's values by default
 * and the mapped ones are only offered.
 *
 * @param {{lat: number, lon: number}} position
 * @param {{state: string, region: string}} project
 * @returns {Promise<{state: string, region: string}|null>} null outside every state and territory
 */
export async function suggestSite(position, project) {
  const { state, region } = await lookUpSite(position);
  return state && { state, region: region ?? getDefaultRegion(state, project) };
}

function listSignVariants({ lat, lon }) {
  return [
    { lat, lon },
    { lat, lon: -lon },
    { lat: -lat, lon },
    { lat: -lat, lon: -lon },
  ];
}

/**
 * @param {{lat: number, lon: number}} position - typed, and far from `state`
 * @param {string} state - postal code
 * @returns {Promise<{lat: number, lon: number}|null>} the position with its signs or order changed, if that is near
 *   `state`
 */
export async function findLikelyPosition(position, state) {
  const candidates = [position, { lat: position.lon, lon: position.lat }].flatMap(listSignVariants);
  for (const candidate of candidates) {
    if (Math.abs(candidate.lat) <= 90 && (await isNearState(candidate, state))) return candidate;
  }
  return null;
}
