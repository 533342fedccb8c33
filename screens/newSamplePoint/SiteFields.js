import { REGION_NAMES } from '@sedgeline/domain/regions.js';
import { STATE_NAMES } from '@sedgeline/domain/states.js';
import RegionField from '../../components/RegionField.js';
import Card from '../../components/ui/Card.js';
import SelectField from '../../components/ui/SelectField.js';
import { getDefaultRegion } from '../../location/suggestSite.js';

const STATE_OPTIONS = Object.entries(STATE_NAMES).map(([value, label]) => ({ value, label, description: value }));

/**
 * @param {object} props
 * @param {{state: string, region: string}} props.site
 * @param {boolean} props.isSuggested - whether `site` follows the position
 * @param {(site: object) => void} props.onChange
 */
export default function SiteFields({ project, site, isSuggested, onChange }) {
  function getHint(fieldName, names) {
    if (site[fieldName] === project[fieldName]) return undefined;
    const projectHint = `The project’s is ${names[project[fieldName]]}.`;
    return isSuggested ? `Suggested from the position. ${projectHint}` : projectHint;
  }

  return (
    <Card>
      <SelectField
        label="State"
        hint={getHint('state', STATE_NAMES)}
        options={STATE_OPTIONS}
        value={site.state}
        onChange={(state) => onChange({ state, region: getDefaultRegion(state, project) })}
      />
      <RegionField
        state={site.state}
        hint={getHint('region', REGION_NAMES)}
        value={site.region}
        onChange={(region) => onChange({ ...site, region })}
      />
    </Card>
  );
}
