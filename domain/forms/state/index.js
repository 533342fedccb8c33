import { FLORIDA_TEMPLATE } from './florida/index.js';
import { MASSACHUSETTS_TEMPLATE } from './massachusetts/index.js';
import { NEW_JERSEY_TEMPLATES } from './newJersey/index.js';

/** Each has a `state`. A state that spans Corps regions has a template for each region's plant ratings. */
export const STATE_TEMPLATES = [FLORIDA_TEMPLATE, MASSACHUSETTS_TEMPLATE, ...NEW_JERSEY_TEMPLATES];
