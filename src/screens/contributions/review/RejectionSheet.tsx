import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipGrid } from '../../../components/ChipGrid';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { TextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/Sheet';
import { i18n } from '../../../utils/i18n';

const COMMON_REASONS = (['unconfirmed', 'duplicate', 'incomplete', 'outdated'] as const).map(
  (key) => i18n.t(`contributions.review.commonReasons.${key}`),
);

const formSchema = z.object({
  reason: z.string().trim().min(1, i18n.t('contributions.review.reasonRequired')),
});

interface RejectionSheetProps {
  /** The typed reason is kept while the sheet is closed. */
  isOpen: boolean;
  isBusy: boolean;
  error: unknown;
  onReject(reason: string): void;
  onClose(): void;
}

export function RejectionSheet({
  isOpen,
  isBusy,
  error,
  onReject,
  onClose,
}: RejectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: '' },
  });
  if (!isOpen) return null;
  return (
    <Sheet title={t('contributions.review.rejectTitle')} onClose={onClose}>
      <ChipGrid>
        {COMMON_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipGrid>
      <ListCard>
        <TextField
          control={control}
          name="reason"
          label={t('contributions.review.reason')}
          placeholder={t('contributions.review.reasonHint')}
          multiline
          maxLength={300}
        />
      </ListCard>
      <ErrorBanner error={error} />
      <Button
        variant="destructive"
        label={t('contributions.review.reject')}
        isBusy={isBusy}
        onPress={handleSubmit(({ reason }) => onReject(reason))}
      />
    </Sheet>
  );
}
