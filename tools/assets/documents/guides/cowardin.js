import { COWARDIN_CLASSES, HGM_CLASSES, WATERS_TYPES } from '@sedgeline/domain/features/classifications.js';
import { renderTable } from '../html.js';

function renderCodes(entries) {
  return renderTable(
    ['Code', 'Meaning'],
    entries.map(({ code, label }) => [{ text: code, isCode: true }, label]),
  );
}

const SYSTEMS = [
  { code: 'P', label: 'Palustrine: freshwater marshes, swamps and bogs, and shallow ponds under 20 acres' },
  { code: 'R', label: 'Riverine: within a channel, apart from wetlands of trees, shrubs or persistent emergents' },
  { code: 'L', label: 'Lacustrine: lakes and reservoirs of 20 acres or more, and smaller deep ones' },
  { code: 'E', label: 'Estuarine: sheltered tidal water and wetland with ocean salt of 0.5 ppt or more' },
  { code: 'M', label: 'Marine: the open ocean and its exposed shore' },
];

const WATER_REGIMES = [
  { code: 'A', label: 'Temporarily flooded' },
  { code: 'B', label: 'Seasonally saturated' },
  { code: 'C', label: 'Seasonally flooded' },
  { code: 'D', label: 'Continuously saturated' },
  { code: 'E', label: 'Seasonally flooded and saturated' },
  { code: 'F', label: 'Semipermanently flooded' },
  { code: 'G', label: 'Intermittently exposed' },
  { code: 'H', label: 'Permanently flooded' },
  { code: 'J', label: 'Intermittently flooded' },
  { code: 'K', label: 'Artificially flooded' },
  { code: 'L', label: 'Subtidal' },
  { code: 'M', label: 'Tidal, irregularly exposed' },
  { code: 'N', label: 'Tidal, regularly flooded' },
  { code: 'P', label: 'Tidal, irregularly flooded' },
];

const SPECIAL_MODIFIERS = [
  { code: 'b', label: 'Beaver' },
  { code: 'd', label: 'Partly drained or ditched' },
  { code: 'f', label: 'Farmed' },
  { code: 'h', label: 'Diked or impounded' },
  { code: 'r', label: 'Artificial substrate' },
  { code: 's', label: 'Spoil' },
  { code: 'x', label: 'Excavated' },
];

export const COWARDIN_GUIDE = {
  id: 'cowardin',
  title: 'Cowardin codes',
  category: 'waters',
  summary: 'NWI classes and modifiers, HGM classes and waters types',
  source:
    'Classification of Wetlands and Deepwater Habitats of the United States (second edition, 2013) and the Corps aquatic resources table',
  caveat: 'The code lists have not been checked against those publications.',
  sections: [
    {
      anchor: 'codes',
      title: 'Reading a Cowardin code',
      keywords: 'NWI classification',
      body: [
        `A code runs from general to specific. **PFO1C** is palustrine (P), forested (FO), broad-leaved deciduous (1) and
        seasonally flooded (C). Every system but P has a subsystem digit, as in R4SB.`,
        renderCodes(SYSTEMS),
        `The class is the tallest life form that covers 30% or more: forested for woody plants of 20 ft or taller,
        scrub-shrub for shorter ones, emergent for rooted herbs. With less plant cover, the substrate names the class.`,
        `For a sheet's NWI classification, give the code that the National Wetlands Inventory maps at the point, or None.`,
      ],
    },
    { anchor: 'classes', title: 'Common classes', body: [renderCodes(COWARDIN_CLASSES)] },
    {
      anchor: 'modifiers',
      title: 'Subclasses, water regimes and modifiers',
      body: [
        `After FO or SS, 1 is broad-leaved deciduous, 2 needle-leaved deciduous, 3 broad-leaved evergreen, 4 needle-leaved
        evergreen and 5 dead. After EM, 1 is persistent, 2 nonpersistent and 5 *Phragmites australis*.`,
        'A capital letter then gives the water regime.',
        renderCodes(WATER_REGIMES),
        'A small letter at the end says how the site was altered.',
        renderCodes(SPECIAL_MODIFIERS),
      ],
    },
    {
      anchor: 'hgm',
      title: 'Hydrogeomorphic (HGM) classes',
      body: [
        'These sort wetlands by their place in the landscape and their source of water.',
        renderCodes(HGM_CLASSES),
      ],
    },
    {
      anchor: 'waters-types',
      title: 'Waters types',
      body: [
        'Every new federal rule on jurisdictional waters brings new codes, so ask your district which it expects.',
        renderCodes(WATERS_TYPES),
      ],
    },
  ],
};
