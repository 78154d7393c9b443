import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../Button';
import type { DatePickerProps } from '../deviceViews';
import { Sheet } from '../Sheet';
import { useTheme } from '../theme/theme';

/** The pickers work in the phone's time zone, so a plain date crosses as local midnight. */
function convertToLocalDate(date: string | null | undefined): Date | undefined {
  return date ? dayjs(date).toDate() : undefined;
}

export function NativeDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [draft, setDraft] = useState(() => convertToLocalDate(value) ?? new Date());
  const pickerProps = {
    value: draft,
    minimumDate: convertToLocalDate(minDate),
    maximumDate: convertToLocalDate(maxDate),
  };

  function selectDate(date: Date): void {
    onClose();
    onSelect(dayjs(date).format('YYYY-MM-DD'));
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_, date) => selectDate(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, date) => setDraft(date)}
      />
      <Button label={t('common.done')} onPress={() => selectDate(draft)} />
    </Sheet>
  );
}
