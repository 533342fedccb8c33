import { formatAcres, formatFeet } from '@sedgeline/domain/calc/units.js';
import { undoEdit } from '@sedgeline/domain/features/drawing/draftEdits.js';
import { getNextFlagNumber } from '@sedgeline/domain/features/drawing/draftPoints.js';
import { formatFlagLabel } from '@sedgeline/domain/features/flags.js';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/ui/Button.js';
import IconButton from '../../../components/ui/IconButton.js';
import RadioChips from '../../../components/ui/RadioChips.js';
import StatTile from '../../../components/ui/StatTile.js';
import { useColors } from '../../../hooks/useColors.js';
import { sizes, spacing } from '../../../theme.js';

const MODE_OPTIONS = [
  { value: 'tap', label: 'Tap map' },
  { value: 'flag', label: 'At my position' },
  { value: 'walk', label: 'Walk' },
];

function Measurements({ session: { draft, measurement, problem } }) {
  const isPolygon = measurement.areaM2 !== null;
  const points = draft.rings.flat();
  const hasOnlyFlags = points.length > 0 && points.every((point) => point.vertex?.flagNumber);

  return (
    <View style={styles.row}>
      {/* The parts of a crossed ring cancel each other, so its area would mislead. */}
      {isPolygon && (
        <StatTile label="Area" value={problem ? '–' : formatAcres(measurement.areaM2)} style={styles.wideTile} />
      )}
      <StatTile
        label={isPolygon ? 'Perimeter' : 'Length'}
        value={formatFeet(measurement.lengthM)}
        style={styles.wideTile}
      />
      <StatTile label={hasOnlyFlags ? 'Flags' : 'Points'} value={String(points.length)} style={styles.narrowTile} />
    </View>
  );
}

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

/**
 * Live measurements, the choice of mode, and the main actions.
 *
 * @param {object} props
 * @param {object} props.session - from useDraftSession
 * @param {object} props.tools - from useDrawingTools
 * @param {import('react').ReactNode} props.saveButton
 */
export default function DrawingPanel({ session, tools, saveButton }) {
  const colors = useColors();

  return (
    <>
      <Measurements session={session} />
      <RadioChips label="How to add points" options={MODE_OPTIONS} value={tools.mode} onChange={tools.changeMode} />
      <View style={styles.row}>
        <IconButton
          icon="undo"
          label="Undo"
          disabled={session.draft.undoStack.length === 0}
          onPress={() => tools.editDraft(undoEdit)}
          style={[styles.undoButton, { borderColor: colors.primary }]}
        />
        <Button {...getMainAction(tools, session.draft)} style={styles.mainButton} />
        {saveButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wideTile: { flexBasis: 0, flexGrow: 2 },
  narrowTile: { flexBasis: 0 },
  undoButton: { width: sizes.button, height: sizes.button, borderWidth: 1.5 },
  mainButton: { flex: 1, paddingHorizontal: spacing.sm },
});
