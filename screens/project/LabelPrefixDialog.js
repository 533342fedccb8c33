import { assignLabelPrefixes } from '@sedgeline/domain/labels.js';
import { z } from 'zod';
import TextPromptDialog from '../../components/TextPromptDialog.js';
import { useLabelPrefix } from '../../hooks/useNextLabel.js';
import { useSession } from '../../hooks/useSession.js';

const prefixSchema = z
  .string()
  .trim()
  // Each label gets its hyphen when it is numbered, so a typed "SP-" means "SP".
  .overwrite((text) => text.replace(/[-\s]+$/, ''))
  .min(1, 'Enter a prefix.')
  .max(20, 'Use at most 20 characters.');

/** Edits the prefix of the user's next sample point labels in a project. */
export default function LabelPrefixDialog({ project, onClose }) {
  const { user } = useSession();
  const { labelPrefix, setLabelPrefix } = useLabelPrefix(project.id);
  if (!labelPrefix) return null;

  const defaultPrefixes = assignLabelPrefixes(project);
  defaultPrefixes.delete(user.id);
  const teammatePrefixes = [...defaultPrefixes.values()];

  return (
    <TextPromptDialog
      title="My label prefix"
      message="Your new points are numbered after this prefix. Choose one that no teammate uses."
      label="Prefix"
      hint={teammatePrefixes.length > 0 ? `Teammates start with ${teammatePrefixes.join(', ')}.` : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
      initialValue={labelPrefix}
      schema={prefixSchema}
      onSubmit={setLabelPrefix}
      onClose={onClose}
    />
  );
}
