import { StyleSheet, View } from 'react-native';
import PhotoSection from '../../../components/photos/PhotoSection.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import { spacing } from '../../../theme.js';
import { useFormState } from '../formState.js';
import TextAnswerField from './TextAnswerField.js';

/** Field type `photoLog`: the sheet's photos, or the reason that it has none. */
export default function PhotoLogField({ field }) {
  const projectId = useFormState((state) => state.datasheet.projectId);
  const datasheetId = useFormState((state) => state.datasheet.id);
  const photoCount = useFormState((state) => state.reviewContext.photos?.length);
  const [reasonField] = field.subfields;

  return (
    <View style={styles.log}>
      <PhotoSection projectId={projectId} parentId={datasheetId} />
      {photoCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {field.hint}
        </AppText>
      )}
      {photoCount === 0 && (
        <Card>
          <TextAnswerField field={reasonField} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  log: { gap: spacing.md },
});
