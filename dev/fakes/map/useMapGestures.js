import { wrapPosition } from '@sedgeline/domain/calc/geometryPositions.js';
import { convertPixelToPosition, MAX_ZOOM, MIN_ZOOM } from '@sedgeline/domain/map/viewport.js';
import { clamp, meanBy } from 'es-toolkit';
import { useRef } from 'react';

const MAX_TAP_MOVEMENT_PX = 6;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;

function measureTouches({ touches }) {
  const [first, second] = touches;
  return {
    touchCount: touches.length,
    x: meanBy(touches, (touch) => touch.pageX),
    y: meanBy(touches, (touch) => touch.pageY),
    spanPx: second ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) : 1,
  };
}

function moveCamera(viewport, { deltaX = 0, deltaY = 0, deltaZoom }) {
  const centerPixel = { x: viewport.width / 2 - deltaX, y: viewport.height / 2 - deltaY };
  return {
    center: wrapPosition(convertPixelToPosition(centerPixel, viewport)),
    zoom: clamp(viewport.zoom + deltaZoom, MIN_ZOOM, MAX_ZOOM),
  };
}

/**
 * @param {object} options
 * @param {object} options.viewport
 * @param {(camera: object) => void} options.onMove
 * @param {(camera: object) => void} options.onMoveEnd
 * @param {(pixel: {x: number, y: number}) => void} options.onTap
 * @returns {object} props that make a View pan, pinch, scroll and tap
 */
export function useMapGestures({ viewport, onMove, onMoveEnd, onTap }) {
  const gestureRef = useRef(null);

  function handleMove({ nativeEvent }) {
    const current = measureTouches(nativeEvent);
    const gesture = gestureRef.current;
    if (current.touchCount !== gesture.start.touchCount) {
      gestureRef.current = { start: current, viewport, camera: viewport };
      return;
    }

    const deltaX = current.x - gesture.start.x;
    const deltaY = current.y - gesture.start.y;
    if (!gesture.camera && Math.hypot(deltaX, deltaY) <= MAX_TAP_MOVEMENT_PX) return;

    const deltaZoom = Math.log2(current.spanPx / gesture.start.spanPx);
    gesture.camera = moveCamera(gesture.viewport, { deltaX, deltaY, deltaZoom });
    onMove(gesture.camera);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      gestureRef.current = { start: measureTouches(nativeEvent), viewport, camera: null };
    },
    onResponderMove: handleMove,
    onResponderRelease({ nativeEvent }) {
      const { camera } = gestureRef.current;
      if (camera) onMoveEnd(camera);
      else onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY });
    },
    onWheel({ deltaY }) {
      const camera = moveCamera(viewport, { deltaZoom: -deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL });
      onMove(camera);
      onMoveEnd(camera);
    },
  };
}
