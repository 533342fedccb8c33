import { createFakeFileSystem } from '../../dev/fakes/fileSystem.js';
import { buildPolygon, buildSquare } from '../../dev/testing/siteGeometry.js';
import { encodeVectorLayer } from '../../formats/layers/vectorLayer.js';
import { readStudyArea } from '../studyArea.js';

const FILE_URI = 'file:///documents/layer';

function createContext(layer) {
  const store = { getRecord: async (entity) => (entity === 'mapLayer' ? layer : null), getFileUri: () => FILE_URI };
  return { store, fileSystem: createFakeFileSystem() };
}

it("reads the polygons of a layer's file", async () => {
  const context = createContext({ id: 'layer' });
  const features = [{ type: 'Feature', properties: {}, geometry: buildPolygon(buildSquare([0, 0], 100)) }];
  await context.fileSystem.writeBytes(FILE_URI, await encodeVectorLayer({ type: 'FeatureCollection', features }));

  expect(await readStudyArea(context, 'layer')).toMatchObject({
    studyArea: { type: 'MultiPolygon' },
    isStudyAreaMissing: false,
  });
});

it('reports a layer whose file is not on the phone as missing', async () => {
  expect(await readStudyArea(createContext({ id: 'layer' }), 'layer')).toEqual({
    studyArea: null,
    isStudyAreaMissing: true,
  });
});

it('returns no study area for a deleted layer', async () => {
  const context = createContext({ id: 'layer', deleted: true });

  expect(await readStudyArea(context, 'layer')).toEqual({ studyArea: null, isStudyAreaMissing: false });
});
