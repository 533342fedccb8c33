import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors.js';
import { useDismissSnackbarOnMount } from '../../hooks/useSnackbar.js';
import { contentColumn, radius, spacing } from '../../theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Overlay from './Overlay.js';
import OverlayScrollView from './OverlayScrollView.js';

/**
 * A sheet over the bottom of the screen, open for as long as it is mounted. Its children scroll.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} [props.toolbar] - fixed above the children
 * @param {import('react').ReactNode} [props.footer] - fixed below the children
 * @param {boolean} [props.isFullHeight] - keeps the height steady while a search changes the content
 * @param {string} [props.contentKey] - a new value scrolls back to the top, for a sheet with several steps
 */
export default function ModalSheet({ title, onClose, toolbar, footer, isFullHeight = false, contentKey, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useDismissSnackbarOnMount();
  const surfaceStyle = { backgroundColor: colors.surface, paddingBottom: insets.bottom };

  return (
    <Overlay onClose={onClose} style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}>
      <View role="dialog" style={[styles.sheet, surfaceStyle, isFullHeight && styles.fullHeight]}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
        </View>
        {toolbar && <View style={styles.section}>{toolbar}</View>}
        <OverlayScrollView key={contentKey} contentStyle={styles.section}>
          {children}
        </OverlayScrollView>
        {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: { ...contentColumn, flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  fullHeight: { flexGrow: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1 },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.sm },
});
