import { createContext, use, useEffect } from 'react';
import { createStore, useStore } from 'zustand';

export const SnackbarContext = createContext(null);

/** @returns {object} a store of the current notice; a new notice replaces it */
export function createSnackbarStore() {
  return createStore((set) => ({
    notice: null,
    noticeCount: 0,
    showNotice: (notice) => set(({ noticeCount }) => ({ notice, noticeCount: noticeCount + 1 })),
    dismissNotice: () => set({ notice: null }),
  }));
}

/** @returns {(notice: {message: string, actionLabel?: string, onAction?: () => void}) => void} shows a snackbar */
export function useSnackbar() {
  return useStore(use(SnackbarContext), (state) => state.showNotice);
}

/** Dismisses the current snackbar, which would cover the controls of the component that is opening. */
export function useDismissSnackbarOnMount() {
  const dismissNotice = useStore(use(SnackbarContext), (state) => state.dismissNotice);
  useEffect(() => {
    dismissNotice();
  }, [dismissNotice]);
}
