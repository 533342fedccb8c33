import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { createFakeServices } from '../fakes/index.js';
import { FAKE_VIEWS } from '../fakes/views.js';
import BrowserHtmlView from './BrowserHtmlView.js';
import BrowserPdfView from './BrowserPdfView.js';
import { createBrowserFileServices } from './fileServices.js';
import { openDatabaseBytes } from './openDatabaseBytes.js';
import { loadPersistentFiles } from './persistentFiles.js';
import { renderJpeg } from './renderJpeg.js';

/**
 * Creates the preview's simulated phone. Its data survives a reload, as a phone's survives a restart.
 *
 * @returns {Promise<{services: object, controls: object}>}
 */
export async function createBrowserPhone() {
  // The Playwright flows start a server each, and pass its address in the query string.
  const apiBaseUrl = new URLSearchParams(location.search).get('api') ?? process.env.EXPO_PUBLIC_API_BASE_URL;
  const files = await loadPersistentFiles();
  const { services, controls } = createFakeServices({ apiBaseUrl, fetch, files, renderJpeg });
  window.phoneControls = controls;

  return {
    controls,
    services: {
      ...services,
      ...FAKE_VIEWS,
      ...createBrowserFileServices(services.fileSystem),
      HtmlView: BrowserHtmlView,
      openDatabase: openDatabaseAsync,
      openDatabaseFile: async (uri) => openDatabaseBytes(await services.fileSystem.readBytes(uri)),
      PdfView: BrowserPdfView,
      secureStore: AsyncStorage,
      settingsStore: AsyncStorage,
    },
  };
}
