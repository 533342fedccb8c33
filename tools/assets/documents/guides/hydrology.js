import { HYDROLOGY_INDICATORS } from '@sedgeline/domain/forms/regional/hydrologyIndicators.js';
import { createHydrologyBoxes } from '@sedgeline/domain/forms/regional/hydrologySection.js';
import { REGIONAL_SHEETS } from '@sedgeline/domain/forms/regional/regions/index.js';
import { renderTags } from '../html.js';

const GROUPS = {
  A: 'Water or saturation that you see during the visit.',
  B: 'Signs that the site has flooded or ponded.',
  C: 'Signs that the soil is saturated, or was recently.',
  D: 'Landscape, soil and plant features that point to present-day wetness.',
};

/** Markdown that the regional digests share. */
export const HYDROLOGY_RULE = `Wetland hydrology is present with **one primary** indicator or **two secondary**
  indicators, from any groups. Measure depths from the soil surface, counting dead organic layers but not living moss.
  Other evidence counts if you document it in the remarks.`;

/** The header questions of every sheet; the regional digests repeat this section. */
export const CONDITIONS_SECTION = {
  anchor: 'conditions',
  title: 'Site conditions',
  keywords: 'normal circumstances disturbed',
  body: [
    `- **Typical conditions:** compare the last three months of rain with normal for the time of year.
    - **Normal circumstances:** answer No if recent work or a natural event has removed or hidden what would otherwise
    be here.
    - **Significantly disturbed:** clearing, tilling, filling, draining or the like has altered that factor.
    - **Naturally problematic:** the factor can lack indicators even in an undisturbed wetland of this kind.`,
    `Explain any of these in the remarks. A point is in a wetland only when it has hydrophytic vegetation, hydric soil and
    wetland hydrology.`,
  ],
};

const regions = REGIONAL_SHEETS.map((sheet) => ({ region: sheet.region, ...createHydrologyBoxes(sheet) }));

function listRegionLabels(code, boxListName) {
  return regions.flatMap(({ region, [boxListName]: boxes }) =>
    boxes
      .filter((box) => box.code === code)
      .map((box) => (box.restriction ? `${region} (${box.restriction})` : region)),
  );
}

function createIndicatorSection([code, { name, description }]) {
  const primaryLabels = listRegionLabels(code, 'primaryBoxes');
  const secondaryLabels = listRegionLabels(code, 'secondaryBoxes');
  const tags = [
    primaryLabels.length > 0 && { label: `Primary: ${primaryLabels.join(', ')}`, isStrong: true },
    secondaryLabels.length > 0 && { label: `Secondary: ${secondaryLabels.join(', ')}` },
  ];
  return {
    anchor: code,
    title: `${code} ${name}`,
    isEntry: true,
    body: [description, renderTags(tags.filter(Boolean))],
  };
}

function listGroupSections([letter, scope]) {
  const indicators = Object.entries(HYDROLOGY_INDICATORS).filter(([code]) => code.startsWith(letter));
  return [
    { anchor: `group-${letter}`, title: `Group ${letter}`, body: [scope] },
    ...indicators.map(createIndicatorSection),
  ];
}

export const HYDROLOGY_GUIDE = {
  id: 'hydrology',
  title: 'Hydrology indicators',
  category: 'waters',
  summary: 'Each indicator, and where it is primary or secondary',
  source: 'chapter 4 of the ten Corps regional supplements (version 2.0)',
  caveat: 'Each regional digest says how its list was checked.',
  sections: [
    {
      anchor: 'rules',
      title: 'Primary and secondary indicators',
      body: [
        HYDROLOGY_RULE,
        `Finding no indicator does not prove that a site is dry. In the dry season, in a drought or on disturbed ground,
        follow chapter 5 of your supplement and explain your answer.`,
      ],
    },
    CONDITIONS_SECTION,
    ...Object.entries(GROUPS).flatMap(listGroupSections),
  ],
};
