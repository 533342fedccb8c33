import Svg, { Path } from 'react-native-svg';
import logo from '../../assets/logo.json' with { type: 'json' };
import { useColors } from '../../hooks/useColors.js';

/** The sedge mark, in the header's text color. `size` is in dp. */
export default function Logo({ size }) {
  const colors = useColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox={logo.viewBox}>
      <Path d={logo.paths.join(' ')} fill={colors.onHeader} />
    </Svg>
  );
}
