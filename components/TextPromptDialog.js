import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getUserMessage } from '../hooks/errorMessages.js';
import FormTextField from './ui/FormTextField.js';
import PromptDialog from './ui/PromptDialog.js';

/**
 * Asks for one line of text. It closes once `onSubmit` has succeeded, and otherwise shows why it did not.
 *
 * @param {object} props - and any prop of TextField
 * @param {import('zod').ZodType} props.schema - validates the text
 * @param {(text: string) => Promise<void>|void} props.onSubmit
 * @param {() => void} props.onClose
 */
export default function TextPromptDialog({
  title,
  message,
  confirmLabel = 'Save',
  initialValue = '',
  schema,
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: initialValue },
    resolver: zodResolver(z.object({ text: schema })),
  });

  const submitText = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
      onClose();
    } catch (error) {
      setError('text', { message: getUserMessage(error) });
    }
  });

  return (
    <PromptDialog
      title={title}
      message={message}
      confirmLabel={confirmLabel}
      isBusy={formState.isSubmitting}
      onConfirm={() => submitText()}
      onCancel={onClose}
    >
      <FormTextField control={control} name="text" autoFocus onSubmitEditing={() => submitText()} {...fieldProps} />
    </PromptDialog>
  );
}
