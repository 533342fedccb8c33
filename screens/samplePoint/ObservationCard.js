import { OBSERVATION_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { useState } from 'react';
import Card from '../../components/ui/Card.js';
import FieldFrame from '../../components/ui/FieldFrame.js';
import RadioChips from '../../components/ui/RadioChips.js';
import TextField from '../../components/ui/TextField.js';
import { getUserMessage } from '../../hooks/errorMessages.js';
import { useUpdateRecord } from '../../hooks/useUpdateRecord.js';

const TYPE_OPTIONS = Object.entries(OBSERVATION_TYPE_LABELS).map(([value, label]) => ({ value, label }));

/** An observation point's type and note. The note is stored as it is typed. */
export default function ObservationCard({ samplePoint, isReadOnly }) {
  const update = useUpdateRecord('samplePoint', samplePoint.id);
  // The stored note is trimmed and arrives after the keystroke, so the field shows the typed text once there is some.
  const [typedNote, setTypedNote] = useState(null);

  function changeNote(note) {
    setTypedNote(note);
    update.mutate({ note });
  }

  return (
    <Card>
      <FieldFrame label="Observation type">
        <RadioChips
          label="Observation type"
          options={TYPE_OPTIONS}
          value={samplePoint.observationType}
          onChange={(observationType) => update.mutate({ observationType })}
          disabled={isReadOnly}
        />
      </FieldFrame>
      <TextField
        label="Note"
        multiline
        readOnly={isReadOnly}
        value={typedNote ?? samplePoint.note ?? ''}
        onChangeText={changeNote}
        error={update.error && getUserMessage(update.error)}
      />
    </Card>
  );
}
