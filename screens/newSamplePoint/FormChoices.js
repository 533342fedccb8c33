import { listFormChoices } from '@sedgeline/domain/forms/registry.js';
import { useController } from 'react-hook-form';
import Banner from '../../components/ui/Banner.js';
import RadioRow from '../../components/ui/RadioRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { OBSERVATION } from './formValues.js';
import ObservationFields from './ObservationFields.js';
import SiteFields from './SiteFields.js';
import { useSuggestedSite } from './useSuggestedSite.js';

const OBSERVATION_CHOICE = {
  formType: OBSERVATION,
  label: 'Observation point',
  description: 'A note and photos, with no data sheet',
};

/**
 * Chooses the new point's form, and the state and region that decide which forms there are.
 *
 * @param {object} props
 * @param {{lat: number, lon: number}|null} props.coordinates
 */
export default function FormChoices({ control, project, coordinates }) {
  const { field: formTypeField } = useController({ control, name: 'formType' });
  const { field: siteField } = useController({ control, name: 'chosenSite' });
  const suggestedSite = useSuggestedSite(coordinates, project);

  const site = siteField.value ?? suggestedSite;
  const choices = [...listFormChoices(site), OBSERVATION_CHOICE];
  const { unavailableMessage } = choices.find((choice) => choice.formType === formTypeField.value);

  return (
    <>
      <SectionHeading>Form type</SectionHeading>
      <RowGroup role="radiogroup" aria-label="Form type">
        {choices.map(({ formType, label, description }) => (
          <RadioRow
            key={formType}
            label={label}
            description={description}
            isSelected={formType === formTypeField.value}
            onPress={() => formTypeField.onChange(formType)}
          />
        ))}
      </RowGroup>
      {Boolean(unavailableMessage) && (
        <Banner
          message={unavailableMessage}
          actionLabel="Use regional"
          onAction={() => formTypeField.onChange('wetland_regional')}
        />
      )}
      {formTypeField.value === OBSERVATION ? (
        <ObservationFields control={control} />
      ) : (
        <SiteFields project={project} site={site} isSuggested={!siteField.value} onChange={siteField.onChange} />
      )}
    </>
  );
}
