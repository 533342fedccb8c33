import { useNavigation } from '@react-navigation/native';
import { FEATURE_KIND_LABELS } from '@sedgeline/domain/features/kinds.js';
import { formatMeasurement } from '@sedgeline/domain/features/measureFeature.js';
import { joinDetails } from '@sedgeline/domain/text.js';
import AppText from '../../../components/ui/AppText.js';
import { ROUTES } from '../../../navigation/routes.js';
import RecordRow from './RecordRow.js';

/** A mapped feature in the List tab. */
export default function FeatureRow({ feature, isDuplicate }) {
  const navigation = useNavigation();
  const { kind, cowardinClass, continuesOffSite } = feature;

  return (
    <RecordRow
      icon={feature.geometryType === 'polygon' ? 'vector-polygon' : 'vector-polyline'}
      title={feature.name}
      subtitle={joinDetails([FEATURE_KIND_LABELS[kind], cowardinClass, continuesOffSite && 'continues off site'])}
      isDuplicate={isDuplicate}
      onPress={() => navigation.navigate(ROUTES.feature, { featureId: feature.id })}
    >
      <AppText variant="smallNumber" color="secondary">
        {formatMeasurement(feature)}
      </AppText>
    </RecordRow>
  );
}
