/** Where a sample point or flag is, and how that was measured. */
import { ELEVATION_DATUM_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { FIX_QUALITY_LABELS, FIX_SOURCE_LABELS } from '../../location/fixLabels.js';
import { getFeet } from './cellValues.js';
import { defineNumberColumn, defineTextColumn, DEGREE_DECIMALS, FOOT_DECIMALS } from './table.js';

const ACCURACY_METHOD_LABELS = { phone: 'Phone', gst: 'Receiver GST', hdop_estimate: 'HDOP estimate' };

/**
 * @param {object} position - a sample point or vertex
 * @returns {string} such as "Receiver"
 */
export function getSourceLabel({ fixSource, fixQuality, mocked }) {
  if (!fixSource) return 'Map';
  if (fixQuality === 'none') return 'Typed';
  return fixSource === 'phone' && mocked ? 'Receiver app' : FIX_SOURCE_LABELS[fixSource];
}

// Keyed by GIS attribute name.
const COLUMNS = {
  LATITUDE: defineNumberColumn('Latitude', DEGREE_DECIMALS, (position) => position.lat),
  LONGITUDE: defineNumberColumn('Longitude', DEGREE_DECIMALS, (position) => position.lon),
  DATUM: defineTextColumn('Datum', (position) => position.horizontalDatum),
  ELEV_FT: defineNumberColumn('Elevation (ft)', FOOT_DECIMALS, (position) => getFeet(position.elevationM)),
  ELEV_DATUM: defineTextColumn('Elevation above', (position) => ELEVATION_DATUM_LABELS[position.elevationDatum]),
  SOURCE: defineTextColumn('Position source', getSourceLabel),
  FIX_TYPE: defineTextColumn('Fix type', (position) => FIX_QUALITY_LABELS[position.fixQuality]),
  ACC_FT: defineNumberColumn('Accuracy (ft)', FOOT_DECIMALS, (position) => getFeet(position.accuracyM)),
  ACC_METHOD: defineTextColumn('Accuracy method', (position) => ACCURACY_METHOD_LABELS[position.accuracyMethod]),
  SATELLITES: defineNumberColumn('Satellites', 0, (position) => position.satellites),
  RECEIVER: defineTextColumn('Receiver', (position) => position.receiverModel),
  OVERRIDE: defineTextColumn('Accuracy override reason', (position) => position.overrideReason),
  CAPTURED: defineTextColumn('Captured', (position) => position.capturedAt),
};

/** With headers for a reader. */
export const POSITION_COLUMNS = Object.values(COLUMNS);

/** With names that fit a shapefile. */
export const POSITION_ATTRIBUTES = Object.entries(COLUMNS).map(([name, column]) => ({ ...column, name }));
