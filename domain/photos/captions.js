const DIRECTION_CAPTIONS = ['Facing north', 'Facing east', 'Facing south', 'Facing west'];
const CHANNEL_CAPTIONS = ['Upstream', 'Downstream', 'Left bank', 'Right bank'];
const PLOT_CAPTIONS = ['Soil profile', 'Vegetation', 'Hydrology', ...DIRECTION_CAPTIONS, 'Redox features'];
const STREAM_CAPTIONS = [...CHANNEL_CAPTIONS, 'Substrate', 'Riparian buffer'];
const OHWM_CAPTIONS = [...CHANNEL_CAPTIONS, 'OHWM indicator', 'Cross section'];
const GENERAL_CAPTIONS = ['Overview', ...DIRECTION_CAPTIONS];

// By a data sheet's `formType`, a feature's `kind` or a point's `observationType`.
const CAPTIONS_BY_PARENT_TYPE = {
  wetland_regional: PLOT_CAPTIONS,
  wetland_state: PLOT_CAPTIONS,
  ohwm: OHWM_CAPTIONS,
  stream: STREAM_CAPTIONS,
  wetland_boundary: ['Wetland', 'Adjacent upland', 'Boundary flag', ...DIRECTION_CAPTIONS],
  stream_centerline: STREAM_CAPTIONS,
  ohwm_line: OHWM_CAPTIONS,
  culvert: ['Inlet', 'Outlet', 'Upstream', 'Downstream'],
};

/**
 * @param {object} parent - a data sheet, a feature or an observation point
 * @returns {string[]} the captions that its photos usually have
 */
export function listCaptionPresets(parent) {
  return CAPTIONS_BY_PARENT_TYPE[parent.formType ?? parent.kind ?? parent.observationType] ?? GENERAL_CAPTIONS;
}
