import { renderCoverCharts } from '../figures.js';
import { renderTable } from '../html.js';

it.each([
  [1, 4],
  [20, 80],
  [90, 360],
])('draws %i percent as %i of 400 squares', (percent, expectedSquareCount) => {
  expect(new Set(renderCoverCharts([percent]).match(/M\d+ \d+/g)).size).toBe(expectedSquareCount);
});

it('keeps the text of a table cell as text', () => {
  expect(renderTable(['Limit'], [['chroma <b & c']])).toContain('<td>chroma &lt;b &amp; c</td>');
});
