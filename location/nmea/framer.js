/** Finds NMEA 0183 sentences in a byte stream that can also hold fragments and binary frames (UBX, RTCM). */

const START_BYTE = '$'.charCodeAt(0);
const FIRST_PRINTABLE_BYTE = 0x20;
const LAST_PRINTABLE_BYTE = 0x7e;
// The standard allows 82 characters, but high-precision receivers send more.
const MAX_SENTENCE_LENGTH = 256;
const CHECKSUM_SUFFIX_LENGTH = '*hh'.length;

/**
 * @param {string} body - the characters between `$` and `*`
 * @returns {string} their XOR as two uppercase hexadecimal digits
 */
export function calculateChecksum(body) {
  let checksum = 0;
  for (let index = 0; index < body.length; index += 1) checksum ^= body.charCodeAt(index);
  return checksum.toString(16).toUpperCase().padStart(2, '0');
}

/**
 * Line endings are ignored, because a binary frame can directly precede a sentence.
 *
 * @param {(body: string) => void} onSentence - receives the characters between `$` and `*` when the checksum is valid
 * @returns {{pushBytes: (bytes: Uint8Array) => void}}
 */
export function createNmeaFramer(onSentence) {
  // The characters after the last `$`, or null outside a sentence.
  let text = null;

  function finishSentence() {
    const [body, checksum] = text.split('*');
    text = null;
    if (checksum.toUpperCase() === calculateChecksum(body)) onSentence(body);
  }

  function appendByte(byte) {
    if (byte < FIRST_PRINTABLE_BYTE || byte > LAST_PRINTABLE_BYTE || text.length >= MAX_SENTENCE_LENGTH) {
      text = null;
      return;
    }
    text += String.fromCharCode(byte);
    if (text[text.length - CHECKSUM_SUFFIX_LENGTH] === '*') finishSentence();
  }

  return {
    pushBytes(bytes) {
      for (const byte of bytes) {
        if (byte === START_BYTE) text = '';
        else if (text !== null) appendByte(byte);
      }
    },
  };
}
