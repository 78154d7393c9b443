import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { attemptLocalSave, showToast } from '../../components/toast';
import { saveFlights } from '../../state/costs/costItems';
import { useLogbook, useRecords } from '../../state/logbook/records';
import { useDurationFormatter } from '../../state/preferences';
import { applyAircraftRates, applyZeroCost } from '../../utils/costs/missingCosts';
import { sumFlightMinutes } from '../../utils/logbook/flights';
import type { Flight } from '../../utils/logbook/records';
import { useFlightListLink } from '../logbook/useFlightListLink';

function MissingCostSheet({ flights, onClose }: { flights: Flight[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const openFlightList = useFlightListLink();
  const ratedFlights = applyAircraftRates(flights, useRecords('aircraft'));

  function showFlights(): void {
    onClose();
    openFlightList(t('costs.withoutCost.listTitle'), flights);
  }

  async function saveCosts(costedFlights: Flight[]): Promise<void> {
    onClose();
    if (!(await attemptLocalSave(saveFlights(logbook, costedFlights)))) return;
    const costedIds = new Set(costedFlights.map((flight) => flight.id));
    const originalFlights = flights.filter((flight) => costedIds.has(flight.id));
    showToast(t('costs.withoutCost.saved', { count: costedFlights.length }), {
      action: {
        label: t('common.undo'),
        onPress: () => attemptLocalSave(saveFlights(logbook, originalFlights)),
      },
    });
  }

  return (
    <Sheet title={t('costs.withoutCost.title', { count: flights.length })} onClose={onClose}>
      <ListCard>
        <ListRow
          icon="format-list-bulleted"
          title={t('costs.withoutCost.show')}
          caption={t('costs.withoutCost.showCaption')}
          onPress={showFlights}
        />
        {ratedFlights.length > 0 && (
          <ListRow
            icon="calculator-variant-outline"
            title={t('costs.withoutCost.applyRates')}
            caption={t('costs.withoutCost.applyRatesCaption', { count: ratedFlights.length })}
            hasChevron={false}
            onPress={() => saveCosts(ratedFlights)}
          />
        )}
        <ListRow
          icon="cash-off"
          title={t('costs.withoutCost.markFree')}
          caption={t('costs.withoutCost.markFreeCaption')}
          hasChevron={false}
          onPress={() => saveCosts(applyZeroCost(flights))}
        />
      </ListCard>
    </Sheet>
  );
}

export function FlightsWithoutCostCard({ flights }: { flights: Flight[] }): ReactNode {
  const { t } = useTranslation();
  const formatHours = useDurationFormatter();
  const [isOpen, setIsOpen] = useState(false);
  if (flights.length === 0) return null;
  return (
    <>
      <ListCard>
        <ListRow
          icon="help-circle-outline"
          tone="warning"
          title={t('costs.withoutCost.title', { count: flights.length })}
          caption={t('costs.withoutCost.caption', { time: formatHours(sumFlightMinutes(flights)) })}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && <MissingCostSheet flights={flights} onClose={() => setIsOpen(false)} />}
    </>
  );
}
