import { SOIL_INDICATORS } from '../catalog.js';
import { evaluateIndicator } from './buildProfile.js';
import { ALL_SOIL_CASES } from './limitCases/allSoils.js';
import { LOAMY_SOIL_CASES } from './limitCases/loamySoils.js';
import { SANDY_SOIL_CASES } from './limitCases/sandySoils.js';

const LIMIT_CASES = [...ALL_SOIL_CASES, ...SANDY_SOIL_CASES, ...LOAMY_SOIL_CASES];

it('has a limit case for each of the 46 indicators', () => {
  const codes = SOIL_INDICATORS.map((indicator) => indicator.code);

  expect(codes).toHaveLength(46);
  expect(LIMIT_CASES.map((limitCase) => limitCase.code)).toEqual(codes);
});

describe.each(LIMIT_CASES)('$code', ({ code, variable, metValue, notMetValue, buildInput }) => {
  it(`is met when ${variable} is ${metValue}`, () => {
    expect(evaluateIndicator(code, buildInput(metValue))).toMatchObject({ status: 'met' });
  });

  it(`is not met when ${variable} is ${notMetValue}`, () => {
    expect(evaluateIndicator(code, buildInput(notMetValue))).toMatchObject({ status: 'not_met' });
  });
});
