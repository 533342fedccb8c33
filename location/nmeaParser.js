/** Groups NMEA sentences into epochs. An epoch is one GGA and the GST, GSA and GNS sentences that belong to it. */
import { createNmeaFramer } from './nmea/framer.js';
import { parseSentence } from './nmea/sentences.js';

// Some receivers report quality 1 with no satellites while they start.
const MIN_SATELLITE_COUNT = 3;
const NO_FIX = {
  lat: null,
  lon: null,
  elevationM: null,
  geoidSeparationM: null,
  fixQuality: 'none',
  accuracyM: null,
  hdop: null,
};

/** Many receivers cap the GGA count at 12, so the largest count is the true one. */
function countSatellites({ GGA: gga, GNS: gns, satelliteIds }) {
  const counts = [gga.satellites, gns?.satellites, satelliteIds?.size].filter(Number.isInteger);
  return counts.length > 0 ? Math.max(...counts) : null;
}

function buildEpoch(sentences) {
  const { time, lat, lon, elevationM, geoidSeparationM, fixQuality, hdop } = sentences.GGA;
  const satellites = countSatellites(sentences);
  const summary = { time, satellites, ggaSatellites: sentences.GGA.satellites };

  const hasTooFewSatellites = satellites !== null && satellites < MIN_SATELLITE_COUNT;
  if (fixQuality === 'none' || lat === null || lon === null || hasTooFewSatellites) return { ...summary, ...NO_FIX };

  const accuracyM = sentences.GST?.accuracyM ?? null;
  return { ...summary, lat, lon, elevationM, geoidSeparationM, fixQuality, accuracyM, hdop };
}

/**
 * An epoch is emitted when the next one starts, or on `flushEpoch`.
 *
 * @param {object} listeners
 * @param {(epoch: object) => void} listeners.onEpoch - receives `{ time, lat, lon, elevationM, geoidSeparationM,
 *   fixQuality, satellites, ggaSatellites, accuracyM, hdop }`; `time` is UTC `HH:MM:SS.sss` and unknown values are null
 * @param {() => void} [listeners.onSentence] - called for each sentence of any type that has a valid checksum
 * @returns {{pushBytes: (bytes: Uint8Array) => void, flushEpoch: () => void}}
 */
export function createNmeaParser({ onEpoch, onSentence }) {
  // The sentences of the open epoch, by type.
  let openEpoch = null;
  // The latest GST and GNS by type, because either can precede its GGA.
  let earlySentences = {};
  let previousTime = null;

  function flushEpoch() {
    if (!openEpoch) return;
    const epoch = buildEpoch(openEpoch);
    openEpoch = null;
    onEpoch(epoch);
  }

  function startEpoch(gga) {
    // Some receivers send one GGA per constellation. The first holds the combined solution.
    if (gga.time !== null && gga.time === previousTime) return;

    flushEpoch();
    previousTime = gga.time;
    openEpoch = { GGA: gga };
    for (const sentence of Object.values(earlySentences)) {
      if (sentence.time === gga.time) openEpoch[sentence.type] = sentence;
    }
    earlySentences = {};
  }

  function addSatellites({ satelliteIds }) {
    if (!openEpoch) return;
    openEpoch.satelliteIds ??= new Set();
    for (const satelliteId of satelliteIds) openEpoch.satelliteIds.add(satelliteId);
  }

  function addTimedSentence(sentence) {
    if (sentence.time === null) return;
    if (sentence.time === openEpoch?.GGA.time) openEpoch[sentence.type] = sentence;
    else earlySentences[sentence.type] = sentence;
  }

  const handlers = { GGA: startEpoch, GSA: addSatellites, GST: addTimedSentence, GNS: addTimedSentence };
  const { pushBytes } = createNmeaFramer((body) => {
    onSentence?.();
    const sentence = parseSentence(body);
    if (sentence) handlers[sentence.type](sentence);
  });

  return { pushBytes, flushEpoch };
}
