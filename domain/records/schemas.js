/**
 * The fields that a phone may write on each synced record. Forms and the server validate with the same schemas.
 * Messages are user-facing where a form shows them.
 */
import { inRange } from 'es-toolkit';
import { z } from 'zod';
import { REGION_CODES } from '../regions.js';
import { findStateCode, STATE_CODES } from '../states.js';
import { MAX_OVERRIDE_REASON_LENGTH, MAX_RECEIVER_MODEL_LENGTH, MAX_TEXT_LENGTH, MAX_VERTEX_COUNT } from './limits.js';

export const FORM_TYPES = ['wetland_regional', 'wetland_state', 'ohwm', 'stream'];
const DATASHEET_STATUSES = ['draft', 'complete', 'synced_locked'];
const FEATURE_KINDS = ['wetland_boundary', 'stream_centerline', 'ohwm_line', 'other'];
const GEOMETRY_TYPES = ['polygon', 'line'];
const FIX_SOURCES = ['phone', 'gnss'];
export const FIX_QUALITIES = ['none', 'autonomous', 'dgps', 'rtk_float', 'rtk_fixed'];
const OBSERVATION_TYPES = ['culvert', 'photo_station', 'other'];
const MAP_LAYER_KINDS = ['vector', 'imagery'];

const defineText = (maxLength) => z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
const defineOptional = (schema) => schema.nullable().default(null);

const MAX_TIME_MS = Date.UTC(9999, 0);

/** A UUID. It becomes lower case, as PostgreSQL returns it. */
export const idSchema = z.guid().toLowerCase();

/** An ISO time with any offset. It becomes UTC with milliseconds, so that times compare as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((time) => inRange(Date.parse(time), MAX_TIME_MS), 'Expected a year from 1970 to 9998')
  .transform((time) => new Date(time).toISOString());

const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
const positions = z.array(z.tuple([longitude, latitude])).max(MAX_VERTEX_COUNT);
const stateCode = z.string().transform(findStateCode).pipe(z.enum(STATE_CODES, 'Enter a two-letter state code.'));
const deleted = z.boolean().default(false);

/** How a position was measured. A sample point and each flag of a feature carry these fields. */
const fixMetadata = {
  elevationM: defineOptional(z.number()),
  elevationDatum: defineOptional(z.enum(['ellipsoid', 'mean_sea_level', 'unknown'])),
  horizontalDatum: defineOptional(defineText(40)),
  accuracyM: defineOptional(z.number().nonnegative()),
  accuracyMethod: defineOptional(z.enum(['phone', 'gst', 'hdop_estimate'])),
  satellites: defineOptional(z.int().min(0).max(255)),
  mocked: z.boolean().default(false),
  receiverModel: defineOptional(defineText(MAX_RECEIVER_MODEL_LENGTH)),
};

/** A sample point's position, and all that describes it. */
export const POSITION_FIELDS = [
  'lat',
  'lon',
  'capturedAt',
  'fixSource',
  'fixQuality',
  'averagedFixCount',
  'overrideReason',
  ...Object.keys(fixMetadata),
];

export const resourceNameSchema = defineText(80).min(1, 'Enter a name.');

export const projectSchema = z.object({
  name: defineText(120).min(1, 'Enter a project name.'),
  client: defineOptional(defineText(120)),
  region: z.enum(REGION_CODES, 'Choose a Corps region.'),
  state: stateCode,
  accuracyTargetM: defineOptional(z.number().positive().max(30)),
  // The id of a vector map layer or of a polygon feature.
  studyAreaId: defineOptional(idSchema),
  deleted,
});

