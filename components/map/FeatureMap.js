import { calculateContentBounds } from '@sedgeline/domain/calc/geometryBounds.js';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useMapLayers } from '../../hooks/useMapLayers.js';
import Card from '../ui/Card.js';
import MapButton from './MapButton.js';
import MapCanvas from './MapCanvas.js';
import { createFeatureShape, listFlagItems } from './mapItems.js';
import { useMapCamera } from './useMapCamera.js';

function createItems(entries, showsFlags) {
  // Two copies of one feature share its id, so each entry takes its index instead.
  const features = entries.map(({ feature }, index) => ({ ...feature, id: String(index) }));
  return {
    shapes: features.map((feature, index) => ({ ...createFeatureShape(feature), ...entries[index].style })),
    points: showsFlags ? features.flatMap(listFlagItems) : [],
  };
}

function FittedMap({ bounds, ...canvasProps }) {
  const camera = useMapCamera([bounds]);
  const fitButton = (
    <MapButton icon="fit-to-screen-outline" label="Fit to shape" onPress={() => camera.fitBounds(bounds)} />
  );
  return <MapCanvas camera={camera} bottomButtons={fitButton} {...canvasProps} />;
}

/**
 * A card with a map that is fitted to the given features, such as two conflicting copies of one.
 *
 * @param {object} props
 * @param {string} props.projectId - the project whose tiles are shown
 * @param {Array<{feature: object, style?: {color?: string, isDashed?: boolean, isFilled?: boolean}}>} props.entries -
 *   bottom first; `color` is a color token's name and defaults to that of the feature's kind
 * @param {boolean} [props.showsFlags]
 */
export default function FeatureMap({ projectId, entries, showsFlags = false }) {
  const { tileSets } = useMapLayers(projectId);
  const { shapes, points } = useMemo(() => createItems(entries, showsFlags), [entries, showsFlags]);
  const bounds = calculateContentBounds({ shapes });

  return (
    <Card style={styles.card}>
      <FittedMap key={bounds.join()} bounds={bounds} tileSets={tileSets} shapes={shapes} points={points} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 280, padding: 0, overflow: 'hidden' },
});
