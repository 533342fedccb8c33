/** The demo project's mapped features. */
import { addFeature } from '../testing/sampleRecords.js';
import { buildPath } from '../testing/siteGeometry.js';

const FIX_DEFAULTS = { horizontalDatum: 'WGS84', capturedAt: '2026-10-06T14:00:00.000Z' };

export const RECEIVER_FIX = {
  ...FIX_DEFAULTS,
  fixSource: 'gnss',
  fixQuality: 'dgps',
  accuracyM: 0.5,
  accuracyMethod: 'gst',
  satellites: 21,
};

export const PHONE_FIX = {
  ...FIX_DEFAULTS,
  fixSource: 'phone',
  fixQuality: 'autonomous',
  accuracyM: 3,
  accuracyMethod: 'phone',
};

// The receiver dropped out at this flag, and the phone took over.
const DROPOUT_FLAG_NUMBER = 6;

function createFlaggedRing(pathText, getFix) {
  const coordinates = buildPath(pathText);
  const flagNumbers = coordinates.map((_position, index) => index + 1);
  return {
    coordinates,
    vertices: flagNumbers.map((flagNumber) => ({ ...getFix(flagNumber), method: 'flag', flagNumber })),
  };
}

/** Creates a forested wetland that holds an upland inclusion and runs out of the study area. */
export function addWetlandA(store, project) {
  const getFix = (flagNumber) => (flagNumber === DROPOUT_FLAG_NUMBER ? PHONE_FIX : RECEIVER_FIX);

  return addFeature(store, project, {
    ...createFlaggedRing('-8,16 6,44 38,54 76,40 82,4 56,-22 14,-16', getFix),
    inclusions: [{ coordinates: buildPath('40,28 54,24 57,35 44,40') }],
    resourceName: 'Wetland A',
    cowardinClass: 'PFO',
    hgmClass: 'DEPRESS',
    localWaterway: 'Cedar Run',
    continuesOffSite: true,
  });
}

/** Creates a small wetland that was flagged with the phone. */
export function addWetlandB(store, project) {
  return addFeature(store, project, {
    ...createFlaggedRing('-56,84 -40,106 -12,98 -14,72 -42,66', () => PHONE_FIX),
    name: 'Wetland B',
    resourceName: 'Wetland B',
    cowardinClass: 'PFO',
    hgmClass: 'SLOPE',
  });
}

/** Creates a walked stream that crosses the study area. */
export function addStream(store, project) {
  const coordinates = buildPath('-86,-78 -60,-70 -42,-60 -22,-56 -2,-58 18,-64 38,-66 60,-60 84,-48');

  return addFeature(store, project, {
    name: 'Stream 1',
    kind: 'stream_centerline',
    geometryType: 'line',
    coordinates,
    vertices: coordinates.map(() => ({ ...PHONE_FIX, method: 'walk' })),
    resourceName: 'Stream 1',
    cowardinClass: 'R3UB',
    hgmClass: 'RIVERINE',
    localWaterway: 'Cedar Run',
  });
}
