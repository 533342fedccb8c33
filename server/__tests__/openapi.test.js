import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ENTITY_NAMES } from '@sedgeline/domain/records/entities.js';
import { upperFirst } from 'es-toolkit';
import { parse as parseYaml } from 'yaml';
import { ERROR_CATALOG } from '../errors.js';
import { buildEdit, buildFeature, buildMapLayer, buildPhoto, buildPoint, buildSheet } from './support/items.js';
import { listRoutes } from './support/routeList.js';
import { setUpApi } from './support/testApi.js';

const { paths, components } = parseYaml(readFileSync(path.join(__dirname, '../../docs/openapi.yaml'), 'utf8'));

describe('docs/openapi.yaml', () => {
  const api = setUpApi('postgres');

  it('lists exactly the routes of the app', () => {
    const documentedRoutes = Object.entries(paths).flatMap(([routePath, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${routePath.replace(/\{(\w+)\}/g, ':$1')}`),
    );

    expect(documentedRoutes.sort()).toEqual(listRoutes());
  });

  it('lists exactly the codes of the error catalog', () => {
    expect(components.schemas.Error.properties.code.enum).toEqual(Object.keys(ERROR_CATALOG));
  });

  it.each(ENTITY_NAMES)('lists exactly the fields of a pulled %s', async (entity) => {
    const { lead, projectId } = await api.createTeam();
    const point = buildPoint(projectId);
    const sheet = buildSheet(point);
    const staleEdit = buildEdit(sheet, {}, { baseVersion: 0 });
    await lead.pushItems([
      point,
      sheet,
      staleEdit,
      buildFeature(projectId),
      buildPhoto(sheet),
      buildMapLayer(projectId),
    ]);

    const [record] = await lead.pullRecords(projectId, entity);

    const { SyncedRecord, [upperFirst(entity)]: entitySchema } = components.schemas;
    const documentedFields = Object.keys({ ...SyncedRecord.properties, ...entitySchema.properties });
    expect(documentedFields.sort()).toEqual(Object.keys(record).sort());
  });
});
