import { parseNumber, toNumberAnswer } from '../parseNumber.js';

describe('parseNumber', () => {
  it.each([
    ['12,5', 12.5],
    [' 40 %', 40],
    ['.5', 0.5],
    ['12.', 12],
    ['0,125', 0.125],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    ['４０', 40],
    ['  ', null],
  ])('reads "%s" as %s', (text, value) => {
    expect(parseNumber(text)).toEqual({ value });
  });

  it.each(['8 in', '8"', '8″', '8 Inches'])('reads "%s" in a field of inches', (text) => {
    expect(parseNumber(text, { unit: 'in' })).toEqual({ value: 8 });
  });

  it.each([
    ['1,250', 'Enter 1250 or 1.250, without the comma.'],
    ['5-10', 'Enter one number, not a range.'],
    ['<1', 'Enter your best estimate as a number, such as 0.5.'],
    ['30 cm', 'Enter only the number, in the unit shown.'],
    ['11/2', 'Enter a number, such as 12.5.'],
    ['1e3', 'Enter a number, such as 12.5.'],
    ['%', 'Enter a number, such as 12.5.'],
  ])('refuses "%s" with its cause', (text, error) => {
    expect(parseNumber(text)).toEqual({ error });
  });
});

describe('toNumberAnswer', () => {
  it('keeps text that does not parse', () => {
    expect(toNumberAnswer('5-10')).toBe('5-10');
  });
});
