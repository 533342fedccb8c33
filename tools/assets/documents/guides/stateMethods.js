import { MIN_STRATUM_COVER_PERCENT, STAND_ALONE_SOIL_CODES } from '@sedgeline/domain/calc/florida.js';
import { MAX_MOTTLED_CHROMA, MAX_UNMOTTLED_CHROMA } from '@sedgeline/domain/calc/newJersey.js';
import { INDICATORS_FIELD } from '@sedgeline/domain/forms/state/florida/hydrology.js';
import { TEST_DESCRIPTIONS } from '@sedgeline/domain/forms/state/florida/results.js';
import { TEST_C_SOIL_FIELD } from '@sedgeline/domain/forms/state/florida/soil.js';
import { STRATA as FLORIDA_STRATA, STATUS_LIST } from '@sedgeline/domain/forms/state/florida/vegetation.js';
import { HYDROLOGY_COLUMNS } from '@sedgeline/domain/forms/state/massachusetts/hydrology.js';
import { VEGETATION_ALONE_FIELD } from '@sedgeline/domain/forms/state/massachusetts/sections.js';
import { STRATA as MASSACHUSETTS_STRATA } from '@sedgeline/domain/forms/state/massachusetts/vegetation.js';
import { STRATA as NEW_JERSEY_STRATA } from '@sedgeline/domain/forms/state/newJersey/sections.js';
import { renderTable } from '../html.js';

function renderColumns(headersByKey, items) {
  const rows = items.map((item) => Object.keys(headersByKey).map((key) => item[key]));
  return renderTable(Object.values(headersByKey), rows);
}

const renderStrata = (strata) => renderColumns({ label: 'Stratum', definition: 'Definition' }, strata);

const OVERVIEW_SECTION = {
  anchor: 'overview',
  title: 'Where the Corps rule does not apply',
  keywords: 'state forms',
  body: [
    renderTable(
      ['State', 'What differs'],
      [
        ['Massachusetts', 'Vegetation passes at exactly 50%, and soil or hydrology is enough with it'],
        ['Florida', 'Its own plant list, one stratum, and any one of four tests'],
        ['New Jersey', 'The 1989 Federal Manual, not the regional supplements'],
        ['Rhode Island', 'Its own definition of hydrophytes. No form is included'],
        ['Connecticut', 'Soil class alone decides. No form is included'],
      ],
    ),
    `A federal permit still needs the Corps sheet. Use **Add a data sheet** on the sample point to fill in both from one
    set of plants and soil. Washington, Oregon and Minnesota use the Corps sheet; elsewhere, ask the state.`,
  ],
};

const MASSACHUSETTS_SECTIONS = [
  {
    anchor: 'MA',
    title: 'Massachusetts',
    keywords: 'bordering vegetated wetland BVW MassDEP hemlock sphagnum',
    body: [
      `The vegetation criterion is met when **50% or more** of the dominants are wetland indicator plants, or the
      [prevalence index](vegetation#prevalence-index) is 3.0 or less. One FAC and one UPL dominant passes here, and
      fails on the Corps sheet. A species counts once in each stratum where it is dominant.`,
      `An indicator plant is FAC or wetter, a *Sphagnum*, named in the Wetlands Protection Act, or adapted to
      saturation. Sedgeline marks the first two and eastern hemlock. Mark others in the plant's details.`,
      renderStrata(MASSACHUSETTS_STRATA),
      'Sedgeline suggests wetland when the vegetation is met together with hydric soil or wetland hydrology.',
      renderColumns({ description: 'Vegetation alone can be enough when' }, VEGETATION_ALONE_FIELD.options),
    ],
  },
  {
    anchor: 'MA-hydrology',
    title: 'Massachusetts: hydrology',
    body: [
      `The form has no counting rule. Sedgeline suggests Yes for an indicator of the first list, asks you to decide for
      one of the second, and never suggests Yes from the third alone.`,
      ...HYDROLOGY_COLUMNS.map(({ label, items }) => renderColumns({ label }, items)),
    ],
  },
];

