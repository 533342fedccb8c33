import { useNavigation } from '@react-navigation/native';
import { formatCount, joinDetails } from '@sedgeline/domain/text.js';
import Icon from '../../../components/ui/Icon.js';
import ListRow from '../../../components/ui/ListRow.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import { ROUTES } from '../../../navigation/routes.js';

function describeReview({ isReady, fields, needsCompletion }) {
  if (!isReady) return 'Sync to review';
  if (fields.length > 0) return `${formatCount(fields.length, 'field')} to decide`;
  return needsCompletion ? 'Combined, and a draft again' : 'Combined, nothing to decide';
}

/** An open conflict. It opens the review. */
export default function ConflictRow({ review }) {
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        leading={<Icon name="source-merge" color="warning" />}
        title={review.label}
        subtitle={joinDetails([describeReview(review), review.projectName])}
        onPress={() => navigation.navigate(ROUTES.conflictReview, { conflictId: review.conflict.id })}
      />
    </RowGroup>
  );
}
