import { readText } from '@sedgeline/domain/forms/answerTypes.js';
import { findFieldOwner, validateValue } from '@sedgeline/domain/forms/fields.js';
import { describeRowFlag } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { COVER_FIELD, isDominantPlant } from '@sedgeline/domain/forms/plants/plantRows.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import PlantName from '../../../components/plants/PlantName.js';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Touchable from '../../../components/ui/Touchable.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { sizes, spacing } from '../../../theme.js';
import FieldAnchor from '../FieldAnchor.js';
import NumberInput from '../fields/NumberInput.js';
import { useFormState, useIsReadOnly } from '../formState.js';
import { usePlantRow } from './usePlantRow.js';

/** One plant with its cover. A tap on its name calls `onOpen(fieldId)`. */
function PlantRow({ fieldId, stratumId, onOpen }) {
  const [row, updateRow] = usePlantRow(fieldId);
  const isReadOnly = useIsReadOnly();
  const hasLargeText = useHasLargeText();
  const species = readText(row?.species);
  const isDominant = useFormState(
    ({ results }) =>
      Boolean(results.vegetation) && isDominantPlant(results.vegetation, { stratum: stratumId, species }),
  );
  const rowFlag = useFormState(({ template }) => findFieldOwner(template, fieldId).field.rowFlag);
  if (!row) return null;

  const coverError = validateValue(COVER_FIELD, row.coverPercent);
  const badge = isDominant && <Badge tone="calculated" label="Dominant" />;
  const name = (
    <>
      <PlantName plant={row} />
      {hasLargeText && badge}
    </>
  );
  return (
    <FieldAnchor fieldId={fieldId} error={coverError}>
      <View style={styles.row}>
        {isReadOnly ? (
          <View style={styles.name}>{name}</View>
        ) : (
          <Touchable accessibilityHint="Opens the plant’s details" onPress={() => onOpen(fieldId)} style={styles.name}>
            {name}
          </Touchable>
        )}
        {!hasLargeText && badge}
        <NumberInput
          aria-label={`${species} percent cover`}
          unit={COVER_FIELD.unit}
          placeholder="%"
          value={row.coverPercent}
          onChange={(coverPercent) => updateRow({ coverPercent })}
          readOnly={isReadOnly}
          hasError={Boolean(coverError)}
        />
      </View>
      {rowFlag && (
        <AppText variant="caption" color="secondary" style={styles.flag}>
          {describeRowFlag(rowFlag, row)}
        </AppText>
      )}
    </FieldAnchor>
  );
}

export default memo(PlantRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  flag: { marginTop: -spacing.sm, paddingBottom: spacing.sm },
  name: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'flex-start', justifyContent: 'center' },
});
