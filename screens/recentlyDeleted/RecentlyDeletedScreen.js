import { formatTimestamp, joinDetails } from '@sedgeline/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import Chip from '../../components/ui/Chip.js';
import ContentList from '../../components/ui/ContentList.js';
import EmptyState from '../../components/ui/EmptyState.js';
import ListRow from '../../components/ui/ListRow.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import { useDeletedRecords, useRecord, useRecordStore } from '../../hooks/useRecords.js';
import { useSession } from '../../hooks/useSession.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';

/** The deleted records of the route's `projectId`, or without one the deleted projects. */
export default function RecentlyDeletedScreen({ route }) {
  const { projectId } = route.params;
  const store = useRecordStore();
  const { user } = useSession();
  const showSnackbar = useSnackbar();
  const { data: project } = useRecord('project', projectId);
  const deletedQuery = useDeletedRecords(projectId);

  const restoration = useMutation({
    mutationFn: ({ entity, record }) => store.restoreRecord(entity, record.id),
    onSuccess: (_record, { label }) => showSnackbar({ message: `${label} restored.` }),
  });

  function renderItem({ item }) {
    const canRestore = item.entity !== 'project' || item.record.ownerId === user.id;

    return (
      <RowGroup>
        <ListRow
          title={item.label}
          subtitle={joinDetails([item.typeLabel, item.record.caption, formatTimestamp(item.record.updatedAt)])}
          trailing={
            canRestore && (
              <Chip label="Restore" aria-label={`Restore ${item.label}`} onPress={() => restoration.mutate(item)} />
            )
          }
        />
      </RowGroup>
    );
  }

  return (
    <Screen title="Recently deleted" subtitle={projectId ? project?.name : 'Projects'}>
      {deletedQuery.data ? (
        <ContentList
          data={deletedQuery.data}
          keyExtractor={(item) => item.record.id}
          renderItem={renderItem}
          ListEmptyComponent={<EmptyState icon="delete-restore" message="Nothing has been deleted." />}
        />
      ) : (
        <QueryPlaceholder query={deletedQuery} />
      )}
    </Screen>
  );
}
