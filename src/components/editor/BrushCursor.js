// The rings that follow the finger: the brush, the reach of Magic Brush, and the loupe's frame.

import { MAGIC_BRUSH_REACH_FACTOR } from '../../constants/limits.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useTheme } from '../../hooks/useTheme.js';
import { getLoupeCenter, getLoupeMagnification, LOUPE_RADIUS } from '../../utils/loupe.js';
import Ring from '../canvas/Ring.js';

const TAP_MARKER_RADIUS = 4;

export default function BrushCursor({ cursor, canvasSize }) {
  const { colors } = useTheme();
  const currentCursor = useObservable(cursor);
  if (!currentCursor) return null;

  const { point, tool, brushRadius, loupeSide } = currentCursor;
  const loupeCenter = getLoupeCenter(loupeSide, canvasSize);
  const loupeBrushRadius = brushRadius * getLoupeMagnification(brushRadius);
  return (
    <>
      {tool === 'magicBrush' && (
        <Ring center={point} radius={brushRadius * MAGIC_BRUSH_REACH_FACTOR} isDashed />
      )}
      <Ring center={point} radius={brushRadius || TAP_MARKER_RADIUS} />
      <Ring center={loupeCenter} radius={loupeBrushRadius || TAP_MARKER_RADIUS} />
      <Ring
        testID="loupe"
        center={loupeCenter}
        radius={LOUPE_RADIUS}
        color={colors.accent}
        strokeWidth={3}
      />
    </>
  );
}
