import { useNavigation } from '@react-navigation/native';
import {
  COWARDIN_CLASSES,
  getCodeLabel,
  HGM_CLASSES,
  WATERS_TYPES,
} from '@sedgeline/domain/features/classifications.js';
import { joinDetails } from '@sedgeline/domain/text.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { useRecord } from '../../hooks/useRecords.js';
import { ROUTES } from '../../navigation/routes.js';

function describeCode(codes, code) {
  return joinDetails([code, getCodeLabel(codes, code)]);
}

/** The linked sample point and the aquatic resource fields of `feature` that have a value. */
export default function FeatureAttributes({ feature }) {
  const navigation = useNavigation();
  const { data: samplePoint } = useRecord('samplePoint', feature.samplePointId);
  const hasSamplePoint = Boolean(samplePoint) && !samplePoint.deleted;
  const attributes = Object.entries({
    Resource: feature.resourceName,
    'Cowardin class': describeCode(COWARDIN_CLASSES, feature.cowardinClass),
    'HGM class': describeCode(HGM_CLASSES, feature.hgmClass),
    'Waters type': describeCode(WATERS_TYPES, feature.watersType),
    'Local waterway': feature.localWaterway,
  }).filter(([, value]) => value);

  return (
    <>
      <SectionHeading>Details</SectionHeading>
      <RowGroup>
        {hasSamplePoint && (
          <ListRow
            title="Linked sample point"
            subtitle={samplePoint.label}
            onPress={() => navigation.navigate(ROUTES.samplePoint, { samplePointId: samplePoint.id })}
          />
        )}
        {attributes.map(([label, value]) => (
          <ListRow key={label} accessible aria-label={`${label}: ${value}`} title={label} subtitle={value} />
        ))}
        {attributes.length === 0 && (
          <ListRow title="Not classified yet" subtitle="Add its Cowardin class and resource in Edit details." />
        )}
      </RowGroup>
    </>
  );
}
