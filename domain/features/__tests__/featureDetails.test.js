import { buildFeature, buildLocation } from '../../../dev/testing/siteGeometry.js';
import { getKindChanges } from '../drawing/draft.js';
import { createFeatureDetailsSchema, listLinkablePoints } from '../featureDetails.js';

describe('createFeatureDetailsSchema', () => {
  it.each([
    [' pem1 ', 'PEM1'],
    ['R4sb', 'R4SB'],
    ['PUBHx', 'PUBHx'],
    ['  ', null],
    [null, null],
  ])('stores the Cowardin class %j as %j', (cowardinClass, expected) => {
    expect(createFeatureDetailsSchema([]).parse(buildFeature({ cowardinClass })).cowardinClass).toBe(expected);
  });

  it('refuses a new name that another feature has', () => {
    expect(createFeatureDetailsSchema([buildFeature()]).safeParse(buildFeature()).success).toBe(false);
  });

  it('accepts a saved name that another feature has', () => {
    expect(createFeatureDetailsSchema([buildFeature()], 'Wetland A').safeParse(buildFeature()).success).toBe(true);
  });
});

describe('getKindChanges', () => {
  it('changes the suggested name and geometry type with the kind', () => {
    expect(getKindChanges(buildFeature(), 'stream_centerline', [])).toEqual({
      kind: 'stream_centerline',
      name: 'Stream 1',
      geometryType: 'line',
    });
  });

  it('keeps a name and a geometry type that the user chose', () => {
    expect(getKindChanges(buildFeature({ name: 'Ditch', geometryType: 'line' }), 'other', [])).toEqual({
      kind: 'other',
    });
  });
});

describe('listLinkablePoints', () => {
  it('lists the linked point and then the nearest', () => {
    const samplePoints = [300, 10, 900].map((eastM) => ({ id: eastM, ...buildLocation([eastM, 0]) }));

    const linkablePoints = listLinkablePoints(buildFeature({ samplePointId: 900 }), samplePoints);

    expect(linkablePoints.map((samplePoint) => samplePoint.id)).toEqual([900, 10, 300]);
  });
});
