import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Figure } from '../../components/Stat';
import { useCharge, useChargedFlight } from '../../state/syndicates/charges';
import {
  computeFlightCost,
  describeAircraftCost,
  listCostLines,
} from '../../utils/costs/flightCost';
import { formatGbp } from '../../utils/format/money';
import type { Flight } from '../../utils/logbook/records';
import { appendFuelCredit, describeCharge } from '../../utils/syndicates/labels';
import { LinkedChargeRow } from '../syndicates/flights/chargeRows';

export function FlightCostCard({ flight: entry }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const flight = useChargedFlight(entry);
  const charge = useCharge(entry.syndicateFlightId);
  const costGbp = computeFlightCost(flight);

  function describeAircraftLine(): string | undefined {
    if (!charge || charge.isVoid) return describeAircraftCost(flight) ?? undefined;
    return flight.aircraftCostGbp === charge.costGbp
      ? appendFuelCredit(describeCharge(charge), charge.fuelPaidGbp)
      : t('syndicates.link.share', { amount: formatGbp(charge.costGbp) });
  }

  return (
    <ListCard>
      {charge && <LinkedChargeRow charge={charge} />}
      {listCostLines(flight).map(({ name, amountGbp }) => (
        <ListRow
          key={name}
          title={t(`logbook.costLines.${name}`)}
          caption={name === 'aircraftCostGbp' ? describeAircraftLine() : undefined}
          value={formatGbp(amountGbp)}
        />
      ))}
      {costGbp === null ? (
        <ListRow title={t('logbook.detail.flightCost')} value={t('logbook.detail.noCost')} />
      ) : (
        <ListRow
          title={t('logbook.detail.flightCost')}
          trailing={<Figure value={formatGbp(costGbp)} />}
        />
      )}
    </ListCard>
  );
}
