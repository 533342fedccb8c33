import { NOT_APPLICABLE } from '@sedgeline/domain/calc/stream.js';
import { StyleSheet, View } from 'react-native';
import CheckboxRow from '../../../components/ui/CheckboxRow.js';
import Chip from '../../../components/ui/Chip.js';
import ListRow from '../../../components/ui/ListRow.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import { spacing } from '../../../theme.js';
import FieldAnchor from '../FieldAnchor.js';
import HelpButton from '../HelpButton.js';
import FieldStack from './FieldStack.js';
import { useAnswerField } from './useAnswerField.js';

function ScoreCard({ field, scoreField }) {
  const { value, setValue, isReadOnly } = useAnswerField(scoreField.id);

  const renderScoreChip = (score, description) => (
    <Chip
      key={score}
      role="radio"
      label={String(score)}
      aria-label={`${scoreField.label}: ${score}`}
      accessibilityHint={description}
      isSelected={score === value}
      disabled={isReadOnly}
      onPress={() => setValue(score === value ? null : score)}
    />
  );

  return (
    <FieldStack>
      <SectionHeading trailing={<HelpButton topic={field.helpTopic} subject={scoreField.label} />}>
        {scoreField.label}
      </SectionHeading>
      <RowGroup>
        {field.bands.map(({ description, scores }) => (
          <ListRow
            key={description}
            title={description}
            trailing={<View style={styles.scores}>{scores.map((score) => renderScoreChip(score, description))}</View>}
          />
        ))}
        {field.canBeNotApplicable && (
          <CheckboxRow
            label="Not applicable"
            aria-label={`${scoreField.label}: not applicable`}
            description="For an ephemeral channel. It is left out of the index."
            isChecked={value === NOT_APPLICABLE}
            disabled={isReadOnly}
            onChange={(isChecked) => setValue(isChecked ? NOT_APPLICABLE : null)}
          />
        )}
      </RowGroup>
    </FieldStack>
  );
}

/** Field type `scoredMetric`: a metric's descriptions with their scores, once, or once for each bank. */
export default function ScoredMetricField({ field }) {
  return (
    <View style={styles.cards}>
      {field.subfields.map((scoreField) => (
        <FieldAnchor key={scoreField.id} fieldId={scoreField.id}>
          <ScoreCard field={field} scoreField={scoreField} />
        </FieldAnchor>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  scores: { flexDirection: 'row', gap: spacing.xs },
});
