import fontArchiveAsset from '../assets/generated/pdfFonts/fonts.zip';

/**
 * @param {{fileSystem: object, loadAssetFile: Function}} services
 * @returns {Promise<Uint8Array>} the `fontArchive` of the PDF writers
 */
export async function loadFontArchive({ fileSystem, loadAssetFile }) {
  return fileSystem.readBytes(await loadAssetFile(fontArchiveAsset));
}
