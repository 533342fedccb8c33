/** Turns the bytes of one Bluetooth link into at most two epochs a second. */
import { debounce } from 'es-toolkit';
import { createNmeaParser } from '../nmeaParser.js';

// A pause this long ends an epoch's burst of sentences. Waiting for the next GGA would delay each fix by an interval.
const BURST_END_MS = 400;
// Some receivers send GGA five times a second and GST once.
const MAX_GST_AGE_MS = 2000;
// Screens render each epoch, so a 10 Hz stream is throttled. The margin below 1 s allows for jitter at 1 Hz.
const MIN_INTERVAL_MS = 500;

/**
 * @param {object} listeners
 * @param {(epoch: object) => void} listeners.onEpoch - receives an NMEA epoch with `capturedAtMs` by the phone's clock
 * @param {() => void} listeners.onSentence
 * @returns {{pushBytes: (bytes: Uint8Array) => void, close: () => void}}
 */
export function createEpochReader({ onEpoch, onSentence }) {
  const parser = createNmeaParser({ onEpoch: handleEpoch, onSentence });
  const scheduleFlush = debounce(parser.flushEpoch, BURST_END_MS);
  let lastEpochWithGst = null;
  let lastEmittedEpoch = null;

  function handleEpoch(parsedEpoch) {
    const epoch = { ...parsedEpoch, capturedAtMs: Date.now() };
    const continuesFrom = (earlierEpoch, maxAgeMs) =>
      earlierEpoch?.fixQuality === epoch.fixQuality &&
      Math.abs(epoch.capturedAtMs - earlierEpoch.capturedAtMs) <= maxAgeMs;

    if (epoch.accuracyM !== null) lastEpochWithGst = epoch;
    else if (continuesFrom(lastEpochWithGst, MAX_GST_AGE_MS)) epoch.accuracyM = lastEpochWithGst.accuracyM;
    else lastEpochWithGst = null;

    if (continuesFrom(lastEmittedEpoch, MIN_INTERVAL_MS)) return;
    lastEmittedEpoch = epoch;
    onEpoch(epoch);
  }

  return {
    pushBytes(bytes) {
      parser.pushBytes(bytes);
      scheduleFlush();
    },
    close: scheduleFlush.cancel,
  };
}
