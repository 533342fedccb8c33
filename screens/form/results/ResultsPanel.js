import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import ExpandablePanel from '../../../components/ui/ExpandablePanel.js';
import { contentColumn, radius, spacing } from '../../../theme.js';
import { useFormState, useFormStore } from '../formState.js';
import ResultDetails from './ResultDetails.js';
import ResultTiles from './ResultTiles.js';

/** Shows the results between the form (`children`) and `footer`, and expands to their worksheets. */
export default function ResultsPanel({ footer, children }) {
  const formStore = useFormStore();
  const isExpanded = useFormState((state) => state.showsResultDetails);

  return (
    <ExpandablePanel
      label="Worksheets and warnings"
      showsLabel
      isExpanded={isExpanded}
      onExpandedChange={(showsResultDetails) => formStore.setState({ showsResultDetails })}
      summary={<ResultTiles style={styles.tiles} />}
      details={
        <BottomSheetScrollView contentContainerStyle={styles.details}>
          <ResultDetails />
        </BottomSheetScrollView>
      }
      footer={footer}
      overlap={radius.sheet}
    >
      {children}
    </ExpandablePanel>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 6 },
  details: { ...contentColumn, gap: spacing.lg, padding: spacing.lg },
});
