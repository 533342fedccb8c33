import { uniqBy } from 'es-toolkit';
import { createRemarksField, groupFields } from '../fieldBuilders.js';
import { createPlantTableField } from '../plants/plantTableField.js';
import { createVerdictField } from '../verdictField.js';
import { FIVE_STRATA } from './strata.js';

const STRATA_COUNT_FIELD = {
  id: 'strataCount',
  type: 'choice',
  label: 'Sampling strata',
  group: 'Method',
  options: [
    { value: 'four', label: 'Four strata' },
    { value: 'five', label: 'Five strata' },
  ],
  defaultValue: 'four',
  carriesOver: true,
};

/** The vegetation indicators that are the delineator's judgment. Each id is also the id of its indicator. */
export const JUDGMENT_BOXES = [
  {
    id: 'nonVascularPlants',
    type: 'checkbox',
    label: 'Wetland non-vascular plants',
    description: 'In coastal hemlock forest, wetland specialists make up more than 50% of the bryophyte cover.',
    remarksFieldId: 'vegetationRemarks',
  },
  {
    id: 'problematicVegetation',
    type: 'checkbox',
    label: 'Problematic hydrophytic vegetation',
    description:
      'Your judgment, when the tests fail on a site with hydric soil and wetland hydrology. Explain it in the remarks.',
    helpTopic: 'vegetation#problematic',
    remarksFieldId: 'vegetationRemarks',
  },
];

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS
 * @returns {object} the region's plant table field
 */
export function createRegionalPlantTable(sheet) {
  const applyPlotRadius = (stratum) => ({ ...stratum, plotRadiusFt: sheet.plotRadiusFt ?? stratum.plotRadiusFt });
  const defaultStrata = sheet.strata.map(applyPlotRadius);
  const fiveStrata = sheet.offersFiveStrata ? FIVE_STRATA.map(applyPlotRadius) : defaultStrata;

  return createPlantTableField({
    region: sheet.region,
    strata: uniqBy([...defaultStrata, ...fiveStrata], (stratum) => stratum.id),
    listStrata: (answers) => (answers.strataCount === 'five' ? fiveStrata : defaultStrata),
    offersAdaptations: sheet.vegetationIndicators.includes('adaptations'),
    canMergeSparseStrata: sheet.canMergeSparseStrata ?? false,
    helpTopic: `supplement-${sheet.region}#strata`,
  });
}

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS, with its `plantTable`
 * @returns {object} the section
 */
export function createVegetationSection(sheet) {
  const groundCoverFields = (sheet.groundCoverFields ?? []).map((field) => ({
    ...field,
    type: 'number',
    unit: '%',
    max: 100,
  }));
  return {
    id: 'vegetation',
    title: 'Vegetation',
    helpTopic: `supplement-${sheet.region}#vegetation`,
    fields: [
      ...(sheet.offersFiveStrata ? [STRATA_COUNT_FIELD] : []),
      sheet.plantTable,
      ...groupFields('Ground cover', groundCoverFields),
      ...groupFields('Finding', [
        createVerdictField('vegetation', 'Hydrophytic vegetation present?'),
        ...JUDGMENT_BOXES.filter((box) => sheet.vegetationIndicators.includes(box.id)),
        createRemarksField('vegetationRemarks', 'Vegetation remarks'),
      ]),
    ],
  };
}
