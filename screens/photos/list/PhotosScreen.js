import { formatCount } from '@sedgeline/domain/text.js';
import DownloadPanel from '../../../components/photos/DownloadPanel.js';
import EmptyState from '../../../components/ui/EmptyState.js';
import QueryPlaceholder from '../../../components/ui/QueryPlaceholder.js';
import Screen from '../../../components/ui/Screen.js';
import { usePhotos } from '../../../hooks/usePhotos.js';
import PhotoList from './PhotoList.js';

/** All the photos of the project `projectId`, or of its record `parentId`. */
export default function PhotosScreen({ route }) {
  const { projectId, parentId } = route.params;
  const filter = { projectId, parentId };
  const photosQuery = usePhotos(filter);
  const photos = photosQuery.data;

  if (photos?.length > 0) {
    return (
      <Screen title="Photos" subtitle={formatCount(photos.length, 'photo')} footer={<DownloadPanel photos={photos} />}>
        <PhotoList photos={photos} filter={filter} />
      </Screen>
    );
  }

  return (
    <Screen title="Photos">
      {photos ? (
        <EmptyState
          icon="camera-outline"
          message="No photos yet. Take them from a data sheet’s Photos tab, a feature or an observation point."
        />
      ) : (
        <QueryPlaceholder query={photosQuery} />
      )}
    </Screen>
  );
}
