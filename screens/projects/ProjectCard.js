import { formatCount, formatTimestamp, joinDetails } from '@sedgeline/domain/text.js';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import Card from '../../components/ui/Card.js';
import { spacing } from '../../theme.js';

/** One project of the Projects list. `project` is a summary from useProjectSummaries. */
export default function ProjectCard({ project, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <AppText variant="heading" numberOfLines={2} style={styles.name}>
          {project.name}
        </AppText>
        {project.unsyncedCount > 0 && <Badge tone="warning" label={`${project.unsyncedCount} unsynced`} />}
      </View>
      <AppText variant="caption" color="textSecondary">
        {joinDetails([project.client, project.region, project.state])}
      </AppText>
      <View style={[styles.row, styles.lastRow]}>
        <AppText variant="smallNumber" color="textSecondary">
          {formatCount(project.siteCount, 'site')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {project.lastSyncedAt ? `Synced ${formatTimestamp(project.lastSyncedAt)}` : 'Not synced yet'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: spacing.sm },
  name: { flex: 1 },
  lastRow: { flexWrap: 'wrap', marginTop: spacing.sm },
});
