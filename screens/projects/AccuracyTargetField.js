import { convertFeetToMeters } from '@sedgeline/domain/calc/units.js';
import { useController } from 'react-hook-form';
import FieldFrame from '../../components/ui/FieldFrame.js';
import RadioChips from '../../components/ui/RadioChips.js';

const LABEL = 'Accuracy target';

const TARGET_OPTIONS = [
  { value: null, label: 'None' },
  { value: 0.1, label: '4 in' },
  { value: convertFeetToMeters(1), label: 'Sub-foot' },
  { value: 1, label: 'Sub-meter' },
  { value: convertFeetToMeters(10), label: '10 ft' },
  { value: convertFeetToMeters(20), label: '20 ft' },
];

/** The project editor's accuracy target, stored in meters. */
export default function AccuracyTargetField({ control }) {
  const { field } = useController({ control, name: 'accuracyTargetM' });

  return (
    <FieldFrame label={LABEL} hint="The phone warns and vibrates when a point or flag is less accurate than this.">
      <RadioChips label={LABEL} options={TARGET_OPTIONS} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
