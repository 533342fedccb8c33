import { useState } from 'react';
import { useLocationTracker } from '../../hooks/useLocation.js';
import { useServices } from '../../hooks/useServices.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import { formatAccuracyWithMeters } from '../../location/fixLabels.js';
import { assessFix } from '../../location/fixRules.js';
import PromptDialog from '../ui/PromptDialog.js';
import OverrideDialog from './OverrideDialog.js';
import { useDialogAnswer } from './useDialogAnswer.js';
import { vibrateWarning } from './vibrateWarning.js';

/**
 * Applies the rules for storing a measured position: a stale or approximate fix is refused, one past the accuracy
 * limit needs a reason, and one that misses the project's target needs a confirmation.
 *
 * @param {{accuracyTargetM: number|null}} project
 * @returns {{approveFix: (fix: object|null) => Promise<object|null>, approvalDialog: import('react').ReactNode}}
 *   `approveFix` resolves to the fix with its `overrideReason`, or to null; the caller renders `approvalDialog`
 */
export function useFixApproval(project) {
  const { phoneLocation } = useServices();
  const tracker = useLocationTracker();
  const showSnackbar = useSnackbar();
  const { requestAnswer, dialog } = useDialogAnswer();
  // The dialog starts with the previous reason, because consecutive flags usually share one.
  const [previousReason, setPreviousReason] = useState('');

  async function offerPreciseLocation() {
    const isConfirmed = await requestAnswer((answer) => (
      <PromptDialog
        title="Turn on precise location"
        message="The phone gives Sedgeline only an approximate position, which can be a mile out."
        confirmLabel="Open settings"
        onConfirm={() => answer(true)}
        onCancel={() => answer(false)}
      />
    ));
    if (isConfirmed) await phoneLocation.openSettings();
    return null;
  }

  async function requestOverride(fix) {
    const overrideReason = await requestAnswer((answer) => (
      <OverrideDialog
        accuracyM={fix.accuracyM}
        initialReason={previousReason}
        onOverride={answer}
        onCancel={() => answer(null)}
      />
    ));
    if (overrideReason === null) return null;
    setPreviousReason(overrideReason);
    return { ...fix, overrideReason };
  }

  function confirmMissedTarget(fix) {
    const [accuracy, target] = [fix.accuracyM, project.accuracyTargetM].map(formatAccuracyWithMeters);
    return requestAnswer((answer) => (
      <PromptDialog
        title="Accuracy misses the target"
        message={`This fix is ${accuracy}. The project’s target is ${target}. Check the receiver, or wait.`}
        confirmLabel="Use this fix"
        cancelLabel="Wait for a better fix"
        onConfirm={() => answer({ ...fix, overrideReason: null })}
        onCancel={() => answer(null)}
      />
    ));
  }

  async function approveFix(fix) {
    if (tracker.store.getState().phoneProblem === 'approximateLocation') return offerPreciseLocation();

    const assessment = assessFix(fix, project);
    if (assessment === 'accepted') return { ...fix, overrideReason: null };

    vibrateWarning();
    if (assessment === 'rejected') return requestOverride(fix);
    if (assessment === 'missesTarget') return confirmMissedTarget(fix);
    showSnackbar({ message: 'There is no current position. Wait for a fix, then try again.' });
    return null;
  }

  return { approveFix, approvalDialog: dialog };
}
