import { useStore } from 'zustand';
import CheckboxRow from '../../components/ui/CheckboxRow.js';
import RadioChips from '../../components/ui/RadioChips.js';
import RowGroup from '../../components/ui/RowGroup.js';
import SectionHeading from '../../components/ui/SectionHeading.js';

const SCENE_OPTIONS = [
  { value: 'marsh', label: 'Marsh' },
  { value: 'soilPit', label: 'Soil pit' },
  { value: 'stream', label: 'Stream' },
  { value: 'forest', label: 'Forest' },
];

/** Sets the fake camera's scene and permission. */
export default function CameraControls({ camera }) {
  const { scene, permission } = useStore(camera.state);

  return (
    <>
      <SectionHeading>Camera</SectionHeading>
      <RadioChips label="Camera scene" options={SCENE_OPTIONS} value={scene} onChange={camera.setScene} />
      <RowGroup>
        <CheckboxRow
          label="Camera allowed"
          isChecked={permission === 'granted'}
          onChange={(isAllowed) => camera.setPermission(isAllowed ? 'granted' : 'denied')}
        />
      </RowGroup>
    </>
  );
}
