import {
  buildConcentration,
  buildDepletion,
  buildLayer,
  buildLoam,
  buildSand,
  evaluateIndicator,
} from './buildProfile.js';

const buildRedoxDarkLoam = (depths) => buildLoam(depths, '10YR 3/1', [buildConcentration(5)]);
const buildDepletedLoam = (depths) => buildLoam(depths, '10YR 5/2', [buildConcentration(5)]);
const buildBrownSubsoil = (top) => buildLoam([top, 24], '10YR 5/4');

it('adds touching layers of two indicators', () => {
  const layers = [
    buildLoam([0, 3], '10YR 2/1'),
    buildRedoxDarkLoam([3, 6]),
    buildDepletedLoam([6, 9]),
    buildBrownSubsoil(9),
  ];

  expect(evaluateIndicator('F3', { layers })).toEqual({
    code: 'F3',
    status: 'met_by_combination',
    reason: 'F6 material at 3–6 in and F3 material at 6–9 in total 6 in. Together they need 6 in.',
    combinedCodes: ['F3', 'F6'],
  });
});

it('requires the greater of the minimum thicknesses', () => {
  const layers = [
    buildLoam([0, 3], '10YR 2/1'),
    buildRedoxDarkLoam([3, 6]),
    buildDepletedLoam([6, 8]),
    buildBrownSubsoil(8),
  ];

  expect(evaluateIndicator('F6', { layers }).status).toBe('not_met');
});

it('adds layers of three indicators', () => {
  const layers = [
    buildLayer('mucky_loamy_clayey', [0, 2], '10YR 2/1'),
    buildRedoxDarkLoam([2, 3]),
    buildSand([3, 4], '10YR 5/2', [buildConcentration(5)]),
    buildBrownSubsoil(4),
  ];

  expect(evaluateIndicator('F1', { layers }).combinedCodes).toEqual(['S5', 'F1', 'F6']);
});

it('counts a layer once when it fits two indicators', () => {
  const layers = [buildLoam([0, 3], '10YR 3/1', [buildConcentration(5), buildDepletion(10)]), buildBrownSubsoil(3)];

  expect(evaluateIndicator('F6', { layers }).status).toBe('not_met');
});

it('applies the start limit of each indicator', () => {
  const layers = [
    buildLoam([0, 8], '10YR 2/1'),
    buildRedoxDarkLoam([8, 11]),
    buildDepletedLoam([11, 15]),
    buildBrownSubsoil(15),
  ];

  expect(evaluateIndicator('F6', { layers }).status).toBe('not_met');
});

it('leaves separated layers to the user', () => {
  const layers = [
    buildRedoxDarkLoam([0, 3]),
    buildLoam([3, 6], '10YR 3/2'),
    buildDepletedLoam([6, 9]),
    buildBrownSubsoil(9),
  ];

  expect(evaluateIndicator('F3', { layers })).toMatchObject({
    status: 'not_met',
    mayCombine: true,
    reason: expect.stringContaining('They do not touch'),
  });
});

it('asks for the observation that a combination lacks', () => {
  const layers = [
    buildSand([0, 2], '10YR 2/1'),
    buildSand([2, 5], '10YR 5/2', [buildConcentration(5)]),
    buildBrownSubsoil(5),
  ];

  expect(evaluateIndicator('S5', { layers })).toMatchObject({ mayCombine: true, question: { key: 'isMasked' } });
});
