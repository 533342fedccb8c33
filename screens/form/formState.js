import { isEqual } from 'es-toolkit';
import { createContext, use } from 'react';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { selectIsReadOnly } from './formStore.js';

export const FormStoreContext = createContext(null);

/** @returns {import('zustand').StoreApi} the open sheet's store, for reading its state inside an event handler */
export function useFormStore() {
  return use(FormStoreContext);
}

/**
 * @param {(state: object) => *} selector - runs after every change, so it must be cheap
 * @returns {*} the selected value; the component renders again only when that is no longer deeply equal
 */
export function useFormState(selector) {
  return useStoreWithEqualityFn(useFormStore(), selector, isEqual);
}

/**
 * @param {string} fieldId
 * @returns {*} the stored answer, or null
 */
export function useAnswer(fieldId) {
  return useFormState((state) => state.answers[fieldId] ?? null);
}

/** @returns {(answers: object) => void} stores answers by field id; null clears one */
export function useSetAnswers() {
  return useFormStore().getState().setAnswers;
}

/** @returns {boolean} whether the sheet is locked or its project is read-only */
export function useIsReadOnly() {
  return useFormState(selectIsReadOnly);
}
