import { formatCount, joinDetails } from '@sedgeline/domain/text.js';
import { uniq } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import ContentList from '../../components/ui/ContentList.js';
import EmptyState from '../../components/ui/EmptyState.js';
import Icon from '../../components/ui/Icon.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import { getListTopics } from '../../db/topics.js';
import { useStoreQuery } from '../../hooks/useStoreQuery.js';
import { ROUTES } from '../../navigation/routes.js';
import { readUnknownPlants } from './plantReplacement.js';

function UnknownPlantCard({ unknownPlant: { name, sheets }, onPress }) {
  const pointLabels = uniq(sheets.map((sheet) => sheet.pointLabel));

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="scientificName">{name}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails([formatCount(sheets.length, 'sheet'), pointLabels.join(', ')])}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

/** Lists the project's plants that are unknown or known only to genus. */
export default function UnknownPlantsScreen({ navigation, route }) {
  const { projectId } = route.params;
  const plantsQuery = useStoreQuery({
    key: ['unknownPlants', projectId],
    topics: getListTopics('datasheet', { projectId }),
    read: (store) => readUnknownPlants(store, projectId),
  });

  return (
    <Screen title="Unknown plants">
      {plantsQuery.data ? (
        <ContentList
          data={plantsQuery.data}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => (
            <UnknownPlantCard
              unknownPlant={item}
              onPress={() => navigation.navigate(ROUTES.identifyPlant, { projectId, unknownName: item.name })}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="sprout-outline"
              message="No unknown plants. Record one under a working name, such as “Carex sp. 1”, and identify it here later."
            />
          }
        />
      ) : (
        <QueryPlaceholder query={plantsQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
