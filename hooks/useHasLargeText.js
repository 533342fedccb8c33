import { useWindowDimensions } from 'react-native';

// The layouts are designed for 360 dp at the default text size, and fit down to this width.
const MIN_SCALED_WIDTH_DP = 340;

/** @returns {boolean} whether the system's text size is large for the window's width */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH_DP;
}
