import EmptyState from '../../components/ui/EmptyState.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import { useConflictReview } from '../../hooks/useConflicts.js';
import { useManualSync } from '../../hooks/useManualSync.js';
import ConflictReview from './ConflictReview.js';

/** Loads the conflict that the route's `conflictId` names. */
export default function ConflictReviewScreen({ route }) {
  const reviewQuery = useConflictReview(route.params.conflictId);
  const { requestSync } = useManualSync();
  const review = reviewQuery.data;

  if (review?.isReady) return <ConflictReview review={review} />;
  return (
    <Screen title="Review conflict">
      {review ? (
        <EmptyState
          icon="sync"
          message="The latest copy is not on this phone yet. Sync to review it."
          actionLabel="Sync now"
          onAction={requestSync}
        />
      ) : (
        <QueryPlaceholder query={reviewQuery} />
      )}
    </Screen>
  );
}
