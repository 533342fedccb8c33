import { StyleSheet } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import { spacing } from '../../theme.js';

/** A running export. Cancel is not in the footer, where a double tap on Export would press it. */
export default function ExportProgress({ progress, onCancel }) {
  return (
    <ScrollContent>
      <Card style={styles.card}>
        <AppText role="heading" variant="heading">
          Making your export
        </AppText>
        <ProgressBar label="Reading the project" {...progress} />
        <AppText variant="caption" color="textSecondary">
          Leaving this screen cancels the export.
        </AppText>
        <Button variant="outlined" label="Cancel" onPress={onCancel} />
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
