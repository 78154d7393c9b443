import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { SendFailureSheet } from './SendFailureSheet';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import type { MovementMutation } from '../../../state/ppr/pprs';
import type { Airfield } from '../../../utils/airfields/types';
import { isConnectionError } from '../../../utils/api/errors';
import type { MovementFormValues } from '../../../utils/ppr/formSchemas';

interface MovementFormProps<Details, Result> {
  title: string;
  submitLabel: string;
  defaultValues: MovementFormValues;
  schema: z.ZodType<Details, Partial<MovementFormValues>>;
  mutation: MovementMutation<Details, Result>;
  /** The airfield to offer to call if there is no connection. */
  recipient?: Airfield;
  /** Must navigate away from the form. */
  onSent(details: NoInfer<Details>, result: Result): void;
  children: ReactNode;
}

/** Sends a PPR or a book-out. It is never queued, and every retry carries the same ID. */
export function MovementForm<Details extends object, Result>({
  title,
  submitLabel,
  defaultValues,
  schema,
  mutation,
  recipient,
  onSent,
  children,
}: MovementFormProps<Details, Result>): ReactNode {
  const [id] = useState(() => randomUUID());
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const hasConnectionFailed = recipient !== undefined && isConnectionError(mutation.error);

  const sendDetails = form.handleSubmit((details) =>
    mutation.mutate(
      { ...details, id },
      { onSuccess: (result) => leaveForm(() => onSent(details, result)) },
    ),
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        submit={{
          label: submitLabel,
          onPress: sendDetails,
          isBusy: mutation.isPending || mutation.isSuccess,
        }}
        submitCount={form.formState.submitCount}
        error={hasConnectionFailed ? null : mutation.error}
      >
        {children}
      </FormScreen>
      {hasConnectionFailed && (
        <SendFailureSheet
          airfield={recipient}
          error={mutation.error}
          onRetry={sendDetails}
          onClose={mutation.reset}
        />
      )}
    </FormProvider>
  );
}
