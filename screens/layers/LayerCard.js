import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import Banner from '../../components/ui/Banner.js';
import Card from '../../components/ui/Card.js';
import Icon from '../../components/ui/Icon.js';
import IconButton from '../../components/ui/IconButton.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import { useLayerVisibility } from '../../hooks/useLayerVisibility.js';
import { spacing } from '../../theme.js';
import LayerMenu from './LayerMenu.js';
import { describeLayer, LAYER_ICONS } from './layerLabels.js';
import { useLayerTransfer } from './useLayerTransfer.js';

/** One map layer, with its visibility, its actions and the state of its file. */
export default function LayerCard({ layer, isStudyArea }) {
  const { hiddenLayerIds = [], toggleLayer } = useLayerVisibility();
  const { badge, uploadFraction, failure } = useLayerTransfer(layer);
  const isVisible = !hiddenLayerIds.includes(layer.id);

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={LAYER_ICONS[layer.kind]} color={isVisible ? 'primary' : 'textSecondary'} />
        <View style={styles.title}>
          <AppText variant="heading" numberOfLines={3}>
            {layer.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describeLayer(layer)}
          </AppText>
        </View>
        <IconButton
          role="switch"
          aria-checked={isVisible}
          label={`Show ${layer.name}`}
          icon={isVisible ? 'eye' : 'eye-off-outline'}
          color={isVisible ? 'primary' : 'textSecondary'}
          onPress={() => toggleLayer(layer.id)}
        />
        <LayerMenu layer={layer} isStudyArea={isStudyArea} />
      </View>
      <View style={styles.badges}>
        {isStudyArea && <Badge tone="success" icon="selection" label="Study area" />}
        {!isVisible && <Badge label="Hidden" />}
        <Badge {...badge} />
      </View>
      {uploadFraction !== undefined && <ProgressBar label="Sending to your crew" fraction={uploadFraction} />}
      {failure && (
        <Banner tone="error" message={failure.message} actionLabel="Retry" onAction={() => failure.retry()} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1, marginLeft: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
