import Button from '../../components/ui/Button.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import BluetoothProblemBanner from './BluetoothProblemBanner.js';

const STATUS_LABELS = { connected: 'Connected', connecting: 'Connecting. Keep it on and nearby.' };

/**
 * @param {object} props
 * @param {string} props.name
 * @param {string} props.status - see location/receiver/receiverConnection.js
 * @param {() => void} props.onForget
 */
export default function PairedReceiver({ name, status, onForget }) {
  return (
    <>
      <RowGroup>
        <ListRow
          icon={status === 'connected' ? 'bluetooth-connect' : 'bluetooth-off'}
          title={name}
          subtitle={STATUS_LABELS[status] ?? 'Not connected'}
          trailing={<Button variant="text" label="Forget" onPress={onForget} />}
        />
      </RowGroup>
      <BluetoothProblemBanner status={status} />
    </>
  );
}
