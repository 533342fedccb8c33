import { useRef } from 'react';
import { buildTypedFix } from '../../location/fixes.js';
import LocationBanner from './LocationBanner.js';
import MeasuredPositionCard from './MeasuredPositionCard.js';
import TypedPositionCard from './TypedPositionCard.js';
import { useFixApproval } from './useFixApproval.js';
import { usePositionEntry } from './usePositionEntry.js';
import { useStateCheck } from './useStateCheck.js';

/**
 * Takes a sample point's position, measured or typed, under the fix rules and the check of its state.
 *
 * @param {object} options
 * @param {object} options.project
 * @param {object[]} options.samplePoints - the project's points
 * @param {object} [options.sourcePoint] - the point whose distance is shown
 * @returns {object} `capturePosition()` resolves to an approved fix or to null. The caller renders `positionFields` and
 *   `positionDialogs`, and guards its screen while `hasTypedPosition` is true.
 */
export function usePositionCapture({ project, samplePoints, sourcePoint }) {
  const position = usePositionEntry();
  const inputRef = useRef(null);
  const { approveFix, approvalDialog } = useFixApproval(project);
  const { confirmPosition, stateDialog } = useStateCheck(project, samplePoints);

  function captureFix() {
    if (!position.isTyping) return approveFix(position.coordinates);
    if (position.coordinates) return buildTypedFix(position.coordinates);

    position.showTextError();
    inputRef.current?.focus();
    return null;
  }

  async function capturePosition() {
    const fix = await captureFix();
    return fix && confirmPosition(fix);
  }

  const positionFields = (
    <>
      <LocationBanner />
      {position.isTyping ? (
        <TypedPositionCard position={position} inputRef={inputRef} />
      ) : (
        <MeasuredPositionCard position={position} accuracyTargetM={project.accuracyTargetM} sourcePoint={sourcePoint} />
      )}
    </>
  );
  const positionDialogs = (
    <>
      {approvalDialog}
      {stateDialog}
    </>
  );

  return {
    capturePosition,
    positionFields,
    positionDialogs,
    coordinates: position.coordinates,
    hasTypedPosition: position.text !== '',
  };
}
