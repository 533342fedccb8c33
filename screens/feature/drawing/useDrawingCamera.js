import { calculateBounds, hasOverlap, padBounds } from '@sedgeline/domain/calc/geometryBounds.js';
import { useState } from 'react';
import { useInitialBounds } from '../../../components/map/useInitialBounds.js';
import { useMapCamera } from '../../../components/map/useMapCamera.js';

// About a mile.
const ON_SITE_MARGIN_DEG = 0.015;

function getOnSiteBounds(fix, sceneBounds) {
  if (!fix || !sceneBounds) return null;

  const fixBounds = calculateBounds([[fix.lon, fix.lat]]);
  return hasOverlap(padBounds(fixBounds, ON_SITE_MARGIN_DEG), sceneBounds) ? fixBounds : null;
}

/**
 * A useMapCamera that opens on the drawing, else on a user who is at the site, else as the project's map does.
 *
 * @param {{project: object, initialDraft: object, sceneBounds: number[]|null, fix: object|null}} options
 * @returns {object} the camera
 */
export function useDrawingCamera({ project, initialDraft, sceneBounds, fix }) {
  const [draftBounds] = useState(() => calculateBounds(initialDraft.rings[0].map((point) => point.position)));
  const projectOptions = useInitialBounds(project, { sceneBounds, fix });
  return useMapCamera([draftBounds, getOnSiteBounds(fix, sceneBounds), ...projectOptions]);
}
