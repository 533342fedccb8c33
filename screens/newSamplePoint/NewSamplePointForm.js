import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef } from 'react';
import { Controller, useForm } from 'react-hook-form';
import DiscardPrompt from '../../components/DiscardPrompt.js';
import LocationBanner from '../../components/location/LocationBanner.js';
import { useFixApproval } from '../../components/location/useFixApproval.js';
import ResourcePicker from '../../components/ResourcePicker.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import FieldError from '../../components/ui/FieldError.js';
import FormTextField from '../../components/ui/FormTextField.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import { buildTypedFix } from '../../location/fixes.js';
import CopiedSections from './CopiedSections.js';
import FormChoices from './FormChoices.js';
import { createFormSchema, getDefaultValues } from './formValues.js';
import LocationSettingsButton from './LocationSettingsButton.js';
import MeasuredPositionCard from './MeasuredPositionCard.js';
import TypedPositionCard from './TypedPositionCard.js';
import { useCreateSamplePoint } from './useCreateSamplePoint.js';
import { usePositionEntry } from './usePositionEntry.js';
import { useStateCheck } from './useStateCheck.js';

const TYPED_FIELDS = ['label', 'note', 'resourceNames'];

/**
 * @param {object} props
 * @param {object[]} props.samplePoints - the project's existing points
 * @param {object} [props.source] - `{ mode, datasheetId, samplePoint, template }` of the sheet to duplicate or pair
 */
export default function NewSamplePointForm({ title, project, samplePoints, nextLabel, source }) {
  const showNotice = useSnackbar();
  const position = usePositionEntry();
  const coordinatesInputRef = useRef(null);
  const { approveFix, approvalDialog } = useFixApproval(project);
  const { confirmPosition, stateDialog } = useStateCheck(project, samplePoints);

  const schema = useMemo(() => createFormSchema(samplePoints), [samplePoints]);
  const form = useForm({
    defaultValues: getDefaultValues(nextLabel, source),
    resolver: zodResolver(schema),
    mode: 'onChange',
  });
  const { control, formState } = form;
  const hasTypedText = TYPED_FIELDS.some((name) => formState.dirtyFields[name]) || position.text !== '';

  function captureFix() {
    if (!position.isTyping) return approveFix(position.coordinates);
    if (position.coordinates) return buildTypedFix(position.coordinates);

    position.showTextError();
    coordinatesInputRef.current?.focus();
    return null;
  }

  async function collectEntries() {
    const { error } = schema.safeParse(form.getValues());
    if (error) {
      // The field that shows the error can be scrolled out of view.
      showNotice({ message: error.issues[0].message });
      await form.trigger(undefined, { shouldFocus: true });
      return null;
    }

    const capturedFix = await captureFix();
    const fix = capturedFix && (await confirmPosition(capturedFix));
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
        <LocationBanner />
        {position.isTyping ? (
          <TypedPositionCard position={position} inputRef={coordinatesInputRef} />
        ) : (
          <MeasuredPositionCard
            position={position}
            accuracyTargetM={project.accuracyTargetM}
            sourcePoint={source?.samplePoint}
          />
        )}
        <Card>
          <FormTextField control={control} name="label" label="Label" autoCapitalize="characters" autoCorrect={false} />
        </Card>
        {source ? (
          <CopiedSections control={control} source={source} />
        ) : (
          <FormChoices control={control} project={project} coordinates={position.coordinates} />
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
      {approvalDialog}
      {stateDialog}
      <DiscardPrompt isDirty={hasTypedText && !isCreated} />
    </Screen>
  );
}
