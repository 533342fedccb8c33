import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@sedgeline/domain/text.js';
import { chunk } from 'es-toolkit';
import { usePhotos } from '../../hooks/usePhotos.js';
import { useProjectAccess } from '../../hooks/useRecords.js';
import { ROUTES } from '../../navigation/routes.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import QueryPlaceholder from '../ui/QueryPlaceholder.js';
import SectionHeading from '../ui/SectionHeading.js';
import PhotoRow from './PhotoRow.js';
import UploadSummary from './UploadSummary.js';
import { useColumnCount } from './useColumnCount.js';

// The section is not virtualized, so more photos than this open in the Photos screen.
const MAX_TILE_COUNT = 12;

/**
 * The latest photos of one record, and the button that takes more. Put it inside a ScrollContent.
 *
 * @param {object} props
 * @param {string} props.projectId
 * @param {string} props.parentId - of a data sheet, a feature or an observation point
 */
export default function PhotoSection({ projectId, parentId }) {
  const filter = { projectId, parentId };
  const navigation = useNavigation();
  const columnCount = useColumnCount();
  const { isReadOnly } = useProjectAccess(projectId);
  const photosQuery = usePhotos(filter);
  const photos = photosQuery.data;
  if (!photos) return <QueryPlaceholder query={photosQuery} />;

  return (
    <>
      <SectionHeading>{joinDetails(['Photos', photos.length])}</SectionHeading>
      {!isReadOnly && (
        <Button
          variant="outlined"
          icon="camera-outline"
          label="Take photos"
          onPress={() => navigation.navigate(ROUTES.camera, filter)}
        />
      )}
      {photos.length === 0 && (
        <AppText variant="caption" color="textSecondary">
          No photos yet. Each one records its time, position and compass bearing for the photo log.
        </AppText>
      )}
      <UploadSummary photos={photos} />
      {chunk(photos.slice(-MAX_TILE_COUNT), columnCount).map((rowPhotos) => (
        <PhotoRow key={rowPhotos[0].id} photos={rowPhotos} filter={filter} />
      ))}
      {photos.length > MAX_TILE_COUNT && (
        <Button
          variant="text"
          label={`Show all ${photos.length} photos`}
          onPress={() => navigation.navigate(ROUTES.photos, filter)}
        />
      )}
    </>
  );
}
