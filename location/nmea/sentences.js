/**
 * Reads the fields of GGA, GST, GSA and GNS sentences. An empty field is null, never 0.
 *
 * A lost Bluetooth packet splices two sentences, and about 1 splice in 80 still passes the 8-bit checksum. Each
 * sentence must therefore also have the expected field count and formats.
 */

// Field formats. Each also accepts an empty field.
const ANY = /^/;
const TIME = /^(\d{6}(\.\d*)?)?$/;
const LATITUDE = /^(\d{2}[0-5]\d(\.\d+)?)?$/;
const LONGITUDE = /^(\d{3}[0-5]\d(\.\d+)?)?$/;
const COUNT = /^\d{0,2}$/;
const UNSIGNED = /^(\d+\.?\d*|\.\d+)?$/;
const SIGNED = /^([+-]?(\d+\.?\d*|\.\d+))?$/;
const METERS = /^M?$/;
const POSITION_FORMATS = [LATITUDE, /^[NS]?$/, LONGITUDE, /^[EW]?$/];

// Any other code (invalid, dead reckoning, manual, simulator) is not a measured position.
const FIX_QUALITY_BY_CODE = { 1: 'autonomous', 2: 'dgps', 3: 'autonomous', 4: 'rtk_fixed', 5: 'rtk_float', 9: 'dgps' };
// Receivers send 0, 99.00 or 99.99 for an unknown HDOP.
const UNKNOWN_HDOP = 99;
const GST_LAT_SIGMA_INDEX = 5;
const GST_LON_SIGMA_INDEX = 6;
const GNS_SATELLITE_COUNT_INDEX = 6;
const GSA_SATELLITE_RANGE = [2, 14];
const GSA_SYSTEM_ID_INDEX = 17;

const readNumber = (field) => (field === '' ? null : Number(field));

/** Converts `hhmmss.sss` to `hh:mm:ss.sss`. */
function readTime(field) {
  if (field === '') return null;
  const milliseconds = field.slice(7, 10).padEnd(3, '0');
  return `${field.slice(0, 2)}:${field.slice(2, 4)}:${field.slice(4, 6)}.${milliseconds}`;
}

/** Converts `dddmm.mmmm` and its hemisphere to signed degrees. */
function readAngle(field, hemisphere, maxDegrees) {
  if (field === '' || hemisphere === '') return null;
  const packedAngle = Number(field);
  const degrees = Math.floor(packedAngle / 100) + (packedAngle % 100) / 60;
  if (degrees > maxDegrees) return null;
  return hemisphere === 'S' || hemisphere === 'W' ? -degrees : degrees;
}

function readHdop(field) {
  const hdop = Number(field);
  return hdop > 0 && hdop < UNKNOWN_HDOP ? hdop : null;
}

function readGga([time, lat, northSouth, lon, eastWest, quality, satellites, hdop, altitude, , geoidSeparation]) {
  return {
    time: readTime(time),
    lat: readAngle(lat, northSouth, 90),
    lon: readAngle(lon, eastWest, 180),
    fixQuality: FIX_QUALITY_BY_CODE[Number(quality)] ?? 'none',
    satellites: readNumber(satellites),
    hdop: readHdop(hdop),
    elevationM: readNumber(altitude),
    geoidSeparationM: readNumber(geoidSeparation),
  };
}

function readGst(fields) {
  const latSigmaM = Number(fields[GST_LAT_SIGMA_INDEX]);
  const lonSigmaM = Number(fields[GST_LON_SIGMA_INDEX]);
  const hasSigmas = latSigmaM > 0 && lonSigmaM > 0;
  return { time: readTime(fields[0]), accuracyM: hasSigmas ? Math.hypot(latSigmaM, lonSigmaM) : null };
}

function readGns(fields) {
  return { time: readTime(fields[0]), satellites: readNumber(fields[GNS_SATELLITE_COUNT_INDEX]) };
}

function readGsa(fields, talker) {
  const systemId = fields[GSA_SYSTEM_ID_INDEX] ?? '';
  const satelliteNumbers = fields.slice(...GSA_SATELLITE_RANGE).map(Number);
  return { satelliteIds: satelliteNumbers.filter(Boolean).map((number) => `${talker}/${systemId}/${number}`) };
}

// `formats` describes the leading fields, after the address.
const SENTENCE_TYPES = {
  GGA: {
    fieldCounts: [14],
    formats: [TIME, ...POSITION_FORMATS, COUNT, COUNT, UNSIGNED, SIGNED, METERS, SIGNED, METERS],
    readFields: readGga,
  },
  GST: { fieldCounts: [8], formats: [TIME, ANY, UNSIGNED, UNSIGNED, SIGNED, UNSIGNED, UNSIGNED], readFields: readGst },
  GNS: { fieldCounts: [12, 13], formats: [TIME, ...POSITION_FORMATS, /^[A-Z]*$/, COUNT], readFields: readGns },
  GSA: { fieldCounts: [17, 18], formats: [/^[AM]?$/, COUNT], readFields: readGsa },
};

/**
 * @param {string} body - the characters between `$` and `*`, from any talker
 * @returns {object|null} `type` and that type's values, or null for another type or a malformed sentence
 */
export function parseSentence(body) {
  const address = /^([A-Z]{2})(GGA|GST|GNS|GSA),/.exec(body);
  if (!address) return null;

  const [, talker, type] = address;
  const { fieldCounts, formats, readFields } = SENTENCE_TYPES[type];
  const fields = body.split(',').slice(1);
  if (!fieldCounts.includes(fields.length)) return null;
  if (!formats.every((format, index) => format.test(fields[index]))) return null;
  return { type, ...readFields(fields, talker) };
}
