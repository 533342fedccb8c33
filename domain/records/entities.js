import {
  conflictSchema,
  datasheetSchema,
  featureSchema,
  mapLayerSchema,
  photoSchema,
  POSITION_FIELDS,
  projectSchema,
  samplePointSchema,
} from './schemas.js';

/**
 * Every synced entity, parents before children. Storage and sync read this table and know no other field names.
 *
 * - `schema`: the fields that a phone may write.
 * - `parentField`: the field that holds the id of the record that owns this one; the project when absent.
 * - `keepsConflicts`: a version mismatch stores both copies in a conflict record.
 * - `atomicFields`: fields that are always written and merged together.
 * - `hasFile`: the record has a file, which is transferred after it.
 */
export const ENTITIES = {
  project: { schema: projectSchema },
  samplePoint: { schema: samplePointSchema, atomicFields: POSITION_FIELDS },
  datasheet: { schema: datasheetSchema, parentField: 'samplePointId', keepsConflicts: true },
  feature: {
    schema: featureSchema,
    keepsConflicts: true,
    atomicFields: ['geometryType', 'coordinates', 'vertices', 'inclusions'],
  },
  photo: { schema: photoSchema, parentField: 'parentId', hasFile: true },
  mapLayer: { schema: mapLayerSchema, hasFile: true },
  conflict: { schema: conflictSchema, parentField: 'entityId' },
};

export const ENTITY_NAMES = Object.keys(ENTITIES);
