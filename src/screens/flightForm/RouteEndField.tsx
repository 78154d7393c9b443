import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteEndSheet } from './RouteEndSheet';
import { PickerField } from '../../components/forms/PickerField';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { getRouteEndName, type RouteEnd } from '../../utils/logbook/routeEnds';

interface RouteEndFieldProps {
  label: string;
  value: RouteEnd;
  errorMessage?: string;
  onChange(end: RouteEnd): void;
}

/** An airfield from the guide, or any text. */
export function RouteEndField({
  label,
  value,
  errorMessage,
  onChange,
}: RouteEndFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = getRouteEndName(value, useAirfieldFinder());
  return (
    <>
      <PickerField
        label={label}
        value={value.text}
        detail={name === value.text ? undefined : name}
        placeholder={t('flightForm.chooseAirfield')}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RouteEndSheet title={label} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
