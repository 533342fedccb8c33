import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import Icon from '../../components/ui/Icon.js';
import Touchable from '../../components/ui/Touchable.js';
import { useColors } from '../../hooks/useColors.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useManualSync } from '../../hooks/useManualSync.js';
import { useSync, useUnsyncedCount } from '../../hooks/useSync.js';
import { radius, sizes, spacing } from '../../theme.js';

/** The header's Sync button, with the count of the project's unsynced records. */
export default function SyncButton({ projectId }) {
  const colors = useColors();
  const { isOnline, isSyncing } = useSync();
  const { requestSync } = useManualSync();
  const unsyncedCount = useUnsyncedCount(projectId);
  const hasLargeText = useHasLargeText();

  return (
    <Touchable
      aria-label="Sync"
      aria-valuetext={`${unsyncedCount} unsynced`}
      onPress={requestSync}
      style={[styles.button, { backgroundColor: colors.headerHighlight }]}
    >
      {isSyncing ? (
        <ActivityIndicator color={colors.onHeader} />
      ) : (
        <Icon name={isOnline ? 'sync' : 'cloud-off-outline'} color="onHeader" size={20} />
      )}
      {unsyncedCount > 0 && <Badge tone="warning" label={String(unsyncedCount)} />}
      {unsyncedCount === 0 && !hasLargeText && (
        <AppText variant="button" color="onHeader">
          Sync
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
