import { MAX_SCORE } from '@sedgeline/domain/calc/stream.js';
import { CONDITION_CLASSES, METRIC_FIELDS } from '@sedgeline/domain/forms/stream/metrics.js';
import { renderTable } from '../html.js';

const formatWeights = ({ subfields }) => subfields.map((subfield) => subfield.weight).join(' + ');

function createMetricSection(metric) {
  const { id, label, bands, subfields, canBeNotApplicable } = metric;
  const rows = bands.map(({ scores, description }) => [
    { text: `${scores.at(-1)}–${scores[0]}`, isCode: true },
    description,
  ]);
  return {
    anchor: id,
    title: label,
    isEntry: true,
    body: [
      renderTable(['Score', 'Description'], rows),
      subfields.length > 1 && 'Score each bank, facing downstream.',
      canBeNotApplicable && 'Mark it not applicable in an ephemeral channel.',
    ],
  };
}

export const STREAM_GUIDE = {
  id: 'stream',
  title: 'Stream assessment',
  category: 'waters',
  summary: 'Describing a reach, and scoring Sedgeline’s condition index',
  source: 'Sedgeline’s own stream screening index, revision 1',
  caveat: 'The index has had no field calibration, and does not replace an agency’s mitigation method.',
  sections: [
    {
      anchor: 'description',
      title: 'Describing the reach',
      keywords: 'stream flow regime perennial intermittent ephemeral substrate',
      body: [
        renderTable(
          ['Flow regime', 'In a typical year'],
          [
            ['Perennial', 'Flows all year'],
            ['Intermittent', 'Flows for part of the year, when groundwater or snowmelt feeds it'],
            ['Ephemeral', 'Flows only during and just after precipitation'],
          ],
        ),
        `- Record how you decided the regime, such as the result of a streamflow duration method. Flow duration says
        nothing about condition, and this form does not decide jurisdiction.
        - Measure width and depth at the [ordinary high water mark](ohwm#steps), at up to three typical cross sections.
        - The area is the length in the study area times the mean width.
        - Estimate the substrate over the whole reach, to a total of 100%.
        - Riverine classes are under [Cowardin codes](cowardin#codes).`,
      ],
    },
    {
      anchor: 'scoring',
      title: 'The condition index',
      keywords: 'stream score weight good fair poor',
      body: [
        `Score each metric from 0 to ${MAX_SCORE}. The index is the sum of weight × score, divided by the sum of
        weight × ${MAX_SCORE}. It is rounded half up to two decimals, and then classed.`,
        renderTable(
          ['Class', 'Index from'],
          CONDITION_CLASSES.map(({ label, minIndex }) => [label, minIndex.toFixed(2)]),
        ),
        renderTable(
          ['Metric', 'Weight'],
          METRIC_FIELDS.map((metric) => [metric.label, formatWeights(metric)]),
        ),
        `A metric that is not applicable is omitted from both sums, so an ephemeral channel loses no points for it.
        There is no index until every metric is answered.`,
      ],
    },
    ...METRIC_FIELDS.map(createMetricSection),
  ],
};
