/**
 * Builds a fix from each source. A fix has the position fields of `samplePointSchema`, and every builder sets all of
 * them, so that no value carries over from another source.
 */

const DEFAULT_DATUM = 'WGS84';
// A typical range error for an uncorrected fix. HDOP alone cannot show a better accuracy.
const METERS_PER_HDOP = 5;

const UNKNOWN_METADATA = {
  elevationM: null,
  elevationDatum: null,
  horizontalDatum: null,
  accuracyM: null,
  accuracyMethod: null,
  satellites: null,
  mocked: false,
  receiverModel: null,
};

function getReceiverAccuracy({ accuracyM, hdop }) {
  if (accuracyM !== null) return { accuracyM, accuracyMethod: 'gst' };
  if (hdop !== null) return { accuracyM: hdop * METERS_PER_HDOP, accuracyMethod: 'hdop_estimate' };
  return {};
}

function getReceiverElevation({ elevationM, geoidSeparationM }) {
  if (elevationM === null) return {};
  // A receiver that reports no geoid separation may have put the ellipsoid height in the altitude field.
  return { elevationM, elevationDatum: geoidSeparationM ? 'mean_sea_level' : 'unknown' };
}

/** NMEA does not state the datum. A corrected position has the datum of its base station. */
function getReceiverDatum(fixQuality, correctionDatum) {
  if (fixQuality === 'autonomous') return DEFAULT_DATUM;
  if (fixQuality !== 'dgps') return correctionDatum;
  // A DGPS fix comes from WAAS or from the user's base station. The datum is known only when both have the same one.
  return correctionDatum === null || correctionDatum === DEFAULT_DATUM ? DEFAULT_DATUM : null;
}

/**
 * @param {object} epoch - from `createNmeaParser`, with a position and `capturedAtMs`
 * @param {object} settings - see locationSettings.js
 * @returns {object} fix
 */
export function buildReceiverFix(epoch, settings) {
  return {
    lat: epoch.lat,
    lon: epoch.lon,
    capturedAt: new Date(epoch.capturedAtMs).toISOString(),
    fixSource: 'gnss',
    fixQuality: epoch.fixQuality,
    ...UNKNOWN_METADATA,
    ...getReceiverAccuracy(epoch),
    ...getReceiverElevation(epoch),
    horizontalDatum: getReceiverDatum(epoch.fixQuality, settings.correctionDatum),
    satellites: epoch.satellites,
    receiverModel: settings.receiverModel.trim() || settings.receiver.name,
  };
}

function getPhoneElevation({ altitudeM, altitudeAccuracyM, altitudeDatum, mocked }) {
  // Android reports a missing altitude as 0, and iOS marks it with a negative accuracy.
  if (!altitudeM || altitudeAccuracyM < 0) return {};
  // A mock provider supplies whichever height its own app is set to.
  return { elevationM: altitudeM, elevationDatum: mocked ? 'unknown' : altitudeDatum };
}

/** Describes the receiver that supplies the system location, if there is one. */
function getSystemReceiver({ mocked }, settings) {
  const receiverModel = settings.receiverModel.trim() || null;
  // iOS does not say whether an accessory supplied the position (`mocked` is null), so the user's setting decides.
  const isFromReceiver = mocked ?? (settings.source === 'phone' && receiverModel !== null);
  return isFromReceiver ? { receiverModel, horizontalDatum: settings.correctionDatum ?? DEFAULT_DATUM } : {};
}

/**
 * @param {object} position - from `phoneLocation.watchPosition`, with `capturedAtMs`
 * @param {object} settings - see locationSettings.js
 * @returns {object} fix
 */
export function buildPhoneFix(position, settings) {
  return {
    lat: position.lat,
    lon: position.lon,
    capturedAt: new Date(position.capturedAtMs).toISOString(),
    fixSource: 'phone',
    fixQuality: 'autonomous',
    ...UNKNOWN_METADATA,
    // An unknown accuracy is 0 on Android and negative on iOS.
    ...(position.accuracyM > 0 && { accuracyM: position.accuracyM, accuracyMethod: 'phone' }),
    ...getPhoneElevation(position),
    horizontalDatum: DEFAULT_DATUM,
    mocked: position.mocked === true,
    ...getSystemReceiver(position, settings),
  };
}

/**
 * @param {{lat: number, lon: number}} coordinates - typed by the user
 * @returns {object} fix with `fixSource` phone and a null accuracy
 */
export function buildTypedFix({ lat, lon }) {
  return {
    lat,
    lon,
    capturedAt: new Date().toISOString(),
    fixSource: 'phone',
    fixQuality: 'none',
    ...UNKNOWN_METADATA,
  };
}
