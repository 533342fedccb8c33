import { joinDetails } from '@sedgeline/domain/text.js';
import Badge from '../../../components/ui/Badge.js';
import ListRow from '../../../components/ui/ListRow.js';
import RowGroup from '../../../components/ui/RowGroup.js';

/** A photo or map layer whose file is only on this phone. */
export default function UploadRow({ upload }) {
  return (
    <RowGroup>
      <ListRow
        icon="cloud-upload-outline"
        title={upload.label}
        subtitle={joinDetails([upload.typeLabel, upload.projectName, upload.lastError])}
        trailing={upload.uploadState === 'failed' ? <Badge tone="error" label="Failed" /> : <Badge label="Waiting" />}
      />
    </RowGroup>
  );
}
