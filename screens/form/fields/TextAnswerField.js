import AnswerInput from './AnswerInput.js';
import FieldLabel from './FieldLabel.js';
import FieldStack from './FieldStack.js';
import SuggestionChips from './SuggestionChips.js';
import { useAnswerField } from './useAnswerField.js';

const trimText = (text) => text.trim();

/** Field type `text`. */
export default function TextAnswerField({ field }) {
  const { value, setValue, isReadOnly, hasError } = useAnswerField(field.id);
  const { normalize = trimText } = field;

  return (
    <FieldStack>
      <FieldLabel field={field} />
      <AnswerInput
        aria-label={field.label}
        value={value}
        toAnswer={(text) => normalize(text) || null}
        onChange={setValue}
        multiline={field.isMultiline}
        // Autocorrect rewrites soil series, codes and surnames.
        autoCorrect={field.isMultiline === true}
        readOnly={isReadOnly}
        hasError={hasError}
      />
      <SuggestionChips field={field} />
    </FieldStack>
  );
}
