import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/ui/Banner.js';
import { useOpenConflicts } from '../../hooks/useConflicts.js';
import { ROUTES } from '../../navigation/routes.js';

/** Links to the project's newest open conflict. An automatic sync reports a conflict nowhere else in the project. */
export default function ConflictBanner({ projectId, style }) {
  const navigation = useNavigation();
  const { data: reviews = [] } = useOpenConflicts();
  const review = reviews.find(({ conflict }) => conflict.projectId === projectId);
  if (!review) return null;

  return (
    <Banner
      icon="source-merge"
      message={`Two phones edited ${review.label}.`}
      actionLabel="Compare"
      onAction={() => navigation.navigate(ROUTES.conflictReview, { conflictId: review.conflict.id })}
      style={style}
    />
  );
}
