import { zipSync } from 'fflate';
import { createFakeFileSystem } from '../../dev/fakes/fileSystem.js';
import { ensureBaseMap } from '../baseMap.js';

const ARCHIVE_URI = 'file:///bundle/tiles.zip';
const PARENT_URI = 'file:///documents/base-map';
const TILE_BYTES = Uint8Array.of(1);

function createOptions() {
  const fileSystem = createFakeFileSystem(new Map([[ARCHIVE_URI, zipSync({ '0/0/0': TILE_BYTES })]]));
  return { fileSystem, version: 'v2', loadArchiveUri: jest.fn(async () => ARCHIVE_URI) };
}

it('unpacks the archive to loose tiles', async () => {
  const options = createOptions();

  const directoryUri = await ensureBaseMap(options);

  expect(await options.fileSystem.readBytes(`${directoryUri}/0/0/0`)).toEqual(TILE_BYTES);
});

it('reads the archive only on first use', async () => {
  const options = createOptions();
  await ensureBaseMap(options);

  await ensureBaseMap(options);

  expect(options.loadArchiveUri).toHaveBeenCalledTimes(1);
});

it.each([
  ['an interrupted unpack', 'v2.partial'],
  ['an earlier app version', 'v1'],
])('replaces the tiles of %s', async (_description, directoryName) => {
  const options = createOptions();
  await options.fileSystem.writeBytes(`${PARENT_URI}/${directoryName}/1/0/0`, TILE_BYTES);

  await ensureBaseMap(options);

  expect(options.fileSystem.listFileUris(PARENT_URI)).toEqual([`${PARENT_URI}/v2/0/0/0`]);
});
