import { ActivityIndicator, Image } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import Icon from '../../../components/ui/Icon.js';
import { useColors } from '../../../hooks/useColors.js';
import { useRecordFile } from '../../../hooks/useRecordFile.js';
import { useServices } from '../../../hooks/useServices.js';

/** The whole of `photo`, as large as fits in `frame` (a width and a height in dp). */
export default function PhotoPage({ photo, frame }) {
  const colors = useColors();
  const { fileSystem } = useServices();
  const { data: uri, isError } = useRecordFile('photo', photo);

  if (isError) return <Icon name="image-off-outline" color="onHeaderSecondary" size={48} />;
  if (!uri) return <ActivityIndicator aria-label="Loading" size="large" color={colors.onHeader} />;

  // The gallery limits panning to this size. The schema allows a photo with no size, which gets a square.
  const aspectRatio = photo.widthPx && photo.heightPx ? photo.widthPx / photo.heightPx : 1;
  return (
    <Image
      accessible
      role="img"
      aria-label={photo.caption || 'Photo with no caption'}
      source={{ uri: fileSystem.getImageUri(uri) }}
      resizeMode="contain"
      // Android would otherwise decode at the size on screen, and zooming in would show no more detail.
      resizeMethod="scale"
      style={fitContainer(aspectRatio, frame)}
    />
  );
}
