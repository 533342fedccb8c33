import { useNavigation } from '@react-navigation/native';
import { describeCourse } from '@sedgeline/domain/map/course.js';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import Icon from '../../components/ui/Icon.js';
import IconButton from '../../components/ui/IconButton.js';
import { useHeading } from '../../hooks/useLocation.js';
import { shadows, spacing } from '../../theme.js';
import { describeTarget } from './describeTarget.js';

/** The arrow points at `position` as the phone is held, or as on the map when there is no compass heading. */
function Course({ fix, position }) {
  const headingDeg = useHeading();
  const { bearingDeg, text } = describeCourse([fix.lon, fix.lat], position);

  return (
    <View accessible aria-label={`From your position: ${text}`} style={styles.row}>
      <View style={{ transform: [{ rotate: `${Math.round(bearingDeg - (headingDeg ?? 0))}deg` }] }}>
        <Icon name="navigation" color="secondary" />
      </View>
      <AppText variant="number" color="secondary" style={styles.fill}>
        {text}
      </AppText>
    </View>
  );
}

function Attributes({ attributes }) {
  const entries = Object.entries(attributes);
  if (entries.length === 0) return <AppText variant="caption">This shape has no attributes.</AppText>;

  return (
    <ScrollView style={styles.attributes} persistentScrollbar>
      {entries.map(([name, value]) => (
        <View key={name} accessible aria-label={`${name}: ${value}`} style={styles.attribute}>
          <AppText variant="caption" color="textSecondary" style={styles.fill}>
            {name}
          </AppText>
          <AppText variant="caption" selectable style={styles.attributeValue}>
            {String(value)}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

/**
 * Describes what the user tapped, with its distance and bearing.
 *
 * @param {object} props
 * @param {object} props.target - the `target` of the selected shape or point
 * @param {number[]} props.position - the point's `[lon, lat]`, or where the shape was tapped
 * @param {object|null} props.fix
 * @param {() => void} props.onClose
 */
export default function SelectionCard({ target, position, fix, onClose }) {
  const navigation = useNavigation();
  const { title, subtitle, route } = describeTarget(target);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        {route && (
          <Button
            label="Open"
            aria-label={`Open ${title}`}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        )}
        <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
      </View>
      {target.attributes && <Attributes attributes={target.attributes} />}
      {fix ? (
        <Course fix={fix} position={position} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          Distance and bearing show once there is a position.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.floating, gap: spacing.sm, paddingVertical: spacing.md, paddingRight: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  attributes: { maxHeight: 104 },
  attribute: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 2, paddingRight: spacing.md },
  attributeValue: { flex: 2 },
});
