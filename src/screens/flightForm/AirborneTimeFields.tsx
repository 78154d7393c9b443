import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlightSectionProps } from './useFlightForm';
import { FieldRow } from '../../components/forms/FieldRow';
import { TimeField } from '../../components/forms/figureFields';

export function AirborneTimeFields({ form }: FlightSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <TimeField control={form.control} name="takeoff" label={t('flightForm.takeoff')} />
      <TimeField control={form.control} name="landing" label={t('flightForm.landing')} />
    </FieldRow>
  );
}
