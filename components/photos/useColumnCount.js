import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme.js';

const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;
const MIN_COLUMN_WIDTH = 120;

/** @returns {number} how many photo tiles fit in a row, with room for their captions at the user's text size */
export function useColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.floor(Math.min(width, sizes.contentMaxWidth) / (MIN_COLUMN_WIDTH * fontScale));
  return clamp(columnCount, MIN_COLUMN_COUNT, MAX_COLUMN_COUNT);
}
