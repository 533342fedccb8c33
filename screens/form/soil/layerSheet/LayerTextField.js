import FieldFrame from '../../../../components/ui/FieldFrame.js';
import AnswerInput from '../../fields/AnswerInput.js';
import { useLayer } from '../useLayer.js';

/**
 * @param {object} props - and any prop of Input
 * @param {string} props.fieldId - of the layer row
 * @param {string} props.name - the row's key that holds the text
 */
export default function LayerTextField({ fieldId, name, label, hint, ...inputProps }) {
  const { row, updateLayer } = useLayer(fieldId);

  return (
    <FieldFrame label={label} hint={hint}>
      <AnswerInput
        aria-label={label}
        value={row[name]}
        toAnswer={(text) => text.trim() || null}
        onChange={(text) => updateLayer({ [name]: text })}
        {...inputProps}
      />
    </FieldFrame>
  );
}
