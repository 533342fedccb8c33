import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { useServices } from '../../hooks/useServices.js';
import { radius, spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import { useThumbnail } from './useThumbnail.js';

/**
 * A square preview of a photo, as wide as its container.
 *
 * @param {object} props
 * @param {object} props.photo
 * @param {boolean} [props.isCompact] - leaves out the text that says why there is no picture
 */
export default function Thumbnail({ photo, isCompact = false }) {
  const colors = useColors();
  const { fileSystem } = useServices();
  const { data: uri, isError, isPending } = useThumbnail(photo);

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
      {uri && (
        <Image testID="thumbnail" source={{ uri: fileSystem.getImageUri(uri) }} style={StyleSheet.absoluteFill} />
      )}
      {isPending && <ActivityIndicator aria-label="Loading" color={colors.primary} />}
      {isError && <Icon name="image-off-outline" color="textSecondary" />}
      {isError && !isCompact && (
        <AppText variant="badge" color="textSecondary" style={styles.reason}>
          {photo.remoteKey ? 'Not downloaded' : 'On another phone'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  reason: { padding: spacing.xs, textAlign: 'center' },
});
