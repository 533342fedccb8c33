import { MAX_RECEIVER_MODEL_LENGTH } from '@sedgeline/domain/records/limits.js';
import { useState } from 'react';
import Card from '../../components/ui/Card.js';
import SelectField from '../../components/ui/SelectField.js';
import TextField from '../../components/ui/TextField.js';
import { CORRECTION_DATUMS } from '../../location/locationSettings.js';

const DATUM_OPTIONS = [
  { value: null, label: 'No corrections, or WAAS only' },
  ...CORRECTION_DATUMS.map((datum) => ({ value: datum, label: datum })),
];

/**
 * What a report states about the equipment, and a receiver does not send.
 *
 * @param {object} props
 * @param {object} props.settings
 * @param {(changes: object) => void} props.onChange
 */
export default function ReceiverDetailsCard({ settings, onChange }) {
  // `settings` follows a keystroke asynchronously, which would make a controlled input drop characters.
  const [initialModel] = useState(settings.receiverModel);

  return (
    <Card>
      <TextField
        label="Receiver model"
        hint="Leave it empty when you work without a receiver."
        placeholder="Such as Eos Arrow 100"
        autoCorrect={false}
        maxLength={MAX_RECEIVER_MODEL_LENGTH}
        defaultValue={initialModel}
        onChangeText={(receiverModel) => onChange({ receiverModel })}
      />
      <SelectField
        label="Correction datum"
        hint="The datum of your RTK base or network. Coordinates are labeled with it, not converted."
        options={DATUM_OPTIONS}
        value={settings.correctionDatum}
        onChange={(correctionDatum) => onChange({ correctionDatum })}
      />
    </Card>
  );
}
