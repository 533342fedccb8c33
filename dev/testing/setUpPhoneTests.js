/** Replaces the native parts of the UI libraries with their own mocks. The app's services are injected as fakes. */
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// From @react-navigation/stack and @gorhom/bottom-sheet, in every test file that loads them.
const LIBRARY_WARNING_PATTERN = /^(InteractionManager has been deprecated|Couldn't find the scrollable node)/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(message)) printWarning(message, ...details);
};

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Without layout, FlashList would render no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));
