import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/ui/Button.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useFormStore } from '../formState.js';

/** Opens Identify plant for `unknownName`, once the sheet's entries are stored. `onLeave` runs first. */
export default function IdentifyButton({ unknownName, onLeave }) {
  const navigation = useNavigation();
  const formStore = useFormStore();

  async function openIdentifyPlant() {
    const { datasheet, saveChanges } = formStore.getState();
    onLeave();
    if (await saveChanges()) navigation.navigate(ROUTES.identifyPlant, { projectId: datasheet.projectId, unknownName });
  }

  return <Button variant="outlined" icon="find-replace" label="Identify on all sheets" onPress={openIdentifyPlant} />;
}
