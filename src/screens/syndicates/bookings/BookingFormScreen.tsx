import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OtherBookings } from './OtherBookings';
import { PeriodFields } from './PeriodFields';
import { ListCard } from '../../../components/Card';
import { DestructiveButton } from '../../../components/destructiveActions';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { TextField } from '../../../components/forms/TextField';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/toast';
import { useProfile } from '../../../state/account/profile';
import { useNowMs } from '../../../state/clock';
import {
  useCancelBookingMutation,
  useSaveBookingMutation,
} from '../../../state/syndicates/bookings';
import {
  createBookingSchema,
  formatPeriodValues,
  MAX_NOTE_LENGTH,
  parsePeriodValues,
} from '../../../utils/syndicates/bookingForm';
import { formatPeriod, getPersonName } from '../../../utils/syndicates/labels';
import type { Booking } from '../../../utils/syndicates/types';
import type { ScreenProps } from '../../navigation/types';

export function BookingFormScreen({ route }: ScreenProps<'BookingForm'>): ReactNode {
  const { t } = useTranslation();
  const { syndicate, period, booking } = route.params;
  const { registration } = syndicate;
  const userId = useProfile()?.id;
  const [id] = useState(() => booking?.id ?? randomUUID());
  const saving = useSaveBookingMutation(!booking);
  const cancelBooking = useCancelBookingMutation(id);
  const form = useForm({
    resolver: zodResolver(createBookingSchema(useNowMs(), booking)),
    defaultValues: {
      ...formatPeriodValues(period),
      kind: booking?.kind ?? 'flight',
      note: booking?.note ?? '',
    },
  });
  const values = useWatch({ control: form.control, compute: (allValues) => allValues });
  const isMaintenance = values.kind === 'maintenance';
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const { startsAt, endsAt } = parsePeriodValues(values) ?? {};
  const isSubmittedPeriod =
    startsAt === saving.variables?.startsAt && endsAt === saving.variables?.endsAt;

  function closeForm(saved: Booking): void {
    showToast(t('syndicates.bookings.saved', { period: formatPeriod(saved) }));
    leaveForm();
  }

  return (
    <FormScreen
      title={t(`syndicates.bookings.${booking ? 'editTitle' : 'newTitle'}`, { registration })}
      submit={{
        label: t(booking ? 'syndicates.bookings.save' : 'syndicates.bookings.confirm'),
        isBusy: saving.isPending,
        onPress: form.handleSubmit((draft) =>
          saving.mutate({ ...draft, id, syndicateId: syndicate.id }, { onSuccess: closeForm }),
        ),
      }}
      submitCount={form.formState.submitCount}
      error={isSubmittedPeriod ? saving.error : null}
    >
      <PeriodFields form={form} values={values} />
      <OtherBookings syndicateId={syndicate.id} bookingId={id} values={values} />
      <ListCard>
        <TextField
          control={form.control}
          name="note"
          label={t('syndicates.bookings.note')}
          placeholder={t(
            `syndicates.bookings.${isMaintenance ? 'maintenancePlaceholder' : 'notePlaceholder'}`,
          )}
          maxLength={MAX_NOTE_LENGTH}
        />
        {booking && (
          <ListRow
            title={t('syndicates.bookings.bookedBy')}
            value={getPersonName(booking.member, userId)}
          />
        )}
        {!booking && syndicate.role === 'admin' && (
          <SwitchRow
            title={t('syndicates.bookings.maintenance')}
            caption={t('syndicates.bookings.maintenanceCaption')}
            value={isMaintenance}
            onChange={(isOn) =>
              form.setValue('kind', isOn ? 'maintenance' : 'flight', { shouldDirty: true })
            }
          />
        )}
      </ListCard>
      {booking && (
        <DestructiveButton
          label={t('syndicates.bookings.cancel')}
          title={t('syndicates.bookings.cancelTitle')}
          message={t('syndicates.bookings.cancelMessage', { period: formatPeriod(booking) })}
          cancelLabel={t('syndicates.bookings.keep')}
          doneMessage={t('syndicates.bookings.cancelled')}
          isBusy={cancelBooking.isPending}
          sendRequest={cancelBooking.mutateAsync}
          onDone={leaveForm}
        />
      )}
    </FormScreen>
  );
}
