/** The fields of a feature that its form edits. */
import { sortBy } from 'es-toolkit';
import { calculateDistanceM } from '../calc/geometry.js';
import { featureSchema } from '../records/schemas.js';
import { validateFeatureName } from './names.js';

const MAX_LINKABLE_POINT_COUNT = 100;

const { shape } = featureSchema;
const normalizeText = (text) => text || null;
const normalizeCode = (code) => normalizeText(code?.toUpperCase());
// Special modifiers are lowercase, as in PUBHx, so a code that is typed with capitals is kept as it is.
const normalizeCowardinCode = (code) => (/^[A-Z]\d?[A-Z]/.test(code) ? code : normalizeCode(code));

export const EMPTY_FEATURE_DETAILS = {
  name: '',
  kind: null,
  geometryType: null,
  samplePointId: null,
  cowardinClass: null,
  resourceName: null,
  hgmClass: null,
  watersType: null,
  localWaterway: null,
  continuesOffSite: false,
};

/**
 * @param {object[]} otherFeatures - the project's other features
 * @param {string} [savedName] - always accepted, because two offline crews can have chosen the same name
 * @returns {object} a zod schema that capitalizes codes and converts empty text to null
 */
export function createFeatureDetailsSchema(otherFeatures, savedName) {
  return featureSchema.omit({ coordinates: true, vertices: true, inclusions: true, deleted: true }).extend({
    name: shape.name.superRefine((name, context) => {
      const message = name === savedName ? null : validateFeatureName(name, otherFeatures);
      if (message) context.addIssue({ code: 'custom', message });
    }),
    cowardinClass: shape.cowardinClass.transform(normalizeCowardinCode),
    watersType: shape.watersType.transform(normalizeCode),
    localWaterway: shape.localWaterway.transform(normalizeText),
  });
}

/**
 * @param {{coordinates: number[][], samplePointId?: string|null}} feature
 * @param {object[]} samplePoints
 * @returns {object[]} the points to offer as the feature's link: the current one, then those nearest its first vertex
 */
export function listLinkablePoints({ coordinates: [firstPosition], samplePointId }, samplePoints) {
  function getDistanceM({ id, lon, lat }) {
    if (id === samplePointId) return -1;
    return firstPosition ? calculateDistanceM(firstPosition, [lon, lat]) : 0;
  }

  const candidates = samplePoints.map((samplePoint) => ({ samplePoint, distanceM: getDistanceM(samplePoint) }));
  return sortBy(candidates, ['distanceM'])
    .slice(0, MAX_LINKABLE_POINT_COUNT)
    .map(({ samplePoint }) => samplePoint);
}
