import { zodResolver } from '@hookform/resolvers/zod';
import { createFeatureDetailsSchema, EMPTY_FEATURE_DETAILS } from '@sedgeline/domain/features/featureDetails.js';
import { mapValues, pickBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import Banner from '../../../components/ui/Banner.js';
import Button from '../../../components/ui/Button.js';
import FormTextField from '../../../components/ui/FormTextField.js';
import ModalSheet from '../../../components/ui/ModalSheet.js';
import ResourceFields from './ResourceFields.js';
import SamplePointField from './SamplePointField.js';
import TypeFields from './TypeFields.js';

/**
 * The form for everything about a feature but its coordinates.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.submitLabel
 * @param {string} props.projectId
 * @param {object} props.feature - the initial values; a feature that is not saved yet has no `id`
 * @param {object[]} props.otherFeatures - the project's other features
 * @param {string|null} [props.errorMessage] - shown above the submit button
 * @param {(details: object) => void} [props.onChange] - called with the unvalidated values after each entry
 * @param {(details: object, changes: object) => *} props.onSubmit - `changes` holds only what the user changed
 * @param {(hasChanges: boolean) => void} props.onClose
 */
export default function FeatureDetailsSheet(props) {
  const { title, submitLabel, projectId, feature, otherFeatures, errorMessage, onChange, onSubmit, onClose } = props;
  const [defaultValues] = useState(() => mapValues(EMPTY_FEATURE_DETAILS, (empty, name) => feature[name] ?? empty));
  const schema = createFeatureDetailsSchema(otherFeatures, feature.id && defaultValues.name);
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const { control, handleSubmit, subscribe } = form;
  const { isDirty, isSubmitting } = form.formState;

  const reportChange = useEffectEvent((values) => onChange?.({ ...values }));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => reportChange(values) }),
    [subscribe],
  );

  function submitDetails(details) {
    const changes = pickBy(details, (value, name) => value !== defaultValues[name]);
    return onSubmit(details, changes);
  }

  const footer = (
    <>
      {Boolean(errorMessage) && <Banner tone="error" message={errorMessage} />}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={handleSubmit(submitDetails)} />
    </>
  );

  return (
    <ModalSheet title={title} footer={footer} onClose={() => onClose(isDirty)}>
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TypeFields form={form} feature={feature} otherFeatures={otherFeatures} />
      <SamplePointField control={control} projectId={projectId} feature={feature} />
      <ResourceFields control={control} projectId={projectId} />
    </ModalSheet>
  );
}
