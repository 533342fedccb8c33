import { MAX_TEXT_LENGTH } from '@sedgeline/domain/records/limits.js';
import { useState } from 'react';
import DiscardPrompt from '../../components/DiscardPrompt.js';
import ObservationTypeField from '../../components/ObservationTypeField.js';
import Card from '../../components/ui/Card.js';
import TextField from '../../components/ui/TextField.js';
import { getUserMessage } from '../../hooks/errorMessages.js';
import { useUpdateRecord } from '../../hooks/useUpdateRecord.js';

function NoteField({ samplePoint, isReadOnly }) {
  const update = useUpdateRecord('samplePoint', samplePoint.id);
  // The stored note is trimmed and arrives after the keystroke, so the field shows the typed text while it has focus.
  const [typedNote, setTypedNote] = useState(null);

  function changeNote(note) {
    setTypedNote(note);
    update.mutate({ note });
  }

  // Typed text that stayed would hide a teammate's later note, and the next keystroke would overwrite that.
  function handleBlur() {
    if (update.isError) changeNote(typedNote);
    else if (update.isSuccess) setTypedNote(null);
  }

  return (
    <>
      <TextField
        label="Note"
        multiline
        maxLength={MAX_TEXT_LENGTH}
        readOnly={isReadOnly}
        value={typedNote ?? samplePoint.note ?? ''}
        onChangeText={changeNote}
        onBlur={handleBlur}
        error={update.error && getUserMessage(update.error)}
      />
      <DiscardPrompt isDirty={update.isError} />
    </>
  );
}

/** An observation point's type and note. The note is stored as it is typed. */
export default function ObservationCard({ samplePoint, isReadOnly }) {
  const update = useUpdateRecord('samplePoint', samplePoint.id);

  return (
    <Card>
      <ObservationTypeField
        value={samplePoint.observationType}
        onChange={(observationType) => update.mutate({ observationType })}
        disabled={isReadOnly}
      />
      <NoteField samplePoint={samplePoint} isReadOnly={isReadOnly} />
    </Card>
  );
}
