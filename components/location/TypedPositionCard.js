import { Platform } from 'react-native';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import TextField from '../ui/TextField.js';
import { formatCoordinates } from '../../location/fixLabels.js';

// The numeric keypads lack the comma, the space and the letters N and W.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';
const FORMAT_HINT = 'Type or paste decimal degrees, or degrees with minutes and seconds.';

/**
 * @param {object} props
 * @param {object} props.position - from usePositionEntry
 * @param {object} props.inputRef
 */
export default function TypedPositionCard({ position, inputRef }) {
  const { coordinates, text } = position;

  return (
    <Card>
      <TextField
        ref={inputRef}
        label="Latitude and longitude"
        placeholder="Such as 42.6526, -73.9107"
        hint={coordinates ? `Reads as ${formatCoordinates(coordinates)}` : FORMAT_HINT}
        error={position.textError}
        keyboardType={KEYBOARD_TYPE}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={position.changeText}
        onBlur={text === '' ? undefined : position.showTextError}
      />
      {position.canMeasure && (
        <Button
          variant="outlined"
          icon="crosshairs-gps"
          label="Use my position"
          onPress={() => position.setTyping(false)}
        />
      )}
    </Card>
  );
}
