/** SVG fragments for scenes.js, on a square canvas. */
import { range } from 'es-toolkit';

export const CANVAS_SIZE = 1200;

/** Returns `random(min, max)` from the Park-Miller generator, so that a scene is the same on every run. */
function createRandom(seed) {
  const multiplier = 48_271;
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max) => {
    state = (state * multiplier) % modulus;
    return Math.round(min + ((max - min) * state) / modulus);
  };
}

function scatterShapes({ count, colors, top, bottom, left = 0, right = CANVAS_SIZE }, drawShape) {
  const random = createRandom(count * CANVAS_SIZE + top);
  const drawAtIndex = (index) =>
    drawShape({ x: random(left, right), y: random(top, bottom), color: colors[index % colors.length], random });
  return range(count).map(drawAtIndex).join('');
}

/** Fills the canvas from `top` down with a vertical gradient that ends at `bottom`. */
export function drawBand({ top, bottom, colors: [topColor, bottomColor] }) {
  return `
    <linearGradient id="band${top}" gradientUnits="userSpaceOnUse" x2="0" y1="${top}" y2="${bottom}">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect y="${top}" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#band${top})"/>`;
}

/** Scatters `count` ellipses over an area: leaves, stones, clouds or mottles. `aspect` is height over width. */
export function drawSpots({ radius, aspect = 0.7, opacity = 0.7, ...area }) {
  return scatterShapes(area, ({ x, y, color, random }) => {
    const radiusX = random(radius / 3, radius);
    return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusX * aspect}" fill="${color}"
      fill-opacity="${opacity}"/>`;
  });
}

/** Scatters `count` tapered stems over an area: sedges, trunks, or roots when `height` is negative. */
export function drawStems({ height, width, lean, ...area }) {
  return scatterShapes(area, ({ x, y, color, random }) => {
    const stemHeight = random(height / 2, height);
    const bendY = y - stemHeight * 0.7;
    const tip = `${x + random(-lean, lean)} ${y - stemHeight}`;
    return `<path d="M${x} ${y} Q${x} ${bendY} ${tip} Q${x + width} ${bendY} ${x + width} ${y}Z" fill="${color}"/>`;
  });
}
