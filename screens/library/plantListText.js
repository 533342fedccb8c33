import { PLANT_LIST_SUMMARY } from '../../reference/plantSearch.js';

const { edition, isComplete } = PLANT_LIST_SUMMARY;

export const PLANT_LIST_TITLE = 'Plant indicator statuses';
export const PLANT_LIST_SOURCE = `National Wetland Plant List, ${edition}`;

/** Null when the whole list is bundled. */
export const PARTIAL_LIST_NOTICE = isComplete
  ? null
  : 'This is part of the list. A plant that is missing here may still be rated.';
