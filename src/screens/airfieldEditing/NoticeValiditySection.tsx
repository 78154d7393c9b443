import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { DateTimeFields } from '../../components/forms/DateTimeFields';
import { Section } from '../../components/Section';
import type { NoticeFormValues } from '../../utils/airfieldEditing/noticeForm';
import { addDays } from '../../utils/time/plainDates';

const SHORTCUT_DAY_COUNTS = [1, 3, 7];

export function NoticeValiditySection(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<NoticeFormValues>();
  const [fromDate, untilDate] = useWatch({ control, name: ['fromDate', 'untilDate'] });
  const placeholder = t('common.optional');
  const shortcuts = [
    ...SHORTCUT_DAY_COUNTS.map((count) => ({
      label: t('airfieldEditing.notices.dayCount', { count }),
      date: addDays(fromDate, count - 1),
    })),
    { label: t('airfieldEditing.notices.furtherNotice'), date: '' },
  ];

  function setEndDate(date: string): void {
    setValue('untilTime', '');
    setValue('untilDate', date, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Section title={t('airfieldEditing.notices.validity')} detail={t('common.ukTime')}>
      <ChipRow>
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === untilDate}
            onPress={() => setEndDate(date)}
          />
        ))}
      </ChipRow>
      <ListCard>
        <DateTimeFields
          control={control}
          date={{ name: 'fromDate', label: t('airfieldEditing.notices.from') }}
          time={{ name: 'fromTime', label: t('airfieldEditing.notices.fromTime'), placeholder }}
          onDateChange={(date) => untilDate !== '' && untilDate < date && setEndDate(date)}
        />
        <DateTimeFields
          control={control}
          date={{ name: 'untilDate', label: t('airfieldEditing.notices.until') }}
          time={{ name: 'untilTime', label: t('airfieldEditing.notices.untilTime'), placeholder }}
          minDate={fromDate}
        />
      </ListCard>
    </Section>
  );
}
