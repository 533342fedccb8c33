import { joinDetails } from '@sedgeline/domain/text.js';
import Badge from '../../components/ui/Badge.js';
import IconButton from '../../components/ui/IconButton.js';
import ListRow from '../../components/ui/ListRow.js';

const STATE_DISPLAYS = {
  active: { icon: 'account-outline' },
  pendingAddition: { icon: 'account-clock-outline', color: 'warning', text: 'Will be added at the next sync' },
  pendingRemoval: { icon: 'account-clock-outline', color: 'warning', text: 'Will be removed at the next sync' },
  refused: { icon: 'account-alert-outline', color: 'error' },
};

/** One member from useMembers, with the state of any change that has not synced. */
export default function MemberRow({ member, isEditable, onRemove, onCancelChange }) {
  const { icon, color, text } = STATE_DISPLAYS[member.state];

  function renderTrailing() {
    if (member.isLead) return <Badge tone="success" label="Lead" />;
    if (!isEditable) return null;
    if (member.state === 'active') {
      return <IconButton icon="account-remove-outline" label={`Remove ${member.email}`} onPress={onRemove} />;
    }
    return <IconButton icon="close" label={`Cancel the change for ${member.email}`} onPress={onCancelChange} />;
  }

  return (
    <ListRow
      icon={icon}
      color={color}
      title={member.displayName ?? member.email}
      subtitle={joinDetails([member.displayName && member.email, text, member.state === 'refused' && member.lastError])}
      trailing={renderTrailing()}
    />
  );
}
