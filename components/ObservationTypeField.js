import { createOptions } from '@sedgeline/domain/forms/fieldBuilders.js';
import { OBSERVATION_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import FieldFrame from './ui/FieldFrame.js';
import RadioChips from './ui/RadioChips.js';

const LABEL = 'Observation type';
const TYPE_OPTIONS = createOptions(OBSERVATION_TYPE_LABELS);

/** Chooses the type of an observation point. Takes `error` and the props of RadioChips. */
export default function ObservationTypeField({ error, ...chipsProps }) {
  return (
    <FieldFrame label={LABEL} error={error}>
      <RadioChips label={LABEL} options={TYPE_OPTIONS} {...chipsProps} />
    </FieldFrame>
  );
}
