import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Card from '../../../components/ui/Card.js';
import Icon from '../../../components/ui/Icon.js';
import { spacing } from '../../../theme.js';

/** A card of the List tab. Its children go at the right. */
export default function RecordRow({ icon, title, subtitle, isDuplicate, onPress, children }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Icon name={icon} size={24} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <View style={styles.trailing}>
        {isDuplicate && <Badge tone="warning" label="Duplicate" />}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1 },
  trailing: { maxWidth: '50%', alignItems: 'flex-end', gap: spacing.xs },
});
