import { calculateAreaM2 } from '@sedgeline/domain/calc/geometry.js';
import { formatAcres, formatFeet, formatSquareFeet } from '@sedgeline/domain/calc/units.js';
import { formatMeasurement, measureFeatureInside } from '@sedgeline/domain/features/measureFeature.js';
import { formatCount } from '@sedgeline/domain/text.js';
import { sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import Card from '../../components/ui/Card.js';
import ChipRow from '../../components/ui/ChipRow.js';
import EqualColumns from '../../components/ui/EqualColumns.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import StatTile from '../../components/ui/StatTile.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useStudyArea } from '../../hooks/useStudyArea.js';

function describeArea({ areaM2, inclusions }) {
  if (inclusions.length === 0) return formatSquareFeet(areaM2);

  const inclusionAreaM2 = sumBy(inclusions, (inclusion) => calculateAreaM2(inclusion.coordinates));
  const inclusionText = `${formatCount(inclusions.length, 'upland inclusion')} (${formatAcres(inclusionAreaM2)})`;
  return `${formatSquareFeet(areaM2)}, after subtracting ${inclusionText}`;
}

/** The size of `feature`, in total and inside the project's study area. */
export default function FeatureMeasurements({ feature }) {
  const studyArea = useStudyArea(feature.projectId);
  const isStudyArea = useRecord('project', feature.projectId).data?.studyAreaId === feature.id;
  const isPolygon = feature.geometryType === 'polygon';
  const inside = useMemo(
    () => (studyArea && !isStudyArea ? measureFeatureInside(feature, studyArea) : null),
    [feature, isStudyArea, studyArea],
  );

  return (
    <>
      <SectionHeading>Measurements</SectionHeading>
      <Card>
        <EqualColumns>
          {isPolygon && <StatTile label="Area" value={formatAcres(feature.areaM2)} />}
          <StatTile label={isPolygon ? 'Perimeter' : 'Length'} value={formatFeet(feature.lengthM)} />
        </EqualColumns>
        {inside && <StatTile label="In study area" value={formatMeasurement(inside)} isEmphasized />}
        {isPolygon && (
          <AppText variant="caption" color="textSecondary">
            {describeArea(feature)}
          </AppText>
        )}
        {(isStudyArea || feature.continuesOffSite) && (
          <ChipRow>
            {isStudyArea && <Badge tone="success" icon="selection" label="Study area" />}
            {feature.continuesOffSite && <Badge icon="arrow-expand-right" label="Continues off site" />}
          </ChipRow>
        )}
      </Card>
    </>
  );
}
