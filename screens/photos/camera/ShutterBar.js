import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sedgeline/domain/text.js';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Thumbnail from '../../../components/photos/Thumbnail.js';
import Badge from '../../../components/ui/Badge.js';
import Button from '../../../components/ui/Button.js';
import Icon from '../../../components/ui/Icon.js';
import Touchable from '../../../components/ui/Touchable.js';
import { useColors } from '../../../hooks/useColors.js';
import { ROUTES } from '../../../navigation/routes.js';
import { radius, spacing } from '../../../theme.js';

const SHUTTER_SIZE = 76;
const THUMBNAIL_SIZE = 56;

/** The shutter button, between the last of `photos` and Done. */
export default function ShutterBar({ photos, filter, isReady, isBusy, onPress }) {
  const colors = useColors();
  const navigation = useNavigation();
  const lastPhoto = photos.at(-1);

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {lastPhoto && (
          <Touchable
            aria-label={`Review ${formatCount(photos.length, 'photo')}`}
            style={styles.thumbnail}
            onPress={() => navigation.navigate(ROUTES.photoViewer, { ...filter, photoId: lastPhoto.id })}
          >
            <Thumbnail photo={lastPhoto} isCompact />
            <Badge tone="success" label={String(photos.length)} style={styles.count} />
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label="Take photo"
        aria-busy={isBusy}
        disabled={!isReady || isBusy}
        style={[styles.shutter, { borderColor: colors.primary }]}
        onPress={onPress}
      >
        <View style={[styles.shutterFill, { backgroundColor: colors.primary }]}>
          {isBusy ? <ActivityIndicator color={colors.onPrimary} /> : <Icon name="camera" color="onPrimary" size={28} />}
        </View>
      </Touchable>
      <View style={styles.side}>
        <Button
          variant="outlined"
          label="Done"
          disabled={isBusy}
          style={styles.done}
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs },
  side: { flex: 1 },
  thumbnail: { width: THUMBNAIL_SIZE },
  count: { position: 'absolute', top: -spacing.sm, right: -spacing.md },
  shutter: { width: SHUTTER_SIZE, height: SHUTTER_SIZE, padding: 3, borderWidth: 3, borderRadius: radius.pill },
  shutterFill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  done: { alignSelf: 'flex-end', paddingHorizontal: spacing.xl },
});
