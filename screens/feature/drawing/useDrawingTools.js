import { isSamePosition } from '@sedgeline/domain/calc/geometryPositions.js';
import { deletePoint, getEndAddress, insertPoint, movePoint } from '@sedgeline/domain/features/drawing/draftEdits.js';
import {
  createFlagPoint,
  createMapPoint,
  createWalkPoint,
  getNextFlagNumber,
  hasMinWalkSpacing,
  validateInsertion,
} from '@sedgeline/domain/features/drawing/draftPoints.js';
import { useState } from 'react';
import { useFixApproval } from '../../../components/location/useFixApproval.js';
import { vibrateWarning } from '../../../components/location/vibrateWarning.js';
import { useSnackbar } from '../../../hooks/useSnackbar.js';
import { useWalkRecording } from './useWalkRecording.js';

function getInsertionAddress(draft, selection) {
  if (!selection?.action) return getEndAddress(draft);
  return { ringIndex: selection.ringIndex, index: selection.index + (selection.action === 'insertAfter' ? 1 : 0) };
}

/**
 * The ways to change a draft. `mode` ('tap', 'flag' or 'walk') is where the next position comes from. `selection`
 * (`{ ringIndex, index, action? }`) is the selected point; its `action` ('move', 'insertBefore' or 'insertAfter') is
 * what the next position does, and without one that position extends the active ring.
 *
 * @param {object} options
 * @param {object} options.project
 * @param {object} options.session - from useDraftSession
 * @param {object} options.camera - from useMapCamera
 * @param {object|null} options.fix
 * @returns {object} state and actions; the caller renders `approvalDialog`
 */
export function useDrawingTools({ project, session, camera, fix }) {
  const showSnackbar = useSnackbar();
  const { approveFix, approvalDialog } = useFixApproval(project);
  const [mode, setMode] = useState('tap');
  const [selection, setSelection] = useState(null);
  const walk = useWalkRecording(project, recordWalkedFix);

  function moveSelectedPoint(point) {
    // A tap on the point's own marker reports its position, and must not replace its measured source.
    const { position } = session.getDraft().rings[selection.ringIndex][selection.index];
    if (!isSamePosition(position, point.position)) session.updateDraft((draft) => movePoint(draft, selection, point));
    setSelection(null);
  }

  /** Returns whether `point` was accepted. */
  function placePoint(point) {
    camera.keepCurrentView();
    if (selection?.action === 'move') {
      moveSelectedPoint(point);
      return true;
    }

    const address = getInsertionAddress(session.getDraft(), selection);
    const message = validateInsertion(session.getDraft().rings[address.ringIndex], address.index, point.position);
    if (message) {
      vibrateWarning();
      showSnackbar({ message });
      return false;
    }
    session.updateDraft((draft) => insertPoint(draft, address, point));
    if (selection) setSelection({ ...selection, ...address });
    return true;
  }

  function recordWalkedFix(walkedFix) {
    const { rings, activeRingIndex } = session.getDraft();
    if (!hasMinWalkSpacing(rings[activeRingIndex], walkedFix)) return true;

    const point = createWalkPoint(walkedFix);
    camera.revealPosition(point.position);
    return placePoint(point);
  }

  /** Applies `update`, which may renumber the points or change the active ring. */
  function editDraft(update) {
    walk.stopRecording();
    setSelection(null);
    session.updateDraft(update);
  }

  return {
    mode,
    selection,
    walk,
    approvalDialog,
    editDraft,
    deleteSelectedPoint: () => editDraft((draft) => deletePoint(draft, selection)),
    placeAtCrosshair: () => placePoint(createMapPoint(camera.viewport.center)),

    selectPoint(address) {
      walk.stopRecording();
      setSelection(address);
    },

    changeMode(newMode) {
      if (newMode === 'walk') setSelection(null);
      else walk.stopRecording();
      setMode(newMode);
    },

    startAction(action) {
      if (mode === 'walk') setMode('tap');
      walk.stopRecording();
      setSelection({ ...selection, action });
    },

    handleMapPress({ position, item }) {
      if (walk.isRecording) return;
      if (item?.target && !selection?.action) setSelection(item.target);
      else if (selection && !selection.action) setSelection(null);
      else if (mode === 'tap') placePoint(createMapPoint(position));
    },

    async placeFlag() {
      const approvedFix = await approveFix(fix);
      if (!approvedFix) return;

      const point = createFlagPoint(approvedFix, getNextFlagNumber(session.getDraft().rings));
      if (placePoint(point)) camera.revealPosition(point.position);
    },

    async startWalk() {
      const approvedFix = await approveFix(fix);
      if (approvedFix) walk.startRecording(approvedFix);
    },
  };
}
