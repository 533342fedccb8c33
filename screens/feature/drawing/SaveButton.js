import { useNavigation } from '@react-navigation/native';
import { isIncompleteGeometry } from '@sedgeline/domain/features/validateFeatureGeometry.js';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import Button from '../../../components/ui/Button.js';
import PromptDialog from '../../../components/ui/PromptDialog.js';
import { getUserMessage } from '../../../hooks/errorMessages.js';
import { useSnackbar } from '../../../hooks/useSnackbar.js';
import DraftDetailsSheet from './DraftDetailsSheet.js';

/**
 * Saves a valid drawing: a new feature after its details are confirmed, and an edited shape at once.
 *
 * @param {object} props
 * @param {object} props.session - from useDraftSession
 * @param {object} props.tools - from useDrawingTools
 * @param {object} props.camera - from useMapCamera
 * @param {string} props.projectId
 * @param {object[]} props.features - the project's saved features
 */
export default function SaveButton({ session, tools, camera, projectId, features }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [openDialog, setOpenDialog] = useState(null);
  const { problem } = session;
  const isNew = session.draft.base === null;

  const saving = useMutation({
    mutationFn: session.saveFeature,
    meta: { showsOwnError: isNew },
    onSuccess() {
      setOpenDialog(null);
      showSnackbar({ message: `${session.getDraft().fields.name} saved.` });
    },
  });

  // Leaving after the render lets DiscardPrompt see that a failed write no longer matters.
  useEffect(() => {
    if (saving.isSuccess) navigation.goBack();
  }, [navigation, saving.isSuccess]);

  function handlePress() {
    tools.walk.stopRecording();
    if (problem) setOpenDialog('problem');
    else if (isNew) setOpenDialog('details');
    else saving.mutate();
  }

  function showProblem() {
    setOpenDialog(null);
    camera.centerOn(problem.position ?? session.feature.coordinates[0]);
  }

  return (
    <>
      <Button
        variant="outlined"
        label="Save"
        disabled={isIncompleteGeometry(problem) || saving.isPending || saving.isSuccess}
        onPress={handlePress}
      />
      {openDialog === 'problem' && (
        <PromptDialog
          title="This shape cannot be saved yet"
          message={problem.message}
          confirmLabel="Show on map"
          cancelLabel="Close"
          onConfirm={showProblem}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'details' && (
        <DraftDetailsSheet
          title="Save feature"
          submitLabel="Save feature"
          session={session}
          projectId={projectId}
          otherFeatures={features}
          // The sheet can change a line to a polygon, which has stricter rules.
          errorMessage={problem?.message ?? (saving.error && getUserMessage(saving.error))}
          onSubmit={() => !problem && saving.mutate()}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
