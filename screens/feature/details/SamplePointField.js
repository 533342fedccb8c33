import { listLinkablePoints } from '@sedgeline/domain/features/featureDetails.js';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import SelectField from '../../../components/ui/SelectField.js';
import { useRecords } from '../../../hooks/useRecords.js';

/** The sample point of `projectId` that is linked to `feature`, in a react-hook-form `control`. Nearest points first. */
export default function SamplePointField({ control, projectId, feature: { coordinates } }) {
  const { value, onChange } = useController({ control, name: 'samplePointId' }).field;
  const { data: samplePoints } = useRecords('samplePoint', { projectId });

  const options = useMemo(() => {
    const linkablePoints = listLinkablePoints({ coordinates, samplePointId: value }, samplePoints ?? []);
    return [{ value: null, label: 'None' }, ...linkablePoints.map(({ id, label }) => ({ value: id, label }))];
  }, [coordinates, samplePoints, value]);

  return <SelectField label="Linked sample point (optional)" options={options} value={value} onChange={onChange} />;
}
