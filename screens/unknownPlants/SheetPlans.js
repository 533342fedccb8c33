import { DATASHEET_STATUS_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { joinDetails } from '@sedgeline/domain/text.js';
import { partition } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import CheckboxRow from '../../components/ui/CheckboxRow.js';
import ChipRow from '../../components/ui/ChipRow.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { spacing } from '../../theme.js';

function VerdictChanges({ plan: { identity, verdictChanges } }) {
  return (
    <ChipRow style={styles.changes}>
      {verdictChanges.map(({ label, oldText, newText }) => (
        <Badge key={label} tone="warning" label={`${label}: ${oldText} → ${newText}`} />
      ))}
      {verdictChanges.length === 0 && <Badge label="No verdict changes" />}
      {!identity.indicatorStatus && <Badge tone="warning" label="Needs a status" />}
    </ChipRow>
  );
}

function DraftRow({ plan, isChecked, onToggle }) {
  const { sheet, identity } = plan;
  return (
    <View testID={`plan-${sheet.pointLabel}`}>
      <CheckboxRow
        label={sheet.pointLabel}
        description={joinDetails([sheet.template.shortTitle, identity?.indicatorStatus])}
        isChecked={isChecked}
        onChange={() => onToggle(sheet.id)}
      />
      {identity && isChecked && <VerdictChanges plan={plan} />}
    </View>
  );
}

/**
 * The sheets that have the unknown plant: the drafts with their verdict changes, then those that are skipped.
 *
 * @param {object} props
 * @param {object[]} props.plans - from planReplacement
 * @param {string[]} props.excludedIds - the drafts that the user has cleared
 * @param {(datasheetId: string) => void} props.onToggle
 */
export default function SheetPlans({ plans, excludedIds, onToggle }) {
  const [draftPlans, skippedPlans] = partition(plans, (plan) => plan.isEditable);

  return (
    <>
      {draftPlans.length > 0 && (
        <>
          <SectionHeading>Draft sheets · {draftPlans.length}</SectionHeading>
          <RowGroup>
            {draftPlans.map((plan) => (
              <DraftRow
                key={plan.sheet.id}
                plan={plan}
                isChecked={!excludedIds.includes(plan.sheet.id)}
                onToggle={onToggle}
              />
            ))}
          </RowGroup>
          <AppText variant="caption" color="textSecondary">
            Clear a sheet on which this name stood for a different plant.
          </AppText>
        </>
      )}
      {skippedPlans.length > 0 && (
        <>
          <SectionHeading>Left alone · {skippedPlans.length}</SectionHeading>
          <RowGroup>
            {skippedPlans.map(({ sheet }) => (
              <ListRow
                key={sheet.id}
                testID={`plan-${sheet.pointLabel}`}
                title={sheet.pointLabel}
                subtitle={sheet.template?.shortTitle ?? 'Uses a newer form'}
                trailing={<Badge label={DATASHEET_STATUS_LABELS[sheet.status]} />}
              />
            ))}
          </RowGroup>
          <AppText variant="caption" color="textSecondary">
            Only drafts change here. Edit a complete sheet yourself; the project lead can reopen a locked one.
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  changes: { paddingBottom: spacing.md },
});
