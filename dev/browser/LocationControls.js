import { useStore } from 'zustand';
import CheckboxRow from '../../components/ui/CheckboxRow.js';
import RadioChips from '../../components/ui/RadioChips.js';
import RowGroup from '../../components/ui/RowGroup.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import TextField from '../../components/ui/TextField.js';
import { FIX_QUALITY_LABELS, formatCoordinates } from '../../location/fixLabels.js';
import { parseCoordinates } from '../../location/parseCoordinates.js';
import { DEFAULT_POSITION } from '../fakes/phoneLocation.js';

const ACCURACY_OPTIONS = [0.5, 3, 12, 45].map((value) => ({ value, label: `${value} m` }));
const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Allowed' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'denied', label: 'Denied' },
];
const RECEIVER_ACCURACIES_M = { none: null, autonomous: 2.4, dgps: 0.5, rtk_fixed: 0.02 };
const QUALITY_OPTIONS = Object.keys(RECEIVER_ACCURACIES_M).map((value) => ({
  value,
  label: FIX_QUALITY_LABELS[value],
}));

/** Controls for the simulated phone's position and its Bluetooth receiver. */
export default function LocationControls({ controls: { appState, bluetooth, phoneLocation } }) {
  const { position, permission, hasSignal, isWalking } = useStore(phoneLocation.state);
  const { adapterState } = useStore(bluetooth.adapter);
  const receiver = useStore(bluetooth.receiver);

  function changePosition(text) {
    const coordinates = parseCoordinates(text);
    if (!coordinates.error) phoneLocation.setPosition(coordinates);
  }

  /** On a phone the user leaves the app to change a permission. */
  function changePermission(nextPermission) {
    appState.setActive(false);
    phoneLocation.setPermission(nextPermission);
    appState.setActive(true);
  }

  return (
    <>
      <SectionHeading>Simulated GPS</SectionHeading>
      <TextField label="Move to" defaultValue={formatCoordinates(DEFAULT_POSITION)} onChangeText={changePosition} />
      <RadioChips
        label="Simulated error"
        options={ACCURACY_OPTIONS}
        value={position.accuracyM}
        onChange={(accuracyM) => phoneLocation.setPosition({ accuracyM })}
      />
      <RadioChips label="Permission" options={PERMISSION_OPTIONS} value={permission} onChange={changePermission} />
      <RowGroup>
        <CheckboxRow label="Signal" isChecked={hasSignal} onChange={phoneLocation.setSignal} />
        <CheckboxRow label="Walk in a loop" isChecked={isWalking} onChange={phoneLocation.setWalking} />
        <CheckboxRow
          label="Mock provider"
          isChecked={position.mocked}
          onChange={(mocked) => phoneLocation.setPosition({ mocked })}
        />
      </RowGroup>

      <SectionHeading>Simulated receiver</SectionHeading>
      <RowGroup>
        <CheckboxRow
          label="Bluetooth on"
          isChecked={adapterState === 'on'}
          onChange={(isOn) => bluetooth.setAdapterState(isOn ? 'on' : 'off')}
        />
        <CheckboxRow
          label="Receiver power"
          isChecked={receiver.isPowered}
          onChange={(isPowered) => bluetooth.setReceiver({ isPowered })}
        />
      </RowGroup>
      <RadioChips
        label="Simulated solution"
        options={QUALITY_OPTIONS}
        value={receiver.fixQuality}
        onChange={(fixQuality) => bluetooth.setReceiver({ fixQuality, accuracyM: RECEIVER_ACCURACIES_M[fixQuality] })}
      />
    </>
  );
}
