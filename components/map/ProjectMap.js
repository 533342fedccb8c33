import { useNavigation } from '@react-navigation/native';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import { ROUTES } from '../../navigation/routes.js';
import { shadows } from '../../theme.js';
import FixChip from '../location/FixChip.js';
import LocationBanner from '../location/LocationBanner.js';
import MapButton from './MapButton.js';
import MapCanvas from './MapCanvas.js';

/**
 * A MapCanvas for field work, with the state of the fix and buttons for the project's layers and the user's position.
 *
 * @param {object} props - and any prop of MapCanvas
 * @param {object} props.project
 */
export default function ProjectMap({ project, camera, fix, status, bottomButtons, ...canvasProps }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  function centerOnFix() {
    if (fix) camera.centerOn([fix.lon, fix.lat]);
    else showSnackbar({ message: 'There is no current position yet.' });
  }

  function openLayers() {
    navigation.navigate(ROUTES.mapLayers, { projectId: project.id });
  }

  return (
    <MapCanvas
      camera={camera}
      fix={fix}
      status={
        <>
          <FixChip fix={fix} accuracyTargetM={project.accuracyTargetM} style={shadows.floating} />
          <LocationBanner />
          {status}
        </>
      }
      topButtons={<MapButton icon="layers" label="Map layers" onPress={openLayers} />}
      bottomButtons={
        <>
          {bottomButtons}
          <MapButton icon="crosshairs-gps" label="Center on my position" onPress={centerOnFix} />
        </>
      }
      {...canvasProps}
    />
  );
}
