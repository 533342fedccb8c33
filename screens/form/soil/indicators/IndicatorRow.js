import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/ui/Button.js';
import IconButton from '../../../../components/ui/IconButton.js';
import { spacing } from '../../../../theme.js';
import FieldAnchor from '../../FieldAnchor.js';
import IndicatorCheckbox from './IndicatorCheckbox.js';

/**
 * @param {object} props
 * @param {object} props.box - from evaluateSoilBoxes
 * @param {(boxId: string) => void} props.onOpen - shows the indicator's criteria and questions
 */
function IndicatorRow({ box, onOpen }) {
  return (
    <FieldAnchor fieldId={box.id}>
      <View style={styles.row}>
        <IndicatorCheckbox box={box} style={styles.checkbox} />
        {box.criteria && (
          <IconButton
            icon="help-circle-outline"
            color="textSecondary"
            label={`Help: ${box.label}`}
            onPress={() => onOpen(box.id)}
            style={styles.helpButton}
          />
        )}
      </View>
      {box.question && (
        <Button
          variant="outlined"
          label="Answer"
          aria-label={`Answer: ${box.label}`}
          onPress={() => onOpen(box.id)}
          style={styles.answerButton}
        />
      )}
    </FieldAnchor>
  );
}

// Every soil edit evaluates all boxes again, and most results are unchanged.
export default memo(IndicatorRow, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  checkbox: { flex: 1 },
  helpButton: { marginTop: 2, marginRight: -spacing.md },
  answerButton: { alignSelf: 'flex-start', marginBottom: spacing.md },
});
