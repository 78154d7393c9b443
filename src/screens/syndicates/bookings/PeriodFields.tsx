import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { DateTimeFields } from '../../../components/forms/DateTimeFields';
import { Section } from '../../../components/Section';
import { useToday } from '../../../state/clock';
import {
  type BookingDraft,
  type BookingFormValues,
  formatPeriodValues,
  MAX_DAYS_AHEAD,
  parseUkTimeMs,
  type PeriodValues,
} from '../../../utils/syndicates/bookingForm';
import { createPeriod } from '../../../utils/syndicates/timeline';
import { addDays, countDaysBetween, MS_PER_HOUR } from '../../../utils/time/plainDates';

const DURATIONS_HOURS = [1, 2, 3, 4, 8, 24, 48];
const HOURS_PER_DAY = 24;

interface PeriodFieldsProps {
  form: UseFormReturn<BookingFormValues, unknown, BookingDraft>;
  values: PeriodValues;
}

export function PeriodFields({ form, values }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { control } = form;
  const startMs = parseUkTimeMs(values.startDate, values.startTime);
  const endMs = parseUkTimeMs(values.endDate, values.endTime);

  function updateValue(name: keyof PeriodValues, value: string): void {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors();
  }

  /** The booking keeps its length when its start moves. */
  function moveEndDate(startDate: string): void {
    updateValue('endDate', addDays(values.endDate, countDaysBetween(values.startDate, startDate)));
  }

  function selectDuration(hours: number): void {
    if (startMs === null) return void form.trigger('startTime');
    const period = formatPeriodValues(createPeriod(startMs, startMs + hours * MS_PER_HOUR));
    updateValue('endDate', period.endDate);
    updateValue('endTime', period.endTime);
  }

  return (
    <Section title={t('common.when')} detail={t('common.ukTime')}>
      <ListCard>
        <DateTimeFields
          control={control}
          date={{ name: 'startDate', label: t('syndicates.bookings.startDate') }}
          time={{
            name: 'startTime',
            label: t('syndicates.bookings.startTime'),
            onChangeText: () => form.clearErrors('endTime'),
          }}
          minDate={today}
          maxDate={addDays(today, MAX_DAYS_AHEAD)}
          onDateChange={moveEndDate}
        />
        <DateTimeFields
          control={control}
          date={{ name: 'endDate', label: t('syndicates.bookings.endDate') }}
          time={{ name: 'endTime', label: t('syndicates.bookings.endTime') }}
          minDate={values.startDate}
          onDateChange={() => form.clearErrors()}
        />
      </ListCard>
      <ChipRow>
        {DURATIONS_HOURS.map((hours) => (
          <Chip
            key={hours}
            label={
              hours < HOURS_PER_DAY
                ? t('syndicates.bookings.durationHours', { count: hours })
                : t('syndicates.bookings.durationDays', { count: hours / HOURS_PER_DAY })
            }
            isSelected={startMs !== null && endMs === startMs + hours * MS_PER_HOUR}
            onPress={() => selectDuration(hours)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
