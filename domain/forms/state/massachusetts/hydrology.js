import { listCheckedItems } from '../../fields.js';
import { WATER_OBSERVATIONS } from '../../regional/hydrologyObservations.js';

/** The box that each field observation supports. */
const SUGGESTIONS = [
  { id: 'observedInundation', presentFieldId: 'surfaceWaterPresent', reason: 'Surface water is present.' },
  { id: 'freeWaterInTestHole', presentFieldId: 'waterTablePresent', reason: 'A water table is present.' },
  { id: 'saturatedSoil', presentFieldId: 'saturationPresent', reason: 'Saturation is present.' },
];

const listSuggestions = (answers) => SUGGESTIONS.filter(({ presentFieldId }) => answers[presentFieldId] === true);

function createColumn(id, label, labelsById) {
  const items = Object.entries(labelsById).map(([itemId, itemLabel]) => ({ id: itemId, label: itemLabel }));
  return { id, type: 'checklist', label, items, listSuggestions };
}

const RELIABLE_COLUMN = createColumn('reliableIndicators', 'Reliable indicators', {
  waterStainedLeaves: 'Water-stained leaves',
  aquaticFaunaEvidence: 'Evidence of aquatic fauna',
  ironDeposits: 'Iron deposits',
  algalMatsOrCrusts: 'Algal mats or crusts',
  oxidizedRhizospheres: 'Oxidized rhizospheres/pore linings',
  thinMuckSurfaces: 'Thin muck surfaces',
  aerenchyma: 'Plants with air-filled tissue (aerenchyma)',
  polymorphicLeaves: 'Plants with polymorphic leaves',
  floatingLeaves: 'Plants with floating leaves',
  hydrogenSulfideOdor: 'Hydrogen sulfide odor',
});

const INTERPRETED_COLUMN = createColumn('interpretedIndicators', 'Reliable with proper interpretation', {
  hydrologicalRecords: 'Hydrological records',
  freeWaterInTestHole: 'Free water in a soil test hole',
  saturatedSoil: 'Saturated soil',
  waterMarks: 'Water marks',
  mossTrimLines: 'Moss trim lines',
  reducedIron: 'Presence of reduced iron',
  adventitiousRoots: 'Woody plants with adventitious roots',
  shallowRoots: 'Trees with shallow root systems',
  enlargedLenticels: 'Woody plants with enlarged lenticels',
});

const INFLUENCE_COLUMN = createColumn('waterInfluenceIndicators', 'Indicators of the influence of water', {
  observedInundation: 'Direct observation of inundation',
  drainagePatterns: 'Drainage patterns',
  driftLines: 'Drift lines',
  scouredAreas: 'Scoured areas',
  sedimentDeposits: 'Sediment deposits',
  surfaceSoilCracks: 'Surface soil cracks',
  sparseConcaveSurface: 'Sparsely vegetated concave surface',
  microtopographicRelief: 'Microtopographic relief',
  geographicPosition: 'Geographic position (depression, toe of slope, fringing lowland)',
});

/** The form's three columns, as checklist fields. */
export const HYDROLOGY_COLUMNS = [RELIABLE_COLUMN, INTERPRETED_COLUMN, INFLUENCE_COLUMN];

/**
 * The form has no counting rule. The first column gives Yes, the second needs the user's decision, and the third is
 * never enough.
 *
 * @param {object} answers
 * @returns {{value: ?boolean, reason: string}}
 */
export function assessHydrology(answers) {
  const [reliableItems, interpretedItems, influenceItems] = HYDROLOGY_COLUMNS.map(({ items }) =>
    listCheckedItems(items, answers),
  );
  if (reliableItems.length > 0) return { value: true, reason: 'A reliable indicator is checked.' };
  if (interpretedItems.length > 0) {
    return { value: null, reason: 'The checked indicators need your interpretation. Set Yes or No.' };
  }
  if (WATER_OBSERVATIONS.some(({ presentFieldId }) => typeof answers[presentFieldId] !== 'boolean')) {
    return { value: null, reason: 'Answer the three field observations.' };
  }
  if (listSuggestions(answers).some(({ id }) => answers[id] !== true)) {
    return { value: null, reason: 'Water is present. Check the suggested indicators, or set Yes or No.' };
  }
  const reason =
    influenceItems.length > 0 ? 'Indicators of the influence of water are not enough.' : 'No indicator is checked.';
  return { value: false, reason };
}
