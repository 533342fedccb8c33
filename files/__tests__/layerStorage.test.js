import { createFakeFileSystem } from '../../dev/fakes/fileSystem.js';
import { buildKml, buildMbtiles, buildParcelKml, PARCEL_RING } from '../../dev/testing/layerFiles.js';
import { openNodeDatabaseBytes } from '../../dev/testing/openNodeDatabaseBytes.js';
import { removeUnusedTiles } from '../imageryTiles.js';
import { importLayer } from '../importLayer.js';
import { ensureLayerCached, readLayerShapes } from '../layerCache.js';
import { createRecordFiles } from '../recordFiles.js';

const LAYER_FILE_URI = 'file:///documents/users/user-1/map-layers/layer-1';
const TILE_URI = 'file:///documents/users/user-1/tiles/layer-1/16/18841/24219';

let files;
let layers;
let context;

beforeEach(() => {
  files = new Map();
  layers = [];
  const fileSystem = createFakeFileSystem(files);
  const { getFileUri } = createRecordFiles(fileSystem, 'user-1');
  context = {
    fileSystem,
    userId: 'user-1',
    createId: () => 'layer-1',
    openDatabaseFile: (uri) => openNodeDatabaseBytes(files.get(uri)),
    ensureLocalFile: async (entity, record) => getFileUri(entity, record.id),
    store: { getFileUri, listRecords: async () => layers, createRecord: async (_entity, layer) => layers.push(layer) },
  };
});

function importFile(name, bytes, options) {
  const uri = 'file:///cache/picked';
  files.set(uri, bytes);
  return importLayer(context, { projectId: 'project-1', file: { uri, name }, ...options });
}

describe('importLayer', () => {
  it('records the name, extent and counts of a vector file', async () => {
    await importFile('Site boundary.kml', buildParcelKml());

    expect(layers).toMatchObject([
      { name: 'Site boundary', kind: 'vector', bounds: [-76.5, 42.44, -76.49, 42.45], shapeCount: 1, polygonCount: 1 },
    ]);
  });

  it('stores the shapes of a vector file', async () => {
    await importFile('site.kml', buildParcelKml());

    const { features } = await readLayerShapes(context, LAYER_FILE_URI);

    expect(features[0].geometry.coordinates).toEqual([PARCEL_RING]);
  });

  it('keeps an MBTiles file for upload beside its loose tiles', async () => {
    await importFile('aerial.mbtiles', await buildMbtiles());

    expect([...files.keys()]).toEqual([TILE_URI, LAYER_FILE_URI]);
  });

  it('reports the progress of imagery', async () => {
    const onProgress = jest.fn();

    await importFile('aerial.mbtiles', await buildMbtiles({ tileCount: 64 }), { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('leaves nothing when the file is refused', async () => {
    await expect(importFile('site.kml', buildKml(''))).rejects.toThrow('no_shapes');

    expect([...files.keys(), ...layers]).toEqual([]);
  });

  it('leaves nothing when it is canceled between batches', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    const bytes = await buildMbtiles({ tileCount: 64 });

    await expect(importFile('aerial.mbtiles', bytes, options)).rejects.toThrow('aborted');

    expect([...files.keys(), ...layers]).toEqual([]);
  });

  it('leaves nothing when the disk fills', async () => {
    const options = { onProgress: () => context.fileSystem.setDiskFull(true) };
    const bytes = await buildMbtiles({ tileCount: 64 });

    await expect(importFile('aerial.mbtiles', bytes, options)).rejects.toThrow('ENOSPC');

    expect([...files.keys(), ...layers]).toEqual([]);
  });

  it('leaves no file when the record cannot be saved', async () => {
    context.store.createRecord = jest.fn().mockRejectedValue(new Error('database is locked'));

    await expect(importFile('aerial.mbtiles', await buildMbtiles())).rejects.toThrow('locked');

    expect([...files.keys()]).toEqual([]);
  });
});

describe('removeUnusedTiles', () => {
  it('removes the tiles of a deleted layer and keeps its file', async () => {
    await importFile('aerial.mbtiles', await buildMbtiles());
    layers = [];

    await removeUnusedTiles(context);

    expect([...files.keys()]).toEqual([LAYER_FILE_URI]);
  });

  it('keeps the tiles of an import in progress', async () => {
    const options = { onProgress: () => removeUnusedTiles(context) };

    await importFile('aerial.mbtiles', await buildMbtiles({ tileCount: 64 }), options);

    expect(files.has(TILE_URI)).toBe(true);
  });
});

it('unpacks a layer whose file is on the phone without tiles', async () => {
  files.set(LAYER_FILE_URI, await buildMbtiles());

  await ensureLayerCached(context, { id: 'layer-1', kind: 'imagery' });

  expect(files.has(TILE_URI)).toBe(true);
});
