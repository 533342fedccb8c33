import { memoize } from 'es-toolkit';
import { drawScene } from '../fakes/camera/scenes.js';
import { DEFAULT_POSITION } from '../fakes/phoneLocation.js';
import { renderJpeg } from './renderJpeg.js';

const DEFAULT_FIELDS = {
  ...DEFAULT_POSITION,
  bearingDeg: 45,
  takenAt: '2026-10-06T14:10:00.000Z',
  utcOffsetMinutes: -240,
  widthPx: 1024,
  heightPx: 768,
};

const renderJpegOnce = memoize(renderJpeg);

/**
 * Creates a photo whose file is a real JPEG of a drawn scene.
 *
 * @param {{store: object, services: object}} phone
 * @param {object} parent - a data sheet, a feature or an observation point
 * @param {object} [options] - `scene` (see drawScene) and any fields of the photo; `widthPx` and `heightPx` set its size
 * @returns {Promise<object>} the photo record
 */
export async function addScenePhoto({ store, services }, parent, { scene = 'marsh', ...fields } = {}) {
  const id = services.createId();
  const photo = { ...DEFAULT_FIELDS, ...fields, id, projectId: parent.projectId, parentId: parent.id };
  await services.fileSystem.writeBytes(store.getFileUri('photo', id), await renderJpegOnce(drawScene(scene, photo)));
  return store.createRecord('photo', photo);
}
