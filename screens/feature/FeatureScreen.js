import { useNavigation } from '@react-navigation/native';
import { FEATURE_KIND_LABELS } from '@sedgeline/domain/features/kinds.js';
import { useMemo } from 'react';
import FeatureMap from '../../components/map/FeatureMap.js';
import PhotoSection from '../../components/photos/PhotoSection.js';
import Button from '../../components/ui/Button.js';
import EqualColumns from '../../components/ui/EqualColumns.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import { useHasFeatureDraft } from '../../hooks/useHasFeatureDraft.js';
import { useProjectAccess, useRecord } from '../../hooks/useRecords.js';
import { ROUTES } from '../../navigation/routes.js';
import EditDetailsButton from './EditDetailsButton.js';
import FeatureAttributes from './FeatureAttributes.js';
import FeatureMeasurements from './FeatureMeasurements.js';
import FeatureMenu from './FeatureMenu.js';
import FlagList from './FlagList.js';

function EditShapeButton({ feature }) {
  const navigation = useNavigation();
  const target = { projectId: feature.projectId, featureId: feature.id };
  const hasDraft = useHasFeatureDraft(target);

  return (
    <Button
      icon="vector-polyline-edit"
      label={hasDraft ? 'Resume edit' : 'Edit shape'}
      onPress={() => navigation.navigate(ROUTES.featureDrawing, target)}
    />
  );
}

function LoadedFeature({ feature }) {
  const { isReadOnly } = useProjectAccess(feature.projectId);
  const mapEntries = useMemo(() => [{ feature }], [feature]);

  const footer = (
    <EqualColumns>
      <EditDetailsButton feature={feature} />
      <EditShapeButton feature={feature} />
    </EqualColumns>
  );

  return (
    <Screen
      title={feature.name}
      subtitle={FEATURE_KIND_LABELS[feature.kind]}
      actions={!isReadOnly && <FeatureMenu feature={feature} />}
      footer={!isReadOnly && footer}
    >
      <ScrollContent>
        <FeatureMap projectId={feature.projectId} entries={mapEntries} showsFlags />
        <FeatureMeasurements feature={feature} />
        <FeatureAttributes feature={feature} />
        <PhotoSection projectId={feature.projectId} parentId={feature.id} />
        <FlagList feature={feature} />
      </ScrollContent>
    </Screen>
  );
}

/** The saved feature `featureId`. */
export default function FeatureScreen({ route }) {
  const featureQuery = useRecord('feature', route.params.featureId);
  const feature = featureQuery.data;
  if (feature && !feature.deleted) return <LoadedFeature feature={feature} />;

  return (
    <Screen title={feature?.name ?? 'Feature'}>
      <QueryPlaceholder query={featureQuery} missingMessage="This feature was deleted." />
    </Screen>
  );
}
