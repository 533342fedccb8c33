import { createAcreageRow, sumAcreageRows } from '@sedgeline/domain/features/acreage.js';
import { normalizeLabel } from '@sedgeline/domain/labels.js';
import { joinDetails } from '@sedgeline/domain/text.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listAmounts } from '../../../components/listAmounts.js';
import AppText from '../../../components/ui/AppText.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useStudyArea } from '../../../hooks/useStudyArea.js';
import { spacing } from '../../../theme.js';

const formatSum = (sum) => joinDetails(listAmounts(sum));

/** A resource's name and total. The total covers all its features, also those that the search hides. */
export default function ResourceHeading({ projectId, name, projectFeatures }) {
  const studyArea = useStudyArea(projectId);
  const studyAreaId = useRecord('project', projectId).data?.studyAreaId;

  const { featureCount, total, inside } = useMemo(() => {
    const features = projectFeatures.filter(
      ({ resourceName }) => normalizeLabel(resourceName ?? '') === normalizeLabel(name),
    );
    return sumAcreageRows(features.map((feature) => createAcreageRow(feature, { studyArea, studyAreaId })));
  }, [projectFeatures, name, studyArea, studyAreaId]);

  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.name}>
        {name}
      </AppText>
      {featureCount > 0 && (
        <View style={styles.totals}>
          <AppText variant="smallNumber" color="secondary">
            Total {formatSum(total)}
          </AppText>
          {studyArea && (
            <AppText variant="smallNumber" color="secondary">
              In study area {formatSum(inside)}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginTop: spacing.sm },
  name: { flex: 1, minWidth: '30%' },
  totals: { flexShrink: 1, alignItems: 'flex-end' },
});
