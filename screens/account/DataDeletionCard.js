import { formatTimestamp } from '@sedgeline/domain/text.js';
import { useState } from 'react';
import AppText from '../../components/ui/AppText.js';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import PromptDialog from '../../components/ui/PromptDialog.js';
import { useDeletionRequests, useRequestDeletion } from '../../hooks/useDeletionRequests.js';

/** Request data deletion, or the status of the request that is open. */
export default function DataDeletionCard() {
  const requestsQuery = useDeletionRequests();
  const requesting = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const pendingRequest = requestsQuery.data?.find((request) => request.status === 'pending');

  function renderStatus() {
    if (requestsQuery.isPending) return <ProgressBar label="Checking for a request" />;
    if (pendingRequest) {
      return <Banner message={`Deletion requested ${formatTimestamp(pendingRequest.requestedAt)}. Status: pending.`} />;
    }
    if (requestsQuery.isError) {
      return (
        <Banner
          tone="neutral"
          message="Connect to request deletion or see its status."
          actionLabel="Try again"
          onAction={() => requestsQuery.refetch()}
        />
      );
    }
    return <Button variant="danger" label="Request data deletion" onPress={() => setIsConfirming(true)} />;
  }

  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        Deletion erases your email, name and password from the server, with every project that only you belong to.
        Projects that you share keep their records.
      </AppText>
      {renderStatus()}
      {isConfirming && (
        <PromptDialog
          title="Request data deletion?"
          message="Once the server’s operator has processed it, you cannot sign in and nothing can be restored."
          confirmLabel="Send request"
          isDestructive
          isBusy={requesting.isPending}
          onConfirm={() => requesting.mutate(undefined, { onSettled: () => setIsConfirming(false) })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
