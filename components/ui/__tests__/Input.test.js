import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Commands as androidCommands } from 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent';
import { Commands as iosCommands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';
import { PaperProvider, Portal } from 'react-native-paper';
import { themes } from '../../../theme.js';
import Input from '../Input.js';

// The preset's mock of TextInput omits the code that writes `value` to the native view.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

const nativeCommands = Platform.select({ android: androidCommands, ios: iosCommands });
const setNativeText = jest.spyOn(nativeCommands, 'setTextAndSelection').mockImplementation(noop);
const listWrittenTexts = () => setNativeText.mock.calls.map(([, , text]) => text);

function PortalInput({ initialText = '2', convertText = String, ...inputProps }) {
  const [text, setText] = useState(initialText);
  return (
    <Portal>
      <Input aria-label="Cover" value={text} onChangeText={(typed) => setText(convertText(typed))} {...inputProps} />
    </Portal>
  );
}

function renderInput(props) {
  render(
    <PaperProvider theme={themes.light}>
      <PortalInput {...props} />
    </PaperProvider>,
    { createNodeMock: () => ({}) },
  );
  setNativeText.mockClear();
}

const getInput = () => screen.getByLabelText('Cover');
const typeText = (text) => fireEvent(getInput(), 'change', { nativeEvent: { text, eventCount: 1 } });

it('leaves typed text alone when its state is outside the Portal', () => {
  renderInput();

  typeText('25');

  expect(listWrittenTexts()).toEqual([]);
});

it('shows the value when that differs from the typed text', () => {
  renderInput({ convertText: (text) => text.toUpperCase() });

  typeText('pem');

  expect(listWrittenTexts()).toEqual(['PEM']);
});

it('selects an existing value on focus', () => {
  renderInput({ selectTextOnFocus: true });

  expect(getInput()).toHaveProp('selectTextOnFocus', true);
});

it('requests no selection in an empty input, where it could only replace the first typed digit', () => {
  renderInput({ selectTextOnFocus: true, initialText: '' });

  expect(getInput()).toHaveProp('selectTextOnFocus', false);
});

it('turns selectTextOnFocus off once it has the focus', () => {
  renderInput({ selectTextOnFocus: true });

  fireEvent(getInput(), 'focus');

  expect(getInput()).toHaveProp('selectTextOnFocus', false);
});
