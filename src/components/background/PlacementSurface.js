// The layer on which the subject is dragged, scaled and rotated.

import { useMemo } from 'react';
import { createPlacementTouchHandler } from '../../services/touch/placementTouchHandler.js';
import TouchSurface from '../canvas/TouchSurface.js';

export default function PlacementSurface({ session, size }) {
  const handler = useMemo(() => createPlacementTouchHandler(session, size), [session, size]);
  return <TouchSurface handler={handler} />;
}
