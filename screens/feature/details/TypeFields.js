import { getKindChanges } from '@sedgeline/domain/features/drawing/draft.js';
import { FEATURE_KIND_LABELS } from '@sedgeline/domain/features/kinds.js';
import { createOptions } from '@sedgeline/domain/forms/fieldBuilders.js';
import { useWatch } from 'react-hook-form';
import FieldFrame from '../../../components/ui/FieldFrame.js';
import RadioChips from '../../../components/ui/RadioChips.js';

const KIND_OPTIONS = createOptions(FEATURE_KIND_LABELS);
const GEOMETRY_OPTIONS = [
  { value: 'polygon', label: 'Polygon' },
  { value: 'line', label: 'Line' },
];

/** The type of `feature` in the react-hook-form `form`. A new feature's name and geometry type follow its type. */
export default function TypeFields({ form, feature, otherFeatures }) {
  const [kind, geometryType] = useWatch({ control: form.control, name: ['kind', 'geometryType'] });
  const isNew = !feature.id;

  function setFields(fields) {
    for (const [name, value] of Object.entries(fields)) form.setValue(name, value, { shouldDirty: true });
  }

  function changeKind(newKind) {
    setFields(isNew ? getKindChanges({ ...feature, ...form.getValues() }, newKind, otherFeatures) : { kind: newKind });
  }

  return (
    <>
      <FieldFrame label="Type">
        <RadioChips label="Type" options={KIND_OPTIONS} value={kind} onChange={changeKind} />
      </FieldFrame>
      {isNew && feature.inclusions.length === 0 && (
        <FieldFrame label="Shape">
          <RadioChips
            label="Shape"
            options={GEOMETRY_OPTIONS}
            value={geometryType}
            onChange={(value) => setFields({ geometryType: value })}
          />
        </FieldFrame>
      )}
    </>
  );
}
