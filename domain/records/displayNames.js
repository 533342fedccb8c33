export const DATASHEET_STATUS_LABELS = { draft: 'Draft', complete: 'Complete', synced_locked: 'Locked' };

export const OBSERVATION_TYPE_LABELS = { culvert: 'Culvert', photo_station: 'Photo station', other: 'Other' };

export const FORM_TYPE_LABELS = {
  wetland_regional: 'Corps sheet',
  wetland_state: 'State form',
  ohwm: 'OHWM sheet',
  stream: 'Stream assessment',
};

/** The surface that an elevation is measured from. */
export const ELEVATION_DATUM_LABELS = { ellipsoid: 'Ellipsoid', mean_sea_level: 'Mean sea level', unknown: 'Unknown' };
