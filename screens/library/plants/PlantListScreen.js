import { INDICATOR_STATUSES } from '@sedgeline/domain/calc/vegetation.js';
import { createOptions } from '@sedgeline/domain/forms/fieldBuilders.js';
import { REGION_NAMES } from '@sedgeline/domain/regions.js';
import { formatCount } from '@sedgeline/domain/text.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/ui/Banner.js';
import Chip from '../../../components/ui/Chip.js';
import ChipRow from '../../../components/ui/ChipRow.js';
import ContentList from '../../../components/ui/ContentList.js';
import EmptyState from '../../../components/ui/EmptyState.js';
import QueryPlaceholder from '../../../components/ui/QueryPlaceholder.js';
import Screen from '../../../components/ui/Screen.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import SelectField from '../../../components/ui/SelectField.js';
import { listRegionPlants, searchPlants, PARTIAL_LIST_NOTICE } from '../../../reference/plantSearch.js';
import { spacing } from '../../../theme.js';
import SearchBar from '../SearchBar.js';
import { useLibraryRegion } from '../useLibraryRegion.js';
import { useScrollReset } from '../useScrollReset.js';
import PlantCard from './PlantCard.js';
import { PLANT_LIST_SOURCE, PLANT_LIST_TITLE } from './plantListText.js';
import PlantSheet from './PlantSheet.js';

const REGION_OPTIONS = createOptions(REGION_NAMES);
// More than the listed species of the largest genus, Carex.
const SEARCH_LIMIT = 500;

function PlantFilters({ region, onRegionChange, statuses, onStatusesChange, plantCount }) {
  return (
    <View style={styles.filters}>
      <SelectField label="Corps region" options={REGION_OPTIONS} value={region} onChange={onRegionChange} />
      <ChipRow role="group" aria-label="Filter by status" style={styles.chips}>
        {INDICATOR_STATUSES.map((status) => (
          <Chip
            key={status}
            role="checkbox"
            label={status}
            isSelected={statuses.includes(status)}
            onPress={() => onStatusesChange(xor(statuses, [status]))}
            style={styles.chip}
          />
        ))}
      </ChipRow>
      {PARTIAL_LIST_NOTICE && <Banner tone="neutral" message={PARTIAL_LIST_NOTICE} />}
      <SectionHeading>{formatCount(plantCount, 'plant')}</SectionHeading>
    </View>
  );
}

/** The plants rated in one region, with search and a filter by status. */
export default function PlantListScreen() {
  const [region, setRegion] = useLibraryRegion();
  const [text, setText] = useState('');
  const [statuses, setStatuses] = useState([]);
  const [openPlantName, setOpenPlantName] = useState(null);
  const listRef = useScrollReset(text);

  const query = useQuery({
    queryKey: ['libraryPlants', region, text],
    queryFn: () =>
      text.trim() === '' ? listRegionPlants(region) : searchPlants(text, { region, limit: SEARCH_LIMIT }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  const plants = query.data?.filter((plant) => statuses.length === 0 || statuses.includes(plant.indicatorStatus));

  return (
    <Screen title={PLANT_LIST_TITLE} subtitle={PLANT_LIST_SOURCE}>
      <SearchBar label="Name or symbol" value={text} onChangeText={setText} />
      {plants ? (
        <ContentList
          ref={listRef}
          data={plants}
          keyExtractor={(plant) => plant.scientificName}
          renderItem={({ item }) => <PlantCard plant={item} onOpen={setOpenPlantName} />}
          ListHeaderComponent={
            <PlantFilters
              region={region}
              onRegionChange={setRegion}
              statuses={statuses}
              onStatusesChange={setStatuses}
              plantCount={plants.length}
            />
          }
          ListEmptyComponent={
            <EmptyState icon="sprout-outline" message="No plant matches. Try fewer letters or another status." />
          }
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
      {openPlantName && (
        <PlantSheet scientificName={openPlantName} region={region} onClose={() => setOpenPlantName(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md },
  chips: { columnGap: spacing.xs },
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
