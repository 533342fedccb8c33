import { formatNumber } from '@sedgeline/domain/forms/formatValues.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import EqualColumns from '../../../components/ui/EqualColumns.js';
import ModalSheet from '../../../components/ui/ModalSheet.js';
import StatTile from '../../../components/ui/StatTile.js';
import TextAnswerField from '../fields/TextAnswerField.js';
import { useFormState } from '../formState.js';

const COVER_SHARES = [
  { label: 'Total cover', fraction: 1 },
  { label: '50% of total', fraction: 0.5 },
  { label: '20% of total', fraction: 0.2 },
];

/** A stratum's definition, the thresholds of the 50/20 rule, and its plot size. */
export default function StratumSheet({ field, stratum, totalCover, onClose }) {
  const plotSizeField = field.subfields.find(({ id }) => id === stratum.plotSizeFieldId);
  const hasDominants = useFormState(({ results }) => results.vegetation?.dominants !== undefined);

  return (
    <ModalSheet title={`${stratum.label} stratum`} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <AppText color="textSecondary">{stratum.definition}</AppText>
      {hasDominants && (
        <EqualColumns>
          {COVER_SHARES.map(({ label, fraction }) => (
            <StatTile key={label} label={label} value={formatNumber(totalCover * fraction)} />
          ))}
        </EqualColumns>
      )}
      <TextAnswerField field={{ ...plotSizeField, helpTopic: field.helpTopic }} />
    </ModalSheet>
  );
}
