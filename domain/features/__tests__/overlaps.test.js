import { buildFeature, buildSquare } from '../../../dev/testing/siteGeometry.js';
import { listOverlapCandidates, measureOverlap } from '../overlaps.js';

const buildNeighbor = (cornerM, sideM) => buildFeature({ name: 'Wetland B', coordinates: buildSquare(cornerM, sideM) });

it('measures the area that two polygons share', () => {
  const overlaps = listOverlapCandidates([buildFeature(), buildNeighbor([90, 10], 20)]).map(measureOverlap);

  expect(overlaps).toEqual([{ names: ['Wetland A', 'Wetland B'], areaM2: expect.closeTo(200, 1) }]);
});

it('does not pair distant polygons', () => {
  expect(listOverlapCandidates([buildFeature(), buildNeighbor([500, 0], 20)])).toEqual([]);
});

it('ignores a shared edge', () => {
  expect(measureOverlap([buildFeature(), buildNeighbor([100, 0], 100)])).toBeNull();
});

it('ignores a polygon inside an upland inclusion', () => {
  const surroundingWetland = buildFeature({ inclusions: [{ coordinates: buildSquare([10, 10], 50) }] });

  expect(measureOverlap([buildNeighbor([20, 20], 20), surroundingWetland])).toBeNull();
});
