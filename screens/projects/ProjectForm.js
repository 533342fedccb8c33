import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { projectSchema } from '@sedgeline/domain/records/schemas.js';
import { pick } from 'es-toolkit';
import { useForm } from 'react-hook-form';
import DiscardPrompt from '../../components/DiscardPrompt.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import FormTextField from '../../components/ui/FormTextField.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useSubmission } from '../../hooks/useSubmission.js';
import { ROUTES } from '../../navigation/routes.js';
import AccuracyTargetField from './AccuracyTargetField.js';
import StateAndRegionFields from './StateAndRegionFields.js';

const EMPTY_PROJECT = { name: '', client: null, state: '', region: null, accuracyTargetM: null };
const formSchema = projectSchema.pick({ name: true, client: true, state: true, region: true, accuracyTargetM: true });

/** The project editor. Without a `project` it creates one, and then opens it. */
export default function ProjectForm({ project }) {
  const navigation = useNavigation();
  const store = useRecordStore();
  const isNew = !project;

  const { control, handleSubmit, formState } = useForm({
    defaultValues: isNew ? EMPTY_PROJECT : pick(project, Object.keys(EMPTY_PROJECT)),
    resolver: zodResolver(formSchema),
  });
  const { isDirty, dirtyFields } = formState;

  function storeProject(fields) {
    if (isNew) return store.createRecord('project', fields);
    // An edit writes only the changed fields, so that it cannot undo a change from another phone.
    return store.updateRecord('project', project.id, pick(fields, Object.keys(dirtyFields)));
  }

  function leaveEditor({ id }) {
    if (isNew) navigation.replace(ROUTES.project, { projectId: id });
    else navigation.goBack();
  }

  const { submit, isBusy, isSubmitted } = useSubmission(storeProject, leaveEditor);
  const saveProject = handleSubmit(submit);

  return (
    <Screen
      title={isNew ? 'New project' : 'Edit project'}
      footer={<Button label="Save project" isBusy={isBusy} onPress={() => saveProject()} />}
    >
      <ScrollContent>
        <Card>
          <FormTextField control={control} name="name" label="Project name" autoCapitalize="words" />
          <FormTextField control={control} name="client" label="Client (optional)" autoCapitalize="words" />
          <StateAndRegionFields control={control} />
        </Card>
        <Card>
          <AccuracyTargetField control={control} />
        </Card>
      </ScrollContent>
      <DiscardPrompt isDirty={isDirty && !isSubmitted} />
    </Screen>
  );
}
