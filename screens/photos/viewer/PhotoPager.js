import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import Banner from '../../../components/ui/Banner.js';
import IconButton from '../../../components/ui/IconButton.js';
import { getUserMessage } from '../../../hooks/errorMessages.js';
import { useColors } from '../../../hooks/useColors.js';
import { useRecordFile } from '../../../hooks/useRecordFile.js';
import { spacing } from '../../../theme.js';
import PhotoPage from './PhotoPage.js';

// Only the shown photo and its two neighbors are decoded.
const MOUNTED_PAGE_COUNT = 3;
const MAX_ZOOM_SCALE = 4;

/**
 * Pages through `photos` by swipe or button, with pinch and double-tap zoom.
 *
 * @param {object} props
 * @param {object[]} props.photos
 * @param {number} props.index - of the shown photo
 * @param {(photoId: string) => void} props.onSelect
 */
export default function PhotoPager({ photos, index, onSelect }) {
  const colors = useColors();
  const galleryRef = useRef(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { error, refetch } = useRecordFile('photo', photos[index]);

  useEffect(() => {
    galleryRef.current.setIndex(index);
  }, [index]);

  const selectIndex = (selectedIndex) => onSelect(photos[selectedIndex].id);
  const buttonStyle = [styles.button, { backgroundColor: colors.surface }];

  return (
    <View
      style={[styles.frame, { backgroundColor: colors.photoBackground }]}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <Gallery
        // Gallery keeps the first onIndexChange that it is given, so it starts again when the list changes.
        key={photos.map((photo) => photo.id).join()}
        ref={galleryRef}
        data={photos}
        initialIndex={index}
        windowSize={MOUNTED_PAGE_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        keyExtractor={(photo) => photo.id}
        renderItem={(photo) => <PhotoPage photo={photo} frame={frame} />}
        onIndexChange={selectIndex}
      />
      {error && (
        <Banner
          icon="image-off-outline"
          message={`This photo is not on this phone. ${getUserMessage(error)}`}
          actionLabel={photos[index].remoteKey ? 'Try again' : undefined}
          onAction={() => refetch()}
          style={styles.banner}
        />
      )}
      {index > 0 && (
        <IconButton
          icon="chevron-left"
          label="Previous photo"
          style={[buttonStyle, styles.previous]}
          onPress={() => selectIndex(index - 1)}
        />
      )}
      {index < photos.length - 1 && (
        <IconButton
          icon="chevron-right"
          label="Next photo"
          style={[buttonStyle, styles.next]}
          onPress={() => selectIndex(index + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  banner: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
  button: { position: 'absolute', bottom: spacing.md },
  previous: { left: spacing.md },
  next: { right: spacing.md },
});