export const samplePointSchema = z.object({
  label: defineText(40).min(1, 'Enter a label.'),
  lat: latitude,
  lon: longitude,
  fixSource: z.enum(FIX_SOURCES),
  fixQuality: z.enum(FIX_QUALITIES),
  ...fixMetadata,
  averagedFixCount: defineOptional(z.int32().positive()),
  overrideReason: defineOptional(defineText(MAX_OVERRIDE_REASON_LENGTH)),
  capturedAt: timestampSchema,
  // null means the project's state.
  state: defineOptional(stateCode),
  resourceNames: z.array(resourceNameSchema).max(20).default([]),
  // Set on an observation point, which has no datasheet.
  observationType: defineOptional(z.enum(OBSERVATION_TYPES)),
  note: defineOptional(defineText(MAX_TEXT_LENGTH)),
  deleted,
});

const vertexSchema = z.object({
  method: z.enum(['tap', 'flag', 'walk']),
  // The 7 of flag A-7. The prefix is derived from the feature's name, so a rename also renames its flags.
  flagNumber: defineOptional(z.int32().positive()),
  fixSource: defineOptional(z.enum(FIX_SOURCES)),
  fixQuality: defineOptional(z.enum(FIX_QUALITIES)),
  ...fixMetadata,
  overrideReason: defineOptional(defineText(MAX_OVERRIDE_REASON_LENGTH)),
  capturedAt: defineOptional(timestampSchema),
});

// vertices[i] describes coordinates[i]. An empty array means that nothing is known about them.
const vertices = z.array(vertexSchema).max(MAX_VERTEX_COUNT).default([]);

export const featureSchema = z.object({
  name: defineText(120).min(1, 'Enter a name.'),
  kind: z.enum(FEATURE_KINDS),
  geometryType: z.enum(GEOMETRY_TYPES),
  // A polygon's ring is unclosed.
  coordinates: positions,
  vertices,
  // Upland inclusions, which are subtracted from the area.
  inclusions: z
    .array(z.object({ coordinates: positions, vertices }))
    .max(100)
    .default([]),
  continuesOffSite: z.boolean().default(false),
  samplePointId: defineOptional(idSchema),
  resourceName: defineOptional(defineText(80)),
  cowardinClass: defineOptional(defineText(20)),
  hgmClass: defineOptional(defineText(20)),
  watersType: defineOptional(defineText(40)),
  localWaterway: defineOptional(defineText(120)),
  deleted,
});

export const datasheetSchema = z.object({
  samplePointId: idSchema,
  formType: z.enum(FORM_TYPES),
  templateVersion: defineText(80).min(1),
  answers: z.record(z.string().min(1).max(120), z.unknown()).default({}),
  status: z.enum(DATASHEET_STATUSES).default('draft'),
  completedAt: defineOptional(timestampSchema),
  deleted,
});

export const photoSchema = z.object({
  // The id of a datasheet, a feature or an observation point.
  parentId: idSchema,
  caption: defineOptional(defineText(500)),
  // Clockwise from true north.
  bearingDeg: defineOptional(z.number().min(0).max(360)),
  lat: defineOptional(latitude),
  lon: defineOptional(longitude),
  takenAt: timestampSchema,
  // Offset of the photographer's time zone, so that every phone prints the same local date.
  utcOffsetMinutes: defineOptional(z.int().min(-720).max(840)),
  widthPx: defineOptional(z.int32().positive()),
  heightPx: defineOptional(z.int32().positive()),
  deleted,
});

export const mapLayerSchema = z.object({
  name: defineText(120).min(1, 'Enter a name.'),
  kind: z.enum(MAP_LAYER_KINDS),
  byteCount: defineOptional(z.int32().nonnegative()),
  // [west, south, east, north] in degrees.
  bounds: defineOptional(z.tuple([longitude, latitude, longitude, latitude])),
  shapeCount: defineOptional(z.int32().nonnegative()),
  polygonCount: defineOptional(z.int32().nonnegative()),
  minZoom: defineOptional(z.int().min(0).max(24)),
  maxZoom: defineOptional(z.int().min(0).max(24)),
  deleted,
});

/** The server creates conflicts; a phone only marks them resolved. */
export const conflictSchema = z.object({ resolved: z.boolean().default(false) });
