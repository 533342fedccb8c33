import { FEATURE_KIND_LABELS } from '@sedgeline/domain/features/kinds.js';
import { formatMeasurement } from '@sedgeline/domain/features/measureFeature.js';
import { DATASHEET_STATUS_LABELS, OBSERVATION_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { joinDetails } from '@sedgeline/domain/text.js';
import { describeVertex } from '../../components/map/describeVertex.js';
import { ROUTES } from '../../navigation/routes.js';

function summarizeSamplePoint({ observationType, datasheets }) {
  if (observationType) return joinDetails(['Observation', OBSERVATION_TYPE_LABELS[observationType]]);
  if (datasheets.length === 0) return 'No data sheet yet';
  return datasheets
    .map((sheet) => joinDetails([sheet.outcome?.label, DATASHEET_STATUS_LABELS[sheet.status]]))
    .join('; ');
}

const DESCRIBERS = {
  samplePoint: ({ samplePoint }) => ({
    title: samplePoint.label,
    subtitle: summarizeSamplePoint(samplePoint),
    route: { name: ROUTES.samplePoint, params: { samplePointId: samplePoint.id } },
  }),
  feature: ({ feature }) => ({
    title: feature.name,
    subtitle: joinDetails([FEATURE_KIND_LABELS[feature.kind], feature.cowardinClass, formatMeasurement(feature)]),
    route: { name: ROUTES.feature, params: { featureId: feature.id } },
  }),
  flag: ({ feature, flag }) => ({
    title: `Flag ${flag.label}`,
    subtitle: describeVertex(flag),
    route: { name: ROUTES.feature, params: { featureId: feature.id } },
  }),
  layerShape: ({ name, layerName }) => ({ title: name ?? layerName, subtitle: name ? layerName : 'Imported layer' }),
};

/**
 * @param {object} target - the `target` of a shape or point
 * @returns {{title: string, subtitle: string, route?: {name: string, params: object}}} `route` opens its record
 */
export function describeTarget(target) {
  return DESCRIBERS[target.type](target);
}
