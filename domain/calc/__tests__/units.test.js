import { formatAcres, formatDistance, formatFeet, formatSquareFeet, SQUARE_METERS_PER_ACRE } from '../units.js';

it.each([
  [0, '0.000 ac'],
  [0.0002, '<0.001 ac'],
  [0.096, '0.096 ac'],
  [0.104, '0.104 ac'],
  [1250.5, '1,250.500 ac'],
])('formats %f acres as %s', (acres, expected) => {
  expect(formatAcres(acres * SQUARE_METERS_PER_ACRE)).toBe(expected);
});

it('formats one acre as 43,560 square feet', () => {
  expect(formatSquareFeet(SQUARE_METERS_PER_ACRE)).toBe('43,560 sq ft');
});

it('keeps a length of more than a mile in feet', () => {
  expect(formatFeet(3048)).toBe('10,000 ft');
});

it.each([
  [91.44, '300 ft'],
  [4023.36, '2.5 mi'],
])('formats a distance of %f m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
