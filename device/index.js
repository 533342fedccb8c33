import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { getApiBaseUrl } from './apiBaseUrl.js';
import { appState } from './appState.js';
import { bluetooth } from './bluetooth.js';
import { camera } from './camera.js';
import CameraView from './CameraView.js';
import { compass } from './compass.js';
import DatePicker from './DatePicker.js';
import { fileSystem } from './fileSystem.js';
import HtmlView from './HtmlView.js';
import { imageProcessor } from './imageProcessor.js';
import { keepAwake } from './keepAwake.js';
import { loadAssetFile } from './loadAssetFile.js';
import MapView from './map/MapView.js';
import { networkMonitor } from './networkMonitor.js';
import { openDatabaseFile } from './openDatabaseFile.js';
import PdfView from './PdfView.js';
import { phoneLocation } from './phoneLocation.js';
import { pickDocument } from './pickDocument.js';
import { postGzipped } from './postGzipped.js';
import { secureStore } from './secureStore.js';
import { shareFile } from './shareFile.js';
import { uploadFile } from './uploadFile.js';

/** @returns {object} the phone's services, for App */
export function createDeviceServices() {
  return {
    apiBaseUrl: getApiBaseUrl(),
    appVersion: Constants.expoConfig.version,
    appState,
    bluetooth,
    camera,
    CameraView,
    compass,
    createId: randomUUID,
    DatePicker,
    fetch,
    fileSystem,
    HtmlView,
    imageProcessor,
    keepAwake,
    loadAssetFile,
    MapView,
    networkMonitor,
    openDatabase: openDatabaseAsync,
    openDatabaseFile,
    phoneLocation,
    PdfView,
    pickDocument,
    postGzipped,
    secureStore,
    settingsStore: AsyncStorage,
    shareFile,
    uploadFile,
  };
}
