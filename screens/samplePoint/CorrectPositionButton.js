import { useNavigation } from '@react-navigation/native';
import Button from '../../components/ui/Button.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import { ROUTES } from '../../navigation/routes.js';
import { hasLockedSheet, LOCKED_POSITION_MESSAGE } from './correctPosition.js';

/** Opens Correct position, or says why the position cannot change. */
export default function CorrectPositionButton({ samplePoint: { id, projectId }, datasheets }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  function handlePress() {
    if (hasLockedSheet(datasheets)) showSnackbar({ message: LOCKED_POSITION_MESSAGE });
    else navigation.navigate(ROUTES.correctPosition, { projectId, samplePointId: id });
  }

  return <Button variant="outlined" icon="crosshairs-gps" label="Correct position" onPress={handlePress} />;
}
