import { MAX_OVERRIDE_REASON_LENGTH } from '@sedgeline/domain/records/limits.js';
import { useRef, useState } from 'react';
import { formatAccuracyWithMeters } from '../../location/fixLabels.js';
import { MAX_ACCURACY_M } from '../../location/fixRules.js';
import PromptDialog from '../ui/PromptDialog.js';
import TextField from '../ui/TextField.js';

function describeRejection(accuracyM) {
  const accuracy = accuracyM === null ? 'has no known accuracy' : `is ${formatAccuracyWithMeters(accuracyM)}`;
  return `This fix ${accuracy}, and the limit is ${MAX_ACCURACY_M} m. Wait for a better one, or say why you are using it.`;
}

/**
 * Asks for the reason to store a fix that the accuracy limit rejects.
 *
 * @param {object} props
 * @param {number|null} props.accuracyM
 * @param {string} props.initialReason
 * @param {(reason: string) => void} props.onOverride
 * @param {() => void} props.onCancel
 */
export default function OverrideDialog({ accuracyM, initialReason, onOverride, onCancel }) {
  // The input is uncontrolled, because state reaches a dialog's Portal one render late and would drop keystrokes.
  const reasonRef = useRef(initialReason);
  const [error, setError] = useState(null);

  function changeReason(text) {
    reasonRef.current = text;
    setError(null);
  }

  function submitReason() {
    const reason = reasonRef.current.trim();
    if (reason) onOverride(reason);
    else setError('Enter a reason to use this fix.');
  }

  return (
    <PromptDialog
      title="Fix rejected"
      message={describeRejection(accuracyM)}
      confirmLabel="Override and save"
      cancelLabel="Wait for a better fix"
      onConfirm={submitReason}
      onCancel={onCancel}
    >
      <TextField
        label="Reason"
        hint="Saved with the position."
        placeholder="Such as dense canopy"
        defaultValue={initialReason}
        maxLength={MAX_OVERRIDE_REASON_LENGTH}
        error={error}
        returnKeyType="done"
        onChangeText={changeReason}
        onSubmitEditing={submitReason}
      />
    </PromptDialog>
  );
}
