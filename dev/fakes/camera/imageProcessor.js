import { fromByteArray } from 'base64-js';
import { imageDimensionsFromData } from 'image-dimensions';

function wrapInSvg(jpegBytes, { widthPx, heightPx }) {
  const size = `width="${widthPx}" height="${heightPx}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>
    <image ${size} preserveAspectRatio="none" href="data:image/jpeg;base64,${fromByteArray(jpegBytes)}"/></svg>`;
}

/**
 * @param {object} fileSystem
 * @param {(svg: string) => Promise<Uint8Array>} renderJpeg
 * @returns {object} the interface of device/imageProcessor.js, which resamples real JPEG files
 */
export function createFakeImageProcessor(fileSystem, renderJpeg) {
  return {
    async openImage(uri) {
      const bytes = await fileSystem.readBytes(uri);
      const { width, height } = imageDimensionsFromData(bytes);

      async function saveJpeg(size) {
        const outputUri = `${fileSystem.cacheDirectory}resized/${crypto.randomUUID()}.jpg`;
        await fileSystem.writeBytes(outputUri, await renderJpeg(wrapInSvg(bytes, size)));
        return outputUri;
      }

      return { widthPx: width, heightPx: height, saveJpeg, release() {} };
    },
  };
}
