import { useNavigation } from '@react-navigation/native';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo.js';
import { useProjectAccess, useSamplePointSummaries } from '../../../hooks/useRecords.js';
import { useFormState } from '../formState.js';

/**
 * Deleting a point's only sheet deletes the point, so that no empty point is left on the map.
 *
 * @param {object} samplePoint
 * @returns {object|null} an action of ActionMenu, or null when the server would refuse the delete
 */
export function useDeleteAction(samplePoint) {
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const { isLead, isReadOnly } = useProjectAccess(samplePoint.projectId);
  const { data: samplePoints } = useSamplePointSummaries(samplePoint.projectId);
  const datasheetId = useFormState((state) => state.datasheet.id);
  const isLocked = useFormState((state) => state.datasheet.status === 'synced_locked');

  const summary = samplePoints?.find(({ id }) => id === samplePoint.id);
  if (!summary || isReadOnly) return null;

  const isOnlySheet = summary.datasheets.every(({ id }) => id === datasheetId);
  if (isLocked && !(isLead && isOnlySheet)) return null;

  const target = isOnlySheet
    ? { entity: 'samplePoint', id: samplePoint.id, name: samplePoint.label }
    : { entity: 'datasheet', id: datasheetId, name: 'Data sheet' };
  return {
    icon: 'delete-outline',
    label: isOnlySheet ? 'Delete point' : 'Delete this sheet',
    isDestructive: true,
    onPress: () => deleteWithUndo(target, { onSuccess: () => navigation.goBack() }),
  };
}
