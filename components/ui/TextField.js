import FieldFrame from './FieldFrame.js';
import Input from './Input.js';

/** An Input in a FieldFrame; takes the props of both. */
export default function TextField({ label, hint, error, labelAccessory, ...inputProps }) {
  return (
    <FieldFrame label={label} hint={hint} error={error} labelAccessory={labelAccessory}>
      <Input aria-label={label} hasError={Boolean(error)} {...inputProps} />
    </FieldFrame>
  );
}
