import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissSnackbarOnMount } from '../../hooks/useSnackbar.js';
import { radius, spacing } from '../../theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Card from './Card.js';
import Overlay from './Overlay.js';
import OverlayScrollView from './OverlayScrollView.js';

/**
 * Asks the user to confirm or cancel, for as long as it is mounted. Children go below the message.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} props.confirmLabel - names the action, such as "Sign out"
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onCancel
 */
export default function PromptDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}) {
  useDismissSnackbarOnMount();
  const insets = useSafeAreaInsets();

  return (
    <Overlay onClose={onCancel} style={[styles.overlay, { marginTop: insets.top, marginBottom: insets.bottom }]}>
      <Card role="alertdialog" style={styles.dialog}>
        <OverlayScrollView contentStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message && <AppText color="textSecondary">{message}</AppText>}
          {children}
        </OverlayScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
          style={styles.button}
        />
        <Button label={cancelLabel} variant="text" onPress={onCancel} />
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 420, flexShrink: 1, gap: spacing.xs, borderRadius: radius.sheet },
  content: { gap: spacing.md, padding: spacing.xs, paddingBottom: spacing.lg },
  button: { marginHorizontal: spacing.xs },
});
