import { ImageManipulator } from 'expo-image-manipulator';
import { imageProcessor } from '../imageProcessor.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///tmp/capture.jpg';
const SAVE_OPTIONS = { widthPx: 1536, heightPx: 2048, quality: 0.8 };

function mockLibrary() {
  const createContext = (image) => ({ resize: jest.fn(), renderAsync: async () => image, release: jest.fn() });
  const sourceImage = { width: 1944, height: 2592, release: jest.fn() };
  const resizedImage = { saveAsync: jest.fn(async () => ({ uri: 'file:///cache/resized.jpg' })), release: jest.fn() };
  const sourceContext = createContext(sourceImage);
  const resizeContext = createContext(resizedImage);
  ImageManipulator.manipulate.mockImplementation((source) => (source === sourceImage ? resizeContext : sourceContext));
  return { sourceContext, sourceImage, resizeContext, resizedImage };
}

describe('imageProcessor', () => {
  it('reports the size of the decoded image, which is upright', async () => {
    mockLibrary();

    expect(await imageProcessor.openImage(SOURCE_URI)).toMatchObject({ widthPx: 1944, heightPx: 2592 });
  });

  it('saves a JPEG of the given size and quality', async () => {
    const { resizeContext, resizedImage } = mockLibrary();
    const image = await imageProcessor.openImage(SOURCE_URI);

    const uri = await image.saveJpeg(SAVE_OPTIONS);

    expect(resizeContext.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
    expect(resizedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(uri).toBe('file:///cache/resized.jpg');
  });

  it('releases every native object after a failed save', async () => {
    const nativeObjects = mockLibrary();
    nativeObjects.resizedImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));
    const image = await imageProcessor.openImage(SOURCE_URI);

    await expect(image.saveJpeg(SAVE_OPTIONS)).rejects.toThrow('ENOSPC');
    image.release();

    for (const { release } of Object.values(nativeObjects)) expect(release).toHaveBeenCalledTimes(1);
  });
});
