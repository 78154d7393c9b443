import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../Button';
import type { DatePickerProps } from '../deviceViews';
import { Sheet } from '../Sheet';
import { useTheme } from '../theme/theme';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The pickers work in the phone's time zone. `value` is today if null, and is kept in the limits. */
function convertToPickerDates({ value, minDate, maxDate }: DatePickerProps): PickerDates {
  let date = value ?? formatPickedDate(new Date());
  if (minDate && date < minDate) date = minDate;
  if (maxDate && date > maxDate) date = maxDate;
  return {
    value: dayjs(date).toDate(),
    minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).toDate() : undefined,
  };
}

function formatPickedDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

function selectDate({ onClose, onSelect }: DatePickerProps, date: Date): void {
  onClose();
  onSelect(formatPickedDate(date));
}

/** Opens the dialog once. The library's component would reset the selection on every render. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...convertToPickerDates(props),
      onValueChange: (_, date) => selectDate(props, date),
      onDismiss: props.onClose,
      onError: props.onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const dates = convertToPickerDates(props);
  const [draft, setDraft] = useState(dates.value);
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <DateTimePicker
        {...dates}
        value={draft}
        display="inline"
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, date) => setDraft(date)}
      />
      <Button label={t('common.done')} onPress={() => selectDate(props, draft)} />
    </Sheet>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
