/** The location settings of this phone. They describe its hardware, so they are not synced or kept per user. */

const SETTINGS_KEY = 'locationSettings';

/** Datums of the correction services that are used in the Corps' regions. */
export const CORRECTION_DATUMS = ['NAD83(2011)', 'NAD83(PA11)', 'NAD83(MA11)', 'ITRF2014', 'ITRF2020', 'WGS84'];

export const DEFAULT_SETTINGS = {
  // 'phone' or 'gnss'.
  source: 'phone',
  // The paired Bluetooth receiver: `{ id, name }`.
  receiver: null,
  // As the user typed it.
  receiverModel: '',
  // One of CORRECTION_DATUMS, or null when the receiver has no corrections other than WAAS.
  correctionDatum: null,
};

/**
 * @param {object} settingsStore - service
 * @returns {Promise<object>} the stored settings over the defaults
 */
export async function loadLocationSettings(settingsStore) {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(await settingsStore.getItem(SETTINGS_KEY)) };
}

/**
 * @param {object} settingsStore - service
 * @param {object} settings
 * @returns {Promise<void>}
 */
export function saveLocationSettings(settingsStore, settings) {
  return settingsStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
