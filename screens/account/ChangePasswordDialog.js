import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordSchema } from '@sedgeline/domain/passwords.js';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import Banner from '../../components/ui/Banner.js';
import FormTextField from '../../components/ui/FormTextField.js';
import PromptDialog from '../../components/ui/PromptDialog.js';
import { getUserMessage } from '../../hooks/errorMessages.js';
import { useSession } from '../../hooks/useSession.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';

const formSchema = z
  .object({
    currentPassword: z.string().min(1, 'Enter your current password.'),
    newPassword: newPasswordSchema,
    repeatedPassword: z.string(),
  })
  .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
    path: ['repeatedPassword'],
    error: 'The two new passwords differ.',
  });

const FIELDS = [
  { name: 'currentPassword', label: 'Current password', autoComplete: 'current-password' },
  { name: 'newPassword', label: 'New password', autoComplete: 'new-password' },
  { name: 'repeatedPassword', label: 'New password again', autoComplete: 'new-password' },
];

/** Changes the user's password. It needs a connection. */
export default function ChangePasswordDialog({ onClose }) {
  const { changePassword } = useSession();
  const showSnackbar = useSnackbar();
  const { control, handleSubmit } = useForm({
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    resolver: zodResolver(formSchema),
  });

  const { mutate, error, isPending } = useMutation({
    mutationFn: ({ currentPassword, newPassword }) => changePassword({ currentPassword, newPassword }),
    meta: { showsOwnError: true },
    onSuccess() {
      showSnackbar({ message: 'Password changed.' });
      onClose();
    },
  });
  const submitPasswords = handleSubmit((passwords) => mutate(passwords));

  return (
    <PromptDialog
      title="Change password"
      confirmLabel="Save password"
      isBusy={isPending}
      onConfirm={() => submitPasswords()}
      onCancel={onClose}
    >
      {error && <Banner tone="error" message={getUserMessage(error)} />}
      {FIELDS.map((field) => (
        <FormTextField key={field.name} control={control} secureTextEntry autoCapitalize="none" {...field} />
      ))}
    </PromptDialog>
  );
}