const FLORIDA_SECTIONS = [
  {
    anchor: 'FL',
    title: 'Florida',
    keywords: '62-340 tests A B C D altered site',
    body: [
      'First try to place the boundary from the wetland definition itself. Otherwise **one** of these tests is enough.',
      renderTable(['Test', 'Wetland when'], Object.entries(TEST_DESCRIPTIONS)),
      `Support is hydric soil, a hydrologic indicator, riverwash, nonsoil, a rock outcrop-soil complex, or an
      artificially created wetland. On an altered site, judge from all reliable evidence.`,
    ],
  },
  {
    anchor: 'FL-vegetation',
    title: 'Florida: plants',
    keywords: 'vegetative index canopy subcanopy',
    body: [
      `Florida has its own vegetative index (62-340.450), which is not included here. **Never use a national rating.**
      Look the plant up once, and Sedgeline remembers your choice on this phone. There is no FACU.`,
      renderColumns({ value: 'Status', description: 'Meaning' }, STATUS_LIST.options),
      `Only the top stratum is normally tested. Choose another, and say why, when its plants other than FAC cover under
      ${MIN_STRATUM_COVER_PERCENT}% or are a poor guide to how wet the site is.`,
      renderStrata(FLORIDA_STRATA),
    ],
  },
  {
    anchor: 'FL-soil',
    title: 'Florida: soil',
    keywords: 'organic coating',
    body: [
      `Enter the layers from the actual surface, with the percent of organic coating. Enter each indicator's beginning
      and ending depth from the muck or mineral surface.`,
      `${STAND_ALONE_SOIL_CODES.join(', ')}, and any indicator that begins at the surface, also count as a hydrologic
      indicator, and so meet test D alone.`,
      renderColumns({ label: 'Test C soil', description: 'Meaning' }, TEST_C_SOIL_FIELD.options),
      'Test C cannot be used in pine flatwoods, improved pasture or drained soils.',
    ],
  },
  {
    anchor: 'FL-hydrology',
    title: 'Florida: hydrologic indicators',
    body: [
      `One is enough, if it is present at the point or predicted there in the wet season. One that lies only waterward
      is recorded but not counted.`,
      renderColumns({ label: 'Indicator', description: 'What to look for' }, INDICATORS_FIELD.items),
    ],
  },
];

const NEW_JERSEY_SECTION = {
  anchor: 'NJ',
  title: 'New Jersey',
  keywords: '1989 federal manual routine onsite mottles',
  body: [
    `New Jersey delineates by the 1989 Federal Manual. A regional supplement is no substitute for it, but
    you can cite NRCS field indicators as evidence. All three criteria must be met.`,
    `- **Vegetation:** more than 50% of the dominants are OBL, FACW or FAC, or a prevalence index from point-intercept
    frequencies is below 3.0.
    - **Soil:** just below the A horizon, chroma ≤ ${MAX_MOTTLED_CHROMA} with mottles or ≤ ${MAX_UNMOTTLED_CHROMA}
    without. A Histosol, a histic epipedon, sulfidic odor or gleying also counts. In sand, decide for yourself.
    - No pit is needed under OBL dominants alone, or under OBL and FACW dominants inside an abrupt boundary.
    - **Hydrology:** flooded, ponded or saturated for at least one week of the growing season. It is presumed in a hydric soil
    that was drained for farming.`,
    renderStrata(NEW_JERSEY_STRATA),
  ],
};

export const STATE_METHODS_GUIDE = {
  id: 'state-methods',
  title: 'Massachusetts, Florida and New Jersey',
  category: 'states',
  summary: 'Where state rules differ from the Corps sheet',
  source: '310 CMR 10.55, Chapter 62-340 of the Florida Administrative Code, and the 1989 Federal Manual',
  caveat: 'Only excerpts were checked. Compare it with the state’s current rule before you rely on it.',
  sections: [OVERVIEW_SECTION, ...MASSACHUSETTS_SECTIONS, ...FLORIDA_SECTIONS, NEW_JERSEY_SECTION],
};
