import { ANSWER_TYPES, isAnswered } from '@sedgeline/domain/forms/answerTypes.js';
import { listRecentValues } from '@sedgeline/domain/forms/recentValues.js';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../../components/ui/Chip.js';
import { radius, spacing } from '../../../theme.js';
import { useFormState } from '../formState.js';
import { useAnswerField } from './useAnswerField.js';

/** One-tap answers for a field: those of the project's recent sheets, then the field's presets. */
export default function SuggestionChips({ field }) {
  const { value, setValue, isReadOnly } = useAnswerField(field.id);
  const recentSheets = useFormState((state) => state.recentSheets);
  // A field that opened with an answer needs no chips. One answered just now keeps them, so that nothing jumps.
  const [wasAnswered] = useState(isAnswered(value));

  const recentValues = listRecentValues(field, recentSheets);
  const suggestions = uniq([...recentValues, ...(field.presets ?? [])]);
  if (isReadOnly || suggestions.length === 0 || (wasAnswered && isAnswered(value))) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((suggestion) => {
        const label = ANSWER_TYPES[field.type].describe(suggestion, field);
        return (
          <Chip
            key={label}
            role="radio"
            label={label}
            aria-label={`${field.label}: ${label}`}
            icon={recentValues.includes(suggestion) ? 'history' : undefined}
            isSelected={suggestion === value}
            onPress={() => setValue(suggestion === value ? null : suggestion)}
            style={styles.chip}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Runs to the card's edges, where a cut-off chip shows that the row scrolls.
  scrollView: { marginHorizontal: -spacing.lg },
  chip: { borderRadius: radius.pill },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
