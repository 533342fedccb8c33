import { createWalkPoint } from '../drawing/draftPoints.js';

describe('createWalkPoint', () => {
  it('rounds the position and the measurements to about a millimeter', () => {
    const fix = { lon: -73.910712345678, lat: 42.652612345678, accuracyM: 3.7900001, elevationM: null, satellites: 9 };

    expect(createWalkPoint(fix)).toMatchObject({
      position: [-73.91071235, 42.65261235],
      vertex: { accuracyM: 3.79, elevationM: null, satellites: 9 },
    });
  });
});
