import RadioChips from '../../../components/ui/RadioChips.js';

/** Chooses one of `strata`. The short labels let all of them fit in one row. */
export default function StratumChips({ strata, value, onChange }) {
  const options = strata.map(({ id, label, shortLabel }) => ({ value: id, label: shortLabel ?? label }));
  return <RadioChips label="Stratum" options={options} value={value} onChange={onChange} />;
}
