/**
 * @param {{widthPx: number, heightPx: number}} size
 * @param {number} maxEdgePx
 * @returns {{widthPx: number, heightPx: number}} `size`, scaled down until its long edge is at most `maxEdgePx`
 */
export function limitImageSize({ widthPx, heightPx }, maxEdgePx) {
  const scale = Math.min(1, maxEdgePx / Math.max(widthPx, heightPx));
  const scaleEdge = (edgePx) => Math.max(1, Math.round(edgePx * scale));
  return { widthPx: scaleEdge(widthPx), heightPx: scaleEdge(heightPx) };
}
