import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ReadingsRows } from './ReadingsRows';
import { useReadingsForm } from './useReadingsForm';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { DateField } from '../../../components/forms/DateField';
import { FieldRow } from '../../../components/forms/FieldRow';
import { MoneyField } from '../../../components/forms/figureFields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { showToast } from '../../../components/toast';
import { useToday } from '../../../state/clock';
import { useCorrectFlightMutation } from '../../../state/syndicates/flights';
import { formatAmountInput } from '../../../utils/format/money';
import { requireValue } from '../../../utils/forms/fieldSchemas';
import { estimateCharge } from '../../../utils/syndicates/charges';
import { amountSchema } from '../../../utils/syndicates/fieldSchemas';
import { getCorrectedRate } from '../../../utils/syndicates/rates';
import type { ScreenProps } from '../../navigation/types';

const termsSchema = z.object({ date: z.string(), hourlyRateGbp: requireValue(amountSchema) });

export function CorrectionFormScreen({ route }: ScreenProps<'SyndicateCorrection'>): ReactNode {
  const { t } = useTranslation();
  const { syndicate, charge } = route.params;
  const isAdmin = syndicate.role === 'admin';
  const today = useToday();
  const correction = useCorrectFlightMutation({ syndicateId: syndicate.id, flightId: charge.id });
  const form = useReadingsForm(charge, []);
  const termsForm = useForm({
    mode: 'onChange',
    resolver: zodResolver(termsSchema),
    defaultValues: { date: charge.date, hourlyRateGbp: formatAmountInput(charge.hourlyRateGbp) },
  });
  const termsValues = useWatch({ control: termsForm.control, compute: (values) => values });
  const { date } = termsValues;
  const hourlyRateGbp = termsSchema.safeParse(termsValues).data?.hourlyRateGbp;
  const leaveForm = useDiscardGuard([form, termsForm].some(({ formState }) => formState.isDirty));
  const estimate =
    form.readings && hourlyRateGbp
      ? estimateCharge(syndicate, { ...form.readings, id: charge.id, date }, hourlyRateGbp)
      : undefined;

  /** The rate follows the date, unless an admin has typed another. */
  function changeDate(newDate: string): void {
    if (hourlyRateGbp === getCorrectedRate(syndicate, charge, date)) {
      const newRateGbp = getCorrectedRate(syndicate, charge, newDate);
      termsForm.setValue('hourlyRateGbp', formatAmountInput(newRateGbp));
    }
    termsForm.setValue('date', newDate, { shouldDirty: true });
  }

  function closeForm(): void {
    showToast(t('syndicates.flight.corrected'));
    leaveForm();
  }

  const submitCorrection = form.handleSubmit((readings) => {
    if (!hourlyRateGbp) return;
    const body = { ...readings, date, ...(isAdmin && { hourlyRateGbp }) };
    correction.mutate(body, { onSuccess: closeForm });
  });

  return (
    <FormScreen
      title={t('syndicates.flight.correct')}
      submit={{
        label: t('syndicates.flight.saveCorrection'),
        isBusy: correction.isPending,
        onPress: submitCorrection,
      }}
      submitCount={form.formState.submitCount}
      error={correction.error}
    >
      <ListCard>
        <FieldRow>
          <DateField
            label={t('syndicates.flight.changes.date')}
            value={date}
            maxDate={today}
            onChange={changeDate}
          />
          {isAdmin && (
            <MoneyField
              control={termsForm.control}
              name="hourlyRateGbp"
              label={t('aircraft.hourlyRate')}
            />
          )}
        </FieldRow>
        <ReadingsRows form={form} syndicate={syndicate} estimate={estimate} isNew={false} />
      </ListCard>
      <Banner icon="history" message={t('syndicates.flight.correctionHint')} />
    </FormScreen>
  );
}
