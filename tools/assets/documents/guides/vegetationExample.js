// The worked example. Its results come from the calculation that the data sheets use.
import { calculateVegetation, INDICATOR_STATUSES, STATUS_WEIGHTS } from '@sedgeline/domain/calc/vegetation.js';
import { sumBy } from 'es-toolkit';
import { renderTable } from '../html.js';

const PLANTS = [
  { stratum: 'Tree', species: 'Fraxinus nigra', indicatorStatus: 'FACW', coverPercent: 35 },
  { stratum: 'Tree', species: 'Tsuga canadensis', indicatorStatus: 'FACU', coverPercent: 15 },
  { stratum: 'Tree', species: 'Abies balsamea', indicatorStatus: 'FAC', coverPercent: 10 },
  { stratum: 'Herb', species: 'Onoclea sensibilis', indicatorStatus: 'FACW', coverPercent: 40 },
  { stratum: 'Herb', species: 'Carex stricta', indicatorStatus: 'OBL', coverPercent: 15 },
  { stratum: 'Herb', species: 'Solidago rugosa', indicatorStatus: 'FAC', coverPercent: 15 },
  { stratum: 'Herb', species: 'Aralia nudicaulis', indicatorStatus: 'FACU', coverPercent: 10 },
];

const result = calculateVegetation(PLANTS);

function describeStratum(stratum) {
  const plants = PLANTS.filter((plant) => plant.stratum === stratum);
  const totalCover = sumBy(plants, (plant) => plant.coverPercent);
  const rows = plants.map(({ species, coverPercent, indicatorStatus }) => {
    const isDominant = result.dominants.some((dominant) => dominant.species === species);
    return [species, coverPercent, indicatorStatus, { text: isDominant ? 'Yes' : 'No', isHighlighted: isDominant }];
  });
  return [
    `**${stratum} stratum.** Total cover is ${totalCover}%, so half is ${totalCover / 2} and a fifth is ${totalCover / 5}.`,
    renderTable(['Species', 'Cover', 'Status', 'Dominant'], rows),
  ];
}

function renderPrevalenceTable() {
  const rows = INDICATOR_STATUSES.map((status) => {
    const cover = result.coverByStatus[status];
    return [status, cover, `× ${STATUS_WEIGHTS[status]}`, cover * STATUS_WEIGHTS[status]];
  });
  const totals = ['Total', result.ratedCover, '', result.weightedCover].map((text) => ({ text, isHighlighted: true }));
  return renderTable(['Status', 'Cover', 'Weight', 'Product'], [...rows, totals]);
}

export const EXAMPLE_SECTION = {
  anchor: 'example',
  title: 'Worked example',
  body: [
    'An invented plot, with Northcentral and Northeast ratings.',
    ...describeStratum('Tree'),
    'The ash alone passes half. The hemlock joins it because it has a fifth of the total or more.',
    ...describeStratum('Herb'),
    'The fern has exactly half, which is not enough. The next two species tie, so both are taken.',
    `**Dominance test.** ${result.hydrophyteCount} of the ${result.dominantCount} dominants are OBL, FACW or FAC. That is
    ${result.dominancePercent}%, so the test passes.`,
    renderPrevalenceTable(),
    `**Prevalence index.** ${result.weightedCover} ÷ ${result.ratedCover} = ${result.prevalenceIndex.toFixed(2)}.`,
    `**FAC-neutral test.** ${result.facNeutral.wetterCount} wetter dominants against ${result.facNeutral.drierCount}
    drier, so it passes.`,
  ],
};
