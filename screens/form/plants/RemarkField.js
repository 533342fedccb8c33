import AnswerInput from '../fields/AnswerInput.js';
import FieldLabel from '../fields/FieldLabel.js';

/** The reason for overriding one of a plant's defaults. Put it inside a FieldStack. */
export default function RemarkField({ label, value, onChange }) {
  return (
    <>
      <FieldLabel field={{ label }} />
      <AnswerInput aria-label={label} value={value} toAnswer={(text) => text.trim()} onChange={onChange} />
    </>
  );
}
