import { useNavigation } from '@react-navigation/native';
import { samplePointSchema } from '@sedgeline/domain/records/schemas.js';
import { useState } from 'react';
import TextPromptDialog from '../../components/TextPromptDialog.js';
import IconButton from '../../components/ui/IconButton.js';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo.js';
import { useProjectAccess, useRecordStore } from '../../hooks/useRecords.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import { ROUTES } from '../../navigation/routes.js';
import { hasLockedSheet } from './correctPosition.js';

/** Rename and Delete, in a sample point's header. */
export default function PointActions({ samplePoint: { id, projectId, label }, datasheets }) {
  const navigation = useNavigation();
  const store = useRecordStore();
  const showSnackbar = useSnackbar();
  const deleteWithUndo = useDeleteWithUndo();
  const { isLead } = useProjectAccess(projectId);
  const [isRenaming, setIsRenaming] = useState(false);

  function deletePoint() {
    if (!isLead && hasLockedSheet(datasheets)) {
      showSnackbar({ message: 'This point has a locked sheet. Only the project lead can delete it.' });
      return;
    }
    const returnToProject = () => navigation.popTo(ROUTES.project, { projectId });
    deleteWithUndo({ entity: 'samplePoint', id, name: label }, { onSuccess: returnToProject });
  }

  return (
    <>
      <IconButton icon="pencil-outline" label="Rename point" color="onHeader" onPress={() => setIsRenaming(true)} />
      <IconButton icon="delete-outline" label="Delete point" color="onHeader" onPress={deletePoint} />
      {isRenaming && (
        <TextPromptDialog
          title="Rename point"
          message="Its sheets and photos take the new label too."
          label="Label"
          autoCapitalize="characters"
          autoCorrect={false}
          initialValue={label}
          schema={samplePointSchema.shape.label}
          onSubmit={(newLabel) => store.updateRecord('samplePoint', id, { label: newLabel })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
