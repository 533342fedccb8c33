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
 * @param {{lat: number, lon: number}} position
 * @param {{state: string, region: string}} project
 * @returns {Promise<{state: string, region: string}>} the project's own outside every state and territory
 */
export async function suggestSite(position, project) {
  const site = await lookUpSite(position);
  const state = site.state ?? project.state;
  return { state, region: site.region ?? getDefaultRegion(state, project) };
}

/**
 * @param {{lat: number, lon: number}} position
 * @param {string[]} states - postal codes
 * @returns {Promise<boolean>}
 */
export async function isNearAnyState(position, states) {
  const results = await Promise.all(states.map((state) => isNearState(position, state)));
  return results.includes(true);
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
