import { CHART_PAGES } from '@sedgeline/domain/calc/soil/colorCharts.js';
import { difference, union } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import Chip from '../../../../components/ui/Chip.js';
import ChipRow from '../../../../components/ui/ChipRow.js';
import { spacing } from '../../../../theme.js';

const listPages = (names) => CHART_PAGES.filter((page) => names.includes(page.name));

const COMMON_PAGES = listPages(['5YR', '7.5YR', '10YR', '2.5Y', '5Y']);
const GLEY_PAGES = listPages(['Gley 1', 'Gley 2']);
const OTHER_PAGES = union(GLEY_PAGES, difference(CHART_PAGES, COMMON_PAGES));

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
          onPress={() => onChange(GLEY_PAGES[0])}
          style={styles.tab}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: spacing.xs },
  tab: { flexGrow: 1, maxWidth: '32%', paddingHorizontal: spacing.xs },
});
