import { sortByLabel } from '@sedgeline/domain/labels.js';
import { StyleSheet, View } from 'react-native';
import OfflineBadge from '../../components/OfflineBadge.js';
import Button from '../../components/ui/Button.js';
import ContentList from '../../components/ui/ContentList.js';
import EmptyState from '../../components/ui/EmptyState.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { useManualSync } from '../../hooks/useManualSync.js';
import { useProjectSummaries } from '../../hooks/useRecords.js';
import { useSync } from '../../hooks/useSync.js';
import { ROUTES } from '../../navigation/routes.js';
import { shadows, sizes, spacing } from '../../theme.js';
import ProjectCard from './ProjectCard.js';

function EmptyProjectList() {
  const { isSyncing } = useSync();
  if (isSyncing) return <ProgressBar label="Looking for your projects" />;
  return <EmptyState icon="folder-outline" message="No projects yet. Create one or ask your lead to add you." />;
}

/** The user's projects. Pulling the list down syncs. */
export default function ProjectsScreen({ navigation }) {
  const projectsQuery = useProjectSummaries();
  const { requestSync, isRequestPending } = useManualSync();
  const projects = projectsQuery.data && sortByLabel(projectsQuery.data, (project) => project.name);

  return (
    <Screen title="Sedgeline" isRoot actions={<OfflineBadge />}>
      {projects ? (
        <ContentList
          data={projects}
          renderItem={({ item }) => (
            <ProjectCard project={item} onPress={() => navigation.navigate(ROUTES.project, { projectId: item.id })} />
          )}
          refreshing={isRequestPending}
          onRefresh={requestSync}
          ListHeaderComponent={projects.length > 0 && <SectionHeading>Projects · {projects.length}</SectionHeading>}
          ListEmptyComponent={EmptyProjectList}
          ListFooterComponent={<View style={styles.buttonClearance} />}
        />
      ) : (
        <QueryPlaceholder query={projectsQuery} />
      )}
      <Button
        icon="plus"
        label="Create project"
        onPress={() => navigation.navigate(ROUTES.projectEditor, {})}
        style={styles.createButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  createButton: { ...shadows.floating, position: 'absolute', right: spacing.lg, bottom: spacing.md },
  buttonClearance: { height: sizes.button + spacing.sm },
});
