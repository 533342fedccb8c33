import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { Controller, useForm } from 'react-hook-form';
import DiscardPrompt from '../../components/DiscardPrompt.js';
import LocationSettingsButton from '../../components/location/LocationSettingsButton.js';
import { usePositionCapture } from '../../components/location/usePositionCapture.js';
import ResourcePicker from '../../components/ResourcePicker.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import FieldError from '../../components/ui/FieldError.js';
import FormTextField from '../../components/ui/FormTextField.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import CopiedSections from './CopiedSections.js';
import FormChoices from './FormChoices.js';
import { createFormSchema, getDefaultValues } from './formValues.js';
import { useCreateSamplePoint } from './useCreateSamplePoint.js';

const TYPED_FIELDS = ['label', 'note', 'resourceNames'];

/**
 * @param {object} props
 * @param {object[]} props.samplePoints - the project's existing points
 * @param {object} [props.source] - `{ mode, datasheetId, samplePoint, template }` of the sheet to duplicate or pair
 */
export default function NewSamplePointForm({ title, project, samplePoints, nextLabel, source }) {
  const showSnackbar = useSnackbar();
  const { capturePosition, positionFields, positionDialogs, coordinates, hasTypedPosition } = usePositionCapture({
    project,
    samplePoints,
    sourcePoint: source?.samplePoint,
  });

  const schema = useMemo(() => createFormSchema(samplePoints), [samplePoints]);
  const form = useForm({
    defaultValues: getDefaultValues(nextLabel, source),
    resolver: zodResolver(schema),
    mode: 'onChange',
  });
  const { control, formState } = form;
  const hasTypedText = TYPED_FIELDS.some((name) => formState.dirtyFields[name]) || hasTypedPosition;

  async function collectEntries() {
    const { error } = schema.safeParse(form.getValues());
    if (error) {
      // The field that shows the error can be scrolled out of view.
      showSnackbar({ message: error.issues[0].message });
      await form.trigger(undefined, { shouldFocus: true });
      return null;
    }

    const fix = await capturePosition();
    return fix ? { fix, values: form.getValues() } : null;
  }

  const { createPoint, isCreating, isCreated } = useCreateSamplePoint({ project, source, collectEntries });

  return (
    <Screen
      title={title}
      subtitle={source ? `From ${source.samplePoint.label}` : project.name}
      actions={<LocationSettingsButton />}
      footer={<Button icon="map-marker-plus" label="Create point" isBusy={isCreating} onPress={createPoint} />}
    >
      <ScrollContent>
        {positionFields}
        <Card>
          <FormTextField control={control} name="label" label="Label" autoCapitalize="characters" autoCorrect={false} />
        </Card>
        {source ? (
          <CopiedSections control={control} source={source} />
        ) : (
          <FormChoices control={control} project={project} coordinates={coordinates} />
        )}
        <Card>
          <Controller
            control={control}
            name="resourceNames"
            render={({ field }) => (
              <ResourcePicker projectId={project.id} value={field.value} onChange={field.onChange} allowsSeveral />
            )}
          />
          <FieldError message={formState.errors.resourceNames && 'Choose fewer resources.'} />
        </Card>
      </ScrollContent>
      {positionDialogs}
      <DiscardPrompt isDirty={hasTypedText && !isCreated} />
    </Screen>
  );
}
