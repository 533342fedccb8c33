import { formatTimestamp } from '@sedgeline/domain/text.js';
import { upperFirst } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import FieldFrame from '../../components/ui/FieldFrame.js';
import Icon from '../../components/ui/Icon.js';
import { useColors } from '../../hooks/useColors.js';
import { spacing } from '../../theme.js';

// Longer values, such as remarks, are stacked at full width.
const MAX_SIDE_BY_SIDE_LENGTH = 12;

/**
 * One contested field, with a card for each value.
 *
 * @param {object} props
 * @param {Array<{side: string, name: string, text: string, updatedAt: string}>} props.choices
 * @param {(side: string) => void} props.onSelect
 */
export default function FieldDecision({ label, choices, selectedSide, onSelect }) {
  const colors = useColors();
  const isSideBySide = choices.length === 2 && choices.every(({ text }) => text.length <= MAX_SIDE_BY_SIDE_LENGTH);

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={[styles.choices, isSideBySide && styles.row]}>
        {choices.map(({ side, name, text, updatedAt }) => {
          const isSelected = side === selectedSide;
          return (
            <Card
              key={side}
              role="radio"
              aria-label={`${name}: ${text}`}
              aria-checked={isSelected}
              onPress={() => onSelect(side)}
              style={[styles.choice, isSideBySide && styles.fill, isSelected && { borderColor: colors.primary }]}
            >
              <View style={styles.row}>
                <AppText variant="label" style={styles.fill}>
                  {name}
                </AppText>
                <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} />
              </View>
              <AppText variant="caption" color="textSecondary">
                {upperFirst(formatTimestamp(updatedAt))}
              </AppText>
              <AppText variant={isSideBySide ? 'number' : 'body'}>{text}</AppText>
            </Card>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  choice: { gap: spacing.xs, padding: spacing.md, borderWidth: 2 },
});
