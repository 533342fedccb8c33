import { NOT_FOUND } from '@sedgeline/domain/calc/soil/observations.js';
import Chip from '../../../components/ui/Chip.js';
import FieldFrame from '../../../components/ui/FieldFrame.js';
import YesNoChips from '../fields/YesNoChips.js';
import { useIsReadOnly } from '../formState.js';
import MeasurementField from './MeasurementField.js';

/**
 * Asks for one site or layer observation. A second tap on the chosen answer clears it.
 *
 * @param {object} props
 * @param {{type: 'yesNo'|'depth', label: string, question: string}} props.observation
 * @param {(value: *) => void} props.onChange
 */
export default function ObservationQuestion({ observation: { type, label, question }, value, onChange }) {
  const isReadOnly = useIsReadOnly();
  const isNotFound = value === NOT_FOUND;

  return (
    <FieldFrame label={question}>
      {type === 'yesNo' ? (
        <YesNoChips label={label} value={value} disabled={isReadOnly} onChange={onChange} />
      ) : (
        <>
          <MeasurementField
            label="Depth (in)"
            aria-label={`${label}, depth in inches`}
            unit="in"
            value={isNotFound ? null : value}
            readOnly={isReadOnly}
            onChange={onChange}
          />
          <Chip
            role="checkbox"
            label="None found"
            isSelected={isNotFound}
            disabled={isReadOnly}
            onPress={() => onChange(isNotFound ? null : NOT_FOUND)}
          />
        </>
      )}
    </FieldFrame>
  );
}
