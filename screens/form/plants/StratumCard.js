import { SPARSE_STRATUM_PERCENT } from '@sedgeline/domain/calc/vegetationDominants.js';
import { readText } from '@sedgeline/domain/forms/answerTypes.js';
import { validateStratumTotal } from '@sedgeline/domain/forms/plants/plantTableField.js';
import { isEqual } from 'es-toolkit';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AddRow from '../../../components/ui/AddRow.js';
import AppText from '../../../components/ui/AppText.js';
import Icon from '../../../components/ui/Icon.js';
import ListRow from '../../../components/ui/ListRow.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import Touchable from '../../../components/ui/Touchable.js';
import { sizes, spacing } from '../../../theme.js';
import FieldAnchor from '../FieldAnchor.js';
import { useAnswer, useIsReadOnly } from '../formState.js';
import PlantRow from './PlantRow.js';
import SparseStratumNote from './SparseStratumNote.js';
import StratumSheet from './StratumSheet.js';

function StratumHeader({ field, stratum, totalCover }) {
  const plotSize = readText(useAnswer(stratum.plotSizeFieldId));
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldAnchor fieldId={stratum.plotSizeFieldId} error={validateStratumTotal(stratum, totalCover)}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${stratum.label} stratum, plot size ${plotSize || 'not set'}`}
          onPress={() => setIsOpen(true)}
          style={styles.title}
        >
          <AppText variant="overline" color="textSecondary" style={styles.titleText}>
            {stratum.label} · {plotSize || 'plot size'}
          </AppText>
          <Icon name="chevron-down" color="textSecondary" size={16} />
        </Touchable>
        {totalCover > 0 && (
          <AppText variant="smallNumber" color="secondary">
            Total {totalCover}%
          </AppText>
        )}
      </View>
      {isOpen && (
        <StratumSheet field={field} stratum={stratum} totalCover={totalCover} onClose={() => setIsOpen(false)} />
      )}
    </FieldAnchor>
  );
}

/** One stratum: its plot size and total cover, its plants, and Add species. */
function StratumCard({ field, stratum, rowIds, totalCover, onAdd, onOpenRow }) {
  const isReadOnly = useIsReadOnly();

  return (
    <View style={styles.card}>
      <StratumHeader field={field} stratum={stratum} totalCover={totalCover} />
      <RowGroup>
        {rowIds.map((rowId) => (
          <PlantRow key={rowId} fieldId={rowId} stratumId={stratum.id} onOpen={onOpenRow} />
        ))}
        {isReadOnly && rowIds.length === 0 && <ListRow title="No plants" color="textSecondary" />}
        {!isReadOnly && (
          <AddRow
            title="Add species"
            aria-label={`Add species to ${stratum.label}`}
            onPress={() => onAdd(stratum.id)}
          />
        )}
      </RowGroup>
      {totalCover > 0 && totalCover < SPARSE_STRATUM_PERCENT && <SparseStratumNote field={field} stratum={stratum} />}
    </View>
  );
}

// rowIds is a new array after every edit, so a shallow comparison would render every stratum.
export default memo(StratumCard, isEqual);

const styles = StyleSheet.create({
  // The header's touch target is taller than its text, and supplies the space between strata.
  card: { marginTop: -spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleText: { flexShrink: 1 },
});
