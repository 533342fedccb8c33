import { use } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { SnackbarContext } from '../../hooks/useSnackbar.js';
import { radius, sizes } from '../../theme.js';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

// Clears the tallest group of bottom controls, so that the snackbar never covers a screen's main action.
const BOTTOM_OFFSET = 156;

/** Shows the notice that useSnackbar set. */
export default function NoticeSnackbar() {
  const { notice, noticeCount, dismissNotice } = useStore(use(SnackbarContext));
  if (!notice) return null;

  const { message, actionLabel, onAction } = notice;
  return (
    <Snackbar
      key={noticeCount}
      visible
      onDismiss={dismissNotice}
      duration={actionLabel ? DURATION_WITH_ACTION_MS : DURATION_MS}
      action={actionLabel ? { label: actionLabel, onPress: () => onAction(), contentStyle: styles.action } : undefined}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, maxWidth: 480, alignSelf: 'center' },
  action: { minHeight: sizes.touchTarget },
  snackbar: { borderRadius: radius.control },
});
