import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { requestConfirmation } from '../../components/confirmation';
import { showErrorToast, showToast } from '../../components/toast';

interface DestructiveAction {
  label: string;
  title: string;
  message: string;
  cancelLabel?: string;
  doneMessage: string;
  sendRequest(): Promise<unknown>;
  onDone?(): void;
}

/** Asks for confirmation, sends the request, and reports its outcome in a toast. */
export async function runDestructiveAction({
  label,
  doneMessage,
  sendRequest,
  onDone,
  ...question
}: DestructiveAction): Promise<void> {
  if (!(await requestConfirmation({ ...question, confirmLabel: label, isDestructive: true })))
    return;
  try {
    await sendRequest();
  } catch (error) {
    showErrorToast(error);
    return;
  }
  showToast(doneMessage);
  onDone?.();
}

export function DestructiveButton({
  isBusy,
  ...action
}: DestructiveAction & { isBusy: boolean }): ReactNode {
  return (
    <Button
      variant="destructive"
      label={action.label}
      isBusy={isBusy}
      onPress={() => runDestructiveAction(action)}
    />
  );
}
