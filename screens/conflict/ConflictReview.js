import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@sedgeline/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Badge from '../../components/ui/Badge.js';
import Button from '../../components/ui/Button.js';
import EqualColumns from '../../components/ui/EqualColumns.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { GEOMETRY_KEY } from '../../db/conflictFields.js';
import { useRecords, useRecordStore } from '../../hooks/useRecords.js';
import { useSession } from '../../hooks/useSession.js';
import { ROUTES } from '../../navigation/routes.js';
import ConflictBanners from './ConflictBanners.js';
import CopiesSheet from './CopiesSheet.js';
import FieldDecision from './FieldDecision.js';
import { listCombinedChanges, listCopies, listDecisions } from './reviewContent.js';
import ShapeComparison from './ShapeComparison.js';

/** Shows both values of each field that two phones changed, and keeps the ones that the user picks. */
export default function ConflictReview({ review }) {
  const { conflict } = review;
  const navigation = useNavigation();
  const store = useRecordStore();
  const { user } = useSession();
  const { data: samplePoints = [] } = useRecords('samplePoint', { projectId: conflict.projectId });
  const [picks, setPicks] = useState({});
  const [isViewingCopies, setIsViewingCopies] = useState(false);

  const pointLabels = Object.fromEntries(samplePoints.map(({ id, label }) => [id, label]));
  const copies = listCopies(conflict, user.id);
  const decisions = listDecisions(review, copies, pointLabels);
  const combinedChanges = listCombinedChanges(review, copies, pointLabels);

  function leaveReview() {
    const opensSheet = review.needsCompletion && !review.isRecordDeleted;
    if (opensSheet) navigation.replace(ROUTES.form, { datasheetId: conflict.entityId });
    else navigation.goBack();
  }

  const resolution = useMutation({
    mutationFn: () => store.resolveConflict(conflict.id, picks),
    onSuccess: leaveReview,
  });

  const footer = (
    <EqualColumns>
      <Button variant="outlined" label="View both copies" onPress={() => setIsViewingCopies(true)} />
      <Button
        label={decisions.length > 0 ? 'Keep selected' : 'Accept merge'}
        isBusy={resolution.isPending || resolution.isSuccess}
        onPress={() => resolution.mutate()}
      />
    </EqualColumns>
  );

  return (
    <Screen title="Review conflict" subtitle={joinDetails([review.label, review.projectName])} footer={footer}>
      <ScrollContent>
        <ConflictBanners review={review} />
        {decisions.length > 0 && (
          <SectionHeading>
            {conflict.wasLocked ? 'Changed after it was locked' : 'Changed by both'} · {decisions.length}
          </SectionHeading>
        )}
        {decisions.some(({ key }) => key === GEOMETRY_KEY) && (
          <ShapeComparison projectId={conflict.projectId} copies={copies} />
        )}
        {decisions.map(({ key, label, choices, currentSide }) => (
          <FieldDecision
            key={key}
            label={label}
            choices={choices}
            selectedSide={picks[key] ?? currentSide}
            onSelect={(side) => setPicks({ ...picks, [key]: side })}
          />
        ))}
        {combinedChanges.length > 0 && (
          <>
            <SectionHeading>Already combined · {combinedChanges.length}</SectionHeading>
            <RowGroup>
              {combinedChanges.map(({ key, label, text, name }) => (
                <ListRow key={key} title={label} subtitle={text} trailing={<Badge label={name} />} />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
      {isViewingCopies && (
        <CopiesSheet
          entity={conflict.entity}
          copies={copies}
          pointLabels={pointLabels}
          onClose={() => setIsViewingCopies(false)}
        />
      )}
    </Screen>
  );
}
