import { calculateAreaM2, calculateLengthM } from '@sedgeline/domain/calc/geometry.js';
import { calculateErrorPercent } from '../dev/testing/siteGeometry.js';
import { readConformanceJson } from './conformanceData.js';

const { polygons, lines } = readConformanceJson('geometry-cases.json');

it.each(polygons)('measures $acres acres at latitude $lat within 0.001%', ({ coordinates, expectedAreaM2 }) => {
  expect(calculateErrorPercent(calculateAreaM2(coordinates), expectedAreaM2)).toBeLessThan(0.001);
});

it.each(lines)('measures a line at latitude $lat and azimuth $azimuth within 0.001%', (line) => {
  expect(calculateErrorPercent(calculateLengthM(line.coordinates), line.expectedLengthM)).toBeLessThan(0.001);
});
