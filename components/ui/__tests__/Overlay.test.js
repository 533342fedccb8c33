import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { KeyboardToolbar } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { spacing, themes } from '../../../theme.js';
import Overlay from '../Overlay.js';
import OverlayScrollView from '../OverlayScrollView.js';

jest.mock('../../../hooks/useBackButton.js', () => ({ useBackButton: jest.fn() }));

const INPUT_TOP = 300;
const INPUT_HEIGHT = 48;

function renderOverlay() {
  render(
    <PaperProvider theme={themes.light}>
      <Overlay onClose={jest.fn()}>
        <OverlayScrollView>
          <TextInput aria-label="Remarks" />
        </OverlayScrollView>
      </Overlay>
    </PaperProvider>,
  );
}

const getScrollView = () => screen.UNSAFE_getByType(ScrollView);
const resizeScrollView = (height) => fireEvent(getScrollView(), 'layout', { nativeEvent: { layout: { height } } });

function focusInput() {
  const target = { measureLayout: (ancestor, onSuccess) => onSuccess(0, INPUT_TOP, 200, INPUT_HEIGHT) };
  fireEvent(screen.getByLabelText('Remarks'), 'focus', { target });
}

beforeEach(() => jest.clearAllMocks());

it('closes the keyboard of the screen that it covers', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderOverlay();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it("confines the keyboard's Previous and Next to its own inputs", () => {
  renderOverlay();

  expect(screen.UNSAFE_getByType(KeyboardToolbar.Group)).toContainElement(screen.getByLabelText('Remarks'));
});

it('scrolls to the focused input when the keyboard hides it', () => {
  renderOverlay();
  focusInput();

  resizeScrollView(INPUT_TOP);

  expect(getScrollView().instance.scrollTo).toHaveBeenCalledWith({ y: INPUT_HEIGHT + spacing.md, animated: false });
});

it('does not scroll while the focused input is in view', () => {
  renderOverlay();
  focusInput();
  fireEvent.scroll(getScrollView(), { nativeEvent: { contentOffset: { y: 200 } } });

  resizeScrollView(INPUT_TOP);

  expect(getScrollView().instance.scrollTo).not.toHaveBeenCalled();
});
