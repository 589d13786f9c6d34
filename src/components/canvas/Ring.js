// A circle outline that shows on any photo. It moves by transform, so its SVG is not redrawn.

import { Circle } from 'react-native-svg';
import { PHOTO_COLORS } from '../../constants/theme.js';
import SvgLayer from './SvgLayer.js';

const OUTLINE_WIDTH = 1;
const DASH_PATTERN = [5, 5];

export default function Ring({
  center,
  radius,
  color = PHOTO_COLORS.white,
  strokeWidth = 1.5,
  isDashed = false,
  testID,
}) {
  const extent = Math.ceil(radius + strokeWidth + OUTLINE_WIDTH);
  const circleProps = {
    cx: extent,
    cy: extent,
    r: radius,
    fill: 'none',
    strokeDasharray: isDashed ? DASH_PATTERN : undefined,
  };
  return (
    <SvgLayer
      testID={testID}
      size={{ width: 2 * extent, height: 2 * extent }}
      style={{ transform: [{ translateX: center.x - extent }, { translateY: center.y - extent }] }}
    >
      <Circle
        stroke={PHOTO_COLORS.outline}
        strokeWidth={strokeWidth + 2 * OUTLINE_WIDTH}
        {...circleProps}
      />
      <Circle stroke={color} strokeWidth={strokeWidth} {...circleProps} />
    </SvgLayer>
  );
}
