import { useState } from 'react';

/**
 * Lets an async function wait for the user's answer to a dialog.
 *
 * @returns {{requestAnswer: Function, dialog: import('react').ReactNode}} `requestAnswer(renderDialog)` shows
 *   `renderDialog(answer)` and resolves to the value that is passed to `answer`; the caller renders `dialog`
 */
export function useDialogAnswer() {
  const [dialog, setDialog] = useState(null);

  async function requestAnswer(renderDialog) {
    const answer = await new Promise((resolve) => setDialog(renderDialog(resolve)));
    setDialog(null);
    return answer;
  }

  return { requestAnswer, dialog };
}
