import { Asset } from 'expo-asset';

function promptForFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/**
 * Fakes of the services that move files into and out of the app. Sharing is a download.
 *
 * @param {object} fileSystem - the fake file system
 * @returns {{loadAssetFile: Function, pickDocument: Function, shareFile: Function}}
 */
export function createBrowserFileServices(fileSystem) {
  async function copyToCache(blob, name) {
    const uri = `${fileSystem.cacheDirectory}browser/${encodeURIComponent(name)}`;
    await fileSystem.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
    return uri;
  }

  return {
    async loadAssetFile(assetModule) {
      const { uri } = Asset.fromModule(assetModule);
      const response = await fetch(uri);
      return copyToCache(await response.blob(), uri);
    },

    async pickDocument() {
      const file = await promptForFile();
      return file && { uri: await copyToCache(file, file.name), name: file.name, byteCount: file.size };
    },

    async shareFile(uri, { mimeType }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([await fileSystem.readBytes(uri)], { type: mimeType }));
      link.download = decodeURIComponent(uri.split('/').at(-1));
      link.click();
    },
  };
}
