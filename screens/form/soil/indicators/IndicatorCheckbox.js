import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/ui/AppText.js';
import Badge from '../../../../components/ui/Badge.js';
import Icon from '../../../../components/ui/Icon.js';
import Touchable from '../../../../components/ui/Touchable.js';
import { spacing } from '../../../../theme.js';
import { useIsReadOnly, useSetAnswers } from '../../formState.js';

const STATUS_BADGES = {
  met: { label: 'Met', tone: 'calculated' },
  met_by_combination: { label: 'Met combined', tone: 'calculated' },
  undetermined: { label: 'Undetermined', tone: 'warning' },
  not_met: { label: 'Not met', tone: 'neutral' },
  not_applicable: { label: 'Not used here', tone: 'neutral' },
};

/** A `box` from evaluateSoilBoxes, with its status and reason. Only the user checks it. */
export default function IndicatorCheckbox({ box, showsReason = true, style }) {
  const setAnswers = useSetAnswers();
  const isReadOnly = useIsReadOnly();
  const badge = STATUS_BADGES[box.status];

  return (
    <Touchable
      role="checkbox"
      aria-label={box.isProblematic ? `${box.label}, problematic soils` : box.label}
      aria-checked={box.isChecked}
      accessibilityHint={badge ? `${badge.label}. ${box.reason}` : box.reason}
      disabled={isReadOnly}
      onPress={() => setAnswers({ [box.id]: box.isChecked ? null : true })}
      style={[styles.checkbox, style]}
    >
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText variant="label" style={styles.label}>
            {box.label}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        <Icon name={box.isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} />
      </View>
      {showsReason && (
        <AppText variant="caption" color="textSecondary">
          {box.isProblematic ? `For problematic soils. ${box.reason}` : box.reason}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { gap: spacing.xs, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
