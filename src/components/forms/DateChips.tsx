import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, formatDate } from '../../utils/time/plainDates';
import { Chip, ChipRow } from '../Chip';
import { type DateLimits, useDeviceViews } from '../deviceViews';
import type { Option } from '../OptionSheet';

interface DateChipsProps extends DateLimits {
  /** The likely dates, such as today and yesterday. */
  shortcuts: Option<string>[];
  value: string;
  onChange(date: string): void;
}

export function DateChips({ shortcuts, value, onChange, ...limits }: DateChipsProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceViews();
  const [isOpen, setIsOpen] = useState(false);
  const isOtherDate = !shortcuts.some((shortcut) => shortcut.value === value);
  return (
    <>
      <ChipRow>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.value}
            label={shortcut.label}
            isSelected={shortcut.value === value}
            onPress={() => onChange(shortcut.value)}
          />
        ))}
        <Chip
          icon="calendar-blank-outline"
          label={isOtherDate ? formatDate(value) : t('common.pickDate')}
          isSelected={isOtherDate}
          onPress={() => setIsOpen(true)}
        />
      </ChipRow>
      {isOpen && (
        <DatePicker
          title={t('common.pickDate')}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
          {...limits}
        />
      )}
    </>
  );
}

interface UpcomingDateChipsProps extends Pick<DateChipsProps, 'value' | 'onChange'> {
  today: string;
  maxDaysAhead: number;
}

export function UpcomingDateChips({
  today,
  maxDaysAhead,
  ...field
}: UpcomingDateChipsProps): ReactNode {
  const { t } = useTranslation();
  const shortcuts = [
    { value: today, label: t('common.today') },
    { value: addDays(today, 1), label: t('common.tomorrow') },
  ];
  return (
    <DateChips
      {...field}
      shortcuts={shortcuts}
      minDate={today}
      maxDate={addDays(today, maxDaysAhead)}
    />
  );
}
