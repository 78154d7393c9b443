import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../utils/time/plainDates';
import { type DateLimits, useDeviceViews } from '../deviceViews';
import { PickerField } from './PickerField';

interface DateFieldProps extends DateLimits {
  label: string;
  value: string | null;
  onChange(date: string): void;
  /** Makes the date optional. */
  onClear?(): void;
  errorMessage?: string;
}

export function DateField({
  label,
  value,
  onChange,
  onClear,
  errorMessage,
  ...limits
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceViews();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={value && formatDate(value)}
        placeholder={t('common.pickDate')}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
        onClear={onClear}
      />
      {isOpen && (
        <DatePicker
          title={label}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
          {...limits}
        />
      )}
    </>
  );
}
