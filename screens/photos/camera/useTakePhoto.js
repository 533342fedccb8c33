import { useMutation } from '@tanstack/react-query';
import { savePhoto } from '../../../files/photoFiles.js';
import { useRecordStore } from '../../../hooks/useRecords.js';
import { useServices } from '../../../hooks/useServices.js';

/**
 * - `takePhoto({ usesFlash, fields })`: captures an image and saves it with those record fields.
 * - `hasUnsavedPhoto`: an image was captured and its save failed; `retrySave()` saves the same image and fields,
 *   and `discardUnsavedPhoto()` drops it.
 *
 * @param {object} cameraRef - of a CameraView
 * @param {(photo: object) => void} onSaved
 * @returns {object} those values, with `isBusy` and `error`
 */
export function useTakePhoto(cameraRef, onSaved) {
  const services = useServices();
  const store = useRecordStore();

  const saving = useMutation({
    mutationFn: ({ sourceUri, fields }) => savePhoto({ store, services }, sourceUri, fields),
    onSuccess: onSaved,
    meta: { showsOwnError: true },
  });
  const capture = useMutation({
    mutationFn: ({ usesFlash }) => cameraRef.current.takePhoto({ usesFlash }),
    onSuccess: (sourceUri, { fields }) => saving.mutate({ sourceUri, fields }),
    meta: { showsOwnError: true },
  });

  return {
    takePhoto: capture.mutate,
    retrySave: () => saving.mutate(saving.variables),
    discardUnsavedPhoto: saving.reset,
    hasUnsavedPhoto: saving.isError,
    isBusy: capture.isPending || saving.isPending,
    error: saving.error ?? capture.error,
  };
}
