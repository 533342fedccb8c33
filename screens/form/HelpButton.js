import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/ui/IconButton.js';
import { ROUTES } from '../../navigation/routes.js';
import { spacing } from '../../theme.js';

/**
 * Opens a topic of the reference library.
 *
 * @param {object} props - and any prop of IconButton
 * @param {string} props.topic - `<documentId>#<anchor>`
 * @param {string} props.subject - completes the button's name, "Help: …"
 */
export default function HelpButton({ topic, subject, ...buttonProps }) {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="help-circle-outline"
      label={`Help: ${subject}`}
      color="textSecondary"
      onPress={() => navigation.navigate(ROUTES.document, { topic })}
      style={styles.inline}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the full touch target without making the line of text beside it taller.
  inline: { margin: -spacing.md },
});
