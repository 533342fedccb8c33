import { useState } from 'react';
import OfflineBadge from '../../components/OfflineBadge.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { useSession } from '../../hooks/useSession.js';
import ChangePasswordDialog from './ChangePasswordDialog.js';
import DataDeletionCard from './DataDeletionCard.js';
import SignOutButton from './SignOutButton.js';

/** The user's password, data deletion and Sign out. */
export default function AccountScreen() {
  const { user } = useSession();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  return (
    <Screen title="Account" actions={<OfflineBadge />} footer={<SignOutButton />}>
      <ScrollContent>
        <RowGroup>
          <ListRow icon="account-circle-outline" title={user.displayName} subtitle={user.email} />
          <ListRow icon="key-outline" title="Change password" onPress={() => setIsChangingPassword(true)} />
        </RowGroup>
        <SectionHeading>Your data</SectionHeading>
        <DataDeletionCard />
      </ScrollContent>
      {isChangingPassword && <ChangePasswordDialog onClose={() => setIsChangingPassword(false)} />}
    </Screen>
  );
}
