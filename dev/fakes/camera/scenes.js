/** The pictures that the fake camera takes, drawn as SVG. */
import { range } from 'es-toolkit';
import { CANVAS_SIZE, drawBand, drawSpots, drawStems } from './sceneShapes.js';

const FOLIAGE = ['#2c4527', '#3d5a2e', '#52703a', '#243a24', '#6d8442'];
const SEDGES = ['#6f8a3a', '#8fa04a', '#4f6d2c', '#b3ac62', '#3c5825'];
const LITTER = ['#8a6335', '#a9803f', '#5c4327', '#b9934f', '#47351f'];
const STONES = ['#8b877c', '#6c695f', '#a8a294', '#55534b'];

function drawMeadow() {
  return [
    drawBand({ top: 0, bottom: 450, colors: ['#7faad6', '#e3ecef'] }),
    drawSpots({ count: 90, colors: ['#ffffff'], top: 60, bottom: 300, radius: 150, aspect: 0.16, opacity: 0.12 }),
    drawSpots({ count: 900, colors: ['#6f8a7a', '#7e9783'], top: 375, bottom: 470, radius: 24, aspect: 1.2 }),
    drawBand({ top: 490, bottom: 1200, colors: ['#a3a862', '#34491f'] }),
    drawSpots({ count: 2600, colors: FOLIAGE, top: 415, bottom: 505, radius: 13, aspect: 1.1 }),
    drawStems({ count: 2400, colors: SEDGES, top: 520, bottom: 780, height: 48, width: 2, lean: 12 }),
  ];
}

function drawMarsh() {
  const pool = { top: 740, bottom: 850, left: 380, right: 900 };
  return [
    ...drawMeadow(),
    drawSpots({ ...pool, count: 110, colors: ['#8fb0c4', '#5f8290', '#b9cfd9'], radius: 190, aspect: 0.07 }),
    drawStems({ ...pool, count: 90, colors: SEDGES, height: 90, width: 3, lean: 25 }),
    drawStems({ count: 1100, colors: SEDGES, top: 900, bottom: 1060, height: 150, width: 4, lean: 50 }),
    drawStems({ count: 600, colors: SEDGES, top: 1100, bottom: 1300, height: 360, width: 7, lean: 130 }),
  ];
}

function drawStream() {
  const riffle = { top: 900, bottom: 1200, left: 400, right: 800 };
  return [
    ...drawMeadow(),
    drawStems({ count: 1800, colors: SEDGES, top: 790, bottom: 1250, height: 120, width: 4, lean: 40 }),
    `<linearGradient id="water" x2="0" y2="1"><stop stop-color="#b4cbd6"/><stop offset="1" stop-color="#465a55"/>
     </linearGradient>
     <path d="M650 525 C470 600 640 660 470 780 S260 1020 170 1220 H1000 C900 1020 760 930 750 780 S560 610 680 525Z"
       fill="url(#water)" stroke="#4a3d29" stroke-width="12" stroke-linejoin="round"/>`,
    drawSpots({ ...riffle, count: 70, colors: STONES, radius: 28, aspect: 0.5, opacity: 0.9 }),
    drawSpots({ ...riffle, count: 160, colors: ['#e6f0f2'], radius: 50, aspect: 0.04, opacity: 0.35 }),
    drawStems({ count: 260, colors: SEDGES, top: 1000, bottom: 1300, right: 300, height: 280, width: 6, lean: 110 }),
    drawStems({ count: 260, colors: SEDGES, top: 1010, bottom: 1300, left: 890, height: 280, width: 6, lean: 110 }),
  ];
}

function drawForest() {
  return [
    drawBand({ top: 0, bottom: 700, colors: ['#cfdeb4', '#3a5230'] }),
    drawSpots({ count: 3000, colors: FOLIAGE, top: 0, bottom: 720, radius: 20, opacity: 0.45 }),
    drawBand({ top: 700, bottom: 1200, colors: ['#5d5730', '#4b3720'] }),
    drawSpots({ count: 3500, colors: LITTER, top: 705, bottom: 1200, radius: 14, aspect: 0.45 }),
    drawStems({ count: 30, colors: STONES, top: 710, bottom: 770, height: 2000, width: 14, lean: 90 }),
    drawStems({ count: 8, colors: ['#40382d', '#554b3d'], top: 800, bottom: 980, height: 4200, width: 52, lean: 200 }),
    drawSpots({ count: 1600, colors: SEDGES, top: 0, bottom: 380, radius: 16 }),
    drawStems({ count: 700, colors: FOLIAGE, top: 780, bottom: 1020, height: 55, width: 4, lean: 45 }),
  ];
}

function drawTape() {
  const drawTick = (index) => `<rect x="790" y="${270 + index * 24}" width="${index % 4 ? 14 : 30}" height="3"/>`;
  return `<rect x="790" y="240" width="46" height="960" fill="#e8c63a"/>${range(39).map(drawTick).join('')}`;
}

function drawSoilPit() {
  const subsoil = { top: 620, bottom: 1200 };
  return [
    drawBand({ top: 0, bottom: 260, colors: ['#55702f', '#26331a'] }),
    drawBand({ top: 260, bottom: 500, colors: ['#211a14', '#352c24'] }),
    drawBand({ top: 500, bottom: 640, colors: ['#352c24', '#857a69'] }),
    drawSpots({ count: 420, colors: ['#352c24', '#6b6152'], top: 500, bottom: 610, radius: 26, opacity: 0.35 }),
    drawSpots({ ...subsoil, count: 700, colors: ['#968f82', '#6f6657', '#8a8c84'], radius: 46, opacity: 0.25 }),
    drawSpots({ ...subsoil, count: 520, colors: ['#a5622a', '#b97a35', '#8d4e22'], radius: 15, opacity: 0.5 }),
    drawSpots({ count: 7000, colors: ['#15100c', '#a89c88'], top: 260, bottom: 1200, radius: 4, opacity: 0.25 }),
    drawStems({ count: 110, colors: LITTER, top: 255, bottom: 330, height: -260, width: 3, lean: 70 }),
    drawSpots({ count: 500, colors: LITTER, top: 240, bottom: 280, radius: 16, aspect: 0.35 }),
    drawStems({ count: 1100, colors: SEDGES, top: 90, bottom: 262, height: 190, width: 6, lean: 70 }),
    drawTape(),
  ];
}

const SCENE_DRAWERS = { marsh: drawMarsh, soilPit: drawSoilPit, stream: drawStream, forest: drawForest };

/**
 * @param {'marsh'|'soilPit'|'stream'|'forest'} scene
 * @param {{widthPx: number, heightPx: number}} size
 * @returns {string} an SVG document of the scene, cropped to `size`
 */
export function drawScene(scene, { widthPx, heightPx }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}"
    viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" preserveAspectRatio="xMidYMid slice">
    ${SCENE_DRAWERS[scene]().join('')}</svg>`;
}
