import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radius } from '../../theme.js';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

// Clears the tallest group of bottom controls, so that the snackbar never covers a screen's main action.
const BOTTOM_OFFSET = 156;

/**
 * @param {object} props
 * @param {{message: string, actionLabel?: string, onAction?: () => void}} props.notice
 * @param {() => void} props.onDismiss
 */
export default function NoticeSnackbar({ notice: { message, actionLabel, onAction }, onDismiss }) {
  return (
    <Snackbar
      visible
      onDismiss={onDismiss}
      duration={actionLabel ? DURATION_WITH_ACTION_MS : DURATION_MS}
      action={actionLabel ? { label: actionLabel, onPress: onAction } : undefined}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, maxWidth: 480, alignSelf: 'center' },
  snackbar: { borderRadius: radius.control },
});
