/**
 * @param {string} svg - a document with a width and a height
 * @returns {Promise<Uint8Array>} its picture as a JPEG, rendered on a canvas
 */
export async function renderJpeg(svg) {
  const image = new Image();
  image.src = `data:image/svg+xml;base64,${btoa(svg)}`;
  await image.decode();

  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}
