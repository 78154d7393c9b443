import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Figure } from '../../components/Stat';
import {
  computeFlightCost,
  describeAircraftCost,
  listCostLines,
} from '../../utils/costs/flightCost';
import { formatGbp } from '../../utils/format/money';
import type { Flight } from '../../utils/logbook/records';

export function FlightCostCard({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const costGbp = computeFlightCost(flight);
  return (
    <ListCard>
      {listCostLines(flight).map(({ name, amountGbp }) => (
        <ListRow
          key={name}
          title={t(`logbook.costLines.${name}`)}
          caption={
            name === 'aircraftCostGbp' ? (describeAircraftCost(flight) ?? undefined) : undefined
          }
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
