import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import { TONES } from '../ui/tones.js';
import Touchable from '../ui/Touchable.js';
import Thumbnail from './Thumbnail.js';
import { UPLOAD_BADGES } from './uploadBadges.js';

/** A photo's thumbnail over its caption and its `uploadState`. */
export default function PhotoTile({ photo, uploadState, onPress }) {
  const { tone, icon, label } = UPLOAD_BADGES[uploadState];
  const stateColor = TONES[tone].content;
  const caption = photo.caption || 'No caption';

  return (
    <Touchable aria-label={`Photo: ${caption}, ${label}`} onPress={onPress}>
      <Thumbnail photo={photo} />
      <AppText
        variant="caption"
        color={photo.caption ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.caption}
      >
        {caption}
      </AppText>
      <View style={styles.state}>
        <Icon name={icon} color={stateColor} size={14} />
        <AppText variant="badge" color={stateColor} style={styles.stateLabel}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.xs },
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stateLabel: { flexShrink: 1 },
});
