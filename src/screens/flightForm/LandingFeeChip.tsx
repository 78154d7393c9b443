import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlightSectionProps } from './useFlightForm';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout';
import { useHomeAirfield } from '../../state/airfields/myAirfields';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { formatAmountInput, formatCompactGbp } from '../../utils/format/money';
import type { Flight } from '../../utils/logbook/records';
import { getArrival } from '../../utils/logbook/routeEnds';

/** The guide's fee for a landing away from home, while `flight` has none. */
export function useSuggestedLandingFee(flight: Flight): string | null {
  const arrival = useAirfieldFinder()(getArrival(flight));
  const home = useHomeAirfield();
  if (!arrival || arrival.id === home?.id || flight.landingFeesGbp !== null) return null;
  return Number(arrival.landingFeeGbp) > 0 ? arrival.landingFeeGbp : null;
}

export function LandingFeeChip({
  form,
  feeGbp,
}: FlightSectionProps & { feeGbp: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={{ paddingVertical: 10 }}>
      <Chip
        icon="plus"
        label={t('flightForm.addLandingFee', { amount: formatCompactGbp(feeGbp) })}
        onPress={() => form.updateValues({ landingFeesGbp: formatAmountInput(feeGbp) })}
      />
    </Row>
  );
}
