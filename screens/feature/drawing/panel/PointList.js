import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { describeVertex } from '../../../../components/map/describeVertex.js';
import EmptyState from '../../../../components/ui/EmptyState.js';
import ListRow from '../../../../components/ui/ListRow.js';
import { contentColumn, spacing } from '../../../../theme.js';
import { VERTEX_METHOD_ICONS } from '../../vertexIcons.js';
import { getPointId } from '../draftItems.js';
import { getPointTitle } from './getPointTitle.js';

function listAddresses(rings) {
  return rings.flatMap((ring, ringIndex) => ring.map((point, index) => ({ ringIndex, index })));
}

/** Each point of `draft` with its source and accuracy. `onSelect` receives the pressed one's `{ ringIndex, index }`. */
export default function PointList({ draft, onSelect }) {
  const addresses = useMemo(() => listAddresses(draft.rings), [draft.rings]);

  function renderPoint({ item: address }) {
    const { vertex } = draft.rings[address.ringIndex][address.index];
    return (
      <ListRow
        icon={VERTEX_METHOD_ICONS[vertex?.method] ?? 'vector-point'}
        title={getPointTitle(draft, address)}
        subtitle={describeVertex(vertex)}
        onPress={() => onSelect(address)}
      />
    );
  }

  return (
    <BottomSheetFlatList
      data={addresses}
      keyExtractor={getPointId}
      renderItem={renderPoint}
      ListEmptyComponent={<EmptyState icon="vector-point" message="No points yet. Add one with the button below." />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
