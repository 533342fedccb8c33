import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sedgeline/domain/text.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import ChipRow from '../../../components/ui/ChipRow.js';
import { useRecordStore } from '../../../hooks/useRecords.js';
import { ROUTES } from '../../../navigation/routes.js';
import DiscardButton from './DiscardButton.js';

/** A project that the user was removed from, which stays on the phone for its unsynced work. */
export default function ReadOnlyProjectCard({ project }) {
  const navigation = useNavigation();
  const store = useRecordStore();
  const unsyncedText = formatCount(project.unsyncedCount, 'unsynced record');

  return (
    <Card>
      <AppText variant="label">{project.name}</AppText>
      <AppText variant="caption" color="textSecondary">
        It holds {unsyncedText}. Ask the lead to add you again, then retry, or export your work.
      </AppText>
      <ChipRow>
        <Button
          variant="outlined"
          label="Export project"
          onPress={() => navigation.navigate(ROUTES.export, { projectId: project.id })}
        />
        <DiscardButton
          name={project.name}
          title={`Remove ${project.name} from this phone?`}
          message={`You lose ${unsyncedText}.`}
          onDiscard={() => store.discardReadOnlyProject(project.id)}
        />
      </ChipRow>
    </Card>
  );
}
