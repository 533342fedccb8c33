import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import OfflineBadge from '../../components/OfflineBadge.js';
import TextPromptDialog from '../../components/TextPromptDialog.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import PromptDialog from '../../components/ui/PromptDialog.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useProjectAccess, useRecord } from '../../hooks/useRecords.js';
import { useSession, useWorkspace } from '../../hooks/useSession.js';
import MemberRow from './MemberRow.js';

/** A project's members. The lead adds and removes them, also offline. */
export default function MembersScreen({ route }) {
  const { projectId } = route.params;
  const { store, engine } = useWorkspace();
  const { isOnline } = useSession();
  const { isLead } = useProjectAccess(projectId);
  const { data: project } = useRecord('project', projectId);
  const membersQuery = useMembers(projectId);
  const [isAdding, setIsAdding] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState(null);

  // A change syncs immediately, so that an unknown email is reported and a removed member loses access.
  function sendChanges() {
    if (isOnline) engine.startSync();
  }

  const addMember = (email) => store.addMember(projectId, email).then(sendChanges);

  const removal = useMutation({
    mutationFn: ({ email }) => store.removeMember(projectId, email),
    onSuccess: sendChanges,
    onSettled: () => setMemberToRemove(null),
  });
  // The opposite change cancels one that is waiting or was refused. Only a member on the server has an id.
  const cancellation = useMutation({
    mutationFn: ({ id, email }) => (id ? store.addMember(projectId, email) : store.removeMember(projectId, email)),
  });

  return (
    <Screen
      title="Members"
      subtitle={project?.name}
      actions={<OfflineBadge />}
      footer={isLead && <Button icon="account-plus" label="Add member" onPress={() => setIsAdding(true)} />}
    >
      {membersQuery.data ? (
        <ScrollContent>
          <RowGroup>
            {membersQuery.data.map((member) => (
              <MemberRow
                key={member.email}
                member={member}
                isEditable={isLead}
                onRemove={() => setMemberToRemove(member)}
                onCancelChange={() => cancellation.mutate(member)}
              />
            ))}
          </RowGroup>
          <AppText variant="caption" color="textSecondary">
            Members read and edit all of this project’s records. Only the lead adds or removes members.
          </AppText>
        </ScrollContent>
      ) : (
        <QueryPlaceholder query={membersQuery} />
      )}
      {isAdding && (
        <TextPromptDialog
          title="Add a member"
          message="Use the email that they sign in to Sedgeline with."
          label="Email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          confirmLabel="Add"
          schema={z.string()}
          onSubmit={addMember}
          onClose={() => setIsAdding(false)}
        />
      )}
      {memberToRemove && (
        <PromptDialog
          title={`Remove ${memberToRemove.displayName}?`}
          message="They lose access to this project. Work that they have not synced will not reach it."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => removal.mutate(memberToRemove)}
          onCancel={() => setMemberToRemove(null)}
        />
      )}
    </Screen>
  );
}
