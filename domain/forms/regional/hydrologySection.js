import { suggestHydrologyIndicators } from '../../calc/hydrology.js';
import { createRemarksField, groupFields } from '../fieldBuilders.js';
import { createVerdictField } from '../verdictField.js';
import { HYDROLOGY_INDICATORS } from './hydrologyIndicators.js';
import { readHydrologyObservations, WATER_OBSERVATIONS } from './hydrologyObservations.js';
import { appliesAtSite, createIndicatorBoxes, createOtherBox } from './indicatorBoxes.js';

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS
 * @returns {{primaryBoxes: object[], secondaryBoxes: object[]}}
 */
export function createHydrologyBoxes({ region, primaryHydrology, secondaryHydrology }) {
  const createBoxes = (idPrefix, entries) =>
    createIndicatorBoxes(idPrefix, entries, HYDROLOGY_INDICATORS).map((box) => ({
      ...box,
      helpTopic: `supplement-${region}#${box.code}`,
    }));

  return {
    primaryBoxes: [...createBoxes('primary', primaryHydrology), createOtherBox('primary', 'hydrologyRemarks')],
    secondaryBoxes: createBoxes('secondary', secondaryHydrology),
  };
}

/**
 * @param {object} sheet
 * @param {object[]} boxes - hydrology boxes of `sheet`
 * @param {object} answers
 * @param {object} vegetation - the result of calculateVegetation
 * @returns {object[]} the boxes that the entered data support, checked or not, each with a `reason` and a `condition`
 */
export function listSupportedBoxes(sheet, boxes, answers, vegetation) {
  const suggestions = suggestHydrologyIndicators(readHydrologyObservations(answers, vegetation), sheet);
  return suggestions.flatMap(({ code, reason, condition }) =>
    boxes
      .filter((box) => box.code === code && appliesAtSite(box, answers))
      .map((box) => ({ ...box, reason, condition })),
  );
}

function createObservationFields({ label, presentFieldId, depthFieldId, hint }) {
  return [
    { id: presentFieldId, type: 'yesNo', label: `${label} present?`, hint, required: true },
    {
      id: depthFieldId,
      type: 'number',
      label: `${label} depth`,
      unit: 'in',
      isVisible: (answers) => answers[presentFieldId] === true,
    },
  ];
}

export const WATER_OBSERVATION_FIELDS = groupFields(
  'Field observations',
  WATER_OBSERVATIONS.flatMap(createObservationFields),
);

function createIndicatorList(sheet, field) {
  return {
    ...field,
    type: 'checklist',
    listSuggestions: (answers, results) => listSupportedBoxes(sheet, field.items, answers, results.vegetation),
  };
}

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS, with its boxes
 * @returns {object} the section
 */
export function createHydrologySection(sheet) {
  return {
    id: 'hydrology',
    title: 'Hydrology',
    helpTopic: `supplement-${sheet.region}#hydrology`,
    fields: [
      ...WATER_OBSERVATION_FIELDS,
      createIndicatorList(sheet, {
        id: 'primaryIndicators',
        label: 'Primary indicators',
        hint: 'need 1',
        items: sheet.primaryBoxes,
      }),
      createIndicatorList(sheet, {
        id: 'secondaryIndicators',
        label: 'Secondary indicators',
        hint: 'or 2',
        items: sheet.secondaryBoxes,
      }),
      ...groupFields('Finding', [
        createVerdictField('hydrology', 'Wetland hydrology present?'),
        {
          id: 'recordedData',
          type: 'text',
          label: 'Recorded data',
          hint: 'Stream gauge, monitoring well, aerial photos or previous inspections.',
          isMultiline: true,
        },
        createRemarksField('hydrologyRemarks', 'Hydrology remarks'),
      ]),
    ],
  };
}
