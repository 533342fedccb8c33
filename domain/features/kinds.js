export const FEATURE_KIND_LABELS = {
  wetland_boundary: 'Wetland boundary',
  stream_centerline: 'Stream centerline',
  ohwm_line: 'OHWM line',
  other: 'Other',
};

export const DEFAULT_GEOMETRY_TYPES = {
  wetland_boundary: 'polygon',
  stream_centerline: 'line',
  ohwm_line: 'line',
  other: 'polygon',
};

export const VERTEX_METHOD_LABELS = { tap: 'Placed on map', flag: 'Flagged', walk: 'Walked' };
