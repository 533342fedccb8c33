import { formatCount, joinDetails } from '@sedgeline/domain/text.js';
import { xor } from 'es-toolkit';
import CheckboxRow from '../../components/ui/CheckboxRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { EXPORT_CONTENTS } from '../../formats/export/contents.js';
import ExportCheck from './ExportCheck.js';
import ScopeField from './ScopeField.js';
import { useExportCheck } from './useExportCheck.js';

function describeCounts(counts = {}) {
  return joinDetails(Object.entries(counts).map(([noun, count]) => count > 0 && formatCount(count, noun)));
}

/** What `request` covers, what is unfinished in it, and its choice of contents. */
export default function ExportOptions({ request, onChangeSheets, onChangeContents }) {
  const { projectId, datasheetIds, contentIds } = request;
  const checkQuery = useExportCheck({ projectId, datasheetIds });
  const contents = EXPORT_CONTENTS.filter(({ needsProject }) => !(needsProject && datasheetIds));

  return (
    <ScrollContent>
      <ScopeField
        projectId={projectId}
        datasheetIds={datasheetIds}
        summary={describeCounts(checkQuery.data?.counts)}
        onChange={onChangeSheets}
      />

      <SectionHeading>Before you export</SectionHeading>
      <ExportCheck projectId={projectId} query={checkQuery} />

      <SectionHeading>Contents</SectionHeading>
      <RowGroup>
        {contents.map(({ id, label, description }) => (
          <CheckboxRow
            key={id}
            label={label}
            description={description}
            isChecked={contentIds.includes(id)}
            onChange={() => onChangeContents(xor(contentIds, [id]))}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
