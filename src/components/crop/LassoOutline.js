// The traced path. Once it is closed, the area that Apply will remove is dimmed.

import { Path } from 'react-native-svg';
import { PHOTO_COLORS } from '../../constants/theme.js';
import { traceLassoRows } from '../../engine/lassoRows.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useTheme } from '../../hooks/useTheme.js';
import { toCanvasPoint } from '../../utils/viewport.js';
import SvgLayer from '../canvas/SvgLayer.js';

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/** Covers the photo outside `points` row by row. No SVG fill rule keeps every enclosed area. */
function createOutsidePathData(points, viewport, size) {
  const [marginX, marginY] = [viewport.x, viewport.y].map(Math.floor);
  const rowsOfPoints = points.map(({ y }) => Math.floor(y));
  const getRow = traceLassoRows(points, {
    top: Math.min(marginY, ...rowsOfPoints),
    bottom: Math.max(Math.ceil(size.height), ...rowsOfPoints),
  });
  let pathData = '';
  for (let y = marginY; y < size.height - marginY; y++) {
    for (const gap of getRow(y).gaps) {
      const left = Math.max(gap.left, marginX);
      const right = Math.min(gap.right, size.width - marginX);
      if (gap.isOutside && left < right) pathData += `M${left} ${y}H${right}v1H${left}Z`;
    }
  }
  return pathData;
}

export default function LassoOutline({ lasso, viewport, size }) {
  const { colors } = useTheme();
  const { path, isClosed } = useObservable(lasso);
  if (path.length === 0) return null;

  const points = path.map((point) => toCanvasPoint(viewport, point));
  const coordinates = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  const pathData = `M${coordinates.join('L')}${isClosed ? 'Z' : ''}`;

  return (
    <SvgLayer size={size}>
      {isClosed && <Path d={createOutsidePathData(points, viewport, size)} fill={colors.scrim} />}
      <Path d={pathData} stroke={PHOTO_COLORS.outline} strokeWidth={5} {...LINE_PROPS} />
      <Path d={pathData} stroke={colors.accent} strokeWidth={3} {...LINE_PROPS} />
    </SvgLayer>
  );
}
