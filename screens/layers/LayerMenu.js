import { mapLayerSchema } from '@sedgeline/domain/records/schemas.js';
import { useState } from 'react';
import TextPromptDialog from '../../components/TextPromptDialog.js';
import ActionMenu from '../../components/ui/ActionMenu.js';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo.js';
import { useProjectAccess } from '../../hooks/useRecords.js';
import { useUpdateRecord } from '../../hooks/useUpdateRecord.js';

/** The actions of one map layer. Only the project's lead chooses the study area. */
export default function LayerMenu({ layer, isStudyArea }) {
  const { isLead, isReadOnly } = useProjectAccess(layer.projectId);
  const projectUpdate = useUpdateRecord('project', layer.projectId);
  const layerUpdate = useUpdateRecord('mapLayer', layer.id);
  const deleteWithUndo = useDeleteWithUndo();
  const [isRenaming, setIsRenaming] = useState(false);

  if (isReadOnly) return null;

  const setStudyAreaAction = {
    label: 'Use as study area',
    description: 'Acreage is also reported inside it.',
    icon: 'selection',
    onPress: () => projectUpdate.mutate({ studyAreaId: layer.id }),
  };
  const clearStudyAreaAction = {
    label: 'Stop using as study area',
    icon: 'selection-off',
    onPress: () => projectUpdate.mutate({ studyAreaId: null }),
  };
  const studyAreaAction = isStudyArea ? clearStudyAreaAction : setStudyAreaAction;
  const actions = [
    isLead && layer.polygonCount > 0 && studyAreaAction,
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
    // Deleting the study area's layer changes the project's acreage, so that is also left to the lead.
    (isLead || !isStudyArea) && {
      label: 'Delete layer',
      description: isStudyArea ? 'The project will have no study area.' : 'Removes it for the whole crew.',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => deleteWithUndo({ entity: 'mapLayer', id: layer.id, name: layer.name }),
    },
  ];

  return (
    <>
      <ActionMenu title={layer.name} label={`Actions for ${layer.name}`} color="textSecondary" actions={actions} />
      {isRenaming && (
        <TextPromptDialog
          title="Rename layer"
          label="Layer name"
          initialValue={layer.name}
          schema={mapLayerSchema.shape.name}
          onSubmit={(name) => layerUpdate.mutateAsync({ name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
