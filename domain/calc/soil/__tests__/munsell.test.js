import { calculateContrast } from '../contrast.js';
import { parseMunsellColor, readMunsellColor } from '../munsell.js';

describe('parseMunsellColor', () => {
  it.each([
    ['10yr3/2', '10YR 3/2'],
    [' 10 YR 3 / 2 ', '10YR 3/2'],
    ['10YR 3 2', '10YR 3/2'],
    ['10YR, 3\\2', '10YR 3/2'],
    ['１０ＹＲ　３／２', '10YR 3/2'],
    ['7,5yr 2,5/1', '7.5YR 2.5/1'],
    ['10YR 4/2+', '10YR 4/2+'],
    ['N 2.5/', 'N 2.5/'],
    ['n2.5', 'N 2.5/'],
    ['N 4/0', 'N 4/'],
    ['2.5Y 4/0', 'N 4/'],
    ['Gley 1 5/10Y', '10Y 5/1'],
    ['GLEY2 4/5PB', '5PB 4/1'],
    ['gley 2.5/N', 'N 2.5/'],
    ['5/5G_2', '5G 5/2'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseMunsellColor(text).color.notation).toBe(expected);
  });

  it.each([
    ['10YR 3', 'Enter one hue, value and chroma'],
    ['7/5YR 6/6', 'Enter one hue, value and chroma'],
    ['10YR 3/2-3/3', 'Enter one hue, value and chroma'],
    ['75YR 4/6', '75YR is not a Munsell hue'],
    ['10YR 25/1', 'The value, before the slash'],
    ['10YR 3/22', 'The chroma, after the slash'],
    ['Gley 1 5/5G', '5G has two columns'],
    ['5/N 2', 'Hue N has no chroma'],
  ])('rejects "%s" and names the cause', (text, expected) => {
    expect(parseMunsellColor(text).error).toContain(expected);
  });
});

describe('calculateContrast', () => {
  it.each([
    ['10YR 4/2', '10YR 6/3', 'faint'],
    ['10YR 4/2', '10YR 4/4', 'distinct'],
    ['10YR 4/2', '10YR 4/6', 'prominent'],
    ['10YR 4/2', '7.5YR 6/4', 'distinct'],
    ['5Y 5/1', '10Y 5/1', 'faint'],
    ['5Y 5/1', '10Y 6/1', 'distinct'],
    ['N 5/', '2.5YR 5/1', 'faint'],
    ['2.5Y 4/2', '5YR 4/2', 'prominent'],
    ['5PB 3/1', '10R 2.5/2', 'faint'],
    ['10P 5/2', '2.5RP 5/3', 'faint'],
  ])('rates %s against %s as %s', (first, second, expected) => {
    expect(calculateContrast(readMunsellColor(first), readMunsellColor(second))).toBe(expected);
  });
});
