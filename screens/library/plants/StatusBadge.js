import { MAX_HYDROPHYTIC_INDEX, STATUS_WEIGHTS } from '@sedgeline/domain/calc/vegetation.js';
import { StyleSheet } from 'react-native';
import Badge from '../../../components/ui/Badge.js';

/** An indicator status, in green when it counts as hydrophytic. `label` replaces the text. */
export default function StatusBadge({ status, label = status }) {
  const isHydrophytic = STATUS_WEIGHTS[status] <= MAX_HYDROPHYTIC_INDEX;
  return <Badge label={label} tone={isHydrophytic ? 'success' : 'neutral'} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { minWidth: 58, alignSelf: 'center', justifyContent: 'center' },
});
