import { INDICATOR_GROUPS } from '@sedgeline/domain/forms/ohwm/indicators.js';
import { renderTable } from '../html.js';

function createGroupSection({ label, helpTopic, items }) {
  const rows = items
    .filter((item) => !item.parentId)
    .map((indicator) => {
      const kinds = items.filter((item) => item.parentId === indicator.id).map((item) => item.shortLabel.toLowerCase());
      const kindsText = kinds.length > 0 ? ` On the sheet: ${kinds.join('; ')}.` : '';
      return [indicator.label, indicator.description + kindsText];
    });
  return {
    anchor: helpTopic.split('#')[1],
    title: label,
    body: [renderTable(['Indicator', 'What to look for'], rows)],
  };
}

export const OHWM_GUIDE = {
  id: 'ohwm',
  title: 'Ordinary high water mark',
  category: 'waters',
  summary: 'The five steps, the indicators, and how to weigh them',
  source: 'ENG Form 6250 and the Corps’ national OHWM field delineation manual (interim edition, 2022)',
  caveat:
    'Only the header and steps 1 and 2 were checked against the form. The final edition of January 2025 may differ.',
  sections: [
    {
      anchor: 'steps',
      title: 'The five steps',
      keywords: 'OHWM ordinary high water mark ENG 6250',
      body: [
        `The mark is the line that a stream's ordinary high flows leave on its banks. The legal definition
        (33 CFR 328.3) names a clear natural line on the bank, shelving, changes in the soil, the destruction of land
        plants, and litter and debris. The method is for streams and rivers, and has no score.`,
        `1. **Before the visit**, review gage data, imagery and maps. Note land use and any recent flood or drought.
        2. **Walk the reach.** Note changes in channel shape, sediment and vegetation, and any disturbance.
        3. **Check the indicators** that you used: [geomorphic](ohwm#geomorphic), [sediment](ohwm#sediment),
        [vegetation](ohwm#vegetation) and [ancillary](ohwm#ancillary). Note whether each lies just below, at or just
        above the mark.
        4. Say whether **more information** is needed.
        5. Write the **rationale**: [how you weighed the evidence](ohwm#evidence).`,
        `Sedgeline needs one indicator and the rationale to complete the sheet. An indicator and its sub-items count as
        one. Width and depth are not on the Corps form, but reports need them.`,
      ],
    },
    ...INDICATOR_GROUPS.map(createGroupSection),
    {
      anchor: 'evidence',
      title: 'Weighing the evidence',
      keywords: 'OHWM rationale relevance strength reliability',
      body: [
        renderTable(
          ['Test', 'Ask'],
          [
            ['Relevance', 'Did an ordinary high flow make it, rather than a low flow or a rare flood?'],
            ['Strength', 'Can you follow it along the reach and across the channel, level with other signs?'],
            ['Reliability', 'Will it still be there in another season?'],
          ],
        ),
        `Put the mark where the weightiest indicators agree, and explain those that do not. Photograph the reach looking
        upstream, downstream and across, and each indicator that you relied on.`,
      ],
    },
  ],
};
