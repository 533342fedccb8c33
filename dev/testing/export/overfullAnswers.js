/** Answers that fill every field of a template, each with a value that no other has, to check that exports lose none. */
import { isFieldVisible, listFields } from '@sedgeline/domain/forms/fields.js';
import { findPlantTable } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { omit, range } from 'es-toolkit';
import { createPlantAnswers } from '../../sampleAnswers.js';

const MARKER_FRACTION = 0.125;
const MARKER_PATTERN = /m\d+z|\d+\.125/g;

/** Returns the markers in `text`. A marker is a unique word or number, such as "m17z" or 18.125. */
export function findMarkers(text) {
  return text.match(MARKER_PATTERN) ?? [];
}

function createPlants(field, answers, { rowCount, createText }) {
  const plants = field
    .listStrata(answers)
    .flatMap(({ id }) => range(rowCount).map((index) => [id, createText(index === 0 ? 1 : 0), '', 'FACU', index + 1]));
  const rows = createPlantAnswers(plants);
  const override = { indicatorStatus: 'FACW', statusRemark: createText(1) };
  const { rowFlag } = field;
  const flagOverride = rowFlag && { [rowFlag.key]: true, [rowFlag.remarkKey]: createText(1) };
  return {
    ...rows,
    'plant:1': { ...rows['plant:1'], ...override },
    'plant:2': { ...rows['plant:2'], ...flagOverride, hasAdaptations: true },
  };
}

function createLayers(field, answers, { rowCount, createText }) {
  const feature = { color: '7.5YR 4/6', percent: 5, type: 'concentration', location: 'pore_lining' };
  const layers = range(rowCount).map((index) => ({
    sortIndex: index,
    topDepth: index,
    bottomDepth: index + 1,
    matrixColors: [{ color: '10YR 5/2', percent: 90 }],
    redoxFeatures: [feature, { ...feature, color: '10YR 6/1', type: 'depletion', location: 'matrix' }],
    textureText: createText(0),
    remarks: createText(index === 0 ? 2 : 0),
  }));
  return Object.fromEntries(layers.map((layer) => [`${field.rowPrefix}:${layer.sortIndex}`, layer]));
}

const createCheckedAnswers = (field) => Object.fromEntries(field.items.map(({ id }) => [id, true]));

const ANSWER_BUILDERS = {
  text: (field, answers, { createText }) => ({ [field.id]: createText(field.isMultiline ? 8 : 1) }),
  number: (field, answers) => ({ [field.id]: Object.keys(answers).length + MARKER_FRACTION }),
  date: (field) => ({ [field.id]: '2026-09-30' }),
  choice: (field) => ({ [field.id]: field.options[0].value }),
  yesNo: (field) => ({ [field.id]: true }),
  checkbox: (field) => ({ [field.id]: true }),
  verdict: (field) => ({ [field.id]: true }),
  checklist: createCheckedAnswers,
  chipList: createCheckedAnswers,
  indicatorList: createCheckedAnswers,
  soilIndicators: createCheckedAnswers,
  plantTable: createPlants,
  soilProfile: createLayers,
  explanations: (field, answers, { createText }) => ({
    'explanation:1': { sortIndex: 0, warningMessage: createText(0), text: createText(1) },
  }),
};

// These keep their answers, but neither the screen nor an export shows them.
function listHiddenFieldIds(template, answers) {
  const plantTable = findPlantTable(template);
  const plotSizeIds = plantTable?.listStrata(answers).map((stratum) => stratum.plotSizeFieldId);
  const unusedStratumFields = plantTable?.subfields.filter(({ id }) => !plotSizeIds.includes(id)) ?? [];
  const hiddenFields = listFields(template).filter((field) => !isFieldVisible(field, answers));
  return [...unusedStratumFields, ...hiddenFields].map((field) => field.id);
}

/**
 * @param {object} template
 * @param {{wordCount?: number, rowCount?: number}} [options] - the markers in a one-line text, and the rows of each
 *   stratum and soil profile
 * @returns {object} answers
 */
export function createOverfullAnswers(template, { wordCount = 40, rowCount = 25 } = {}) {
  let markerCount = 0;
  function createText(lengthFactor) {
    const markers = range(1 + wordCount * lengthFactor).map((index) => `m${markerCount + index}z`);
    markerCount += markers.length;
    return markers.join(' ');
  }

  const answers = {};
  for (const field of listFields(template)) {
    Object.assign(answers, ANSWER_BUILDERS[field.type]?.(field, answers, { rowCount, createText }));
  }
  return omit(answers, listHiddenFieldIds(template, answers));
}
