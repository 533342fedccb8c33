import { describeSubregionalRating, describeUnlistedPlant } from '@sedgeline/domain/forms/plants/ratingNotes.js';
import { REGION_CODES, REGION_NAMES } from '@sedgeline/domain/regions.js';
import { joinDetails } from '@sedgeline/domain/text.js';
import { useQuery } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Banner from '../../../components/ui/Banner.js';
import ModalSheet from '../../../components/ui/ModalSheet.js';
import QueryPlaceholder from '../../../components/ui/QueryPlaceholder.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import { STATUS_DEFINITIONS } from '../../../reference/indicatorStatuses.js';
import { findPlant } from '../../../reference/plantSearch.js';
import { spacing } from '../../../theme.js';
import StatusBadge from './StatusBadge.js';

function describeRating(plant, region) {
  const { listing, indicatorStatus } = plant;
  if (listing === 'unlisted') return describeUnlistedPlant(plant);
  if (listing === 'notRatedInRegion') return `Not rated in ${region}. Check its other ratings before you use UPL.`;
  if (listing === 'unknown') return `This version of the app has no ratings for ${region}.`;

  const { name, meaning } = STATUS_DEFINITIONS[indicatorStatus];
  return `${name} (${indicatorStatus}) in ${region}. ${meaning}.`;
}

function PlantDetails({ plant, region }) {
  const ratedRegions = uniq([region, ...REGION_CODES]).filter((code) => plant.ratings[code]);
  const subregionalNote = describeSubregionalRating(plant.scientificName, region);
  const subtitle = joinDetails([plant.commonName, plant.symbol && `USDA symbol ${plant.symbol}`]);

  return (
    <>
      <AppText color="textSecondary">{subtitle}</AppText>
      <Banner tone={plant.listing === 'rated' ? 'neutral' : 'warning'} message={describeRating(plant, region)} />
      {subregionalNote && <Banner tone="warning" message={subregionalNote} />}
      {ratedRegions.length > 0 && <SectionHeading>Ratings · {plant.listEdition} list</SectionHeading>}
      {ratedRegions.map((code) => (
        <View key={code} accessible style={styles.rating}>
          <AppText variant="label" style={styles.regionName}>
            {REGION_NAMES[code]}
          </AppText>
          <StatusBadge status={plant.ratings[code]} />
        </View>
      ))}
      {plant.synonyms.length > 0 && (
        <>
          <SectionHeading>Other names</SectionHeading>
          <AppText variant="caption" color="textSecondary">
            {plant.synonyms.join(', ')}
          </AppText>
        </>
      )}
    </>
  );
}

/** A plant's rating in every region, `region` first, and its other names. */
export default function PlantSheet({ scientificName, region, onClose }) {
  const query = useQuery({
    queryKey: ['libraryPlant', scientificName, region],
    queryFn: () => findPlant(scientificName, { region }),
  });

  return (
    <ModalSheet title={scientificName} onClose={onClose}>
      {query.data ? <PlantDetails plant={query.data} region={region} /> : <QueryPlaceholder query={query} />}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  regionName: { flex: 1 },
});
