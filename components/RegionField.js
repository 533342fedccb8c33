import { REGION_CODES, REGION_NAMES } from '@sedgeline/domain/regions.js';
import { STATE_NAMES } from '@sedgeline/domain/states.js';
import { union } from 'es-toolkit';
import { listStateRegions } from '../reference/stateRegions.js';
import SelectField from './ui/SelectField.js';

/**
 * Chooses a Corps region. The regions of `state` are offered first.
 *
 * @param {object} props - and any prop of SelectField
 * @param {string|null} props.state - postal code
 */
export default function RegionField({ state, ...selectFieldProps }) {
  const stateRegions = listStateRegions(state);
  const options = union(stateRegions, REGION_CODES).map((region) => ({
    value: region,
    label: REGION_NAMES[region],
    description: stateRegions.includes(region) ? `${region} · used in ${STATE_NAMES[state]}` : region,
  }));

  return <SelectField label="Corps region" options={options} {...selectFieldProps} />;
}
