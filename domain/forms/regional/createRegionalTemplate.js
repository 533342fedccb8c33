import { FIELD_INDICATORS_VERSION } from '../../calc/soil/catalog.js';
import { REGION_NAMES } from '../../regions.js';
import { defineTemplate } from '../defineTemplate.js';
import { validateSoilAnswers } from '../soil/index.js';
import { listUndecidedVerdicts } from '../verdictField.js';
import { createHydrologyBoxes, createHydrologySection } from './hydrologySection.js';
import { calculateRegionalResults } from './regionalResults.js';
import { listRegionalWarnings } from './regionalWarnings.js';
import { listRegionalTiles, listRegionalWorksheets } from './regionalWorksheets.js';
import { createSiteSection } from './siteSection.js';
import { createSoilBoxes, createSoilSection } from './soilSection.js';
import { createRegionalPlantTable, createVegetationSection } from './vegetationSection.js';

const REVISION = 1;

const SECTION_BUILDERS = {
  hydrology: createHydrologySection,
  vegetation: createVegetationSection,
  soil: createSoilSection,
};

// Only a sheet that was checked against a printed edition may carry that edition's name.
function describeBasis({ formEdition, supplementReport }) {
  return formEdition
    ? `Follows ${formEdition}, and regional supplement ${supplementReport}.`
    : `Follows regional supplement ${supplementReport}, with NRCS hydric soil indicators version ${FIELD_INDICATORS_VERSION}.`;
}

/**
 * Builds the wetland determination data sheet of one Corps region.
 *
 * @param {object} regionalSheet - an entry of REGIONAL_SHEETS
 * @returns {object} the template
 */
export function createRegionalTemplate(regionalSheet) {
  const sheet = {
    ...regionalSheet,
    ...createHydrologyBoxes(regionalSheet),
    soilBoxes: createSoilBoxes(regionalSheet),
    plantTable: createRegionalPlantTable(regionalSheet),
  };
  const calculateResults = (answers) => calculateRegionalResults(sheet, answers);

  return defineTemplate({
    formType: 'wetland_regional',
    templateVersion: `wetland_regional/${sheet.region}/${REVISION}`,
    region: sheet.region,
    title: `Wetland Determination Data Sheet – ${REGION_NAMES[sheet.region]} Region`,
    shortTitle: REGION_NAMES[sheet.region],
    basis: describeBasis(sheet),
    pairsWithUpland: true,
    canChangeRegion: true,
    sections: [createSiteSection(sheet), ...sheet.sectionOrder.map((sectionId) => SECTION_BUILDERS[sectionId](sheet))],
    calculateResults,
    listResultTiles: listRegionalTiles,
    listWorksheets: (answers) => listRegionalWorksheets(sheet, answers, calculateResults(answers)),
    findErrors: (answers, { verdicts }) => [...validateSoilAnswers(answers), ...listUndecidedVerdicts(verdicts)],
    findWarnings: (answers, context) => listRegionalWarnings(sheet, answers, calculateResults(answers), context),
  });
}
