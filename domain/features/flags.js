/** Flags are the numbered vertices of a feature. Only the number is stored, so a rename also renames the flags. */

// Other names are used whole: initials would give "North Pond" and "New Pond" the same flags.
const PREFIX_RULES = [
  { pattern: /^wetland[\s#-]*(?=\d)/i, replacement: 'W' },
  { pattern: /^stream[\s#-]*(?=\d)/i, replacement: 'S' },
  // One or two letters, as in "Wetland A" or "Wetland B2 north". "SP" is excluded because SP-1 is a sample point.
  { pattern: /^wetland[\s-]+(?!SP\b)(?=[A-Z]{1,2}\d*(?:$|[\s-]))/i, replacement: '' },
];

/**
 * @param {string} featureName
 * @returns {string} "A" for "Wetland A", "W1" for "Wetland 1", "S2" for "Stream 2"; otherwise the whole name
 */
export function getFlagPrefix(featureName) {
  const name = featureName.trim().replace(/\s+/g, ' ');
  const rule = PREFIX_RULES.find(({ pattern }) => pattern.test(name));
  return rule ? name.replace(rule.pattern, rule.replacement) : name;
}

/** Returns the label of flag `flagNumber` of the feature named `featureName`, such as "A-7". */
export function formatFlagLabel(featureName, flagNumber) {
  return `${getFlagPrefix(featureName)}-${flagNumber}`;
}

function listRingFlags({ coordinates, vertices = [] }, inclusionIndex) {
  return vertices.flatMap((vertex, vertexIndex) => {
    if (!vertex.flagNumber) return [];
    const [lon, lat] = coordinates[vertexIndex];
    return { ...vertex, lon, lat, vertexIndex, inclusionIndex };
  });
}

/**
 * @param {{name: string, coordinates: number[][], vertices?: object[], inclusions?: object[]}} feature
 * @returns {object[]} `{ label, lon, lat, vertexIndex, inclusionIndex, ...vertex }` by flag number; `inclusionIndex`
 *   is null on the outer boundary
 */
export function listFlags(feature) {
  const flags = [...listRingFlags(feature, null), ...(feature.inclusions ?? []).flatMap(listRingFlags)];
  return flags
    .sort((first, second) => first.flagNumber - second.flagNumber)
    .map((flag) => ({ label: formatFlagLabel(feature.name, flag.flagNumber), ...flag }));
}
