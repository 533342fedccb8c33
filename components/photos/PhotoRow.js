import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useFileTransfers } from '../../hooks/useRecordFile.js';
import { ROUTES } from '../../navigation/routes.js';
import { spacing } from '../../theme.js';
import PhotoTile from './PhotoTile.js';
import { useColumnCount } from './useColumnCount.js';

/**
 * One row of a grid of tiles that open the viewer.
 *
 * @param {object} props
 * @param {object[]} props.photos - at most `useColumnCount()` of them
 * @param {{projectId: string, parentId?: string}} props.filter - the photos that the viewer pages through
 */
export default function PhotoRow({ photos, filter }) {
  const navigation = useNavigation();
  const { getUploadState } = useFileTransfers();
  const columnCount = useColumnCount();

  return (
    <View style={styles.row}>
      {photos.map((photo) => (
        <View key={photo.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <PhotoTile
            photo={photo}
            uploadState={getUploadState(photo)}
            onPress={() => navigation.navigate(ROUTES.photoViewer, { ...filter, photoId: photo.id })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  cell: { paddingHorizontal: spacing.xs },
});
