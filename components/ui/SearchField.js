import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Input from './Input.js';

/** A search input with a Clear button. `label` is its placeholder and its name for screen readers. */
export default function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  return (
    <View style={[styles.field, style]}>
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && styles.clearableInput]}
        {...inputProps}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color="textSecondary" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: 42 },
  clearableInput: { paddingRight: sizes.touchTarget },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
