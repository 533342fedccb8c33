import { NOT_FOUND } from '@sedgeline/domain/calc/soil/observations.js';
import Chip from '../../../components/ui/Chip.js';
import FieldFrame from '../../../components/ui/FieldFrame.js';
import RadioChips from '../../../components/ui/RadioChips.js';
import { useIsReadOnly } from '../formState.js';
import MeasurementField from './MeasurementField.js';

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/**
 * Asks for one site or layer observation. A second tap on the chosen answer clears it.
 *
 * @param {object} props
 * @param {{type: 'yesNo'|'depth', label: string, question: string}} props.observation
 * @param {(value: *) => void} props.onChange
 */
export default function ObservationQuestion({ observation: { type, label, question }, value, onChange }) {
  const isReadOnly = useIsReadOnly();
  const toggleChoice = (choice) => onChange(choice === value ? null : choice);

  return (
    <FieldFrame label={question}>
      {type === 'yesNo' ? (
        <RadioChips
          label={label}
          options={YES_NO_OPTIONS}
          value={value}
          disabled={isReadOnly}
          onChange={toggleChoice}
        />
      ) : (
        <>
          <MeasurementField
            label="Depth (in)"
            aria-label={`${label}, depth in inches`}
            unit="in"
            value={value === NOT_FOUND ? null : value}
            readOnly={isReadOnly}
            onChange={onChange}
          />
          <Chip
            role="checkbox"
            label="None found"
            isSelected={value === NOT_FOUND}
            disabled={isReadOnly}
            onPress={() => toggleChoice(NOT_FOUND)}
          />
        </>
      )}
    </FieldFrame>
  );
}
