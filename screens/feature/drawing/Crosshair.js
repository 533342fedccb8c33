import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../../hooks/useColors.js';

const SIZE = 32;
const ARMS_PATH = 'M16 2v10M16 20v10M2 16h10M20 16h10';

/** Marks the center of the map, where a point can be placed more exactly than under a finger. */
export default function Crosshair() {
  const colors = useColors();

  return (
    <Svg width={SIZE} height={SIZE}>
      <Path d={ARMS_PATH} stroke={colors.surface} strokeWidth={4} strokeLinecap="round" />
      <Path d={ARMS_PATH} stroke={colors.text} strokeWidth={1.5} strokeLinecap="round" />
    </Svg>
  );
}
