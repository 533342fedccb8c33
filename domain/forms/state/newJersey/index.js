import { combineVerdicts } from '../../../calc/determination.js';
import { calculateNewJerseyVegetation } from '../../../calc/newJersey.js';
import { defineTemplate } from '../../defineTemplate.js';
import { readValidNumber } from '../../fields.js';
import { formatYesNo, NO_VALUE } from '../../formatValues.js';
import { describeWetlandOutcome } from '../../outcomes.js';
import { readSparseStrataOptions } from '../../plants/plantRows.js';
import { createPlantTableField } from '../../plants/plantTableField.js';
import { listPlantRowWarnings } from '../../plants/plantWarnings.js';
import { createDominanceWorksheet } from '../../plants/vegetationWorksheets.js';
import { listRegionalTiles } from '../../regional/regionalWorksheets.js';
import { listUnexplainedConditionWarnings } from '../../regional/siteWarnings.js';
import { validateSoilAnswers } from '../../soil/index.js';
import { listUndecidedVerdicts } from '../../verdictField.js';
import { applyOverrides, createFindingsWorksheet, readStatePlants } from '../findings.js';
import { assessHydrology, assessSoil, assessVegetation, findDiagnosticLayer } from './findings.js';
import {
  createSections,
  describeBasis,
  FREQUENCY_INDEX_FIELD,
  HELP_TOPIC,
  STRATA,
  VERDICT_LABELS,
} from './sections.js';

const REGIONS = ['AGCP', 'EMP', 'NCNE'];

function calculateResults(answers) {
  const vegetation = calculateNewJerseyVegetation(readStatePlants(answers, STRATA), {
    ...readSparseStrataOptions(answers, STRATA),
    frequencyIndex: readValidNumber(FREQUENCY_INDEX_FIELD, answers),
  });
  const findings = { vegetation: assessVegetation(vegetation), soil: assessSoil(answers, vegetation) };
  const hasHydricSoil = applyOverrides(findings, answers).soil.value;
  const verdicts = applyOverrides({ ...findings, hydrology: assessHydrology(answers, hasHydricSoil) }, answers);

  const isWetland = combineVerdicts(Object.values(verdicts).map((verdict) => verdict.value));
  return { outcome: describeWetlandOutcome(isWetland), isWetland, verdicts, vegetation };
}

function createSoilColorWorksheet(answers) {
  const layer = findDiagnosticLayer(answers);
  const mottleColors = layer?.mottles.flatMap(({ color }) => color?.notation ?? []);
  return {
    id: 'soilColor',
    sectionId: 'soil',
    title: 'Just below the A horizon',
    helpTopic: HELP_TOPIC,
    rows: [
      ['Matrix color', layer?.dominantColor?.notation ?? NO_VALUE],
      ['Mottled?', formatYesNo(layer && layer.mottles.length > 0)],
      ['Mottle colors', mottleColors?.join(', ') || NO_VALUE],
    ],
    note: 'Hydric at chroma 2 or less with mottles, or chroma 1 or less without.',
  };
}

function listWorksheets(answers) {
  const { verdicts, vegetation, isWetland } = calculateResults(answers);
  const summary = createFindingsWorksheet(VERDICT_LABELS, verdicts);
  return [
    { ...summary, rows: [...summary.rows, ['Is the plant community a wetland?', formatYesNo(isWetland)]] },
    { ...createDominanceWorksheet(vegetation), helpTopic: HELP_TOPIC },
    createSoilColorWorksheet(answers),
  ];
}

function createTemplate(region) {
  const plantTable = createPlantTableField({ region, strata: STRATA, helpTopic: HELP_TOPIC });
  return defineTemplate({
    formType: 'wetland_state',
    templateVersion: `wetland_state/NJ-${region}/1`,
    state: 'NJ',
    region,
    title: 'New Jersey Routine Onsite Wetland Determination',
    shortTitle: 'New Jersey routine form',
    basis: describeBasis(region),
    pairsWithUpland: true,
    sections: createSections(plantTable),
    calculateResults,
    listResultTiles: listRegionalTiles,
    listWorksheets,
    findErrors: (answers, { verdicts }) => [...validateSoilAnswers(answers), ...listUndecidedVerdicts(verdicts)],
    findWarnings: (answers, context) => [
      ...listUnexplainedConditionWarnings(answers),
      ...listPlantRowWarnings(plantTable, answers, calculateResults(answers).vegetation, context),
    ],
  });
}

export const NEW_JERSEY_TEMPLATES = REGIONS.map(createTemplate);
