import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { useServices } from '../../hooks/useServices.js';
import { PLANT_LIST_SUMMARY } from '../../reference/plantSearch.js';

const DATA_CREDITS = {
  'Plant ratings': `National Wetland Plant List, ${PLANT_LIST_SUMMARY.edition}. US Army Corps of Engineers.`,
  'Plant symbols and synonyms': 'PLANTS Database. USDA Natural Resources Conservation Service.',
  'Data sheets': 'Regional supplements and ENG Forms 6116 and 6250. US Army Corps of Engineers.',
  'Hydric soil indicators': 'Field Indicators of Hydric Soils in the United States, version 9.3. USDA NRCS.',
  'Land resource areas': 'MLRA Geographic Database 5.2. USDA NRCS.',
  'Base map and counties': 'US Census Bureau and Natural Earth.',
  'Soil color chips': 'Munsell renotation data. Screen colors are approximate.',
  Typefaces: 'Manrope and JetBrains Mono, under the SIL Open Font License.',
};

/** The app's version and the sources of its data. */
export default function AboutScreen() {
  const { appVersion } = useServices();

  return (
    <Screen title="About Sedgeline" subtitle={`Version ${appVersion}`}>
      <ScrollContent>
        <Card>
          <AppText>
            Sedgeline calculates and suggests; the determination is yours. No agency has reviewed or endorsed this app.
          </AppText>
        </Card>
        <SectionHeading>Data credits</SectionHeading>
        <RowGroup>
          {Object.entries(DATA_CREDITS).map(([title, credit]) => (
            <ListRow key={title} title={title} subtitle={credit} />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
