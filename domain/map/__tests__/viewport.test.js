import { buildPosition, buildSquare, SITE_ORIGIN } from '../../../dev/testing/siteGeometry.js';
import { convertFeetToMeters } from '../../calc/units.js';
import { calculateBounds } from '../../calc/geometryBounds.js';
import { describeCourse } from '../course.js';
import { calculateScaleBar } from '../scaleBar.js';
import { calculateCamera, calculateViewportBounds, createProjection, fitCamera, SITE_ZOOM } from '../viewport.js';

const SIZE = { width: 360, height: 500 };
const VIEWPORT = { center: SITE_ORIGIN, zoom: 18, ...SIZE };

it('recovers a camera from its bounds', () => {
  expect(calculateCamera(calculateViewportBounds(VIEWPORT), SIZE)).toEqual({
    center: SITE_ORIGIN.map((degrees) => expect.closeTo(degrees, 9)),
    zoom: expect.closeTo(18, 6),
  });
});

it('fits a single point at site scale', () => {
  expect(fitCamera(calculateBounds([SITE_ORIGIN]), SIZE).zoom).toBe(SITE_ZOOM);
});

it('fits a site across the antimeridian at the same zoom as elsewhere', () => {
  const fitSquare = (origin) => fitCamera(calculateBounds(buildSquare([0, 0], 500, origin)), SIZE);

  expect(fitSquare([179.999, 52]).zoom).toBeCloseTo(fitSquare([-150, 52]).zoom, 6);
});

it('draws the scale bar as long as its label says', () => {
  const endPixel = createProjection(VIEWPORT)(buildPosition([convertFeetToMeters(100), 0]));

  expect(calculateScaleBar(VIEWPORT)).toEqual({
    label: '100 ft',
    widthPx: expect.closeTo(endPixel.x - SIZE.width / 2, 2),
  });
});

it('labels the scale bar in miles when zoomed out', () => {
  expect(calculateScaleBar({ ...VIEWPORT, zoom: 10 }).label).toBe('5 mi');
});

it.each([
  [[30, 30], '139 ft · NE 45° true'],
  [[-0.1, 100], '328 ft · N 0° true'],
  [[-5000, 0], '3.1 mi · W 270° true'],
])('describes the course to %j m as %s', (offsetM, expected) => {
  expect(describeCourse(SITE_ORIGIN, buildPosition(offsetM)).text).toBe(expected);
});
