import { use } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { SnackbarContext } from '../../hooks/useSnackbar.js';
import { radius, sizes } from '../../theme.js';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

// Clears the tallest group of bottom controls, so that the snackbar never covers a screen's main action.
const BOTTOM_OFFSET = 156;

/** Shows the notice that useSnackbar set, above the keyboard if that is open. */
export default function NoticeSnackbar() {
  const snackbarStore = use(SnackbarContext);
  const { notice, noticeCount, dismissNotice } = useStore(snackbarStore);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  if (!notice) return null;

  // This notice's timer can fire after the next notice is set and before it has rendered.
  function dismissIfCurrent() {
    if (snackbarStore.getState().notice === notice) dismissNotice();
  }

  const { message, actionLabel, onAction } = notice;
  const bottom = Math.max(BOTTOM_OFFSET, keyboardHeight + sizes.keyboardToolbar);
  return (
    <Snackbar
      key={noticeCount}
      visible
      onDismiss={dismissIfCurrent}
      duration={actionLabel ? DURATION_WITH_ACTION_MS : DURATION_MS}
      action={actionLabel ? { label: actionLabel, onPress: () => onAction(), contentStyle: styles.action } : undefined}
      wrapperStyle={[styles.wrapper, { bottom }]}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.touchTarget },
  wrapper: { maxWidth: 480, alignSelf: 'center' },
  snackbar: { borderRadius: radius.control },
});
