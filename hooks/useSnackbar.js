import { createContext, use } from 'react';

export const SnackbarContext = createContext(null);

/** @returns {(notice: {message: string, actionLabel?: string, onAction?: () => void}) => void} shows a snackbar */
export function useSnackbar() {
  return use(SnackbarContext);
}
