import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { DateTimeFields } from '../../components/forms/DateTimeFields';
import { TextField } from '../../components/forms/TextField';
import { Section } from '../../components/Section';
import { useToday } from '../../state/clock';
import { eventSchema, MAX_LEAD_DAYS } from '../../utils/events/eventForm';
import { addDays } from '../../utils/time/plainDates';
import { AirfieldField } from '../airfields/AirfieldField';
import { ContributionForm } from '../contributions/ContributionForm';
import type { ScreenProps } from '../navigation/types';

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { date = '' } = route.params ?? {};
  const form = useForm({
    resolver: zodResolver(eventSchema),
    defaultValues: {
      airfieldId: '',
      title: '',
      description: '',
      startDate: date,
      startTime: '',
      endDate: date,
      endTime: '',
    },
  });
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const maxDate = addDays(today, MAX_LEAD_DAYS);

  /** A one-day fly-in stays one day long when its start moves. */
  function moveEndDate(newStartDate: string): void {
    if (endDate === startDate || endDate < newStartDate) {
      form.setValue('endDate', newStartDate, { shouldValidate: true });
    }
  }

  return (
    <ContributionForm
      title={t('contributions.actions.event')}
      form={form}
      createDraft={(proposal) => ({ note: '', proposal })}
    >
      <ListCard>
        <TextField
          control={control}
          name="title"
          label={t('events.form.name')}
          placeholder={t('events.form.namePlaceholder')}
          maxLength={80}
        />
        <AirfieldField control={control} name="airfieldId" label={t('events.form.airfield')} />
      </ListCard>
      <Section title={t('common.when')} detail={t('common.ukTime')}>
        <ListCard>
          <DateTimeFields
            control={control}
            date={{ name: 'startDate', label: t('events.starts') }}
            time={{ name: 'startTime', label: t('events.form.startTime') }}
            minDate={today}
            maxDate={maxDate}
            onDateChange={moveEndDate}
          />
          <DateTimeFields
            control={control}
            date={{ name: 'endDate', label: t('events.ends') }}
            time={{ name: 'endTime', label: t('events.form.endTime') }}
            minDate={startDate || today}
            maxDate={maxDate}
          />
        </ListCard>
      </Section>
      <ListCard>
        <TextField
          control={control}
          name="description"
          label={t('events.form.description')}
          placeholder={t('events.form.descriptionPlaceholder')}
          multiline
          maxLength={2000}
        />
      </ListCard>
    </ContributionForm>
  );
}
