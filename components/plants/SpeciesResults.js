import { identifyListedPlant, identifyTypedPlant } from '@sedgeline/domain/forms/plants/plantIdentities.js';
import { rateIdentity } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { PARTIAL_LIST_NOTICE, searchPlants } from '../../reference/plantSearch.js';
import { spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Badge from '../ui/Badge.js';
import ListRow from '../ui/ListRow.js';
import QueryPlaceholder from '../ui/QueryPlaceholder.js';
import SectionHeading from '../ui/SectionHeading.js';
import Touchable from '../ui/Touchable.js';
import PlantName from './PlantName.js';
import { useSavedStatuses } from './useSavedStatuses.js';

const TYPED_NAME_DESCRIPTIONS = {
  unknown: 'Unidentified. You can name it later.',
  genus: 'Identified to genus only',
  species: 'As typed. You choose its status.',
};

function describeMatch({ matchedSynonym, requiresConfirmation, isApproximate }) {
  if (requiresConfirmation) {
    return `${matchedSynonym} may mean another plant. Choose this only if it is the one you saw.`;
  }
  if (matchedSynonym) return `Also called ${matchedSynonym}`;
  return isApproximate ? 'Similar spelling' : null;
}

function ResultRow({ identity, listedPlant, isAdded, onPress }) {
  const colors = useColors();
  const matchText = describeMatch(listedPlant);
  const { species, commonName, indicatorStatus } = identity;
  const labelParts = [species, commonName, indicatorStatus ?? 'no status', matchText, isAdded && 'added'];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, { borderBottomColor: colors.border }]}
    >
      <View style={styles.name}>
        <PlantName plant={identity} />
        {matchText && (
          <AppText variant="caption" color={listedPlant.requiresConfirmation ? 'warning' : 'textSecondary'}>
            {matchText}
          </AppText>
        )}
      </View>
      {isAdded && <Badge tone="success" icon="check" label="Added" />}
    </Touchable>
  );
}

/**
 * The plants that match `query`, this project's recent ones first, then a row that takes the name as typed.
 *
 * @param {object} props
 * @param {object} props.scope - see useSearchScope
 * @param {(identity: object) => void} props.onSelect - gets row fields from plantIdentities.js
 */
export default function SpeciesResults({ scope: { plantTable, recentNames, addedNames }, query, onSelect }) {
  const { savedStatuses } = useSavedStatuses(plantTable.statusList);
  const search = useQuery({
    queryKey: ['speciesSearch', plantTable.region, query, recentNames],
    queryFn: () => searchPlants(query, { region: plantTable.region, recentNames }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const isSearching = query.trim() !== '';
  const listedPlants = (search.data ?? []).filter((plant) => isSearching || !addedNames.includes(plant.scientificName));
  const typedIdentity = rateIdentity(plantTable, identifyTypedPlant(query, addedNames), savedStatuses);
  const isListedName = listedPlants.some(
    (plant) => plant.scientificName.toLowerCase() === typedIdentity.species.toLowerCase(),
  );

  return (
    <View>
      {!search.data && <QueryPlaceholder query={search} />}
      {!isSearching && listedPlants.length > 0 && (
        <SectionHeading style={styles.recentLabel}>Recent in this project</SectionHeading>
      )}
      {search.data && listedPlants.length === 0 && (
        <AppText color="textSecondary" style={styles.emptyText}>
          {isSearching
            ? 'No plant matches. Check the spelling, or use the name as you typed it.'
            : 'Type a scientific or common name, a USDA symbol, or shorthand such as “ace rub” or “acru”.'}
        </AppText>
      )}
      {listedPlants.map((listedPlant) => {
        const identity = rateIdentity(plantTable, identifyListedPlant(listedPlant), savedStatuses);
        return (
          <ResultRow
            key={identity.species}
            identity={identity}
            listedPlant={listedPlant}
            isAdded={addedNames.includes(identity.species)}
            onPress={() => onSelect(identity)}
          />
        );
      })}
      {isSearching && !isListedName && PARTIAL_LIST_NOTICE && (
        <AppText variant="caption" color="textSecondary" style={styles.emptyText}>
          {PARTIAL_LIST_NOTICE}
        </AppText>
      )}
      {!isListedName && (
        <ListRow
          icon="help-rhombus-outline"
          title={`Use “${typedIdentity.species}”`}
          subtitle={TYPED_NAME_DESCRIPTIONS[typedIdentity.identification]}
          color="primary"
          trailing={null}
          onPress={() => onSelect(typedIdentity)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  name: { flex: 1 },
  recentLabel: { marginBottom: spacing.xs },
  emptyText: { paddingVertical: spacing.md },
});
