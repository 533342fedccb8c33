// Large: load this module with `await import()`.
import areas from '../assets/generated/sites/areas.json' with { type: 'json' };

/** `{ counties, mlras }`, each a list of areas as described in areaIndex.js. */
export const SITE_AREAS = areas;
