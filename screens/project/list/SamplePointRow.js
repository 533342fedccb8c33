import { useNavigation } from '@react-navigation/native';
import { FORM_TYPE_LABELS, OBSERVATION_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { joinDetails } from '@sedgeline/domain/text.js';
import DatasheetBadges from '../../../components/DatasheetBadges.js';
import { ROUTES } from '../../../navigation/routes.js';
import RecordRow from './RecordRow.js';

const FORM_TYPE_ICONS = { wetland_regional: 'grass', wetland_state: 'grass', ohwm: 'waves-arrow-up', stream: 'waves' };

function describeContents({ observationType, datasheets }) {
  if (observationType) return OBSERVATION_TYPE_LABELS[observationType];
  return datasheets.map(({ formType }) => FORM_TYPE_LABELS[formType]).join(', ') || 'No data sheet';
}

/** A sample point in the List tab. It opens the point's sheet, or the point when there is a choice to make. */
export default function SamplePointRow({ samplePoint, isDuplicate }) {
  const navigation = useNavigation();
  const { datasheets } = samplePoint;

  function openPoint() {
    if (datasheets.length === 1 && !isDuplicate) navigation.navigate(ROUTES.form, { datasheetId: datasheets[0].id });
    else navigation.navigate(ROUTES.samplePoint, { samplePointId: samplePoint.id });
  }

  return (
    <RecordRow
      icon={FORM_TYPE_ICONS[datasheets[0]?.formType] ?? 'map-marker-outline'}
      title={samplePoint.label}
      subtitle={joinDetails([describeContents(samplePoint), ...samplePoint.resourceNames])}
      isDuplicate={isDuplicate}
      onPress={openPoint}
    >
      {datasheets.map((datasheet) => (
        <DatasheetBadges key={datasheet.id} status={datasheet.status} outcome={datasheet.outcome} />
      ))}
    </RecordRow>
  );
}
