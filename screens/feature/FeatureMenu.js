import { useNavigation } from '@react-navigation/native';
import ActionMenu from '../../components/ui/ActionMenu.js';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo.js';
import { useProjectAccess, useRecord } from '../../hooks/useRecords.js';
import { useUpdateRecord } from '../../hooks/useUpdateRecord.js';
import { ROUTES } from '../../navigation/routes.js';

function useStudyAreaAction({ id, projectId, geometryType }) {
  const { isLead } = useProjectAccess(projectId);
  const studyAreaId = useRecord('project', projectId).data?.studyAreaId;
  const projectUpdate = useUpdateRecord('project', projectId);
  const isStudyArea = studyAreaId === id;
  if (!isLead || (!isStudyArea && geometryType !== 'polygon')) return null;

  return {
    label: isStudyArea ? 'Stop using as study area' : 'Use as study area',
    description: studyAreaId && !isStudyArea ? 'Replaces the current study area.' : undefined,
    icon: 'selection',
    onPress: () => projectUpdate.mutate({ studyAreaId: isStudyArea ? null : id }),
  };
}

/** The header's menu for `feature`. */
export default function FeatureMenu({ feature }) {
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const studyAreaAction = useStudyAreaAction(feature);
  const { id, name, projectId } = feature;

  const actions = [
    {
      label: 'Project acreage',
      icon: 'ruler-square',
      onPress: () => navigation.navigate(ROUTES.acreage, { projectId }),
    },
    studyAreaAction,
    {
      label: 'Delete feature',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => deleteWithUndo({ entity: 'feature', id, name }, { onSuccess: () => navigation.goBack() }),
    },
  ];
  return <ActionMenu title={name} label="Feature actions" actions={actions} />;
}
