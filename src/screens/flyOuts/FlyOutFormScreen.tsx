import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FlyOutGate } from './FlyOutGate';
import { FlyOutSignInPrompt } from './FlyOutSignInPrompt';
import { RegistrationSection, useDefaultRegistration } from './RegistrationSection';
import { ListCard } from '../../components/Card';
import { UpcomingDateChips } from '../../components/forms/DateChips';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { useIsSignedIn } from '../../state/account/profile';
import { useToday } from '../../state/clock';
import { useCreateFlyOutMutation, useEditFlyOutMutation } from '../../state/flyOuts/flyOuts';
import { MAX_DAYS_AHEAD, MAX_NOTE_LENGTH } from '../../utils/flyOuts/flyOuts';
import { flyOutFormSchema, type FlyOutFormValues } from '../../utils/flyOuts/forms';
import { AirfieldField } from '../airfields/AirfieldField';
import type { ScreenProps } from '../navigation/types';
import { useOpenInPlansTab } from '../plans/useOpenInPlansTab';

interface FlyOutFormProps {
  /** Undefined for a new Fly-Out. */
  existingId?: string;
  defaultValues: FlyOutFormValues;
}

function FlyOutForm({ existingId, defaultValues }: FlyOutFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const openInPlansTab = useOpenInPlansTab();
  const [id] = useState(() => existingId ?? randomUUID());
  const creation = useCreateFlyOutMutation();
  const edit = useEditFlyOutMutation(id);
  const mutation = existingId ? edit : creation;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(flyOutFormSchema),
    defaultValues,
  });
  const leaveForm = useDiscardGuard(formState.isDirty);

  function closeForm(): void {
    showToast(t(existingId ? 'flyOuts.updated' : 'flyOuts.created'));
    leaveForm(
      existingId ? undefined : () => openInPlansTab({ screen: 'FlyOut', params: { flyOutId: id } }),
    );
  }

  const submitFlyOut = handleSubmit((values) =>
    mutation.mutate({ ...values, id }, { onSuccess: closeForm }),
  );

  return (
    <FormScreen
      title={t(existingId ? 'flyOuts.edit' : 'flyOuts.start')}
      submit={{
        label: t(existingId ? 'common.save' : 'flyOuts.create'),
        onPress: submitFlyOut,
        isBusy: mutation.isPending,
      }}
      submitCount={formState.submitCount}
      error={mutation.error}
    >
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <UpcomingDateChips
            today={today}
            maxDaysAhead={MAX_DAYS_AHEAD}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <ListCard>
        <AirfieldField control={control} name="destinationId" label={t('flyOuts.destination')} />
        <TextField
          control={control}
          name="note"
          label={t('flyOuts.planOptional')}
          placeholder={t('flyOuts.planPlaceholder')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
      </ListCard>
      {!existingId && <RegistrationSection control={control} name="registration" />}
    </FormScreen>
  );
}

export function FlyOutFormScreen({ route }: ScreenProps<'FlyOutForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const registration = useDefaultRegistration();
  const { airfieldId = '', date = today } = route.params ?? {};
  if (!useIsSignedIn()) {
    return (
      <Screen kind="modal" title={t('flyOuts.start')}>
        <FlyOutSignInPrompt />
      </Screen>
    );
  }
  return (
    <FlyOutForm
      defaultValues={{
        destinationId: airfieldId,
        date: date < today ? today : date,
        note: '',
        registration,
      }}
    />
  );
}

export function EditFlyOutScreen({ route }: ScreenProps<'EditFlyOut'>): ReactNode {
  return (
    <FlyOutGate flyOutId={route.params.flyOutId}>
      {({ flyOut: { id, destinationId, date, note }, ownMember: { registration } }) => (
        <FlyOutForm existingId={id} defaultValues={{ destinationId, date, note, registration }} />
      )}
    </FlyOutGate>
  );
}
