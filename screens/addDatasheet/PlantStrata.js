import { findPlantTable } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { joinDetails } from '@sedgeline/domain/text.js';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import FieldError from '../../components/ui/FieldError.js';
import RadioChips from '../../components/ui/RadioChips.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { spacing } from '../../theme.js';
import { EXCLUDED_STRATUM_ID } from './useCopyPlan.js';

function PlantCard({ plant: { fieldId, row, sourceStratum, stratumId }, options, showsErrors, onChange }) {
  const details = [
    sourceStratum && `Recorded as ${sourceStratum.label}`,
    Number.isFinite(row.coverPercent) && `${row.coverPercent}% cover`,
  ];

  return (
    <Card testID={`field-${fieldId}`} style={styles.card}>
      <View>
        <AppText variant="scientificName">{row.species}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(details)}
        </AppText>
      </View>
      <RadioChips
        label={`Stratum of ${row.species}`}
        options={options}
        value={stratumId}
        onChange={(newStratumId) => onChange(fieldId, newStratumId)}
      />
      <FieldError message={showsErrors && stratumId === null ? 'Choose its stratum on the new sheet.' : null} />
    </Card>
  );
}

/** Asks for each copied plant's stratum under the definitions of `template`. */
export default function PlantStrata({ template, plants, ...cardProps }) {
  const { listStrata, statusList } = findPlantTable(template);
  const strata = listStrata({});
  const options = [
    ...strata.map(({ id, label, shortLabel }) => ({ value: id, label: shortLabel ?? label })),
    { value: EXCLUDED_STRATUM_ID, label: 'Leave out' },
  ];

  return (
    <>
      <SectionHeading>Confirm each plant’s stratum</SectionHeading>
      <View style={styles.notes}>
        {strata.map(({ id, label, definition }) => (
          <AppText key={id} variant="caption" color="textSecondary">
            <AppText variant="caption">{label}:</AppText> {definition}
          </AppText>
        ))}
        {statusList && (
          <AppText variant="caption" color="warning">
            National ratings are not copied. Choose each {statusList.label} on the new sheet.
          </AppText>
        )}
      </View>
      {plants.map((plant) => (
        <PlantCard key={plant.fieldId} plant={plant} options={options} {...cardProps} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  notes: { gap: spacing.xs },
});
