import QueryPlaceholder from '../../../components/ui/QueryPlaceholder.js';
import Screen from '../../../components/ui/Screen.js';
import { usePhotos } from '../../../hooks/usePhotos.js';
import PhotoViewer from './PhotoViewer.js';

/** Shows the photo `photoId`, among those of the record `parentId` or else of the project `projectId`. */
export default function PhotoViewerScreen({ route }) {
  const { projectId, parentId, photoId } = route.params;
  const photosQuery = usePhotos({ projectId, parentId });
  if (photosQuery.data?.length > 0) return <PhotoViewer photos={photosQuery.data} initialPhotoId={photoId} />;

  return (
    <Screen title="Photo">
      <QueryPlaceholder query={photosQuery} missingMessage="This photo was deleted." />
    </Screen>
  );
}
