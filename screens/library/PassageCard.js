import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useColors } from '../../hooks/useColors.js';
import { ROUTES } from '../../navigation/routes.js';
import { fonts, spacing } from '../../theme.js';

/** A search result that opens its passage. */
export default function PassageCard({ passage }) {
  const colors = useColors();
  const navigation = useNavigation();
  const matchStyle = [styles.match, { color: colors.text, backgroundColor: colors.primaryContainer }];

  return (
    <Card style={styles.card} onPress={() => navigation.navigate(ROUTES.document, { topic: passage.id })}>
      <AppText variant="badge" color="primary">
        {passage.documentTitle}
      </AppText>
      <AppText variant="heading">{passage.title}</AppText>
      {passage.snippet.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {passage.snippet.map(({ text, isMatch }, index) => (
            <Text key={index} style={isMatch && matchStyle}>
              {text}
            </Text>
          ))}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
  match: { fontFamily: fonts.bold },
});
