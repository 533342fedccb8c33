import {
  INDICATOR_STATUSES,
  MAX_HYDROPHYTIC_INDEX,
  MIN_RATED_COVER_PERCENT,
  STATUS_WEIGHTS,
} from '@sedgeline/domain/calc/vegetation.js';
import { SPARSE_STRATUM_PERCENT } from '@sedgeline/domain/calc/vegetationDominants.js';
import { STATUS_DEFINITIONS } from '../../../../reference/indicatorStatuses.js';
import { renderTable } from '../html.js';
import { EXAMPLE_SECTION } from './vegetationExample.js';

const statusRows = INDICATOR_STATUSES.map((status) => {
  const { name, meaning } = STATUS_DEFINITIONS[status];
  return [{ text: status, isCode: true }, `${name}. ${meaning}.`, STATUS_WEIGHTS[status]];
});

export const VEGETATION_GUIDE = {
  id: 'vegetation',
  title: 'Vegetation tests',
  category: 'plants',
  summary: 'The 50/20 rule and prevalence index, with a worked example',
  source: 'chapter 2 of the Corps regional supplements (version 2.0), following ERDC/EL TR-12-1',
  sections: [
    {
      anchor: 'statuses',
      title: 'Indicator statuses',
      keywords: `${INDICATOR_STATUSES.join(' ')} rating unlisted`,
      body: [
        renderTable(['Status', 'Meaning', 'Weight'], statusRows),
        `- Use the rating for the region of your data sheet. Drop any + or − from an old list.
        - A species that is **not on the list** counts as UPL, but first check that it is not there under another name.
        - If a species is rated only in other regions, look at those ratings before you choose one or UPL.
        - A few species are rated differently in a subregion. *Populus tremuloides* and *Rubus idaeus*, for example,
        have been FAC in the Northcentral Great Lakes subregion. The list here has no subregional ratings, so change
        the status and add a remark.`,
      ],
    },
    {
      anchor: 'order',
      title: 'Order of the tests',
      keywords: 'hydrophytic rapid',
      body: [
        'One passed test makes the vegetation hydrophytic. Stop at the first.',
        `1. **Rapid test**, where the region has it: every dominant is OBL or FACW.
        2. [Dominance test](vegetation#dominance). A pass stands even if the prevalence index is high.
        3. [Prevalence index](vegetation#prevalence-index).
        4. [Morphological adaptations](vegetation#adaptations), where the region has them.
        5. [Problematic vegetation](vegetation#problematic).`,
        `Go past the dominance test only if the point has hydric soil and wetland hydrology, or the missing one is
        disturbed or problematic.`,
      ],
    },
    {
      anchor: 'dominance',
      title: 'Dominance test and the 50/20 rule',
      keywords: 'dominant',
      body: [
        `Estimate each species' **absolute** cover, with the [cover charts](soil-color#percent-cover) if you like. A
        stratum can total more or less than 100%. Then, for each stratum:`,
        `1. Rank the species from most cover to least.
        2. Take species from the top until together they have **more than half** of the stratum's total. Exactly half
        is not enough, and species with equal cover are taken together.
        3. Add any other species that has **20% or more** of the total by itself.`,
        `These are the dominants. A species counts once for each stratum that it dominates. The test passes when **more
        than 50%** of them are OBL, FACW or FAC. Exactly 50% fails.`,
        `A stratum with under ${SPARSE_STRATUM_PERCENT}% total cover gives no dominants, unless it is the only one.
        Identify every dominant to species. See the [worked example](vegetation#example).`,
      ],
    },
    {
      anchor: 'prevalence-index',
      title: 'Prevalence index',
      body: [
        `1. Add up the cover of each status across all strata. Include every species, dominant or not.
        2. Multiply each sum by the [weight of its status](vegetation#statuses).
        3. Divide the sum of the products by the sum of the cover.`,
        `An index of **${MAX_HYDROPHYTIC_INDEX.toFixed(1)} or less** is hydrophytic, provided that the point has hydric
        soil and wetland hydrology. At least ${MIN_RATED_COVER_PERCENT}% of all cover must be identified and rated.`,
        'Sedgeline decides on the unrounded value, so 3.004 fails.',
      ],
    },
    EXAMPLE_SECTION,
    {
      anchor: 'fac-neutral',
      title: 'FAC-neutral test',
      body: [
        'This is a secondary indicator of **hydrology** (D5). It never decides the vegetation.',
        `1. Set aside the FAC dominants.
        2. Count the OBL and FACW dominants, then the FACU and UPL dominants. Count species, not cover.
        3. The test passes if the first count is larger.`,
        `If the counts are equal, or every dominant is FAC, bring in the other species. Sedgeline repeats the count with
        all rated species, and a second tie fails.`,
      ],
    },
    {
      anchor: 'adaptations',
      title: 'Morphological adaptations',
      body: [
        `FACU plants that live in wet ground can show it: adventitious or shallow roots, buttressed or multiple trunks,
        swollen lenticels.`,
        `1. Confirm that the same species lacks the feature on the upland next to the plot.
        2. If more than half of its individuals in the plot have it, rate that species FAC for this plot.
        3. Run the dominance test and the prevalence index again. Either may pass.`,
        'UPL species never qualify. Describe the feature and your counts in the remarks.',
      ],
    },
    {
      anchor: 'problematic',
      title: 'Problematic vegetation',
      body: [
        `A wetland can fail every test after grazing, mowing, planting, fire or drought, or when upland annuals move in
        during the dry season. Calling its vegetation hydrophytic is your judgment, and is never calculated.`,
        `1. Confirm hydric soil and wetland hydrology, unless they too are disturbed or problematic.
        2. Confirm that the point lies where water collects.
        3. Gather evidence, such as an undisturbed reference site, older imagery or a visit in the wet season.
        4. Give the cause and the evidence in the remarks.`,
        'Chapter 5 of your regional supplement has the accepted procedures.',
      ],
    },
  ],
};
