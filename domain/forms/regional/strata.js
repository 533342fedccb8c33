import { defineStratum } from '../plants/plantTableField.js';

const TREE = defineStratum({
  id: 'tree',
  label: 'Tree',
  definition: 'Woody plants of 3 in DBH or more, at any height.',
  plotRadiusFt: 30,
});

const SAPLING_SHRUB = defineStratum({
  id: 'sapling_shrub',
  label: 'Sapling/Shrub',
  shortLabel: 'Sap/Shrub',
  definition: 'Woody plants under 3 in DBH and at least 3.28 ft tall.',
  plotRadiusFt: 15,
  combinedIds: ['sapling', 'shrub'],
});

const SAPLING = defineStratum({
  id: 'sapling',
  label: 'Sapling',
  definition: 'Woody plants under 3 in DBH and about 20 ft or taller.',
  plotRadiusFt: 15,
});

const SHRUB = defineStratum({
  id: 'shrub',
  label: 'Shrub',
  definition: 'Woody plants about 3 to 20 ft tall.',
  plotRadiusFt: 15,
});

const HERB = defineStratum({
  id: 'herb',
  label: 'Herb',
  definition: 'Non-woody plants of any size, and woody plants under 3.28 ft.',
  plotRadiusFt: 5,
});

const WOODY_VINE = defineStratum({
  id: 'woody_vine',
  label: 'Woody vine',
  shortLabel: 'Vine',
  definition: 'Woody vines over 3.28 ft tall.',
  plotRadiusFt: 30,
});

// The western supplements have no height limits, so a dwarf shrub is a shrub and not an herb.
const WESTERN_SAPLING_SHRUB = { ...SAPLING_SHRUB, definition: 'Woody plants under 3 in DBH, at any height.' };
const WESTERN_HERB = { ...HERB, definition: 'Non-woody plants of any size, including herbaceous vines.' };
const ANY_WOODY_VINE = { ...WOODY_VINE, definition: 'Woody vines of any height.' };

export const FOUR_STRATA = [TREE, SAPLING_SHRUB, HERB, WOODY_VINE];

export const FIVE_STRATA = [
  { ...TREE, definition: 'Woody plants of 3 in DBH or more and about 20 ft or taller.' },
  SAPLING,
  SHRUB,
  { ...HERB, definition: 'Non-woody plants of any size, and woody plants under about 3 ft.' },
  ANY_WOODY_VINE,
];

export const WESTERN_STRATA = [TREE, WESTERN_SAPLING_SHRUB, WESTERN_HERB, ANY_WOODY_VINE];

/** Alaska has no vine stratum and no usual plot size. */
export const ALASKA_STRATA = [TREE, WESTERN_SAPLING_SHRUB, WESTERN_HERB].map((stratum) => ({
  ...stratum,
  plotRadiusFt: null,
}));
