import { clsx } from 'clsx';
import { escape } from 'es-toolkit';
import munsell from 'munsell';

const GRID_SIZE = 20;
const CELL_COUNT = GRID_SIZE ** 2;
// The Park-Miller generator, so that every build draws the same charts.
const RANDOM_MULTIPLIER = 48271;
const RANDOM_MODULUS = 2 ** 31 - 1;

function selectRandomCells(percent) {
  const cells = new Set();
  let state = percent;
  while (cells.size < (percent * CELL_COUNT) / 100) {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    cells.add(state % CELL_COUNT);
  }
  return [...cells];
}

function renderCoverChart(percent) {
  const squares = selectRandomCells(percent).map(
    (cell) => `M${cell % GRID_SIZE} ${Math.floor(cell / GRID_SIZE)}h1v1h-1z`,
  );
  const attributes = `viewBox="0 0 ${GRID_SIZE} ${GRID_SIZE}" role="img" aria-label="${percent} percent cover"`;
  return `<figure><svg ${attributes}><path d="${squares.join('')}"/></svg><figcaption>${percent}%</figcaption></figure>`;
}

/**
 * @param {number[]} percents - whole numbers from 1 to 100
 * @returns {string} HTML of one square for each, with exactly that share filled
 */
export function renderCoverCharts(percents) {
  return `<div class="cover-charts">${percents.map(renderCoverChart).join('')}</div>`;
}

/**
 * @param {Array<{notation: string, caption?: string, isDimmed?: boolean}>} chips - Munsell notations, row by row
 * @param {number} columnCount
 * @returns {string} HTML
 */
export function renderColorChips(chips, columnCount) {
  const figures = chips.map(({ notation, caption = notation, isDimmed }) => {
    const swatch = `<span style="background:${munsell.munsellToHex(notation)}"></span>`;
    const captionHtml = escape(caption).replace('\n', '<br>');
    return `<figure class="${clsx('chip', { dimmed: isDimmed })}">${swatch}<figcaption>${captionHtml}</figcaption></figure>`;
  });
  return `<div class="chips" style="--column-count:${columnCount}">${figures.join('')}</div>`;
}
