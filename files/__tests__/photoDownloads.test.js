import { noop } from 'es-toolkit';
import { ApiError } from '../../sync/ApiError.js';
import { downloadPhotos } from '../photoDownloads.js';

const PHOTOS = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];

function startDownload(ensureLocalFile, signal = new AbortController().signal) {
  return downloadPhotos(PHOTOS, { ensureLocalFile, signal, onProgress: noop });
}

describe('downloadPhotos', () => {
  it('starts no further download after an abort', async () => {
    const controller = new AbortController();
    const ensureLocalFile = jest.fn(async () => controller.abort());

    await startDownload(ensureLocalFile, controller.signal);

    expect(ensureLocalFile).toHaveBeenCalledTimes(1);
  });

  it('downloads the other photos before it reports a refused one', async () => {
    const refusal = new ApiError('rejected', { status: 404 });
    const ensureLocalFile = jest.fn().mockRejectedValueOnce(refusal);

    await expect(startDownload(ensureLocalFile)).rejects.toBe(refusal);

    expect(ensureLocalFile).toHaveBeenCalledTimes(3);
  });

  it('stops at a lost connection', async () => {
    const ensureLocalFile = jest.fn().mockRejectedValue(new ApiError('unreachable'));

    await expect(startDownload(ensureLocalFile)).rejects.toThrow('unreachable');

    expect(ensureLocalFile).toHaveBeenCalledTimes(1);
  });
});
