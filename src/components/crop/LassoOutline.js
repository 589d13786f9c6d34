// The traced path. Once it is closed, the area outside it is dimmed.

import { Defs, Mask, Path, Rect } from 'react-native-svg';
import { PHOTO_COLORS } from '../../constants/theme.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useTheme } from '../../hooks/useTheme.js';
import SvgLayer from '../canvas/SvgLayer.js';

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

export default function LassoOutline({ lasso, viewport, size }) {
  const { colors } = useTheme();
  const { path, isClosed } = useObservable(lasso);
  if (path.length === 0) return null;

  const coordinates = path.map(
    ({ x, y }) =>
      `${(x * viewport.scale + viewport.x).toFixed(1)} ${(y * viewport.scale + viewport.y).toFixed(1)}`,
  );
  const pathData = `M${coordinates.join('L')}${isClosed ? 'Z' : ''}`;
  const [marginX, marginY] = [viewport.x, viewport.y].map(Math.floor);
  const photoArea = {
    x: marginX,
    y: marginY,
    width: size.width - 2 * marginX,
    height: size.height - 2 * marginY,
  };

  return (
    <SvgLayer size={size}>
      {isClosed && (
        <>
          <Defs>
            <Mask id="outside-lasso">
              <Rect {...photoArea} fill={PHOTO_COLORS.white} />
              <Path d={pathData} fill={PHOTO_COLORS.black} />
            </Mask>
          </Defs>
          <Rect {...photoArea} fill={colors.scrim} mask="url(#outside-lasso)" />
        </>
      )}
      <Path d={pathData} stroke={PHOTO_COLORS.outline} strokeWidth={5} {...LINE_PROPS} />
      <Path d={pathData} stroke={colors.accent} strokeWidth={3} {...LINE_PROPS} />
    </SvgLayer>
  );
}
