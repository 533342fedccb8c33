import { useMutation } from '@tanstack/react-query';
import { loadFontArchive } from '../../files/pdfFonts.js';
import { useServices } from '../../hooks/useServices.js';
import { useWorkspace } from '../../hooks/useSession.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import { useCancelableTask } from './useCancelableTask.js';

/**
 * Writes an export, then opens the share sheet.
 *
 * @param {{projectId: string, datasheetIds: string[]|null, contentIds: string[]}} request
 * @returns {object} the values of useCancelableTask, and `shareAgain()`
 */
export function useExport(request) {
  const services = useServices();
  const { store, ensureLocalFile } = useWorkspace();
  const showSnackbar = useSnackbar();
  const { mutate: shareExport } = useMutation({
    mutationFn: ({ fileUri, fileName, mimeType }) => services.shareFile(fileUri, { mimeType, title: fileName }),
  });

  async function writeFile(taskOptions) {
    const { exportProject } = await import('../../files/exportProject.js');
    const fontArchive = await loadFontArchive(services);
    return exportProject({ ...services, store, ensureLocalFile, fontArchive }, { ...request, ...taskOptions });
  }

  const task = useCancelableTask(writeFile, {
    onSuccess: (result) => (result ? shareExport(result) : showSnackbar({ message: 'Export canceled.' })),
  });
  return { ...task, shareAgain: () => shareExport(task.result) };
}
