import { partition } from 'es-toolkit';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { formatFileSize } from '../../formats/formatFileSize.js';
import FindingList from './FindingList.js';

function FindingSection({ title, projectId, findings }) {
  if (findings.length === 0) return null;
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <FindingList projectId={projectId} findings={findings} />
    </>
  );
}

/** The `result` of exportProject: the file, what it lacks, and what is unfinished in it. */
export default function ExportResult({ projectId, result: { fileName, byteCount, findings }, onRestart }) {
  const [omissions, unfinishedWork] = partition(findings, (finding) => Boolean(finding.isOmission));

  return (
    <ScrollContent>
      {omissions.length === 0 ? (
        <Banner tone="success" message="Your export is ready." />
      ) : (
        <Banner message="Your export is ready, but parts are missing." />
      )}
      <RowGroup>
        <ListRow icon="file-check-outline" title={fileName} subtitle={formatFileSize(byteCount)} />
      </RowGroup>
      <FindingSection title="Missing from this export" projectId={projectId} findings={omissions} />
      <FindingSection title="Unfinished in this export" projectId={projectId} findings={unfinishedWork} />
      <Button variant="outlined" label="New export" onPress={onRestart} />
    </ScrollContent>
  );
}
