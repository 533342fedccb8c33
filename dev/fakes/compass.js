// The Earth's field in New York, in microteslas.
const HORIZONTAL_FIELD_UT = 20;
const DOWNWARD_FIELD_UT = 48;

function createReading({ headingDeg }) {
  const up = { x: 0, y: 1, z: 0 };
  if (headingDeg === null) return { up, magneticField: null, declinationDeg: null };

  const angle = (headingDeg * Math.PI) / 180;
  const magneticField = {
    x: -HORIZONTAL_FIELD_UT * Math.sin(angle),
    y: -DOWNWARD_FIELD_UT,
    z: -HORIZONTAL_FIELD_UT * Math.cos(angle),
  };
  return { up, magneticField, declinationDeg: 0 };
}

/**
 * @param {object} phoneLocation - the fake
 * @returns {object} the interface of device/compass.js, for an upright phone that faces the fake's heading
 */
export function createFakeCompass(phoneLocation) {
  return {
    async watchSensors(onReading) {
      onReading(createReading(phoneLocation.state.getState()));
      return phoneLocation.state.subscribe((state) => onReading(createReading(state)));
    },
  };
}
