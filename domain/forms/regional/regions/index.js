import { AGCP } from './agcp.js';
import { AK } from './ak.js';
import { AW } from './aw.js';
import { CB } from './cb.js';
import { EMP } from './emp.js';
import { GP } from './gp.js';
import { HI } from './hi.js';
import { MW } from './mw.js';
import { NCNE } from './ncne.js';
import { WMVC } from './wmvc.js';

/** What differs between the ten regional sheets. docs/forms.md gives the evidence for each list. */
export const REGIONAL_SHEETS = [AGCP, AK, AW, CB, EMP, GP, HI, MW, NCNE, WMVC];
