import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/ui/Banner.js';
import { useProjectAccess } from '../../hooks/useRecords.js';
import { ROUTES } from '../../navigation/routes.js';

/** Explains a conflict, and anything about its record that changes what a pick will do. */
export default function ConflictBanners({ review: { conflict, fields, isLocked, isRecordDeleted, needsCompletion } }) {
  const navigation = useNavigation();
  const { isLead } = useProjectAccess(conflict.projectId);
  const noun = conflict.entity === 'feature' ? 'feature' : 'sheet';
  const lockConsequence = isLead ? 'Picking another value reopens it.' : 'Only the lead can pick another value.';

  return (
    <>
      <Banner message={`This ${noun} was edited on two phones. Both copies are kept.`} />
      {isLocked && fields.length > 0 && (
        <Banner tone="neutral" icon="lock-outline" message={`The sheet is locked. ${lockConsequence}`} />
      )}
      {needsCompletion && (
        <Banner tone="neutral" message="It is a draft again. Check the combined sheet, then mark it complete." />
      )}
      {isRecordDeleted && (
        <Banner
          tone="neutral"
          icon="delete-outline"
          message={`This ${noun} has been deleted.`}
          actionLabel="Recently deleted"
          onAction={() => navigation.navigate(ROUTES.recentlyDeleted, { projectId: conflict.projectId })}
        />
      )}
    </>
  );
}
