import { COWARDIN_GUIDE } from './cowardin.js';
import { HYDRIC_SOILS_GUIDE } from './hydricSoils.js';
import { HYDROLOGY_GUIDE } from './hydrology.js';
import { OHWM_GUIDE } from './ohwm.js';
import { SOIL_COLOR_GUIDE } from './soilColor.js';
import { STATE_METHODS_GUIDE } from './stateMethods.js';
import { STREAM_GUIDE } from './stream.js';
import { SUPPLEMENT_GUIDES } from './supplements.js';
import { VEGETATION_GUIDE } from './vegetation.js';

/** Every guide, in the library's order within each category. ../renderGuide.js describes the format. */
export const GUIDES = [
  VEGETATION_GUIDE,
  HYDRIC_SOILS_GUIDE,
  SOIL_COLOR_GUIDE,
  HYDROLOGY_GUIDE,
  OHWM_GUIDE,
  STREAM_GUIDE,
  COWARDIN_GUIDE,
  ...SUPPLEMENT_GUIDES,
  STATE_METHODS_GUIDE,
];
