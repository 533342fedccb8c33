import { StyleSheet } from 'react-native';
import { useSession } from '../hooks/useSession.js';
import { spacing } from '../theme.js';
import Badge from './ui/Badge.js';

/** Says "Offline" in a header while the phone has no connection. */
export default function OfflineBadge() {
  const { isOnline } = useSession();
  return isOnline ? null : <Badge tone="warning" label="Offline" style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { marginHorizontal: spacing.sm },
});
