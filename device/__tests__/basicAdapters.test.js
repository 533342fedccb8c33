import NetInfo from '@react-native-community/netinfo';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { getApiBaseUrl } from '../apiBaseUrl.js';
import { appState } from '../appState.js';
import { loadAssetFile } from '../loadAssetFile.js';
import { networkMonitor } from '../networkMonitor.js';
import { pickDocument } from '../pickDocument.js';
import { secureStore } from '../secureStore.js';
import { shareFile } from '../shareFile.js';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('getApiBaseUrl in a release build', () => {
  let developmentFlag;

  beforeEach(() => {
    developmentFlag = jest.replaceProperty(globalThis, '__DEV__', false);
  });

  afterEach(() => developmentFlag.restore());

  it('returns an https address', () => {
    Constants.expoConfig.extra.apiBaseUrl = 'https://sedgeline.example.com';

    expect(getApiBaseUrl()).toBe('https://sedgeline.example.com');
  });

  it('refuses an http address', () => {
    Constants.expoConfig.extra.apiBaseUrl = 'http://sedgeline.example.com';

    expect(getApiBaseUrl).toThrow('expected an https address');
  });
});

describe('appState', () => {
  function listReports(states) {
    const reports = [];
    appState.subscribe((isActive) => reports.push(isActive));
    const [, emitState] = AppState.addEventListener.mock.lastCall;
    states.forEach(emitState);
    return reports;
  }

  it('reports entering and leaving the background', () => {
    expect(listReports(['inactive', 'background', 'active'])).toEqual([false, true]);
  });

  it('ignores a system prompt', () => {
    expect(listReports(['inactive', 'active'])).toEqual([]);
  });
});

describe('networkMonitor', () => {
  it("turns off NetInfo's own reachability requests", () => {
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

    expect(reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
    const listener = jest.fn();
    networkMonitor.subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected });

    expect(listener).toHaveBeenCalledWith(isOnline);
  });
});

describe('pickDocument', () => {
  it("returns the picked file's cached copy", async () => {
    const asset = { uri: 'file:///cache/a.kml', name: 'site.kml', size: 12 };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await pickDocument()).toEqual({ uri: 'file:///cache/a.kml', name: 'site.kml', byteCount: 12 });
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickDocument()).toBeNull();
  });
});

it("loadAssetFile returns the asset's local file, not its resource name", async () => {
  const asset = { uri: 'assets_tiles', localUri: 'file:///cache/tiles.zip' };
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => asset });

  expect(await loadAssetFile(7)).toBe('file:///cache/tiles.zip');
});

it('secureStore keeps a value on this device only', async () => {
  await secureStore.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('shareFile passes the media type and title', async () => {
  await shareFile('file:///cache/a.zip', { mimeType: 'application/zip', title: 'Export' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.zip', {
    mimeType: 'application/zip',
    dialogTitle: 'Export',
  });
});
