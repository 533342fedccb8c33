import Constants from 'expo-constants';

/** @returns {string} the server's address from the app config; a release build refuses one that is not https */
export function getApiBaseUrl() {
  const { apiBaseUrl } = Constants.expoConfig.extra;
  if (!__DEV__ && !apiBaseUrl.startsWith('https://')) {
    throw new Error(`apiBaseUrl is "${apiBaseUrl}", expected an https address in a release build`);
  }
  return apiBaseUrl;
}
