/** Where depth zero is for each indicator (Field Indicators 9.3, page 5). */
import { ORGANIC, PEAT, hasTexture } from './textures.js';

const ACTUAL_SURFACE_CODES = ['A1', 'A2', 'A3', 'S2', 'S3'];
// A13 and A17 name the mineral surface in their own criteria.
const MINERAL_SURFACE_CODES = ['A13', 'A17', 'F6', 'F7'];
const MINERAL_SURFACE_LRRS = ['R', 'W', 'X', 'Y'];

// A layer without a texture may or may not be skipped, so both of its ends are candidates.
function listSurfaces(layers, skippedTexture, label) {
  const datums = [];
  let request = null;
  for (const layer of layers) {
    if (hasTexture(layer, skippedTexture)) continue;

    datums.push({ depth: layer.top, label, request });
    if (layer.textureClass || layer === layers.at(-1)) return datums;
    request = layer.undescribed?.text ?? `Choose the texture of ${layer.label}.`;
  }
  return [...datums, { depth: layers.at(-1)?.bottom ?? 0, label, request }];
}

/**
 * @param {object[]} layers - of a profile
 * @returns {{depth: number, label: string}} the top of the uppermost layer that is not organic
 */
export function findMineralSurface(layers) {
  return listSurfaces(layers, ORGANIC, 'mineral surface')[0];
}

/**
 * @param {object[]} layers - of a profile
 * @param {string[]} lrrs - every land resource region that the point may be in
 * @returns {function(string): Array<{depth: number, label: string, request: string|null}>} lists an indicator code's
 *   possible datums; each one after the first has a `request` for the input that would settle it
 */
export function createDatumLookup(layers, lrrs) {
  const actualSurfaces = [{ depth: layers[0]?.top ?? 0, label: 'surface', request: null }];
  const mineralSurfaces = listSurfaces(layers, ORGANIC, 'mineral surface');
  const mineralLrrCount = lrrs.filter((lrr) => MINERAL_SURFACE_LRRS.includes(lrr)).length;
  const regionalSurfaces =
    mineralLrrCount === lrrs.length ? mineralSurfaces : listSurfaces(layers, PEAT, 'base of the peat');

  if (mineralLrrCount > 0 && regionalSurfaces[0].depth !== mineralSurfaces[0].depth) {
    regionalSurfaces.push({
      ...mineralSurfaces[0],
      request: 'Enter the LRR. It decides whether depths start below the muck.',
    });
  }

  return (code) => {
    if (ACTUAL_SURFACE_CODES.includes(code)) return actualSurfaces;
    return MINERAL_SURFACE_CODES.includes(code) ? mineralSurfaces : regionalSurfaces;
  };
}
