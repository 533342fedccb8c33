import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { createYieldToUi } from '../../formats/yielding.js';
import { useServices } from '../../hooks/useServices.js';
import { useWorkspace } from '../../hooks/useSession.js';
import { useStudyAreaStatus } from '../../hooks/useStudyArea.js';
import { useSync } from '../../hooks/useSync.js';

async function checkExport(context, scope) {
  const { loadExportData } = await import('../../files/exportData.js');
  const { listFindings } = await import('../../formats/export/findings.js');
  const exportData = await loadExportData(context, scope);
  const { datasheets, samplePoints, features, photos } = exportData;

  return {
    findings: listFindings(exportData),
    missingPhotos: photos.filter((photo) => !photo.isOnPhone),
    counts: { point: samplePoints.length, sheet: datasheets.length, feature: features.length, photo: photos.length },
  };
}

/**
 * Checks again after each sync, when the study area arrives, and when the user returns from fixing a record.
 *
 * @param {{projectId: string, datasheetIds: string[]|null}} scope
 * @returns {object} a query of `{ findings, missingPhotos, counts }`; the keys of `counts` are nouns for the user
 */
export function useExportCheck(scope) {
  const { fileSystem } = useServices();
  const { store, userId } = useWorkspace();
  const { lastResult } = useSync();
  const { isPending: isStudyAreaPending } = useStudyAreaStatus(scope.projectId);

  return useQuery({
    queryKey: ['exportCheck', userId, scope, lastResult?.finishedAt, isStudyAreaPending],
    queryFn: ({ signal }) => checkExport({ store, fileSystem, yieldToUi: createYieldToUi(signal) }, scope),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}
