import { listLinkablePoints } from '@sedgeline/domain/features/featureDetails.js';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import Chip from '../../../components/ui/Chip.js';
import ChipRow from '../../../components/ui/ChipRow.js';
import SelectField from '../../../components/ui/SelectField.js';
import { useRecords } from '../../../hooks/useRecords.js';

const CHIP_COUNT = 3;

/** The sample point of `projectId` that is linked to `feature`, in a react-hook-form `control`. Nearest points first. */
export default function SamplePointField({ control, projectId, feature: { coordinates } }) {
  const { value, onChange } = useController({ control, name: 'samplePointId' }).field;
  // The order follows the link that the field opened with, so that a chip does not move when it is pressed.
  const [initialPointId] = useState(value);
  const { data: samplePoints } = useRecords('samplePoint', { projectId });

  const pointOptions = useMemo(() => {
    const linkablePoints = listLinkablePoints({ coordinates, samplePointId: initialPointId }, samplePoints ?? []);
    return linkablePoints.map(({ id, label }) => ({ value: id, label }));
  }, [coordinates, samplePoints, initialPointId]);

  return (
    <>
      <SelectField
        label="Linked sample point (optional)"
        options={[{ value: null, label: 'None' }, ...pointOptions]}
        value={value}
        onChange={onChange}
      />
      {pointOptions.length > 0 && (
        <ChipRow role="radiogroup" aria-label="Nearest sample points">
          {pointOptions.slice(0, CHIP_COUNT).map((option) => (
            <Chip
              key={option.value}
              role="radio"
              icon="map-marker-outline"
              label={option.label}
              aria-label={`Link ${option.label}`}
              isSelected={option.value === value}
              onPress={() => onChange(option.value === value ? null : option.value)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
