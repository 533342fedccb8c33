import { canCloseActiveRing, finishInclusion } from '@sedgeline/domain/features/drawing/draftEdits.js';
import { isIncompleteGeometry } from '@sedgeline/domain/features/validateFeatureGeometry.js';
import { identity } from 'es-toolkit';
import { getUserMessage } from '../../../hooks/errorMessages.js';

const PAUSE_CAUSES = {
  fixLost: 'the position was lost',
  sourceChanged: 'the position source changed',
  accuracyDropped: 'the accuracy dropped',
  backgrounded: 'Sedgeline went to the background',
  screenLeft: 'you left this screen',
};

const ACTION_MESSAGES = {
  move: 'Choose the new position of this point.',
  insertBefore: 'New points go before the selected one.',
  insertAfter: 'New points go after the selected one.',
};

function getWriteNotice({ session }) {
  if (!session.writeError) return null;
  return {
    tone: 'error',
    message: `The latest points are not stored yet. ${getUserMessage(session.writeError)}`,
    actionLabel: 'Try again',
    onAction: () => session.updateDraft(identity),
  };
}

function getWalkNotice({ tools: { walk } }) {
  // This also hides a crossing: the closing edge often crosses the boundary until the walk is complete.
  if (walk.isRecording) return { tone: 'success', icon: 'walk', message: 'Recording. The screen stays on.' };
  if (!walk.pauseReason) return null;
  if (walk.pauseReason === 'shapeFull') return { message: 'Paused: this shape is full. Save it and start another.' };
  const message = `Paused: ${PAUSE_CAUSES[walk.pauseReason]}. Go back to the last point, then resume.`;
  return { icon: 'pause-circle-outline', message };
}

function getActionNotice({ tools }) {
  const action = tools.selection?.action;
  if (!action) return null;
  return {
    tone: 'success',
    icon: 'vector-point-edit',
    message: ACTION_MESSAGES[action],
    actionLabel: action === 'move' ? 'Cancel' : 'Done',
    onAction: () => tools.selectPoint(null),
  };
}

function getProblemNotice({ session: { problem }, camera }) {
  if (!problem || isIncompleteGeometry(problem)) return null;
  const action = problem.position && { actionLabel: 'Show', onAction: () => camera.centerOn(problem.position) };
  return { tone: 'error', message: problem.message, ...action };
}

function getInclusionNotice({ session, tools }) {
  if (session.draft.activeRingIndex === 0) return null;
  return {
    tone: 'success',
    icon: 'vector-difference-ba',
    message: 'Outline the upland inclusion. Its area is subtracted.',
    actionLabel: canCloseActiveRing(session.draft) ? 'Done' : 'Cancel',
    onAction: () => tools.editDraft(finishInclusion),
  };
}

function getIncompleteNotice({ session: { problem } }) {
  return problem && { tone: 'success', icon: 'information-outline', message: problem.message };
}

/**
 * @param {{session: object, tools: object, camera: object}} editor
 * @returns {object|null} the Banner props of the most urgent thing to tell the user
 */
export function getDrawingNotice(editor) {
  return (
    getWriteNotice(editor) ??
    getWalkNotice(editor) ??
    getActionNotice(editor) ??
    getProblemNotice(editor) ??
    getInclusionNotice(editor) ??
    getIncompleteNotice(editor)
  );
}
