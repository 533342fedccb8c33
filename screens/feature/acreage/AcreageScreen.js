import { useNavigation } from '@react-navigation/native';
import { formatAcres } from '@sedgeline/domain/calc/units.js';
import { FEATURE_KIND_LABELS } from '@sedgeline/domain/features/kinds.js';
import { joinDetails } from '@sedgeline/domain/text.js';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/ui/Banner.js';
import ContentList from '../../../components/ui/ContentList.js';
import EmptyState from '../../../components/ui/EmptyState.js';
import QueryPlaceholder from '../../../components/ui/QueryPlaceholder.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import Screen from '../../../components/ui/Screen.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import { useRecord, useRecords } from '../../../hooks/useRecords.js';
import { useStudyAreaStatus } from '../../../hooks/useStudyArea.js';
import { ROUTES } from '../../../navigation/routes.js';
import { spacing } from '../../../theme.js';
import AcreageRow from './AcreageRow.js';
import ProjectTotals from './ProjectTotals.js';
import { useAcreage } from './useAcreage.js';

const PENDING_STUDY_AREA_MESSAGE = 'The study area is not loaded yet. If it is not on this phone, sync to get it.';
const NO_STUDY_AREA_MESSAGE = 'No study area is set. The project lead can choose an imported layer or a drawn polygon.';

function describeOverlaps(overlaps) {
  const lines = overlaps.map(({ names, areaM2 }) => `${names.join(' and ')}: ${formatAcres(areaM2)}`);
  return ['These features overlap, and the totals count the shared area twice.', ...lines].join('\n');
}

function describeRow({ feature, exclusionReason }) {
  if (exclusionReason) return `Not counted. ${exclusionReason}.`;

  return joinDetails([
    feature.cowardinClass ?? FEATURE_KIND_LABELS[feature.kind],
    feature.continuesOffSite && 'continues off site',
  ]);
}

function AcreageList({ project, features }) {
  const navigation = useNavigation();
  const { studyArea, isPending } = useStudyAreaStatus(project.id);
  const acreageQuery = useAcreage({ features, studyArea, studyAreaId: project.studyAreaId });
  if (!acreageQuery.data) return <QueryPlaceholder query={acreageQuery} />;

  const { rows, overlaps } = acreageQuery.data;

  function renderRow({ item: row }) {
    return (
      <RowGroup>
        <AcreageRow
          title={row.feature.name}
          subtitle={describeRow(row)}
          sums={row}
          isExcluded={row.exclusionReason !== null}
          onPress={() => navigation.navigate(ROUTES.feature, { featureId: row.feature.id })}
        />
      </RowGroup>
    );
  }

  const header = (
    <View style={styles.header}>
      {isPending && <Banner message={PENDING_STUDY_AREA_MESSAGE} />}
      {!isPending && !studyArea && <Banner tone="neutral" message={NO_STUDY_AREA_MESSAGE} />}
      {overlaps.length > 0 && <Banner message={describeOverlaps(overlaps)} />}
      <ProjectTotals rows={rows} hasStudyArea={studyArea !== null} />
      <SectionHeading>{`Features · ${rows.length}`}</SectionHeading>
    </View>
  );
  return (
    <ContentList
      data={rows}
      keyExtractor={(row) => row.feature.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
    />
  );
}

/** Acres and stream feet of the project `projectId`, in total and inside its study area. */
export default function AcreageScreen({ route }) {
  const { projectId } = route.params;
  const projectQuery = useRecord('project', projectId);
  const featuresQuery = useRecords('feature', { projectId });

  function renderContent() {
    const pendingQuery = [projectQuery, featuresQuery].find((query) => !query.data);
    if (pendingQuery) return <QueryPlaceholder query={pendingQuery} />;
    if (featuresQuery.data.length === 0) {
      return (
        <EmptyState
          icon="vector-polygon"
          message="No features yet. Draw a boundary or a stream to see its size here."
        />
      );
    }
    return <AcreageList project={projectQuery.data} features={featuresQuery.data} />;
  }

  return (
    <Screen title="Acreage" subtitle={projectQuery.data?.name}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
