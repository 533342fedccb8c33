import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import { useRecord } from '../../hooks/useRecords.js';
import ProjectForm from './ProjectForm.js';

function ExistingProjectEditor({ projectId }) {
  const projectQuery = useRecord('project', projectId);
  if (projectQuery.data) return <ProjectForm project={projectQuery.data} />;

  return (
    <Screen title="Edit project">
      <QueryPlaceholder query={projectQuery} />
    </Screen>
  );
}

/** Creates a project, or edits the one that the route's `projectId` names. */
export default function ProjectEditorScreen({ route }) {
  const { projectId } = route.params;
  return projectId ? <ExistingProjectEditor projectId={projectId} /> : <ProjectForm />;
}
