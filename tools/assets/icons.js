/** Renders the app icon and the splash screen's mark from the logo's SVG paths. */
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';

const SIZE_PX = 1024;

// Android masks an adaptive icon to a circle of 61% of its width, so the transparent mark is drawn smaller.
const ICONS = [
  { fileName: 'icon.png', logoFraction: 0.68, background: '#14483A' },
  { fileName: 'mark.png', logoFraction: 0.48 },
];

function drawIconSvg(logo, logoFraction) {
  const logoSizePx = SIZE_PX * logoFraction;
  const marginPx = (SIZE_PX - logoSizePx) / 2;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}">
    <svg x="${marginPx}" y="${marginPx}" width="${logoSizePx}" height="${logoSizePx}" viewBox="${logo.viewBox}">
      <path d="${logo.paths.join(' ')}" fill="#FFFFFF"/>
    </svg>
  </svg>`;
}

/** @param {{outputDirectory: string, rootDirectory: string}} options */
export async function buildAsset({ outputDirectory, rootDirectory }) {
  const logo = JSON.parse(await readFile(path.join(rootDirectory, 'assets/logo.json'), 'utf8'));

  for (const { fileName, logoFraction, background } of ICONS) {
    const image = new Resvg(drawIconSvg(logo, logoFraction), { background, font: { loadSystemFonts: false } }).render();
    await writeFile(path.join(outputDirectory, fileName), image.asPng());
  }
}
