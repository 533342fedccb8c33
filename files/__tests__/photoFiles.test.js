import { imageDimensionsFromData } from 'image-dimensions';
import { createFakeServices } from '../../dev/fakes/index.js';
import { renderJpeg } from '../../dev/testing/renderJpeg.js';
import { savePhoto, writeThumbnail } from '../photoFiles.js';
import { createRecordFiles } from '../recordFiles.js';

const SOURCE_URI = 'file:///cache/capture.jpg';

async function createPhoneWithCapture({ width = 30, height = 40 } = {}) {
  const { services } = createFakeServices({ renderJpeg });
  const { fileSystem } = services;
  const store = { ...createRecordFiles(fileSystem, 'user'), createRecord: jest.fn(async (_entity, fields) => fields) };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`;
  await fileSystem.writeBytes(SOURCE_URI, await renderJpeg(svg));
  return { services, store, fileSystem };
}

async function readImageSize({ fileSystem }, uri) {
  return imageDimensionsFromData(await fileSystem.readBytes(uri));
}

describe('savePhoto', () => {
  it('keeps a resized portrait photo upright, with its position and bearing', async () => {
    const phone = await createPhoneWithCapture({ width: 200, height: 4096 });
    const fields = { lat: 42.6526, lon: -73.9107, bearingDeg: 45 };

    const photo = await savePhoto(phone, SOURCE_URI, fields);

    expect(photo).toMatchObject({ ...fields, widthPx: 100, heightPx: 2048 });
    expect(await readImageSize(phone, phone.store.getFileUri('photo', photo.id))).toMatchObject({
      width: 100,
      height: 2048,
    });
  });

  it('writes the file before the record', async () => {
    const phone = await createPhoneWithCapture();
    const { store, fileSystem } = phone;
    store.createRecord = async (entity, { id }) => ({ hadFile: await fileSystem.exists(store.getFileUri(entity, id)) });

    expect(await savePhoto(phone, SOURCE_URI, {})).toEqual({ hadFile: true });
  });

  it('leaves no temporary file', async () => {
    const phone = await createPhoneWithCapture();

    await savePhoto(phone, SOURCE_URI, {});

    expect(phone.fileSystem.listFileUris(phone.fileSystem.cacheDirectory)).toEqual([]);
  });

  it('keeps only the capture when the record cannot be written', async () => {
    const phone = await createPhoneWithCapture();
    phone.store.createRecord.mockRejectedValue(new Error('database or disk is full'));

    await expect(savePhoto(phone, SOURCE_URI, {})).rejects.toThrow('disk is full');

    expect(phone.fileSystem.listFileUris('file:///')).toEqual([SOURCE_URI]);
  });

  it('creates no record for a file that the image library truncated', async () => {
    const phone = await createPhoneWithCapture();
    const { writeBytes } = phone.fileSystem;
    phone.fileSystem.writeBytes = (uri, bytes) => writeBytes(uri, bytes.slice(0, 100));

    await expect(savePhoto(phone, SOURCE_URI, {})).rejects.toThrow('ENOSPC');

    expect(phone.store.createRecord).not.toHaveBeenCalled();
  });
});

describe('writeThumbnail', () => {
  it('writes a copy of 480 px on the long edge', async () => {
    const phone = await createPhoneWithCapture({ width: 960, height: 100 });

    const uri = await writeThumbnail(phone.services, 'photo-id', SOURCE_URI);

    expect(await readImageSize(phone, uri)).toMatchObject({ width: 480, height: 50 });
  });

  it("writes a copy that is removed with the photo's files", async () => {
    const phone = await createPhoneWithCapture();
    const uri = await writeThumbnail(phone.services, 'photo-id', SOURCE_URI);

    await phone.store.removeFiles([{ entity: 'photo', id: 'photo-id' }]);

    expect(await phone.fileSystem.exists(uri)).toBe(false);
  });
});
