import { undoEdit } from '@sedgeline/domain/features/drawing/draftEdits.js';
import { getNextFlagNumber } from '@sedgeline/domain/features/drawing/draftPoints.js';
import { formatFlagLabel } from '@sedgeline/domain/features/flags.js';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/ui/Button.js';
import IconButton from '../../../../components/ui/IconButton.js';
import RadioChips from '../../../../components/ui/RadioChips.js';
import { useColors } from '../../../../hooks/useColors.js';
import { sizes, spacing } from '../../../../theme.js';

const MODE_OPTIONS = [
  { value: 'tap', label: 'Tap map' },
  { value: 'flag', label: 'At my position' },
  { value: 'walk', label: 'Walk' },
];

function getWalkAction({ walk, startWalk }) {
  if (walk.isRecording) return { icon: 'pause', label: 'Pause', onPress: walk.stopRecording };
  return { icon: 'walk', label: walk.pauseReason ? 'Resume' : 'Start walking', onPress: startWalk };
}

function getMainAction(tools, { fields, rings }) {
  if (tools.mode === 'walk') return getWalkAction(tools);

  const isMoving = tools.selection?.action === 'move';
  if (tools.mode === 'tap') {
    return { label: isMoving ? 'Move to crosshair' : 'Add at crosshair', onPress: tools.placeAtCrosshair };
  }
  if (isMoving) return { label: 'Move to my position', onPress: tools.placeFlag };
  return {
    icon: 'flag',
    label: `Add flag ${formatFlagLabel(fields.name, getNextFlagNumber(rings))}`,
    onPress: tools.placeFlag,
  };
}

/** The choice of mode, Undo, the mode's main action and `saveButton`. `tools` is from useDrawingTools. */
export default function DrawingActions({ draft, tools, saveButton }) {
  const colors = useColors();

  return (
    <>
      <RadioChips label="How to add points" options={MODE_OPTIONS} value={tools.mode} onChange={tools.changeMode} />
      <View style={styles.row}>
        <IconButton
          icon="undo"
          label="Undo"
          disabled={draft.undoStack.length === 0}
          onPress={() => tools.editDraft(undoEdit)}
          style={[styles.undoButton, { borderColor: colors.primary }]}
        />
        <Button {...getMainAction(tools, draft)} style={styles.mainButton} />
        {saveButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  undoButton: { width: sizes.button, height: sizes.button, borderWidth: 1.5 },
  mainButton: { flex: 1, paddingHorizontal: spacing.sm },
});
