import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlightSectionProps } from './useFlightForm';
import { FieldError } from '../../components/forms/FieldError';
import { Section } from '../../components/Section';
import { useRecords } from '../../state/logbook/records';
import { formatMeterInput } from '../../utils/flightForm/formValues';
import { formatAmountInput } from '../../utils/format/money';
import { getAircraftDefaults } from '../../utils/logbook/flightDrafts';
import type { Aircraft } from '../../utils/logbook/records';
import { AircraftChips } from '../aircraft/AircraftChips';

export function AircraftSection({ form }: FlightSectionProps): ReactNode {
  const { t } = useTranslation();
  const flights = useRecords('flight');
  const [initialAircraft] = useState<Aircraft>(form.flight);

  function selectAircraft(selected: Aircraft): void {
    if (selected.registration === form.flight.registration) return;
    const { hourlyRateGbp, meterStart, ...aircraft } = getAircraftDefaults(selected, flights);
    form.updateValues({
      aircraft,
      hourlyRateGbp: formatAmountInput(hourlyRateGbp),
      meterStart: formatMeterInput(meterStart),
      meterEnd: '',
      ...(form.flight.syndicateFlightId !== null && { aircraftCostGbp: '' }),
    });
  }

  return (
    <Section title={t('flightForm.aircraft')}>
      <AircraftChips
        selectedRegistration={form.flight.registration}
        extraAircraft={initialAircraft}
        onSelect={selectAircraft}
      />
      <FieldError message={form.formState.errors.aircraft?.message} />
    </Section>
  );
}
