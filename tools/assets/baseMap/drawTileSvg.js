/** Draws base map tiles as SVG from Census boundaries (us-atlas) and Natural Earth countries (world-atlas). */
import { createRequire } from 'node:module';
import { geoArea, geoCentroid, geoMercator, geoPath } from 'd3-geo';
import { maxBy } from 'es-toolkit';
import { feature, mesh } from 'topojson-client';

const require = createRequire(import.meta.url);

const TILE_SIZE_PX = 256;
const COLORS = {
  water: '#CFE0EA',
  land: '#E9EDE0',
  foreignLand: '#E2E3DF',
  countyLine: '#CDD4C2',
  stateLine: '#98A491',
  label: '#535E58',
};
const MIN_COUNTY_ZOOM = 7;
const MIN_LABEL_ZOOM = 5;
const LABEL_FONT_SIZE = 13;
const LABEL_CHARACTER_WIDTH = 7;
// The ISO 3166-1 numeric codes of the United States and its five territories.
const UNITED_STATES_COUNTRY_IDS = ['840', '630', '850', '316', '580', '016'];

function createTileProjection({ zoom, x, y }) {
  const worldSize = TILE_SIZE_PX * 2 ** zoom;
  return geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2 - x * TILE_SIZE_PX, worldSize / 2 - y * TILE_SIZE_PX])
    .precision(0);
}

const worldPath = geoPath(createTileProjection({ zoom: 0, x: 0, y: 0 }));

// Each part keeps its pixel bounds at zoom 0, so that a tile projects only the parts that reach it.
function splitIntoParts({ type, coordinates }) {
  const partCoordinates = type.startsWith('Multi') ? coordinates : [coordinates];
  return partCoordinates
    .map((part) => ({ type: type.replace('Multi', ''), coordinates: part }))
    .map((geometry) => ({ geometry, bounds: worldPath.bounds(geometry) }));
}

function createStateLabel(state) {
  const { geometry, bounds } = maxBy(splitIntoParts(state.geometry), (part) => geoArea(part.geometry));
  const [[left], [right]] = bounds;
  return { text: state.properties.name, position: geoCentroid(geometry), stateWidth: right - left };
}

/** @returns {object} the shapes and labels that hasUnitedStatesLand and drawTileSvg take as `atlas` */
export function loadAtlas() {
  const nation = require('us-atlas/counties-10m.json');
  const world = require('world-atlas/countries-50m.json');
  const states = feature(nation, nation.objects.states).features;
  const countries = feature(world, world.objects.countries).features;

  return {
    foreignParts: countries
      .filter(({ id }) => !UNITED_STATES_COUNTRY_IDS.includes(id))
      .flatMap(({ geometry }) => splitIntoParts(geometry)),
    stateParts: states.flatMap(({ geometry }) => splitIntoParts(geometry)),
    countyLines: splitIntoParts(mesh(nation, nation.objects.counties, (left, right) => left !== right)),
    labels: states.map(createStateLabel),
  };
}

function selectParts(parts, { zoom, x, y }) {
  const span = TILE_SIZE_PX / 2 ** zoom;
  return parts.filter(({ bounds: [[left, top], [right, bottom]] }) => {
    return left <= (x + 1) * span && right >= x * span && top <= (y + 1) * span && bottom >= y * span;
  });
}

function drawPathData(parts, tile) {
  // The margin keeps the stroke along a clipped edge outside the tile.
  const margin = 4;
  const projection = createTileProjection(tile).clipExtent([
    [-margin, -margin],
    [TILE_SIZE_PX + margin, TILE_SIZE_PX + margin],
  ]);
  const geometries = selectParts(parts, tile).map(({ geometry }) => geometry);
  return geoPath(projection).digits(1)({ type: 'GeometryCollection', geometries }) ?? '';
}

function drawLabel({ text, position, stateWidth }, tile) {
  const textWidth = text.length * LABEL_CHARACTER_WIDTH;
  if (tile.zoom < MIN_LABEL_ZOOM || textWidth > stateWidth * 2 ** tile.zoom) return '';

  const [x, y] = createTileProjection(tile)(position);
  const reachesTile = [x, y].every((offset) => offset > -textWidth && offset < TILE_SIZE_PX + textWidth);
  return reachesTile ? `<text x="${x}" y="${y}">${text}</text>` : '';
}

/**
 * @param {object} atlas - from loadAtlas
 * @param {{zoom: number, x: number, y: number}} tile
 * @returns {boolean} whether the tile shows part of a state or territory
 */
export function hasUnitedStatesLand(atlas, tile) {
  return drawPathData(atlas.stateParts, tile) !== '';
}

/**
 * @param {object} atlas - from loadAtlas
 * @param {{zoom: number, x: number, y: number}} tile
 * @returns {string} an SVG document of 256 × 256 px
 */
export function drawTileSvg(atlas, tile) {
  const statePathData = drawPathData(atlas.stateParts, tile);
  const countyPathData = tile.zoom >= MIN_COUNTY_ZOOM ? drawPathData(atlas.countyLines, tile) : '';

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${COLORS.water}"/>
    <path d="${drawPathData(atlas.foreignParts, tile)}" fill="${COLORS.foreignLand}" stroke="${COLORS.foreignLand}"/>
    <path d="${statePathData}" fill="${COLORS.land}"/>
    <path d="${countyPathData}" fill="none" stroke="${COLORS.countyLine}"/>
    <path d="${statePathData}" fill="none" stroke="${COLORS.stateLine}" stroke-width="0.8"/>
    <g font-family="Manrope" font-size="${LABEL_FONT_SIZE}" text-anchor="middle" fill="${COLORS.label}"
      stroke="${COLORS.land}" stroke-width="3" paint-order="stroke">
      ${atlas.labels.map((label) => drawLabel(label, tile)).join('')}
    </g>
  </svg>`;
}
