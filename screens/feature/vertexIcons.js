/** The icon of each `vertex.method`. */
export const VERTEX_METHOD_ICONS = { tap: 'gesture-tap', flag: 'flag', walk: 'walk' };
