import { PLANT_LIST_SUMMARY } from '../../../reference/plantSearch.js';

const { edition } = PLANT_LIST_SUMMARY;

export const PLANT_LIST_TITLE = 'Plant indicator statuses';
export const PLANT_LIST_SOURCE = `National Wetland Plant List, ${edition}`;
