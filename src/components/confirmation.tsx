import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type PendingConfirmation = Confirmation & { resolve(isConfirmed: boolean): void };

const usePendingConfirmation = create<PendingConfirmation | null>(() => null);

/** Asks the user and resolves to whether they confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  usePendingConfirmation.getState()?.resolve(false);
  return new Promise((resolve) =>
    usePendingConfirmation.setState({ ...confirmation, resolve }, true),
  );
}

export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const pending = usePendingConfirmation();
  if (!pending) return null;

  function submitAnswer(isConfirmed: boolean): void {
    usePendingConfirmation.setState(null, true);
    pending?.resolve(isConfirmed);
  }

  return (
    <Sheet title={pending.title} onClose={() => submitAnswer(false)}>
      <Text color="textSecondary" style={{ paddingHorizontal: 4, paddingBottom: 4 }}>
        {pending.message}
      </Text>
      <Button
        label={pending.confirmLabel}
        variant={pending.isDestructive ? 'destructive' : 'primary'}
        onPress={() => submitAnswer(true)}
      />
      <Button
        label={pending.cancelLabel ?? t('common.cancel')}
        variant="surface"
        onPress={() => submitAnswer(false)}
      />
    </Sheet>
  );
}
