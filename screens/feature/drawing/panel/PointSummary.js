import { StyleSheet, View } from 'react-native';
import { describeVertex } from '../../../../components/map/describeVertex.js';
import AppText from '../../../../components/ui/AppText.js';
import IconButton from '../../../../components/ui/IconButton.js';
import { getPointTitle } from './getPointTitle.js';

// As tall as the measurements that it replaces, so that the map does not shift under the user's finger.
const SUMMARY_HEIGHT = 58;

/**
 * The name and source of the selected point. The arrows reach points that are too close together to tap.
 *
 * @param {object} props
 * @param {object} props.draft
 * @param {{ringIndex: number, index: number}} props.address - of the selected point
 * @param {(address: object) => void} props.onSelect
 */
export default function PointSummary({ draft, address, onSelect }) {
  const { ringIndex, index } = address;
  const ring = draft.rings[ringIndex];
  const title = getPointTitle(draft, address);
  const source = describeVertex(ring[index].vertex);
  const selectNeighbor = (step) => onSelect({ ringIndex, index: (index + step + ring.length) % ring.length });

  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" label="Previous point" onPress={() => selectNeighbor(-1)} />
      <View accessible aria-label={`${title}: ${source}`} style={styles.titles}>
        <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
          {source}
        </AppText>
      </View>
      <IconButton icon="chevron-right" label="Next point" onPress={() => selectNeighbor(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SUMMARY_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, alignItems: 'center' },
});
