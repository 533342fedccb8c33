import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import EmptyState from '../../../components/ui/EmptyState.js';
import IconButton from '../../../components/ui/IconButton.js';
import QueryPlaceholder from '../../../components/ui/QueryPlaceholder.js';
import Screen from '../../../components/ui/Screen.js';
import { useColors } from '../../../hooks/useColors.js';
import { useServices } from '../../../hooks/useServices.js';

/**
 * @param {object} props
 * @param {{id: string, title: string, assetModule: *}} props.document
 */
export default function PdfReader({ document }) {
  const { PdfView, fileSystem, loadAssetFile, shareFile } = useServices();
  const colors = useColors();
  const [position, setPosition] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  // The file is in the cache, which the system can clear, so its URI is not kept.
  const query = useQuery({
    queryKey: ['pdfFile', document.id],
    queryFn: () => loadAssetFile(document.assetModule),
    gcTime: 0,
  });
  const uri = query.data;

  const { mutate: sharePdf } = useMutation({
    mutationFn: async () => {
      const { buildFileName } = await import('../../../formats/fileNames.js');
      // A bundled file is named by its hash.
      const namedUri = `${fileSystem.cacheDirectory}library/${encodeURIComponent(buildFileName(document.title, 'pdf'))}`;
      await fileSystem.copy(uri, namedUri);
      await shareFile(namedUri, { mimeType: 'application/pdf', title: document.title });
    },
  });

  function renderContent() {
    if (!uri) return <QueryPlaceholder query={query} />;
    if (hasFailed) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          message="This PDF could not be shown. Try again, or share it to another app."
          actionLabel="Try again"
          onAction={() => setHasFailed(false)}
        />
      );
    }
    return (
      <PdfView
        uri={uri}
        backgroundColor={colors.surfaceVariant}
        onPageChange={setPosition}
        onError={() => setHasFailed(true)}
      />
    );
  }

  return (
    <Screen
      title={document.title}
      subtitle={position ? `Page ${position.pageNumber} of ${position.pageCount}` : 'PDF'}
      actions={uri && <IconButton icon="share-variant" label="Share" color="onHeader" onPress={() => sharePdf()} />}
    >
      {renderContent()}
    </Screen>
  );
}
