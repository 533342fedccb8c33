import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ActionMenu from '../../components/ui/ActionMenu.js';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo.js';
import { useProjectAccess } from '../../hooks/useRecords.js';
import { ROUTES } from '../../navigation/routes.js';
import LabelPrefixDialog from './LabelPrefixDialog.js';

/** A project's menu. Editing and deleting are for its lead. */
export default function ProjectMenu({ project }) {
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const { isLead, isReadOnly } = useProjectAccess(project.id);
  const [isEditingPrefix, setIsEditingPrefix] = useState(false);

  function createLink(label, icon, route) {
    return { label, icon, onPress: () => navigation.navigate(route, { projectId: project.id }) };
  }

  function deleteProject() {
    deleteWithUndo({ entity: 'project', id: project.id, name: project.name }, { onSuccess: () => navigation.goBack() });
  }

  const actions = [
    createLink('Export project', 'export-variant', ROUTES.export),
    createLink('Acreage', 'ruler-square', ROUTES.acreage),
    createLink('Photos', 'image-multiple-outline', ROUTES.photos),
    createLink('Map layers', 'layers-outline', ROUTES.mapLayers),
    !isReadOnly && createLink('Unknown plants', 'sprout-outline', ROUTES.unknownPlants),
    createLink('Members', 'account-multiple-outline', ROUTES.members),
    !isReadOnly && { label: 'My label prefix', icon: 'tag-outline', onPress: () => setIsEditingPrefix(true) },
    !isReadOnly && createLink('Recently deleted', 'delete-restore', ROUTES.recentlyDeleted),
    isLead && createLink('Edit project', 'pencil-outline', ROUTES.projectEditor),
    isLead && { label: 'Delete project', icon: 'delete-outline', isDestructive: true, onPress: deleteProject },
  ];

  return (
    <>
      <ActionMenu title={project.name} label="Project menu" actions={actions} />
      {isEditingPrefix && <LabelPrefixDialog project={project} onClose={() => setIsEditingPrefix(false)} />}
    </>
  );
}
