import { readText } from '@sedgeline/domain/forms/answerTypes.js';
import { hasStatusOverride } from '@sedgeline/domain/forms/plants/plantRows.js';
import AppText from '../ui/AppText.js';

function describeStatus(plant) {
  const status = readText(plant.indicatorStatus);
  if (!status) return 'No status';
  return plant.hasAdaptations === true ? `${status}, adapted` : status;
}

/** A plant's scientific name, over its common name, its status and the reason for a status that is not the list's. */
export default function PlantName({ plant }) {
  const commonName = readText(plant.commonName);
  const statusRemark = hasStatusOverride(plant) ? readText(plant.statusRemark) : '';

  return (
    <>
      <AppText variant="scientificName">{readText(plant.species)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {commonName && `${commonName} · `}
        <AppText variant="smallNumber" color={plant.indicatorStatus ? 'textSecondary' : 'warning'}>
          {describeStatus(plant)}
        </AppText>
      </AppText>
      {statusRemark !== '' && (
        <AppText variant="caption" color="textSecondary">
          {statusRemark}
        </AppText>
      )}
    </>
  );
}
