import { useMutation } from '@tanstack/react-query';
import { savePhoto } from '../../../files/photoFiles.js';
import { useRecordStore } from '../../../hooks/useRecords.js';
import { useServices } from '../../../hooks/useServices.js';

/**
 * - `takePhoto({ usesFlash, fields })`: captures an image and saves it with those record fields.
 * - `hasUnsavedPhoto`: an image was captured and its save failed; `retrySave()` saves the same image and fields.
 *
 * @param {object} cameraRef - of a CameraView
 * @param {(photo: object) => void} onSaved
 * @returns {object} those values, with `isBusy`; a failure shows a snackbar, also after the screen has closed
 */
export function usePhotoCapture(cameraRef, onSaved) {
  const services = useServices();
  const store = useRecordStore();

  const saving = useMutation({
    mutationFn: ({ sourceUri, fields }) => savePhoto({ store, services }, sourceUri, fields),
    onSuccess: onSaved,
  });
  const capture = useMutation({
    mutationFn: ({ usesFlash }) => cameraRef.current.takePhoto({ usesFlash }),
    onSuccess: (sourceUri, { fields }) => saving.mutate({ sourceUri, fields }),
  });

  return {
    takePhoto: capture.mutate,
    retrySave: () => saving.mutate(saving.variables),
    hasUnsavedPhoto: saving.isError,
    isBusy: capture.isPending || saving.isPending,
  };
}
