import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import { spacing } from '../../../theme.js';
import StatusBadge from './StatusBadge.js';

const UNRATED_LABELS = { notRatedInRegion: 'Not rated', unlisted: 'Not listed', unknown: 'No data' };

/**
 * @param {object} props
 * @param {import('../../../reference/plantCatalog.js').PlantResult} props.plant
 * @param {string} [props.region] - shown with the status, where the screen does not name it
 * @param {(scientificName: string) => void} props.onOpen
 */
export default function PlantCard({ plant, region, onOpen }) {
  const { scientificName, commonName, indicatorStatus, listing, matchedSynonym, requiresConfirmation } = plant;
  const statusLabel = indicatorStatus ?? UNRATED_LABELS[listing];

  function openPlant() {
    Keyboard.dismiss();
    onOpen(scientificName);
  }

  return (
    <Card style={styles.card} onPress={openPlant}>
      <View style={styles.names}>
        <AppText variant="scientificName">{scientificName}</AppText>
        {commonName !== '' && (
          <AppText variant="caption" color="textSecondary">
            {commonName}
          </AppText>
        )}
        {matchedSynonym && (
          <AppText variant="caption" color={requiresConfirmation ? 'warning' : 'textSecondary'}>
            {requiresConfirmation ? 'One possible meaning of' : 'Also called'} {matchedSynonym}
          </AppText>
        )}
      </View>
      <View style={styles.status}>
        <StatusBadge status={indicatorStatus} label={statusLabel} />
        {region && (
          <AppText variant="badge" color="textSecondary">
            in {region}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  names: { flex: 1 },
  status: { alignItems: 'center', gap: 2 },
});
