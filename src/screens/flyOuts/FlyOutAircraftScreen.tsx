import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RegistrationSection } from './RegistrationSection';
import { FormScreen } from '../../components/forms/FormScreen';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { showToast } from '../../components/toast';
import { useSetAircraftMutation } from '../../state/flyOuts/flyOuts';
import { aircraftFormSchema } from '../../utils/flyOuts/forms';
import type { ScreenProps } from '../navigation/types';

export function FlyOutAircraftScreen({ route }: ScreenProps<'FlyOutAircraft'>): ReactNode {
  const { t } = useTranslation();
  const { flyOutId, registration } = route.params;
  const mutation = useSetAircraftMutation(flyOutId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(aircraftFormSchema),
    defaultValues: { registration },
  });
  const leaveForm = useDiscardGuard(formState.isDirty);

  function closeForm(): void {
    showToast(t('flyOuts.updated'));
    leaveForm();
  }

  const submitAircraft = handleSubmit((values) =>
    mutation.mutate(values, { onSuccess: closeForm }),
  );

  return (
    <FormScreen
      title={t('flyOuts.changeAircraft')}
      submit={{ label: t('common.save'), onPress: submitAircraft, isBusy: mutation.isPending }}
      submitCount={formState.submitCount}
      error={mutation.error}
    >
      <RegistrationSection control={control} name="registration" />
    </FormScreen>
  );
}
