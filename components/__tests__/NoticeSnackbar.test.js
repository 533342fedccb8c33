import { act, render, screen } from '@testing-library/react-native';
import { Snackbar } from 'react-native-paper';
import { createSnackbarStore, SnackbarContext } from '../../hooks/useSnackbar.js';
import NoticeSnackbar from '../ui/NoticeSnackbar.js';

it('keeps a new notice when the previous one times out before the next render', () => {
  const snackbarStore = createSnackbarStore();
  const { showNotice } = snackbarStore.getState();
  showNotice({ message: 'Sync finished.' });
  render(
    <SnackbarContext value={snackbarStore}>
      <NoticeSnackbar />
    </SnackbarContext>,
  );
  const expirePreviousNotice = screen.UNSAFE_getByType(Snackbar).props.onDismiss;

  act(() => {
    showNotice({ message: 'SP-1 deleted.' });
    expirePreviousNotice();
  });

  expect(screen.getByText('SP-1 deleted.')).toBeOnTheScreen();
});
