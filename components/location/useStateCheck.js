import { STATE_NAMES } from '@sedgeline/domain/states.js';
import { compact, uniq } from 'es-toolkit';
import { useDialogAnswer } from './useDialogAnswer.js';
import Button from '../ui/Button.js';
import PromptDialog from '../ui/PromptDialog.js';
import { formatCoordinates } from '../../location/fixLabels.js';
import { findLikelyPosition, isNearAnyState } from '../../location/suggestSite.js';

/**
 * Questions a position far outside the project's state, which is usually a typing mistake or the wrong project.
 *
 * @param {object} project
 * @param {object[]} samplePoints - a state that one of them is in is not questioned again, as on a pipeline corridor
 * @returns {{confirmPosition: (fix: object) => Promise<object|null>, stateDialog: import('react').ReactNode}}
 *   `confirmPosition` resolves to the fix, corrected if the user agrees, or to null
 */
export function useStateCheck(project, samplePoints) {
  const { requestAnswer, dialog } = useDialogAnswer();
  const title = `Far outside ${STATE_NAMES[project.state]}`;

  function offerCorrection(fix, likelyPosition) {
    return requestAnswer((answer) => (
      <PromptDialog
        title={title}
        message={`You entered ${formatCoordinates(fix)}. A minus sign may be missing, or the values swapped.`}
        confirmLabel={`Use ${formatCoordinates(likelyPosition)}`}
        onConfirm={() => answer({ ...fix, ...likelyPosition })}
        onCancel={() => answer(null)}
      >
        <Button variant="outlined" label="Keep as typed" onPress={() => answer(fix)} />
      </PromptDialog>
    ));
  }

  function requestConfirmation(fix) {
    return requestAnswer((answer) => (
      <PromptDialog
        title={title}
        message={`Check that ${formatCoordinates(fix)} is right, and that the point belongs in ${project.name}.`}
        confirmLabel="Use this position"
        onConfirm={() => answer(fix)}
        onCancel={() => answer(null)}
      />
    ));
  }

  async function confirmPosition(fix) {
    const states = uniq(compact([project.state, ...samplePoints.map((point) => point.state)]));
    if (await isNearAnyState(fix, states)) return fix;

    const isTyped = fix.fixQuality === 'none';
    const likelyPosition = isTyped ? await findLikelyPosition(fix, project.state) : null;
    return likelyPosition ? offerCorrection(fix, likelyPosition) : requestConfirmation(fix);
  }

  return { confirmPosition, stateDialog: dialog };
}
