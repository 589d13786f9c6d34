// The transparency pattern, filling its parent.

import { StyleSheet } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { CHECKER_CELL_SIZE as CELL } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';

export default function Checkerboard({ size }) {
  const [evenColor, oddColor] = useTheme().checkerColors;
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id="checkerboard" patternUnits="userSpaceOnUse" width={2 * CELL} height={2 * CELL}>
          <Rect width={2 * CELL} height={2 * CELL} fill={evenColor} />
          <Rect x={CELL} width={CELL} height={CELL} fill={oddColor} />
          <Rect y={CELL} width={CELL} height={CELL} fill={oddColor} />
        </Pattern>
      </Defs>
      <Rect width={size} height={size} fill="url(#checkerboard)" />
    </Svg>
  );
}
