import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// The garbage collector does not see the size of a native bitmap, so each context and image is released explicitly.
async function renderImage(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveResizedJpeg(image, { widthPx, heightPx, quality }) {
  const context = ImageManipulator.manipulate(image);
  context.resize({ width: widthPx, height: heightPx });
  const resizedImage = await renderImage(context);
  try {
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return uri;
  } finally {
    resizedImage.release();
  }
}

export const imageProcessor = {
  /**
   * Decodes an image. Both systems apply its EXIF orientation on loading (ImageFixOrientationTransformer on iOS, Glide
   * on Android), so the size is the upright one and a saved copy needs no orientation tag.
   *
   * @param {string} uri
   * @returns {Promise<object>} `widthPx`, `heightPx`, `release()` and `saveJpeg({ widthPx, heightPx, quality })`, which
   *   resolves to the URI of a temporary file
   */
  async openImage(uri) {
    const image = await renderImage(ImageManipulator.manipulate(uri));
    return {
      widthPx: image.width,
      heightPx: image.height,
      saveJpeg: (options) => saveResizedJpeg(image, options),
      release: () => image.release(),
    };
  },
};
