/** Text for soil answers, in the abbreviations of the Corps sheet. */
import { readEntries, readLayer } from '../../calc/soil/layers.js';
import { readMunsellColor } from '../../calc/soil/munsell.js';
import { LAYER_OBSERVATIONS } from '../../calc/soil/observations.js';
import { TEXTURE_CLASS_LABELS, readTextureClass } from '../../calc/soil/textures.js';

export const REDOX_TYPES = [
  { value: 'concentration', code: 'C', label: 'Concentration' },
  { value: 'depletion', code: 'D', label: 'Depletion' },
  { value: 'reduced_matrix', code: 'RM', label: 'Reduced matrix' },
  { value: 'masked_sand_grains', code: 'MS', label: 'Masked sand grains' },
];

export const REDOX_LOCATIONS = [
  { value: 'matrix', code: 'M', label: 'Matrix' },
  { value: 'pore_lining', code: 'PL', label: 'Pore lining' },
  { value: 'pore_lining_and_matrix', code: 'PL/M', label: 'Both' },
];

const toText = (answer) => (typeof answer === 'string' || typeof answer === 'number' ? String(answer).trim() : '');
const joinNonEmpty = (parts, separator) => parts.filter(Boolean).join(separator);
const findCode = (options, value) => options.find((option) => option.value === value)?.code ?? '';
const formatColor = (color) => readMunsellColor(color)?.notation ?? toText(color);

function formatTexture(row) {
  const textureText = toText(row.textureText);
  const textureClass = readTextureClass(row);
  if (!textureClass || textureClass === readTextureClass({ textureText })) return textureText;

  const classLabel = TEXTURE_CLASS_LABELS[textureClass];
  return textureText ? `${classLabel} (${textureText})` : classLabel;
}

function listObservationNotes(row) {
  const coatingPercent = toText(row.organicCoatingPercent);
  const answerNotes = Object.entries(LAYER_OBSERVATIONS)
    .filter(([key]) => typeof row[key] === 'boolean')
    .map(([key, { label }]) => `${label}: ${row[key] ? 'yes' : 'no'}`);
  return [coatingPercent && `Organic coating: ${coatingPercent}%`, ...answerNotes];
}

/**
 * Formats a layer as the cells of the Corps profile table. The only matrix color without a percent gets the volume
 * that the other percents leave.
 *
 * @param {object} row - a layer row
 * @returns {{depth: string, matrixColors: object[], redoxFeatures: object[], texture: string, remarks: string}} a matrix
 *   color is `{ color, percent, isPercentCalculated }`, a feature `{ color, percent, type, location, contrast }`; every
 *   cell is text, empty when unanswered
 */
export function formatSoilLayer(row) {
  const layer = readLayer(row);
  const matrixColors = readEntries(row.matrixColors);
  const redoxFeatures = readEntries(row.redoxFeatures);
  const unstatedEntries = [...layer.matrixColors, ...layer.features].filter((entry) => entry.percent === null);

  return {
    depth: `${toText(row.topDepth) || '?'}–${toText(row.bottomDepth) || '?'}`,
    matrixColors: matrixColors.map(({ color, percent }) => {
      const isPercentCalculated = toText(percent) === '' && unstatedEntries.length === 1;
      return {
        color: formatColor(color),
        percent: toText(isPercentCalculated ? layer.remainingPercent : percent),
        isPercentCalculated,
      };
    }),
    redoxFeatures: redoxFeatures.map((feature, index) => ({
      color: formatColor(feature.color),
      percent: toText(feature.percent),
      type: findCode(REDOX_TYPES, feature.type),
      location: findCode(REDOX_LOCATIONS, feature.location),
      contrast: layer.features[index].contrast ?? '',
    })),
    texture: formatTexture(row),
    remarks: joinNonEmpty([toText(row.horizon), ...listObservationNotes(row), toText(row.remarks)], '; '),
  };
}

/**
 * @param {object} feature - one of formatSoilLayer's `redoxFeatures`
 * @returns {string} such as "10% · C, M"
 */
export function describeFeatureDetails({ percent, type, location }) {
  return joinNonEmpty([percent && `${percent}%`, joinNonEmpty([type, location], ', ')], ' · ');
}

/**
 * @param {object} feature - one of formatSoilLayer's `redoxFeatures`
 * @returns {string} such as "7.5YR 4/6 · 10% · C, M"
 */
export function describeRedoxFeature(feature) {
  return joinNonEmpty([feature.color || 'No color', describeFeatureDetails(feature)], ' · ');
}

/**
 * @param {object} row - a layer row
 * @returns {string} such as "5–18 in; 10YR 5/2 90%; redox 7.5YR 4/6 · 10% · C, M; clay loam"
 */
export function describeSoilLayer(row) {
  const { depth, matrixColors, redoxFeatures, texture, remarks } = formatSoilLayer(row);
  const matrixTexts = matrixColors.map(({ color, percent }) => joinNonEmpty([color, percent && `${percent}%`], ' '));
  const featureTexts = redoxFeatures.map((feature) => `redox ${describeRedoxFeature(feature)}`);
  return joinNonEmpty([`${depth} in`, ...matrixTexts, ...featureTexts, texture, remarks], '; ');
}
