import { findDepthError, findPercentError } from '@sedgeline/domain/forms/soil/validateSoil.js';
import FieldFrame from '../../../components/ui/FieldFrame.js';
import NumberInput from '../fields/NumberInput.js';

/**
 * A depth or percent, with its label beside it and its error below.
 *
 * @param {object} props - and any prop of NumberInput
 * @param {string} props.label
 * @param {'in'|'%'} props.unit
 */
export default function MeasurementField({ label, unit, value, ...inputProps }) {
  const error = unit === 'in' ? findDepthError(value) : findPercentError(value);
  const input = <NumberInput aria-label={label} unit={unit} value={value} hasError={error !== null} {...inputProps} />;

  return <FieldFrame label={label} labelAccessory={input} error={error} />;
}
