/** The four groups of OHWM indicators. The descriptions are Sedgeline's own. */
import { capitalize, upperFirst } from 'es-toolkit';
import { INDICATOR_POSITIONS } from '../../calc/ohwm.js';
import { createIndicatorListField } from '../indicatorList.js';

const POSITION_DETAIL = {
  key: 'Position',
  type: 'choice',
  label: 'Position',
  options: INDICATOR_POSITIONS.map((value) => ({ value, label: capitalize(value) })),
};

const DESCRIPTION_DETAIL = { key: 'Description', type: 'text', label: 'Description', required: true };

const PARTICLE_SIZES = ['clay', 'silt', 'sand', 'gravel', 'cobble', 'boulder'];
const VEGETATION_TYPES = ['moss', 'forbs', 'graminoids', 'woody shrubs', 'deciduous trees', 'coniferous trees'];

function createSubItems(labelsById, details) {
  return Object.entries(labelsById).map(([id, label]) => ({ id, label, details }));
}

const GEOMORPHIC_INDICATORS = [
  {
    id: 'breakInSlope',
    label: 'Break in slope',
    description: 'A change in the steepness of the cross section, at a similar height along the reach.',
    subItems: [
      ...createSubItems({
        bankSlopeBreak: 'on the bank',
        undercutBank: 'undercut bank',
        valleyBottom: 'valley bottom',
      }),
      { id: 'otherSlopeBreak', label: 'other', details: [DESCRIPTION_DETAIL] },
    ],
  },
  {
    id: 'shelving',
    label: 'Shelving',
    description: 'A flat step or berm along the channel, cut or built by flow.',
    subItems: [
      ...createSubItems({
        topOfBankShelf: 'shelf at top of bank',
        naturalLevee: 'natural levee',
        artificialBerms: 'man-made berms or levees',
      }),
      { id: 'otherBerms', label: 'other berms', details: [DESCRIPTION_DETAIL] },
    ],
  },
  {
    id: 'channelBar',
    label: 'Channel bar',
    description: 'A deposit of sediment within the channel. Its top is often at or just below the mark.',
    subItems: createSubItems({
      barShelving: 'shelving (berms) on bar',
      unvegetatedBar: 'unvegetated',
      barVegetationTransition: 'vegetation transition',
      barSedimentTransition: 'sediment transition',
      barDepositionLimit: 'upper limit of deposition on bar',
    }),
  },
  {
    id: 'instreamBedforms',
    label: 'Instream bedforms and other bedload transport evidence',
    description: 'Signs that flow moves the bed material. They normally lie below the mark.',
    subItems: createSubItems({
      bedloadDeposition: 'deposition (imbricated clasts, gravel sheets)',
      bedforms: 'bedforms (pools, riffles, steps)',
      bedloadErosion: 'erosion (obstacle marks, scour, smoothing)',
    }),
  },
  { id: 'secondaryChannels', label: 'Secondary channels', description: 'Side channels that carry water at high flow.' },
];

const SEDIMENT_INDICATORS = [
  {
    id: 'soilDevelopment',
    label: 'Soil development',
    description: 'Soil horizons form where flow seldom reworks the ground, so they normally begin above the mark.',
  },
  {
    id: 'soilCharacterChange',
    label: 'Changes in character of soil',
    description: 'A change in color, texture or organic matter up the bank.',
  },
  { id: 'mudcracks', label: 'Mudcracks', description: 'Cracks in fine sediment that was under water and has dried.' },
  {
    id: 'particleSizeChange',
    label: 'Changes in particle-size distribution',
    description: 'A change in sediment size, usually from coarser in the channel to finer outside it.',
    subItems: [
      {
        id: 'particleTransition',
        label: 'transition',
        details: [
          { key: 'From', type: 'text', label: 'From', presets: PARTICLE_SIZES },
          { key: 'To', type: 'text', label: 'To', presets: PARTICLE_SIZES },
        ],
      },
      ...createSubItems({ sandUpperLimit: 'upper limit of sand-sized particles', siltDeposits: 'silt deposits' }),
    ],
  },
];

const VEGETATION_INDICATORS = [
  {
    id: 'vegetationChange',
    label: 'Change in vegetation type or density',
    description: 'Describe it from the middle of the channel, up the bank and onto the floodplain.',
    subItems: createSubItems(
      {
        changeFromBare: 'from no vegetation',
        changeFromMoss: 'from moss',
        changeFromForbs: 'from forbs',
        changeFromGraminoids: 'from graminoids',
        changeFromShrubs: 'from woody shrubs',
        changeFromDeciduousTrees: 'from deciduous trees',
        changeFromConiferousTrees: 'from coniferous trees',
      },
      [{ key: 'To', type: 'text', label: 'To', presets: VEGETATION_TYPES }],
    ),
  },
  {
    id: 'vegetationMattedOrBent',
    label: 'Vegetation matted down or bent',
    description: 'Plants pushed downstream. It shows the latest high flow, which may not be an ordinary one.',
  },
  {
    id: 'exposedRoots',
    label: 'Exposed roots below intact soil layer',
    description: 'Roots that flow has washed bare, under soil that it has left in place.',
  },
];

const ANCILLARY_INDICATORS = [
  {
    id: 'wracking',
    label: 'Wracking or presence of organic litter',
    description:
      'Leaves, twigs and trash that flow has left in lines or piles. One flood can leave it far above the mark.',
  },
  { id: 'largeWood', label: 'Presence of large wood', description: 'Logs and jams that flow has carried and dropped.' },
  {
    id: 'leafLitterDisturbed',
    label: 'Leaf litter disturbed or washed away',
    description: 'The edge between swept ground and undisturbed litter.',
  },
  { id: 'waterStaining', label: 'Water staining', description: 'A stain line on rock, concrete or trunks.' },
  {
    id: 'weatheredClasts',
    label: 'Weathered clasts or bedrock',
    description: 'The change from smooth, clean rock to rough, weathered or lichen-covered rock.',
  },
];

function flattenIndicator({ subItems = [], ...indicator }) {
  const createSubItem = ({ id, label, details = [] }) => ({
    id,
    parentId: indicator.id,
    label: `${indicator.label}: ${label}`,
    shortLabel: upperFirst(label),
    details: [POSITION_DETAIL, ...details],
  });
  return [{ ...indicator, details: [POSITION_DETAIL] }, ...subItems.map(createSubItem)];
}

function createGroup(groupName, indicators) {
  return createIndicatorListField({
    id: `${groupName}Indicators`,
    label: `${capitalize(groupName)} indicators`,
    helpTopic: `ohwm#${groupName}`,
    items: indicators.flatMap(flattenIndicator),
  });
}

/** One `indicatorList` field for each group. */
export const INDICATOR_GROUPS = [
  createGroup('geomorphic', GEOMORPHIC_INDICATORS),
  createGroup('sediment', SEDIMENT_INDICATORS),
  createGroup('vegetation', VEGETATION_INDICATORS),
  createGroup('ancillary', ANCILLARY_INDICATORS),
];
