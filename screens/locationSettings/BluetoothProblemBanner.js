import { Platform } from 'react-native';
import Banner from '../../components/ui/Banner.js';
import { useServices } from '../../hooks/useServices.js';

const REQUIRED_PERMISSIONS = Platform.OS === 'ios' ? 'Bluetooth' : 'Nearby devices and precise location';

const PROBLEM_MESSAGES = {
  bluetoothOff: 'Bluetooth is off. Turn it on to reach the receiver.',
  bluetoothDenied: `Allow Sedgeline to use ${REQUIRED_PERMISSIONS} to reach the receiver.`,
  bluetoothUnsupported: 'This phone does not have Bluetooth Low Energy.',
  noSerialService: 'This device does not send positions over Bluetooth Low Energy. See "Receiver not listed?" below.',
  failed: 'The scan could not run. Check that Bluetooth and location are on, then scan again.',
};

/** Explains `status`, of a scan or of the receiver connection, when it is a problem that the user can act on. */
export default function BluetoothProblemBanner({ status }) {
  const { phoneLocation } = useServices();
  if (!(status in PROBLEM_MESSAGES)) return null;

  return (
    <Banner
      message={PROBLEM_MESSAGES[status]}
      actionLabel={status === 'bluetoothDenied' ? 'Open settings' : undefined}
      onAction={() => phoneLocation.openSettings()}
    />
  );
}
