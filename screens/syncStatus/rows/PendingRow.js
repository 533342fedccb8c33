import { joinDetails } from '@sedgeline/domain/text.js';
import ListRow from '../../../components/ui/ListRow.js';
import RowGroup from '../../../components/ui/RowGroup.js';

/** A record that waits for the next sync. */
export default function PendingRow({ item }) {
  const change = item.op === 'delete' ? `${item.typeLabel} removed` : item.typeLabel;

  return (
    <RowGroup>
      <ListRow icon="clock-outline" title={item.label} subtitle={joinDetails([change, item.projectName])} />
    </RowGroup>
  );
}
