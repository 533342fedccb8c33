import { useNavigation } from '@react-navigation/native';
import IconButton from '../ui/IconButton.js';
import { ROUTES } from '../../navigation/routes.js';

/** A header button, so that a receiver can be connected without leaving the point. */
export default function LocationSettingsButton() {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="satellite-variant"
      label="Location settings"
      color="onHeader"
      onPress={() => navigation.navigate(ROUTES.locationSettings)}
    />
  );
}
