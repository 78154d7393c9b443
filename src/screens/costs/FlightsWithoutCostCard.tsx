import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { attemptLocalSave, showToast } from '../../components/toast';
import { saveAircraftCosts } from '../../state/costs/costItems';
import { useLogbook } from '../../state/logbook/records';
import { useDurationFormatter } from '../../state/preferences';
import { sumFlightMinutes } from '../../utils/logbook/flights';
import type { Flight } from '../../utils/logbook/records';
import { useFlightListLink } from '../logbook/useFlightListLink';

export function FlightsWithoutCostCard({ flights }: { flights: Flight[] }): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const formatHours = useDurationFormatter();
  const openFlightList = useFlightListLink();
  const [isOpen, setIsOpen] = useState(false);
  if (flights.length === 0) return null;
  const title = t('costs.withoutCost.title', { count: flights.length });

  function showFlights(): void {
    setIsOpen(false);
    openFlightList(t('costs.withoutCost.listTitle'), flights);
  }

  async function markFlightsAsFree(): Promise<void> {
    setIsOpen(false);
    if (!(await attemptLocalSave(saveAircraftCosts(logbook, flights, '0.00')))) return;
    showToast(t('costs.withoutCost.markedFree', { count: flights.length }), {
      action: {
        label: t('common.undo'),
        onPress: () => attemptLocalSave(saveAircraftCosts(logbook, flights, null)),
      },
    });
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="help-circle-outline"
          tone="warning"
          title={title}
          caption={t('costs.withoutCost.caption', { time: formatHours(sumFlightMinutes(flights)) })}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ListCard>
            <ListRow
              icon="format-list-bulleted"
              title={t('costs.withoutCost.show')}
              caption={t('costs.withoutCost.showCaption')}
              onPress={showFlights}
            />
            <ListRow
              icon="cash-off"
              title={t('costs.withoutCost.markFree')}
              caption={t('costs.withoutCost.markFreeCaption')}
              hasChevron={false}
              onPress={markFlightsAsFree}
            />
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
