import { hasOverlap } from '@sedgeline/domain/calc/geometryBounds.js';
import {
  calculateCamera,
  calculateViewportBounds,
  fitCamera,
  MAX_ZOOM,
  MIN_ZOOM,
} from '@sedgeline/domain/map/viewport.js';
import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';

const CONTIGUOUS_STATES_BOUNDS = [-118, 29, -74, 47];
// About 1,000 ft across a phone.
const MIN_CENTERING_ZOOM = 17;
const REVEAL_INSET_PX = 48;

function createCameraState(camera, size) {
  return { camera, cameraBounds: calculateViewportBounds({ ...camera, ...size }) };
}

/**
 * The camera of a MapCanvas. Until the user acts, it shows the first of `initialBoundsOptions` that is available, so
 * it can open before the first position arrives.
 *
 * @param {Array<number[]|null|undefined>} initialBoundsOptions - bounds, most preferred first
 * @returns {object} `viewport`, which is null until the map has a size, and the functions that change it
 */
export function useMapCamera(initialBoundsOptions) {
  const [size, setSize] = useState(null);
  // `optionIndex` is the index of the initial bounds in use. A user's move sets it to 0, which no option replaces.
  const [state, setState] = useState({ camera: null, cameraBounds: null, optionIndex: Infinity });
  const viewport = useMemo(() => state.camera && { ...state.camera, ...size }, [state.camera, size]);

  const options = [...initialBoundsOptions, CONTIGUOUS_STATES_BOUNDS];
  const optionIndex = options.findIndex(Boolean);
  if (size && optionIndex < state.optionIndex) {
    setState({ ...createCameraState(fitCamera(options[optionIndex], size), size), optionIndex });
  }

  function moveCamera({ center, zoom }) {
    setState({ ...createCameraState({ center, zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM) }, size), optionIndex: 0 });
  }

  function centerOn(position) {
    moveCamera({ center: position, zoom: Math.max(viewport.zoom, MIN_CENTERING_ZOOM) });
  }

  return {
    viewport,
    cameraBounds: state.cameraBounds,
    centerOn,
    fitBounds: (bounds) => moveCamera(fitCamera(bounds, size)),
    zoomBy: (levelCount, center = viewport.center) => moveCamera({ center, zoom: viewport.zoom + levelCount }),
    /** Stops the camera from moving to initial bounds that become available later. */
    keepCurrentView: () => setState((current) => ({ ...current, optionIndex: 0 })),
    /** Centers on `position` unless it is already well inside the view. */
    revealPosition(position) {
      const innerBounds = calculateViewportBounds(viewport, -REVEAL_INSET_PX);
      if (!hasOverlap(innerBounds, [...position, ...position])) centerOn(position);
    },
    handleBoundsChange(bounds) {
      // A native map that has no size yet reports empty bounds.
      const camera = calculateCamera(bounds, size);
      if (Number.isFinite(camera.zoom)) setState((current) => ({ ...current, camera }));
    },
    handleLayout({ nativeEvent: { layout } }) {
      // A screen that is hidden in the stack may report an empty layout.
      if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
    },
  };
}
