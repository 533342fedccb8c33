import { stringifyValue } from '@sedgeline/domain/forms/answerTypes.js';
import { MAX_TEXT_LENGTH } from '@sedgeline/domain/records/limits.js';
import { useState } from 'react';
import Input from '../../../components/ui/Input.js';

/**
 * An input that stores the clean value of each keystroke while it goes on showing what was typed, so that "12," does
 * not turn into "12" under the user's thumb. It shows the clean value once it loses focus.
 *
 * @param {object} props - and any prop of Input
 * @param {*} props.value - the stored answer
 * @param {(text: string) => *} props.toAnswer
 * @param {(value: *) => void} props.onChange
 */
export default function AnswerInput({ value = null, toAnswer, onChange, ...inputProps }) {
  const [typedText, setTypedText] = useState(null);
  const showsTypedText = typedText !== null && toAnswer(typedText) === value;

  function changeText(text) {
    setTypedText(text);
    onChange(toAnswer(text));
  }

  return (
    <Input
      value={showsTypedText ? typedText : stringifyValue(value ?? '')}
      maxLength={MAX_TEXT_LENGTH}
      onChangeText={changeText}
      onBlur={() => setTypedText(null)}
      {...inputProps}
    />
  );
}
