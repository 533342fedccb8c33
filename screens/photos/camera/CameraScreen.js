import EmptyState from '../../../components/ui/EmptyState.js';
import QueryPlaceholder from '../../../components/ui/QueryPlaceholder.js';
import Screen from '../../../components/ui/Screen.js';
import { usePhotoParent } from '../../../hooks/usePhotos.js';
import { useServices } from '../../../hooks/useServices.js';
import CameraSession from './CameraSession.js';
import { useCameraAccess } from './useCameraAccess.js';

/** Takes photos for one record. Route params: `projectId` and `parentId`. */
export default function CameraScreen({ route }) {
  const { projectId, parentId } = route.params;
  const { camera } = useServices();
  const { isGranted, isDenied, isActive } = useCameraAccess();
  const parentQuery = usePhotoParent(parentId);
  const parent = parentQuery.data;

  if (parent && isGranted) {
    return <CameraSession filter={{ projectId, parentId }} parent={parent} isActive={isActive} />;
  }

  return (
    <Screen title="Take photos" subtitle={parent?.title}>
      {!parent && <QueryPlaceholder query={parentQuery} />}
      {parent && isDenied && (
        <EmptyState
          icon="camera-off-outline"
          message="Sedgeline is not allowed to use the camera. Allow it in the phone’s settings to take photos."
          actionLabel="Open settings"
          onAction={() => camera.openSettings()}
        />
      )}
    </Screen>
  );
}
