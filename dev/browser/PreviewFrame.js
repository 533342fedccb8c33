import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { radius, shadows, spacing, themes } from '../../theme.js';
import ControlPanel from './ControlPanel.js';

const MIN_FRAMED_WINDOW_WIDTH = 900;

/** Shows the app at a phone's size, beside the controls of its fakes. A narrow window shows the app alone. */
export default function PreviewFrame({ controls, children }) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;

  return (
    <View style={isFramed ? styles.page : styles.fill}>
      <View style={isFramed ? styles.phone : styles.fill}>{children}</View>
      {isFramed && (
        <ThemeProvider theme={themes.light}>
          <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
            <ControlPanel controls={controls} />
          </ScrollView>
        </ThemeProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xl,
    backgroundColor: themes.light.colors.border,
  },
  phone: { ...shadows.floating, width: 390, maxHeight: 844, overflow: 'hidden', borderRadius: radius.sheet },
  panel: { flexGrow: 0, width: 380 },
  panelContent: { gap: spacing.md },
});
