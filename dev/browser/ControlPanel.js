import { useStore } from 'zustand';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import CheckboxRow from '../../components/ui/CheckboxRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { TEST_LOGINS } from '../testLogins.js';
import CameraControls from './CameraControls.js';
import LocationControls from './LocationControls.js';

/** Switches for the simulated phone, and the test logins. */
export default function ControlPanel({ controls }) {
  const { isOnline } = useStore(controls.network.state);
  const { isActive } = useStore(controls.appState.state);

  return (
    <>
      <SectionHeading>Test logins</SectionHeading>
      <Card>
        {Object.values(TEST_LOGINS).map(({ email, password }) => (
          <AppText key={email} selectable variant="smallNumber">
            {`${email}\n${password}`}
          </AppText>
        ))}
        <AppText variant="caption" color="textSecondary">
          A second browser profile is a second phone.
        </AppText>
      </Card>
      <SectionHeading>Phone</SectionHeading>
      <RowGroup>
        <CheckboxRow label="Network on" isChecked={isOnline} onChange={controls.network.setOnline} />
        <CheckboxRow label="App in the foreground" isChecked={isActive} onChange={controls.appState.setActive} />
      </RowGroup>
      <LocationControls controls={controls} />
      <CameraControls camera={controls.camera} />
    </>
  );
}
