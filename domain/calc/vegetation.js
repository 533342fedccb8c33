/**
 * The vegetation tests of the Corps regional supplements.
 *
 * - Rapid test: every dominant is OBL or FACW.
 * - Dominance test: more than 50% of the dominants are OBL, FACW or FAC.
 * - Prevalence index: sum(cover × weight) / sum(cover) over rated species; passes at 3.0 or less.
 * - FAC-neutral test: OBL and FACW dominants outnumber FACU and UPL dominants.
 */
import { mapValues, sumBy } from 'es-toolkit';
import { convertCoverToPercent, convertPercentToCover } from './cover.js';
import { groupByStratum, selectDominants, sumCover } from './vegetationDominants.js';

export const STATUS_WEIGHTS = { OBL: 1, FACW: 2, FAC: 3, FACU: 4, UPL: 5 };
export const INDICATOR_STATUSES = Object.keys(STATUS_WEIGHTS);
export const MAX_HYDROPHYTIC_INDEX = 3;

/** The prevalence index is valid only when at least this share of the total cover is rated. */
export const MIN_RATED_COVER_PERCENT = 80;

const WETTER_STATUSES = ['OBL', 'FACW'];
const DRIER_STATUSES = ['FACU', 'UPL'];
export const HYDROPHYTE_STATUSES = ['OBL', 'FACW', 'FAC'];

const countStatuses = (entries, statuses) => entries.filter((entry) => statuses.includes(entry.status)).length;

// Lists before 2012 had + and - suffixes, which the supplements drop.
function normalizeStatus(indicatorStatus) {
  if (typeof indicatorStatus !== 'string') return null;
  const status = indicatorStatus.trim().toUpperCase().replace(/[+-]$/, '');
  return INDICATOR_STATUSES.includes(status) ? status : null;
}

function createEntry({ stratum, species, indicatorStatus, coverPercent, hasAdaptations }) {
  const status = normalizeStatus(indicatorStatus);
  const cover = Number.isFinite(coverPercent) ? convertPercentToCover(coverPercent) : 0;
  return { stratum, species, status, cover, isAdapted: hasAdaptations === true && status === 'FACU' };
}

// An unrated dominant counts in the total, but not as a hydrophyte.
function runDominanceTest(dominants) {
  const dominantCount = dominants.length;
  const hydrophyteCount = countStatuses(dominants, HYDROPHYTE_STATUSES);
  const unratedCount = countStatuses(dominants, [null]);
  return {
    dominantCount,
    hydrophyteCount,
    dominancePercent: dominantCount > 0 ? (100 * hydrophyteCount) / dominantCount : null,
    passesDominanceTest: 2 * hydrophyteCount > dominantCount,
    mayPassDominanceTest: 2 * (hydrophyteCount + unratedCount) > dominantCount,
  };
}

function runPrevalenceTest(entries) {
  const coverByStatus = mapValues(STATUS_WEIGHTS, () => 0);
  const ratedEntries = entries.filter((entry) => entry.status !== null);
  for (const entry of ratedEntries) coverByStatus[entry.status] += entry.cover;

  const totalCover = sumCover(entries);
  const ratedCover = sumCover(ratedEntries);
  const weightedCover = sumBy(ratedEntries, (entry) => entry.cover * STATUS_WEIGHTS[entry.status]);
  const isValid = ratedCover > 0 && 100 * ratedCover >= MIN_RATED_COVER_PERCENT * totalCover;
  return {
    coverByStatus: mapValues(coverByStatus, convertCoverToPercent),
    ratedCover: convertCoverToPercent(ratedCover),
    weightedCover: convertCoverToPercent(weightedCover),
    ratedSharePercent: totalCover > 0 ? (100 * ratedCover) / totalCover : null,
    prevalenceIndex: isValid ? weightedCover / ratedCover : null,
    passesPrevalenceTest: isValid && weightedCover <= MAX_HYDROPHYTIC_INDEX * ratedCover,
  };
}

function countWetterAndDrier(entries, basis) {
  return {
    basis,
    wetterCount: countStatuses(entries, WETTER_STATUSES),
    drierCount: countStatuses(entries, DRIER_STATUSES),
  };
}

// A tie among the dominants is broken by counting all species. A second tie fails.
function runFacNeutralTest(dominants, entries) {
  const dominantCounts = countWetterAndDrier(dominants, 'dominants');
  const isTied = dominantCounts.wetterCount === dominantCounts.drierCount;
  const facNeutral = isTied ? countWetterAndDrier(entries, 'all_species') : dominantCounts;
  return { facNeutral, passesFacNeutralTest: facNeutral.wetterCount > facNeutral.drierCount };
}

function runTestsWithAdaptations(dominants, entries) {
  if (!entries.some((entry) => entry.isAdapted)) return null;
  const rerateEntry = (entry) => (entry.isAdapted ? { ...entry, status: 'FAC' } : entry);
  return { ...runDominanceTest(dominants.map(rerateEntry)), ...runPrevalenceTest(entries.map(rerateEntry)) };
}

/**
 * Runs every vegetation test. Plants without cover are ignored, and nothing is rounded.
 *
 * @param {Array<{stratum: string, species: string, indicatorStatus: string|null, coverPercent: number,
 *   hasAdaptations?: boolean}>} plants - `coverPercent` is absolute cover
 * @param {{includedStrata?: string[], mergedStrata?: Object<string, string>}} [options] - see selectDominants
 * @returns {object} `dominancePercent` is null without dominants. `prevalenceIndex` is null when less than 80% of the
 *   cover is rated. `withAdaptations` repeats both tests with adapted FACU plants rated FAC, and is null without any.
 *   `mayPassDominanceTest` takes every unrated dominant as a hydrophyte.
 */
export function calculateVegetation(plants, options = {}) {
  const strata = groupByStratum(plants.map(createEntry).filter((entry) => entry.cover > 0));
  const entries = [...strata.values()].flat();
  const { dominants, excludedStrata, mergedStrata } = selectDominants(strata, options);

  return {
    dominants: dominants.map(({ stratum, species }) => ({ stratum, species })),
    excludedStrata,
    mergedStrata,
    passesRapidTest: dominants.length > 0 && countStatuses(dominants, WETTER_STATUSES) === dominants.length,
    ...runDominanceTest(dominants),
    ...runPrevalenceTest(entries),
    ...runFacNeutralTest(dominants, entries),
    withAdaptations: runTestsWithAdaptations(dominants, entries),
  };
}
