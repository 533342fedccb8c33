import { INCLUDE_SPARSE_STRATUM, readPlants } from '@sedgeline/domain/forms/plants/plantRows.js';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import RadioChips from '../../../components/ui/RadioChips.js';
import { spacing } from '../../../theme.js';
import { useAnswerField } from '../fields/useAnswerField.js';
import { useFormState } from '../formState.js';

function selectOtherStrata(field, stratum, { answers }) {
  const strata = field.listStrata(answers);
  const plants = readPlants(answers, strata).filter((plant) => plant.coverPercent > 0);
  return strata.filter(({ id }) => id !== stratum.id && plants.some((plant) => plant.stratum === id));
}

/** Says that a stratum under 5% cover has no dominants, and lets the user include or merge it. */
export default function SparseStratumNote({ field, stratum }) {
  const { value, setValue, isReadOnly } = useAnswerField(stratum.sparseRuleFieldId);
  const otherStrata = useFormState((state) => selectOtherStrata(field, stratum, state));
  const hasSparseRule = useFormState(({ results }) => results.vegetation?.excludedStrata !== undefined);
  if (!hasSparseRule || otherStrata.length === 0) return null;

  const options = [
    { value: null, label: 'No dominants' },
    { value: INCLUDE_SPARSE_STRATUM, label: 'Select dominants' },
    ...(field.canMergeSparseStrata ? otherStrata : []).map(({ id, label }) => ({
      value: id,
      label: `Merge into ${label}`,
    })),
  ];
  return (
    <View style={styles.note}>
      <AppText variant="caption" color="textSecondary">
        A stratum under 5% cover normally has no dominants. Its plants still count in the prevalence index.
      </AppText>
      <RadioChips
        label={`${stratum.label} stratum under 5% cover`}
        options={options}
        value={value}
        disabled={isReadOnly}
        onChange={setValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm, paddingTop: spacing.sm },
});
