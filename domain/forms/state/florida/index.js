import { defineTemplate, listMessages } from '../../defineTemplate.js';
import { EXPLANATIONS_FIELD } from '../../explanations.js';
import { createNoticeField, createOptions } from '../../fieldBuilders.js';
import { isFieldVisible, listCheckedItems } from '../../fields.js';
import { createHeaderFields } from '../../headerFields.js';
import { readNumber } from '../../parseNumber.js';
import { listSoilWarnings, validateSoilAnswers } from '../../soil/index.js';
import { listUndecidedVerdicts } from '../../verdictField.js';
import { ALTERATIONS_FIELD, CONCLUSION_SECTION, isDecidedByJudgment, METHOD_FIELD } from './conclusion.js';
import { HYDROLOGY_SECTION, NONE_FOUND_FIELD } from './hydrology.js';
import { calculateResults, listResultTiles, listWorksheets } from './results.js';
import { SOIL_BOXES, SOIL_SECTION, validateIndicatorDepths } from './soil.js';
import { validateTestedStratum, VEGETATION_SECTION } from './vegetation.js';

const REGION = 'AGCP';
const BASIS = 'Based on the Florida DEP Chapter 62-340, F.A.C. Data Form, 62-330.201(1).';

const POINT_ENTRIES = [
  {
    id: 'workType',
    type: 'choice',
    label: 'Work type',
    required: true,
    carriesOver: true,
    options: createOptions({ identification: 'Identification', delineation: 'Delineation' }),
  },
  {
    id: 'legalCondition',
    type: 'choice',
    label: 'Condition of the point',
    required: true,
    options: createOptions({ authorized: 'Authorized or legal', unauthorized: 'Unauthorized' }),
  },
];

const PROJECT_ENTRIES = [
  { id: 'projectSite', label: 'Site name' },
  { id: 'trackingNumber', type: 'text', label: 'Tracking number', carriesOver: true },
  { id: 'investigators', label: 'Staff present' },
  { id: 'recorder', type: 'text', label: 'Form recorder', offersRecentValues: true },
  'samplingDate',
];

const LOCATION_ENTRIES = [
  'position',
  { id: 'county', label: 'County' },
  'lrr',
  'mlra',
  { id: 'landmarkBearings', type: 'text', label: 'Distances and bearings from fixed objects', isPointSpecific: true },
];

const SITE_SECTION = {
  id: 'site',
  title: 'Site',
  helpTopic: 'state-methods#FL',
  fields: [
    createNoticeField('basis', BASIS),
    ...createHeaderFields('Point', POINT_ENTRIES),
    ...createHeaderFields('Project', PROJECT_ENTRIES),
    ...createHeaderFields('Location', LOCATION_ENTRIES, REGION),
    EXPLANATIONS_FIELD,
  ],
};

// The tests need every section answered, or marked as impossible to evaluate.
function listUnansweredFactors(answers) {
  const { verdicts, isWetland } = calculateResults(answers);
  const isSoilSkipped = answers.canEvaluateSoil === false;
  const lacksHydrology = verdicts.hydrology.value === null && isFieldVisible(NONE_FOUND_FIELD, answers);
  const needsJudgment = isWetland === null && (isSoilSkipped || answers.testedStratum === 'impossible');
  return [
    ...(isSoilSkipped ? [] : listUndecidedVerdicts({ soil: verdicts.soil })),
    ...listMessages({
      testedStratum: validateTestedStratum(answers),
      [NONE_FOUND_FIELD.id]: lacksHydrology && 'Check the indicators that you found, or this box.',
      [METHOD_FIELD.id]: needsJudgment && 'The tests cannot decide without the missing evidence. Choose another way.',
    }),
  ];
}

function findErrors(answers) {
  const lacksAlteration =
    isFieldVisible(ALTERATIONS_FIELD, answers) && listCheckedItems(ALTERATIONS_FIELD.items, answers).length === 0;
  return [
    ...validateSoilAnswers(answers),
    ...validateIndicatorDepths(answers),
    ...(isDecidedByJudgment(answers) ? [] : listUnansweredFactors(answers)),
    ...listMessages({ [ALTERATIONS_FIELD.id]: lacksAlteration && 'Choose at least one.' }),
  ];
}

function findWarnings(answers) {
  const { tests, verdicts } = calculateResults(answers);
  const hasUncountedWater = verdicts.hydrology.value === false && readNumber(answers.surfaceWaterDepth) > 0;
  const isJudgedAgainstTests =
    isDecidedByJudgment(answers) && answers.isJudgedWetland === false && Object.values(tests).includes(true);
  return [
    ...(answers.canEvaluateSoil === false ? [] : listSoilWarnings(answers, SOIL_BOXES)),
    ...listMessages({
      surfaceWaterDepth:
        hasUncountedWater && 'Water stands above the surface, but Hydrologic data is not checked at the point.',
      isJudgedWetland: isJudgedAgainstTests && 'The point is judged not wetland, but it meets a test.',
    }),
  ];
}

export const FLORIDA_TEMPLATE = defineTemplate({
  formType: 'wetland_state',
  templateVersion: 'wetland_state/FL/1',
  state: 'FL',
  region: REGION,
  title: 'Florida Chapter 62-340 Wetland Data Form',
  shortTitle: 'Florida 62-340',
  basis: BASIS,
  pairsWithUpland: true,
  sections: [SITE_SECTION, VEGETATION_SECTION, SOIL_SECTION, HYDROLOGY_SECTION, CONCLUSION_SECTION],
  calculateResults,
  listResultTiles,
  listWorksheets,
  findErrors,
  findWarnings,
});
