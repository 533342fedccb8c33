import { listPhotosWithParents } from '../photoParents.js';

const POINTS = [
  { id: 'culvert', label: 'SP-10', observationType: 'culvert', datasheets: [] },
  { id: 'plot', label: 'SP-2', observationType: null, datasheets: [{ id: 'sheet', formType: 'ohwm' }] },
];
const FEATURES = [{ id: 'boundary', name: 'Wetland A', kind: 'wetland_boundary' }];

function listProjectPhotos(photos) {
  const store = {
    listSamplePointSummaries: async () => POINTS,
    listRecords: async (entity) => (entity === 'photo' ? photos : FEATURES),
  };
  return listPhotosWithParents(store, { projectId: 'project' });
}

describe('listPhotosWithParents', () => {
  it("sorts a project's photos in the natural order of their parents", async () => {
    const photos = await listProjectPhotos([{ parentId: 'boundary' }, { parentId: 'culvert' }, { parentId: 'sheet' }]);

    expect(photos.map((photo) => photo.parent.title)).toEqual([
      'SP-2 · OHWM sheet',
      'SP-10 · Culvert',
      'Wetland A · Wetland boundary',
    ]);
  });

  it('leaves out a photo whose parent is not on the phone yet', async () => {
    expect(await listProjectPhotos([{ parentId: 'unknown' }])).toEqual([]);
  });
});
