import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import ListRow from '../../components/ui/ListRow.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import RowGroup from '../../components/ui/RowGroup.js';
import { useServices } from '../../hooks/useServices.js';
import { createReceiverScan } from '../../location/receiver/receiverScan.js';
import BluetoothProblemBanner from './BluetoothProblemBanner.js';

/**
 * Starts a scan when it appears, and lists what it finds.
 *
 * @param {object} props
 * @param {(receiver: {id: string, name: string}) => void} props.onPair
 */
export default function ReceiverScanner({ onPair }) {
  const { bluetooth } = useServices();
  const [scan] = useState(() => createReceiverScan(bluetooth));
  const { status, devices } = useStore(scan.store);

  useEffect(() => {
    scan.start();
    return scan.stop;
  }, [scan]);

  return (
    <>
      <BluetoothProblemBanner status={status} />
      {devices.length > 0 && (
        <RowGroup>
          {devices.map(({ id, name, hasSerialService }) => (
            <ListRow
              key={id}
              aria-label={`Pair ${name}`}
              icon={hasSerialService ? 'satellite-variant' : 'bluetooth'}
              title={name}
              subtitle={hasSerialService ? 'Tap to pair' : 'May not be a receiver'}
              onPress={() => onPair({ id, name })}
            />
          ))}
        </RowGroup>
      )}
      {status === 'finished' && devices.length === 0 && (
        <Banner tone="neutral" message="Nothing found. Switch the receiver on and close any other app that uses it." />
      )}
      {status === 'scanning' ? (
        <ProgressBar label="Looking for receivers" />
      ) : (
        <Button variant="outlined" icon="refresh" label="Scan again" onPress={scan.start} />
      )}
    </>
  );
}
