import { formatFlagLabel } from '@sedgeline/domain/features/flags.js';
import { StyleSheet, View } from 'react-native';
import { describeVertex } from '../../../components/map/describeVertex.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Chip from '../../../components/ui/Chip.js';
import ChipRow from '../../../components/ui/ChipRow.js';
import EqualColumns from '../../../components/ui/EqualColumns.js';
import IconButton from '../../../components/ui/IconButton.js';

const ACTION_LABELS = { move: 'Move', insertBefore: 'Insert before', insertAfter: 'Insert after' };
// As tall as the measurements that it replaces, so that the map does not shift under the user's finger.
const HEADER_HEIGHT = 58;

/**
 * The source and the actions of the selected point. The arrows reach points that are too close together to tap.
 *
 * @param {object} props
 * @param {object} props.draft
 * @param {object} props.tools - from useDrawingTools, with a `selection`
 * @param {object} props.camera - from useMapCamera
 */
export default function PointPanel({ draft, tools, camera }) {
  const { ringIndex, index } = tools.selection;
  const ring = draft.rings[ringIndex];
  const { vertex } = ring[index];
  const title = vertex?.flagNumber
    ? `Flag ${formatFlagLabel(draft.fields.name, vertex.flagNumber)}`
    : `Point ${index + 1} of ${ring.length}`;

  function selectNeighbor(step) {
    const neighborIndex = (index + step + ring.length) % ring.length;
    tools.selectPoint({ ringIndex, index: neighborIndex });
    camera.revealPosition(ring[neighborIndex].position);
  }

  return (
    <>
      <View style={styles.header}>
        <IconButton icon="chevron-left" label="Previous point" onPress={() => selectNeighbor(-1)} />
        <View accessible aria-label={`${title}: ${describeVertex(vertex)}`} style={styles.titles}>
          <AppText variant="heading" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
            {describeVertex(vertex)}
          </AppText>
        </View>
        <IconButton icon="chevron-right" label="Next point" onPress={() => selectNeighbor(1)} />
      </View>
      <ChipRow>
        {Object.entries(ACTION_LABELS).map(([action, label]) => (
          <Chip key={action} label={label} onPress={() => tools.startAction(action)} fillsRow />
        ))}
      </ChipRow>
      <EqualColumns>
        <Button variant="danger" icon="delete-outline" label="Delete point" onPress={tools.deleteSelectedPoint} />
        <Button label="Done" onPress={() => tools.selectPoint(null)} />
      </EqualColumns>
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, alignItems: 'center' },
});
