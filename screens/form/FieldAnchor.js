import { uniq } from 'es-toolkit';
import { createContext, use, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/ui/Banner.js';
import FieldError from '../../components/ui/FieldError.js';
import { spacing } from '../../theme.js';
import { selectFieldErrors, selectFieldWarnings } from './formMessages.js';
import { useFormState } from './formState.js';

/** The mounted anchors' views, by field id. */
export const AnchorContext = createContext(null);

/**
 * Wraps a field or a table row. It shows the errors and warnings for `fieldId`, and is where a jump to them scrolls.
 *
 * @param {object} props
 * @param {string} props.fieldId
 * @param {string|null} [props.error] - shown without waiting for Mark complete
 */
export default function FieldAnchor({ fieldId, error, children }) {
  const anchors = use(AnchorContext);
  const fieldErrors = useFormState((state) => selectFieldErrors(state, fieldId));
  const warnings = useFormState((state) => selectFieldWarnings(state, fieldId));
  const errors = error ? uniq([error, ...fieldErrors]) : fieldErrors;

  const registerAnchor = useCallback(
    (view) => {
      if (view) anchors.set(fieldId, view);
      else anchors.delete(fieldId);
    },
    [anchors, fieldId],
  );

  return (
    <View ref={registerAnchor} collapsable={false} testID={`field-${fieldId}`}>
      {children}
      {errors.length + warnings.length > 0 && (
        <View style={styles.messages}>
          {errors.map((message) => (
            <FieldError key={message} message={message} />
          ))}
          {warnings.map((message) => (
            <Banner key={message} message={message} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  messages: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
