import { joinDetails } from '@sedgeline/domain/text.js';
import { StyleSheet } from 'react-native';
import Banner from '../../components/ui/Banner.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import { useProjectAccess, useRecord } from '../../hooks/useRecords.js';
import ConflictBanner from './ConflictBanner.js';
import ProjectMenu from './ProjectMenu.js';
import SyncButton from './SyncButton.js';

const READ_ONLY_MESSAGE = 'You are no longer a member. Your unsynced work is kept here to read and export.';

/** The header of a project's tabs, with Sync and the project menu. */
export default function ProjectFrame({ projectId, children }) {
  const projectQuery = useRecord('project', projectId);
  const { isReadOnly } = useProjectAccess(projectId);
  const project = projectQuery.data;

  if (!project || project.deleted) {
    return (
      <Screen title="Project">
        <QueryPlaceholder
          query={projectQuery}
          missingMessage="This project was deleted, or you were removed from it."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={project.name}
      subtitle={joinDetails([project.client, project.region, project.state])}
      actions={
        <>
          <SyncButton projectId={projectId} />
          <ProjectMenu project={project} />
        </>
      }
    >
      {isReadOnly && <Banner icon="lock-outline" message={READ_ONLY_MESSAGE} style={styles.banner} />}
      <ConflictBanner projectId={projectId} style={styles.banner} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
