import { mapValues, pick } from 'es-toolkit';
import { determineMassachusettsWetland } from '../../../calc/massachusetts.js';
import { defineTemplate, listMessages } from '../../defineTemplate.js';
import { findChosenOption } from '../../fields.js';
import { describeWetlandOutcome } from '../../outcomes.js';
import { listPlantWarnings } from '../../plants/plantWarnings.js';
import { createPrevalenceWorksheet } from '../../plants/vegetationWorksheets.js';
import { listRegionalTiles } from '../../regional/regionalWorksheets.js';
import { listUnexplainedConditionWarnings } from '../../regional/siteWarnings.js';
import { listSoilWarnings, validateSoilAnswers } from '../../soil/index.js';
import { listUndecidedVerdicts } from '../../verdictField.js';
import { applyOverrides, assessSoilBoxes, createFindingsWorksheet } from '../findings.js';
import { assessHydrology } from './hydrology.js';
import { BASIS, SECTIONS, SOIL_BOXES, VEGETATION_ALONE_FIELD, VERDICT_LABELS } from './sections.js';
import {
  assessVegetation,
  calculateSheetVegetation,
  createIndicatorPlantWorksheet,
  PLANT_TABLE,
} from './vegetation.js';

function isBasisContradicted(answers, vegetation) {
  return answers[VEGETATION_ALONE_FIELD.id] === 'abrupt_boundary' && !vegetation.passesRapidTest;
}

function calculateResults(answers) {
  const vegetation = calculateSheetVegetation(answers);
  const findings = {
    vegetation: assessVegetation(vegetation),
    soil: assessSoilBoxes(SOIL_BOXES, answers),
    hydrology: assessHydrology(answers),
  };
  const isVegetationSufficient =
    findChosenOption(VEGETATION_ALONE_FIELD, answers) !== null && !isBasisContradicted(answers, vegetation);

  const criteria = mapValues(applyOverrides(findings, answers), (verdict) => verdict.value);
  const wetland = {
    value: determineMassachusettsWetland(criteria, { isVegetationSufficient }),
    reason: isVegetationSufficient
      ? 'Vegetation alone decides, unless soil and hydrology are both No.'
      : 'Needs wetland vegetation, with hydric soil or wetland hydrology.',
  };
  const verdicts = applyOverrides({ ...findings, wetland }, answers);
  const isWetland = verdicts.wetland.value;
  return { outcome: describeWetlandOutcome(isWetland), isWetland, verdicts, vegetation, isVegetationSufficient };
}

function findErrors(answers, { verdicts, vegetation, isVegetationSufficient }) {
  const requiredFactors = isVegetationSufficient ? ['vegetation'] : ['vegetation', 'soil', 'hydrology'];
  return [
    ...validateSoilAnswers(answers),
    ...listUndecidedVerdicts(pick(verdicts, requiredFactors)),
    ...listMessages({
      [VEGETATION_ALONE_FIELD.id]: isBasisContradicted(answers, vegetation) && 'Not all dominants are FACW or OBL.',
    }),
  ];
}

function findWarnings(answers, context) {
  const { verdicts, vegetation, isVegetationSufficient } = calculateResults(answers);
  const isSoilSkipped = isVegetationSufficient && verdicts.soil.value === null;
  return [
    ...listUnexplainedConditionWarnings(answers),
    ...listPlantWarnings(PLANT_TABLE, answers, vegetation, context),
    ...(isSoilSkipped ? [] : listSoilWarnings(answers, SOIL_BOXES)),
  ];
}

function listWorksheets(answers) {
  const { verdicts, vegetation } = calculateResults(answers);
  return [
    createFindingsWorksheet(VERDICT_LABELS, verdicts),
    createIndicatorPlantWorksheet(vegetation),
    createPrevalenceWorksheet(vegetation),
  ];
}

export const MASSACHUSETTS_TEMPLATE = defineTemplate({
  formType: 'wetland_state',
  templateVersion: 'wetland_state/MA/1',
  state: 'MA',
  region: PLANT_TABLE.region,
  title: 'Massachusetts Bordering Vegetated Wetland Determination',
  shortTitle: 'Massachusetts BVW',
  basis: BASIS,
  pairsWithUpland: true,
  sections: SECTIONS,
  calculateResults,
  listResultTiles: listRegionalTiles,
  listWorksheets,
  findErrors,
  findWarnings,
});
