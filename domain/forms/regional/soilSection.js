import { SOIL_INDICATORS_BY_CODE } from '../../calc/soil/catalog.js';
import { createRemarksField, groupFields } from '../fieldBuilders.js';
import { createSoilFields } from '../soil/index.js';
import { createVerdictField } from '../verdictField.js';
import { createIndicatorBoxes, createOtherBox } from './indicatorBoxes.js';

// The sheets have their own names for A1 and F19, and print three test indicators that the evaluator does not cover.
const SOIL_CATALOG = {
  ...SOIL_INDICATORS_BY_CODE,
  A1: { name: 'Histosol' },
  F19: { name: 'Piedmont Floodplain Soils' },
  TA4: { name: 'Alaska Color Change' },
  TA5: { name: 'Alaska Alpine Swales' },
  TS7: { name: 'Barrier Islands Low Chroma Matrix' },
};

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS
 * @returns {object[]} the hydric soil boxes, then those for problematic soils
 */
export function createSoilBoxes({ hydricSoil, problematicSoil }) {
  const hydricBoxes = createIndicatorBoxes('soil', hydricSoil, SOIL_CATALOG);
  const problematicBoxes = [
    ...createIndicatorBoxes('problematic', problematicSoil, SOIL_CATALOG),
    createOtherBox('problematic', 'soilRemarks'),
  ];
  return [
    ...hydricBoxes.map((box) => ({ ...box, isProblematic: false })),
    ...problematicBoxes.map((box) => ({ ...box, isProblematic: true })),
  ];
}

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS, with its `soilBoxes`
 * @returns {object} the section
 */
export function createSoilSection(sheet) {
  return {
    id: 'soil',
    title: 'Soil',
    helpTopic: `supplement-${sheet.region}#soil`,
    fields: [
      ...createSoilFields({ boxes: sheet.soilBoxes }),
      ...groupFields('Restrictive layer, if observed', [
        {
          id: 'restrictiveLayerType',
          type: 'text',
          label: 'Restrictive layer type',
          presets: ['Bedrock', 'Hardpan', 'Dense clay'],
        },
        { id: 'restrictiveLayerDepth', type: 'number', label: 'Restrictive layer depth', unit: 'in' },
      ]),
      ...groupFields('Finding', [
        createVerdictField('soil', 'Hydric soil present?'),
        createRemarksField('soilRemarks', 'Soil remarks'),
      ]),
    ],
  };
}
