/** The worksheets behind the vegetation tests. Each takes the result of calculateVegetation. */
import { MIN_RATED_COVER_PERCENT, STATUS_WEIGHTS } from '../../calc/vegetation.js';
import { formatNumber, formatPercent, formatPrevalenceIndex, formatYesNo } from '../formatValues.js';

/**
 * @param {object} vegetation
 * @returns {object} a worksheet
 */
export function createDominanceWorksheet(vegetation) {
  const { withAdaptations } = vegetation;
  const dominantNames = vegetation.dominants.map((dominant) => dominant.species).join(', ');
  return {
    id: 'dominance',
    sectionId: 'vegetation',
    title: 'Dominance test',
    helpTopic: 'vegetation#dominance',
    rows: [
      ['Dominants that are OBL, FACW or FAC (A)', String(vegetation.hydrophyteCount)],
      ['Dominants across all strata (B)', String(vegetation.dominantCount)],
      ['Percent of dominants (A/B)', formatPercent(vegetation.dominancePercent)],
      ...(withAdaptations
        ? [['With adapted FACU plants as FAC', formatPercent(withAdaptations.dominancePercent)]]
        : []),
    ],
    note: dominantNames ? `Dominant by the 50/20 rule: ${dominantNames}.` : null,
  };
}

/**
 * @param {object} vegetation
 * @returns {string|null} why there is no prevalence index although plants have cover
 */
export function describeInvalidIndex({ prevalenceIndex, ratedSharePercent }) {
  if (prevalenceIndex !== null || ratedSharePercent === null) return null;
  return `Only ${Math.floor(ratedSharePercent)}% of the cover has a status. The prevalence index needs ${MIN_RATED_COVER_PERCENT}%.`;
}

/**
 * @param {object} vegetation
 * @returns {object} a worksheet
 */
export function createPrevalenceWorksheet(vegetation) {
  const { withAdaptations } = vegetation;
  const statusRows = Object.entries(STATUS_WEIGHTS).map(([status, weight]) => {
    const cover = vegetation.coverByStatus[status];
    return [`${status} species × ${weight}`, formatNumber(cover), formatNumber(cover * weight)];
  });
  const createIndexRow = (label, { prevalenceIndex }) => [label, '', formatPrevalenceIndex(prevalenceIndex)];
  return {
    id: 'prevalence',
    sectionId: 'vegetation',
    title: 'Prevalence index',
    helpTopic: 'vegetation#prevalence-index',
    columns: ['Status', 'Cover', 'Weighted'],
    rows: [
      ...statusRows,
      ['Totals (A, B)', formatNumber(vegetation.ratedCover), formatNumber(vegetation.weightedCover)],
      createIndexRow('Index (B/A)', vegetation),
      ...(withAdaptations ? [createIndexRow('With adapted FACU plants as FAC', withAdaptations)] : []),
    ],
    note: describeInvalidIndex(vegetation),
  };
}

/**
 * @param {object} vegetation
 * @returns {object} a worksheet
 */
export function createFacNeutralWorksheet({ facNeutral, passesFacNeutralTest, ratedCover }) {
  const hasPlants = ratedCover > 0;
  const isTied = hasPlants && facNeutral.basis === 'all_species';
  return {
    id: 'facNeutral',
    sectionId: 'hydrology',
    title: 'FAC-neutral test',
    helpTopic: 'vegetation#fac-neutral',
    rows: [
      ['OBL and FACW species', String(facNeutral.wetterCount)],
      ['FACU and UPL species', String(facNeutral.drierCount)],
      ['Passes (secondary indicator D5)', formatYesNo(hasPlants ? passesFacNeutralTest : null)],
    ],
    note: isTied ? 'The dominants are tied, so all species are counted.' : null,
  };
}
