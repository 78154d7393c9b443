import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { AlreadySentSheet, UnconfirmedSheet } from './failureSheets';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import type { MovementIds, MovementMutation } from '../../../state/ppr/movementUpdates';
import type { Airfield } from '../../../utils/airfields/types';
import { hasErrorCode, isConnectionError } from '../../../utils/api/errors';
import type { MovementFormValues } from '../../../utils/ppr/formSchemas';

interface MovementFormProps<Details> {
  title: string;
  submitLabel: string;
  defaultValues: MovementFormValues;
  schema: z.ZodType<Details, Partial<MovementFormValues>>;
  mutation: MovementMutation<Details>;
  /** The airfield to offer to call if the outcome is unknown. */
  recipient?: Airfield;
  /** Must navigate away from the form. */
  onSent(movement: NoInfer<Details> & MovementIds): void;
  children: ReactNode;
}

/** A connection or a proxy can fail after the server has stored the request. */
function isOutcomeUnknown(error: unknown): boolean {
  return isConnectionError(error) || hasErrorCode(error, 'server_error');
}

/** Sends a PPR or a book-out. It is never queued, and every retry carries the same ID. */
export function MovementForm<Details extends object>({
  title,
  submitLabel,
  defaultValues,
  schema,
  mutation,
  recipient,
  onSent,
  children,
}: MovementFormProps<Details>): ReactNode {
  const [currentIds, setCurrentIds] = useState<MovementIds>(() => ({ id: randomUUID() }));
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const isUnconfirmed = recipient !== undefined && isOutcomeUnknown(mutation.error);
  const isAlreadySent = hasErrorCode(mutation.error, 'already_sent');

  function sendDetails(ids: MovementIds): Promise<void> {
    // This closes the sheet, which would hide the error of a time that has since passed.
    if (mutation.isError) mutation.reset();
    setCurrentIds(ids);
    return form.handleSubmit((details) =>
      mutation.mutate(
        { ...details, ...ids },
        { onSuccess: (_, movement) => leaveForm(() => onSent(movement)) },
      ),
    )();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        submit={{
          label: submitLabel,
          onPress: () => sendDetails(currentIds),
          isBusy: mutation.isPending || mutation.isSuccess,
        }}
        submitCount={form.formState.submitCount}
        error={isUnconfirmed || isAlreadySent ? null : mutation.error}
      >
        {children}
      </FormScreen>
      {isUnconfirmed && (
        <UnconfirmedSheet
          airfield={recipient}
          onRetry={() => sendDetails(currentIds)}
          onClose={mutation.reset}
        />
      )}
      {isAlreadySent && (
        <AlreadySentSheet
          refusedId={currentIds.id}
          onReplace={sendDetails}
          onKeep={() => leaveForm()}
          onClose={mutation.reset}
        />
      )}
    </FormProvider>
  );
}
