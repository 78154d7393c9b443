import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/FieldRow';
import { useToday } from '../../state/clock';
import { type DateRange, getLastMonthsRange, getYearRange } from '../../utils/time/dateRanges';

interface PeriodPickerProps {
  /** Newest first. */
  years: string[];
  range: DateRange;
  /** Null stands for all time. */
  onChange(range: DateRange | null): void;
}

export function PeriodPicker({ years, range, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedKey, setSelectedKey] = useState('allTime');
  const periods = [
    { key: 'allTime', label: t('logbookExport.periods.allTime'), value: null },
    {
      key: 'lastYear',
      label: t('logbookExport.periods.lastYear'),
      value: getLastMonthsRange(today, 12),
    },
    { key: 'custom', label: t('logbookExport.periods.custom'), value: range },
    ...years.map((year) => ({ key: year, label: year, value: getYearRange(year) })),
  ];
  return (
    <>
      <ChipRow>
        {periods.map(({ key, label, value }) => (
          <Chip
            key={key}
            label={label}
            isSelected={key === selectedKey}
            onPress={() => {
              setSelectedKey(key);
              onChange(value);
            }}
          />
        ))}
      </ChipRow>
      {selectedKey === 'custom' && (
        <ListCard>
          <FieldRow>
            <DateField
              label={t('logbookExport.from')}
              value={range.startDate}
              maxDate={range.endDate}
              onChange={(startDate) => onChange({ ...range, startDate })}
            />
            <DateField
              label={t('logbookExport.to')}
              value={range.endDate}
              minDate={range.startDate}
              onChange={(endDate) => onChange({ ...range, endDate })}
            />
          </FieldRow>
        </ListCard>
      )}
    </>
  );
}
