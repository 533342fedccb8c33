import { createFakeAppState } from './appState.js';
import { createFakeBluetooth } from './bluetooth.js';
import { createFakeCamera } from './camera/camera.js';
import { createFakeImageProcessor } from './camera/imageProcessor.js';
import { createFakeCompass } from './compass.js';
import { createFakeFileSystem } from './fileSystem.js';
import { createFakeKeepAwake } from './keepAwake.js';
import { createFakeKeyValueStore } from './keyValueStore.js';
import { createFakeNetwork } from './network.js';
import { createFakePhoneLocation } from './phoneLocation.js';
import { createFakePostGzipped } from './postGzipped.js';
import { createFakeUploadFile } from './uploadFile.js';

/**
 * Creates one simulated phone's services, other than its views and its database. They load in Node, Jest and a browser.
 *
 * @param {object} options
 * @param {string} options.apiBaseUrl
 * @param {Function} options.fetch - the host's own
 * @param {Map<string, Uint8Array>} [options.files] - the file system's contents
 * @param {Function} [options.gzipText] - see createFakePostGzipped
 * @param {(svg: string) => Promise<Uint8Array>} [options.renderJpeg] - the host's own, needed for photos
 * @returns {{services: object, controls: object}} `controls` changes what the fakes report
 */
export function createFakeServices({ apiBaseUrl, fetch, files, gzipText, renderJpeg }) {
  const appState = createFakeAppState();
  const fileSystem = createFakeFileSystem(files);
  const network = createFakeNetwork(fetch);
  const phoneLocation = createFakePhoneLocation();
  const bluetooth = createFakeBluetooth(phoneLocation);
  const camera = createFakeCamera(fileSystem, renderJpeg);

  return {
    controls: { appState, bluetooth, camera, fileSystem, network, phoneLocation },
    services: {
      apiBaseUrl,
      appState,
      appVersion: 'development',
      bluetooth,
      camera,
      compass: createFakeCompass(phoneLocation),
      createId: () => crypto.randomUUID(),
      fetch: network.fetch,
      fileSystem,
      imageProcessor: createFakeImageProcessor(fileSystem, renderJpeg),
      keepAwake: createFakeKeepAwake(),
      networkMonitor: network.networkMonitor,
      phoneLocation,
      postGzipped: createFakePostGzipped(network.fetch, gzipText),
      secureStore: createFakeKeyValueStore(),
      settingsStore: createFakeKeyValueStore(),
      uploadFile: createFakeUploadFile(fileSystem, network.fetch),
    },
  };
}
