import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { spacing } from '../../theme.js';
import EmptyState from './EmptyState.js';

/**
 * What a screen shows while its query has no data: a spinner, the error with Try again, or `missingMessage`.
 *
 * @param {object} props
 * @param {object} props.query - a TanStack Query result
 */
export default function QueryPlaceholder({ query, missingMessage = 'This record is no longer on this phone.' }) {
  const colors = useColors();

  if (query.isPending) {
    return <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} style={styles.spinner} />;
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={query.error.userMessage ?? 'This could not be loaded. Your data is still on this phone.'}
        actionLabel="Try again"
        onAction={() => query.refetch()}
      />
    );
  }
  return <EmptyState icon="file-question-outline" message={missingMessage} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});
