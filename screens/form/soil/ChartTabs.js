import { CHART_PAGES } from '@sedgeline/domain/calc/soil/colorCharts.js';
import { partition } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import Chip from '../../../components/ui/Chip.js';
import ChipRow from '../../../components/ui/ChipRow.js';
import { spacing } from '../../../theme.js';

const COMMON_PAGE_NAMES = ['5YR', '7.5YR', '10YR', '2.5Y', '5Y'];
const [COMMON_PAGES, OTHER_PAGES] = partition(CHART_PAGES, (page) => COMMON_PAGE_NAMES.includes(page.name));
const FIRST_GLEY_PAGE = OTHER_PAGES.find((page) => page.name === 'Gley 1');

/** Chooses a page of the color book. The last tab opens the gley pages and reveals the other rarely used ones. */
export default function ChartTabs({ page, onChange }) {
  const renderTab = (tabPage) => (
    <Chip
      key={tabPage.name}
      role="radio"
      label={tabPage.name}
      isSelected={tabPage === page}
      onPress={() => onChange(tabPage)}
      style={styles.tab}
    />
  );

  return (
    <ChipRow role="radiogroup" aria-label="Hue page" style={styles.tabs}>
      {COMMON_PAGES.map(renderTab)}
      {OTHER_PAGES.includes(page) ? (
        OTHER_PAGES.map(renderTab)
      ) : (
        <Chip
          label="Gley…"
          aria-label="Gley and other pages"
          onPress={() => onChange(FIRST_GLEY_PAGE)}
          style={styles.tab}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: spacing.xs },
  tab: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
