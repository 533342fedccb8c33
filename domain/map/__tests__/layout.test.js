import { range, sumBy } from 'es-toolkit';
import { buildPath, buildPosition, buildSquare, SITE_ORIGIN } from '../../../dev/testing/siteGeometry.js';
import { closeRing } from '../../calc/geometryPositions.js';
import { calculateBounds } from '../../calc/geometryBounds.js';
import { findTappedItem } from '../hitTest.js';
import { layOutMarkers, MAX_MARKER_COUNT } from '../markerLayout.js';
import { MAX_SHAPE_COUNT, selectShapes, simplifyPath } from '../shapeLayout.js';

// About 0.87 m per pixel.
const VIEWPORT = { center: SITE_ORIGIN, zoom: 17, width: 800, height: 1200 };

function buildPoint(id, offsetM, overrides) {
  return { id, position: buildPosition(offsetM), label: `SP-${id}`, symbol: {}, target: id, ...overrides };
}

function buildPointGrid(overrides) {
  return range(2000).map((id) => buildPoint(id, [(id % 40) * 15 - 300, Math.floor(id / 40) * 15 - 370], overrides));
}

function buildShape(id, rings, overrides) {
  return {
    id,
    isClosed: true,
    paths: rings.map(closeRing),
    bounds: calculateBounds(rings[0]),
    target: id,
    ...overrides,
  };
}

describe('layOutMarkers', () => {
  it('leaves out points beyond the viewport', () => {
    expect(layOutMarkers([buildPoint(1, [0, 0]), buildPoint(2, [5000, 0])], VIEWPORT)).toMatchObject([{ id: 1 }]);
  });

  it.each(['cluster', undefined])('caps the markers of 2,000 points with overflow %s', (overflow) => {
    expect(layOutMarkers(buildPointGrid({ overflow }), VIEWPORT).length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  });

  it('counts every clustered point once', () => {
    const markers = layOutMarkers(buildPointGrid({ overflow: 'cluster' }), VIEWPORT);

    expect(sumBy(markers, (marker) => marker.cluster?.pointCount ?? 1)).toBe(2000);
  });

  it('always shows a point with overflow keep', () => {
    const points = [...buildPointGrid(), buildPoint('kept', [0, 5], { overflow: 'keep' })];

    expect(layOutMarkers(points, VIEWPORT).map((marker) => marker.id)).toContain('kept');
  });

  it('drops a label that would cover another marker', () => {
    const markers = layOutMarkers([buildPoint(1, [0, 0]), buildPoint(2, [30, 0])], VIEWPORT);

    expect(markers.map((marker) => marker.label)).toEqual([null, 'SP-2']);
  });
});

describe('selectShapes', () => {
  it('drops reference shapes before features', () => {
    const parcels = range(MAX_SHAPE_COUNT).map((id) =>
      buildShape(id, [buildSquare([0, 0], 200)], { isReference: true }),
    );
    const wetland = buildShape('wetland', [buildSquare([0, 0], 5)]);

    const { shapes, omittedCount } = selectShapes([...parcels, wetland], VIEWPORT);

    expect(shapes).toContain(wetland);
    expect(omittedCount).toBe(1);
  });
});

describe('simplifyPath', () => {
  it('keeps only the ends of a path that is smaller than a pixel', () => {
    const path = range(100).map((eastM) => buildPosition([eastM, 0]));

    expect(simplifyPath(path, 5)).toEqual([path[0], path[99]]);
  });
});

describe('findTappedItem', () => {
  const streamPath = buildPath('-150,-100 150,-100');
  const scene = {
    viewport: VIEWPORT,
    markers: layOutMarkers([buildPoint('point', [30, 30])], VIEWPORT),
    shapes: [
      buildShape('site', [buildSquare([-200, -200], 500)]),
      buildShape('wetland', [buildSquare([0, 0], 200), buildSquare([100, 100], 60)]),
      buildShape('stream', [streamPath], { isClosed: false, paths: [streamPath] }),
    ],
  };

  it.each([
    ['a marker before the polygon under it', [40, 30], 'point'],
    ['a marker by its label', [70, 30], 'point'],
    ['the smallest enclosing polygon', [100, 50], 'wetland'],
    ['the polygon under a hole', [130, 130], 'site'],
    ['a line from beside it', [0, -108], 'stream'],
    ['nothing on open ground', [-300, 0], undefined],
  ])('selects %s', (_description, offsetM, expectedId) => {
    expect(findTappedItem(buildPosition(offsetM), scene)?.id).toBe(expectedId);
  });
});
