import OfflineBadge from '../../components/OfflineBadge.js';
import ContentList from '../../components/ui/ContentList.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { useOpenConflicts } from '../../hooks/useConflicts.js';
import { useReadOnlyProjects, useUnsavedDrawings, useUnsyncedWork } from '../../hooks/useUnsyncedWork.js';
import AcceptMergesButton from './rows/AcceptMergesButton.js';
import ConflictRow from './rows/ConflictRow.js';
import DrawingRow from './rows/DrawingRow.js';
import PendingRow from './rows/PendingRow.js';
import ReadOnlyProjectCard from './rows/ReadOnlyProjectCard.js';
import RefusedItemCard from './rows/RefusedItemCard.js';
import RetryAllButton from './rows/RetryAllButton.js';
import UploadRow from './rows/UploadRow.js';
import { listStatusItems } from './statusItems.js';
import SyncSummary from './SyncSummary.js';

const ROW_RENDERERS = {
  heading: (title) => <SectionHeading>{title}</SectionHeading>,
  conflict: (review) => <ConflictRow review={review} />,
  acceptMerges: (mergeCount) => <AcceptMergesButton mergeCount={mergeCount} />,
  readOnlyProject: (project) => <ReadOnlyProjectCard key={project.id} project={project} />,
  retryAll: (items) => <RetryAllButton items={items} />,
  // The keys reset a card's open dialog when FlashList reuses the card for another entry.
  refusedItem: (item) => <RefusedItemCard key={item.id} item={item} />,
  drawing: (drawing) => <DrawingRow drawing={drawing} />,
  pendingItem: (item) => <PendingRow item={item} />,
  upload: (upload) => <UploadRow upload={upload} />,
};

/** The last sync's result, and every record that is waiting, was not accepted or is in conflict. */
export default function SyncStatusScreen() {
  const workQuery = useUnsyncedWork();
  const conflictsQuery = useOpenConflicts();
  const projectsQuery = useReadOnlyProjects();
  const drawingsQuery = useUnsavedDrawings();
  const pendingQuery = [workQuery, conflictsQuery, projectsQuery, drawingsQuery].find((query) => !query.data);

  return (
    <Screen title="Sync status" isRoot actions={<OfflineBadge />}>
      {pendingQuery ? (
        <QueryPlaceholder query={pendingQuery} />
      ) : (
        <ContentList
          data={listStatusItems({
            ...workQuery.data,
            reviews: conflictsQuery.data,
            readOnlyProjects: projectsQuery.data,
            drawings: drawingsQuery.data,
          })}
          renderItem={({ item }) => ROW_RENDERERS[item.type](item.value)}
          getItemType={(item) => item.type}
          ListHeaderComponent={
            <SyncSummary conflictCount={conflictsQuery.data.length} drawingCount={drawingsQuery.data.length} />
          }
        />
      )}
    </Screen>
  );
}
