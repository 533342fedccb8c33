/**
 * The 50/20 rule. In each stratum, the dominants are the most abundant species that together have more than 50% of its
 * total cover, plus every species that has 20% or more by itself.
 *
 * `cover` is in thousandths of a percent (cover.js).
 */
import { sumBy } from 'es-toolkit';
import { convertPercentToCover } from './cover.js';

const CUMULATIVE_DOMINANT_PERCENT = 50;
const SINGLE_DOMINANT_PERCENT = 20;

/** A stratum with less total cover than this has no dominants of its own. */
export const SPARSE_STRATUM_PERCENT = 5;

/**
 * @param {Array<{cover: number}>} entries
 * @returns {number} total cover, in thousandths of a percent
 */
export function sumCover(entries) {
  return sumBy(entries, (entry) => entry.cover);
}

function isSparse(entries) {
  return sumCover(entries) < convertPercentToCover(SPARSE_STRATUM_PERCENT);
}

/**
 * Groups entries by stratum, and sums the entries of one species within a stratum.
 *
 * @param {Array<{stratum: string, species: string, cover: number}>} entries
 * @returns {Map<string, object[]>} one entry per species, by stratum
 */
export function groupByStratum(entries) {
  const strata = new Map();
  for (const entry of entries) {
    if (!strata.has(entry.stratum)) strata.set(entry.stratum, new Map());
    const entriesBySpecies = strata.get(entry.stratum);
    const duplicate = entriesBySpecies.get(entry.species);
    entriesBySpecies.set(entry.species, duplicate ? { ...duplicate, cover: duplicate.cover + entry.cover } : entry);
  }
  return new Map([...strata].map(([stratum, entriesBySpecies]) => [stratum, [...entriesBySpecies.values()]]));
}

function selectStratumDominants(entries) {
  const totalCover = sumCover(entries);
  const dominants = [];
  let cumulativeCover = 0;

  for (const entry of [...entries].sort((first, second) => second.cover - first.cover)) {
    const isNeededForMajority = 100 * cumulativeCover <= CUMULATIVE_DOMINANT_PERCENT * totalCover;
    const isTied = entry.cover === dominants.at(-1)?.cover;
    const isDominantAlone = 100 * entry.cover >= SINGLE_DOMINANT_PERCENT * totalCover;
    if (!isNeededForMajority && !isTied && !isDominantAlone) break;
    dominants.push(entry);
    cumulativeCover += entry.cover;
  }
  return dominants;
}

// Returns the final target of each merged stratum: when A merges into B and B into C, both are ranked with C.
function selectMerges(strata, requestedMerges) {
  const mergedStrata = {};
  for (const [stratum, requestedTarget] of Object.entries(requestedMerges)) {
    // A request stays in the answers after its stratum stops being sparse, or its target loses its plants.
    const isApplicable = strata.has(requestedTarget) && strata.has(stratum) && isSparse(strata.get(stratum));
    const target = mergedStrata[requestedTarget] ?? requestedTarget;
    if (!isApplicable || target === stratum) continue;

    for (const [otherStratum, otherTarget] of Object.entries(mergedStrata)) {
      if (otherTarget === stratum) mergedStrata[otherStratum] = target;
    }
    mergedStrata[stratum] = target;
  }
  return mergedStrata;
}

function mergeStrata(strata, mergedStrata) {
  if (Object.keys(mergedStrata).length === 0) return strata;
  const entries = [...strata.values()].flat();
  return groupByStratum(entries.map((entry) => ({ ...entry, stratum: mergedStrata[entry.stratum] ?? entry.stratum })));
}

/**
 * Selects the dominants of every stratum. A sparse stratum is skipped unless it is the only one.
 *
 * @param {Map<string, object[]>} strata - from groupByStratum
 * @param {object} options
 * @param {string[]} [options.includedStrata] - sparse strata that get dominants anyway
 * @param {Object<string, string>} [options.mergedStrata] - for a sparse stratum, the stratum that it is ranked with
 * @returns {{dominants: object[], excludedStrata: string[], mergedStrata: object}} with the merges that applied
 */
export function selectDominants(strata, { includedStrata = [], mergedStrata: requestedMerges = {} }) {
  const mergedStrata = selectMerges(strata, requestedMerges);
  const rankedStrata = mergeStrata(strata, mergedStrata);
  const dominants = [];
  const excludedStrata = [];

  for (const [stratum, entries] of rankedStrata) {
    const isExcluded = rankedStrata.size > 1 && isSparse(entries) && !includedStrata.includes(stratum);
    if (isExcluded) excludedStrata.push(stratum);
    else dominants.push(selectStratumDominants(entries));
  }
  return { dominants: dominants.flat(), excludedStrata, mergedStrata };
}
