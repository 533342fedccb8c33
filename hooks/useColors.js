import { useTheme } from 'react-native-paper';

/** @returns {object} the color tokens of the current theme */
export function useColors() {
  return useTheme().colors;
}
