import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { UpcomingDateChips } from '../../../components/forms/DateChips';
import { FieldRow } from '../../../components/forms/FieldRow';
import { DurationField, TimeField } from '../../../components/forms/figureFields';
import { StepperRow } from '../../../components/forms/StepperRow';
import { Section } from '../../../components/Section';
import { useNowMs, useToday } from '../../../state/clock';
import type { MovementFormValues } from '../../../utils/ppr/formSchemas';
import {
  MAX_DAYS_AHEAD,
  MAX_NIGHT_COUNT,
  suggestDepartureTime,
} from '../../../utils/ppr/formTimes';
import { addDays, formatDate } from '../../../utils/time/plainDates';

const DEPARTURE_DELAYS_MINUTES = [0, 15, 30, 60];

export function VisitTimesSection(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { control, clearErrors } = useFormContext<MovementFormValues>();
  // The errors of the times depend on their days.
  const rules = { onChange: () => clearErrors(['arrivalTime', 'departureTime']) };
  const { field: date } = useController({ control, name: 'date', rules });
  const { field: nightCount } = useController({ control, name: 'nightCount', rules });
  const departureDate = formatDate(addDays(date.value, nightCount.value), 'weekdayDayMonth');
  return (
    <Section title={t('common.when')} detail={t('common.ukTime')}>
      <UpcomingDateChips
        today={today}
        maxDaysAhead={MAX_DAYS_AHEAD}
        value={date.value}
        onChange={date.onChange}
      />
      <ListCard>
        <FieldRow>
          <TimeField control={control} name="arrivalTime" label={t('ppr.fields.arrive')} />
          <TimeField
            control={control}
            name="departureTime"
            label={t('ppr.fields.depart')}
            placeholder={t('common.optional')}
          />
        </FieldRow>
        <StepperRow
          label={t('ppr.fields.nights')}
          caption={
            nightCount.value === 0
              ? t('ppr.fields.sameDay')
              : t('ppr.fields.leavingOn', { date: departureDate })
          }
          value={nightCount.value}
          max={MAX_NIGHT_COUNT}
          onChange={nightCount.onChange}
        />
      </ListCard>
    </Section>
  );
}

export function DepartureTimeSection(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { control } = useFormContext<MovementFormValues>();
  const { field: departureTime } = useController({ control, name: 'departureTime' });
  return (
    <Section title={t('common.when')} detail={t('common.ukTime')}>
      <ChipRow>
        {DEPARTURE_DELAYS_MINUTES.map((count) => (
          <Chip
            key={count}
            label={count === 0 ? t('ppr.bookOut.now') : t('ppr.bookOut.delay', { count })}
            isSelected={departureTime.value === suggestDepartureTime(nowMs, count)}
            onPress={() => departureTime.onChange(suggestDepartureTime(nowMs, count))}
          />
        ))}
      </ChipRow>
      <ListCard>
        <FieldRow>
          <TimeField control={control} name="departureTime" label={t('ppr.fields.depart')} />
          <DurationField control={control} name="endurance" label={t('ppr.fields.endurance')} />
        </FieldRow>
      </ListCard>
    </Section>
  );
}
