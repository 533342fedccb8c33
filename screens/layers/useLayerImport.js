import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getUserMessage } from '../../hooks/errorMessages.js';
import { useLayerContext } from '../../hooks/useLayerCache.js';
import { useServices } from '../../hooks/useServices.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';

const describeFailure = (file, error) => `${file.name} was not imported. ${getUserMessage(error)}`;

/**
 * Picks a file and imports it. The import continues when the user leaves the screen.
 *
 * @param {string} projectId
 * @returns {{pickFile: Function, cancelImport: Function, progress: object|null, errorMessage: string|null}} `progress`
 *   is `{ fileName, fraction }` during an import; `fraction` is undefined while unknown
 */
export function useLayerImport(projectId) {
  const context = useLayerContext();
  const navigation = useNavigation();
  const { pickDocument } = useServices();
  const showSnackbar = useSnackbar();
  const [fraction, setFraction] = useState();

  // The screen shows the outcome itself for as long as it is open.
  function notifyIfUnfocused(message) {
    if (!navigation.isFocused()) showSnackbar({ message });
  }

  async function importFile({ file, controller: { signal } }) {
    setFraction(undefined);
    const { importLayer } = await import('../../files/importLayer.js');
    try {
      const layer = await importLayer(context, { projectId, file, signal, onProgress: setFraction });
      notifyIfUnfocused(`${layer.name} added to the map.`);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  const layerImport = useMutation({
    mutationFn: importFile,
    meta: { showsOwnError: true },
    onError: (error, { file }) => notifyIfUnfocused(describeFailure(file, error)),
  });
  const picker = useMutation({
    mutationFn: () => pickDocument(),
    onSuccess: (file) => {
      if (file) layerImport.mutate({ file, controller: new AbortController() });
    },
  });

  const { isPending, error, variables } = layerImport;
  return {
    pickFile: () => picker.mutate(),
    cancelImport: () => variables.controller.abort(),
    progress: isPending ? { fileName: variables.file.name, fraction } : null,
    errorMessage: error && describeFailure(variables.file, error),
  };
}
