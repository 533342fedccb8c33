import Banner from '../../components/ui/Banner.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import FindingList from './FindingList.js';
import PhotoDownload from './PhotoDownload.js';

/** Shows `query`, the result of useExportCheck. */
export default function ExportCheck({ projectId, query }) {
  if (query.isError) return <QueryPlaceholder query={query} />;

  const progressBar = <ProgressBar label="Checking for unfinished work" />;
  if (!query.data) return progressBar;

  const { findings, missingPhotos, counts } = query.data;
  if (findings.length === 0 && query.isFetching) return progressBar;
  if (Object.values(counts).every((count) => count === 0)) {
    return <Banner tone="neutral" message="There is nothing to export yet. Add a sample point or draw a feature." />;
  }
  if (findings.length === 0) return <Banner tone="success" message="Nothing is missing or unfinished." />;

  return (
    <>
      <FindingList projectId={projectId} findings={findings} />
      {missingPhotos.length > 0 && <PhotoDownload photos={missingPhotos} onDownloaded={query.refetch} />}
      {query.isFetching && progressBar}
    </>
  );
}
