import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/confirmation';
import { useProfile } from '../../state/account/profile';
import { useRecords } from '../../state/logbook/records';
import { listFlightWarnings } from '../../utils/flightForm/flightWarnings';
import type { Flight } from '../../utils/logbook/records';

/** Returns a function that queries an unusual flight and resolves to whether to save it. */
export function useFlightConfirmation(): (flight: Flight) => Promise<boolean> {
  const { t } = useTranslation();
  const flights = useRecords('flight');
  const pilotName = useProfile()?.name ?? '';
  return async (flight) => {
    const warnings = listFlightWarnings(flight, flights, pilotName);
    if (warnings.length === 0) return true;
    return requestConfirmation({
      title: t('flightForm.warnings.title'),
      message: warnings.join('\n\n'),
      confirmLabel: t('flightForm.warnings.confirm'),
      cancelLabel: t('flightForm.warnings.cancel'),
    });
  };
}
