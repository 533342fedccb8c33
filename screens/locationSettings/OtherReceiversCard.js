import { Platform } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';

const SETUP_STEPS =
  Platform.OS === 'ios'
    ? 'Pair yours in the iPhone’s Bluetooth settings, then choose Phone above.'
    : 'Connect yours in its maker’s app, make that the mock location app in Developer options, then choose Phone above.';

/** Explains the receivers that cannot be paired in the app. */
export default function OtherReceiversCard() {
  return (
    <Card>
      <AppText variant="caption">
        Classic Bluetooth and Made for iPhone (MFi) receivers arrive through the phone’s location. These include most
        Eos, Trimble, Bad Elf, Juniper and Emlid models.
      </AppText>
      <AppText variant="caption">{SETUP_STEPS}</AppText>
    </Card>
  );
}
