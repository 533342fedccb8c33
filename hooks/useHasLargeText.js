import { useWindowDimensions } from 'react-native';

// The layouts are drawn for 360 dp at the default text size, and have a little room to spare.
const MIN_SCALED_WIDTH = 340;

/** @returns {boolean} whether the system's text size is large for the window's width */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
