import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors.js';
import Button from './ui/Button.js';
import EmptyState from './ui/EmptyState.js';
import Footer from './ui/Footer.js';

/**
 * Catches a rendering error and offers to render the screen again. Entries are stored as they are made, so remounting loses none.
 *
 * @param {object} props
 * @param {() => void} [props.onLeave] - offers "Go back"
 */
export default function RecoveryBoundary({ onLeave, children }) {
  const colors = useColors();

  function renderFallback({ resetErrorBoundary }) {
    return (
      <View style={[styles.fallback, { backgroundColor: colors.background }]}>
        <EmptyState icon="lifebuoy" message="This screen ran into a problem. Your work is saved on this phone." />
        <Footer>
          <Button label="Try again" onPress={() => resetErrorBoundary()} />
          {onLeave && <Button variant="outlined" label="Go back" onPress={onLeave} />}
        </Footer>
      </View>
    );
  }

  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  fallback: { flex: 1 },
});
