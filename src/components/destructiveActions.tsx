import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { requestConfirmation } from './confirmation';
import { showErrorToast, showToast } from './toast';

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

/** `onDone` is skipped if the user has left the screen, so that it can safely navigate. */
export function DestructiveButton({
  isBusy,
  onDone,
  ...action
}: DestructiveAction & { isBusy: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      variant="destructive"
      label={action.label}
      isBusy={isBusy}
      onPress={() =>
        runDestructiveAction({ ...action, onDone: () => navigation.isFocused() && onDone?.() })
      }
    />
  );
}
