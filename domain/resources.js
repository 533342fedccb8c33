/** An aquatic resource, such as "Wetland A", is the set of features and sample points that carry its name. */
import { normalizeLabel, sortByLabel } from './labels.js';

/**
 * Groups records by resource name, ignoring case and spacing. A point that serves several resources is in each.
 *
 * @param {{samplePoints: object[], features: object[]}} records
 * @returns {Array<{name: string, samplePoints: object[], features: object[]}>} in natural order of name
 */
export function listResources({ samplePoints, features }) {
  const resources = new Map();

  function getResource(name) {
    const key = normalizeLabel(name);
    if (!resources.has(key)) resources.set(key, { name, samplePoints: [], features: [] });
    return resources.get(key);
  }

  for (const feature of features) {
    if (feature.resourceName) getResource(feature.resourceName).features.push(feature);
  }
  for (const samplePoint of samplePoints) {
    for (const resource of new Set(samplePoint.resourceNames.map(getResource))) resource.samplePoints.push(samplePoint);
  }
  return sortByLabel([...resources.values()], (resource) => resource.name);
}
