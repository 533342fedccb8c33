import AppText from '../../../components/ui/AppText.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { formatCoordinates } from '../../../location/fixLabels.js';
import { useFormState } from '../formState.js';
import FieldLabel from './FieldLabel.js';
import FieldStack from './FieldStack.js';

/** Field type `position`. It shows the sample point's coordinates and stores nothing. */
export default function PositionField({ field }) {
  const samplePointId = useFormState((state) => state.datasheet.samplePointId);
  const { data: samplePoint } = useRecord('samplePoint', samplePointId);
  if (!samplePoint) return null;

  return (
    <FieldStack>
      <FieldLabel field={{ ...field, hint: samplePoint.horizontalDatum }} />
      <AppText selectable variant="smallNumber">
        {formatCoordinates(samplePoint)}
      </AppText>
    </FieldStack>
  );
}
