/** One typed table per synced entity. The writable columns mirror domain/records/schemas.js. */
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineUserReference } from './accounts.js';
import { isoTimestamp } from './columns.js';

function defineSyncColumns() {
  return {
    version: integer().notNull(),
    createdBy: uuid().notNull(),
    updatedBy: uuid().notNull(),
    // When the user made the last edit, corrected to the server's clock.
    updatedAt: isoTimestamp().notNull(),
    // When the server committed it. Pull cursors use this time.
    changedAt: isoTimestamp().notNull(),
    // See domain/records/merge.js.
    fieldStamps: json().notNull(),
    // See services/entries.js.
    patch: json(),
    // The size of the record's JSON, so that a pull can bound a page before loading it.
    recordByteCount: integer().notNull(),
  };
}

function defineProjectReference() {
  return uuid()
    .notNull()
    .references(() => projects.id, { onDelete: 'cascade' });
}

function defineRecordTable(tableName, columns, defineIndexes = () => []) {
  return pgTable(
    tableName,
    { id: uuid().primaryKey(), projectId: defineProjectReference(), ...columns, ...defineSyncColumns() },
    (table) => [
      index(`${tableName}_pull_index`).on(table.projectId, table.changedAt, table.id),
      ...defineIndexes(table),
    ],
  );
}

export const projects = pgTable('projects', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  client: text(),
  region: text().notNull(),
  state: text().notNull(),
  accuracyTargetM: doublePrecision(),
  studyAreaId: uuid(),
  ownerId: defineUserReference(),
  createdAt: isoTimestamp().notNull(),
  deleted: boolean().notNull(),
  ...defineSyncColumns(),
});

export const projectMembers = pgTable(
  'project_members',
  {
    projectId: defineProjectReference(),
    userId: defineUserReference(),
    joinOrder: integer().generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.projectId, table.userId] }),
    index('project_members_user_index').on(table.userId),
  ],
);

export const samplePoints = defineRecordTable('sample_points', {
  label: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  fixSource: text().notNull(),
  fixQuality: text().notNull(),
  elevationM: doublePrecision(),
  elevationDatum: text(),
  horizontalDatum: text(),
  accuracyM: doublePrecision(),
  accuracyMethod: text(),
  satellites: integer(),
  mocked: boolean().notNull(),
  receiverModel: text(),
  averagedFixCount: integer(),
  overrideReason: text(),
  capturedAt: isoTimestamp().notNull(),
  state: text(),
  resourceNames: jsonb().notNull(),
  observationType: text(),
  note: text(),
  deleted: boolean().notNull(),
});

export const datasheets = defineRecordTable(
  'datasheets',
  {
    samplePointId: uuid()
      .notNull()
      .references(() => samplePoints.id, { onDelete: 'cascade' }),
    formType: text().notNull(),
    templateVersion: text().notNull(),
    // No query looks inside these, and `json` takes half the time of `jsonb` to write and read.
    answers: json().notNull(),
    results: json(),
    status: text().notNull(),
    completedAt: isoTimestamp(),
    deleted: boolean().notNull(),
  },
  (table) => [index('datasheets_sample_point_index').on(table.samplePointId)],
);

export const features = defineRecordTable('features', {
  name: text().notNull(),
  kind: text().notNull(),
  geometryType: text().notNull(),
  coordinates: jsonb().notNull(),
  vertices: jsonb().notNull(),
  inclusions: jsonb().notNull(),
  areaM2: doublePrecision('area_m2'),
  lengthM: doublePrecision(),
  continuesOffSite: boolean().notNull(),
  samplePointId: uuid(),
  resourceName: text(),
  cowardinClass: text(),
  hgmClass: text(),
  watersType: text(),
  localWaterway: text(),
  deleted: boolean().notNull(),
});

export const photos = defineRecordTable('photos', {
  parentId: uuid().notNull(),
  caption: text(),
  bearingDeg: doublePrecision(),
  lat: doublePrecision(),
  lon: doublePrecision(),
  takenAt: isoTimestamp().notNull(),
  utcOffsetMinutes: integer(),
  widthPx: integer(),
  heightPx: integer(),
  remoteKey: text(),
  deleted: boolean().notNull(),
});

export const mapLayers = defineRecordTable('map_layers', {
  name: text().notNull(),
  kind: text().notNull(),
  byteCount: integer(),
  bounds: jsonb(),
  shapeCount: integer(),
  polygonCount: integer(),
  minZoom: integer(),
  maxZoom: integer(),
  remoteKey: text(),
  deleted: boolean().notNull(),
});

export const conflicts = defineRecordTable('conflicts', {
  entity: text().notNull(),
  entityId: uuid().notNull(),
  recordVersion: integer().notNull(),
  wasLocked: boolean().notNull(),
  resolved: boolean().notNull(),
  createdAt: isoTimestamp().notNull(),
  serverCopy: jsonb().notNull(),
  incomingCopy: jsonb().notNull(),
});

/** The table of each entity of domain/records/entities.js. */
export const RECORD_TABLES = {
  project: projects,
  samplePoint: samplePoints,
  datasheet: datasheets,
  feature: features,
  photo: photos,
  mapLayer: mapLayers,
  conflict: conflicts,
};
