import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ForecourtRow } from './ForecourtRow';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/Section';
import { SourceNote } from '../../../components/SourceNote';
import { useNowMs } from '../../../state/clock';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield } from '../../../utils/airfields/types';
import type { Schemas } from '../../../utils/api/types';
import { sortByE5Price } from '../../../utils/nearby/fuelPrices';
import { describeAge } from '../../../utils/time/ages';

const PRICE_REPORT_URL = 'https://www.fuel-finder.service.gov.uk/motorist/price-report';
const ORDERS = ['nearest', 'cheapest'] as const;

interface RoadFuelListProps {
  airfield: Airfield;
  fuel: Schemas['NearbyFuel'];
}

export function RoadFuelList({ airfield, fuel }: RoadFuelListProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const [selectedOrder, setSelectedOrder] = useState<(typeof ORDERS)[number]>('nearest');
  const forecourts =
    selectedOrder === 'cheapest' ? sortByE5Price(fuel.forecourts) : fuel.forecourts;
  if (forecourts.length === 0) {
    return (
      <EmptyState
        icon="gas-station-off-outline"
        title={t('nearby.fuel.emptyTitle')}
        message={t('nearby.fuel.emptyMessage', { name: getShortName(airfield) })}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('nearby.fuel.road')}
        detail={t('nearby.fuel.checked', { age: describeAge(fuel.checkedAt, nowMs) })}
      />
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t('nearby.fuel.warningTitle')}
        message={t('nearby.fuel.warning')}
      />
      <ChipRow>
        {ORDERS.map((order) => (
          <Chip
            key={order}
            label={t(`nearby.fuel.orders.${order}`)}
            isSelected={order === selectedOrder}
            onPress={() => setSelectedOrder(order)}
          />
        ))}
      </ChipRow>
      <ListCard>
        {forecourts.map((forecourt) => (
          <ForecourtRow
            key={forecourt.id}
            airfield={airfield}
            forecourt={forecourt}
            nowMs={nowMs}
          />
        ))}
      </ListCard>
      <SourceNote
        message={t('nearby.fuel.footnote')}
        linkLabel={t('nearby.fuel.report')}
        url={PRICE_REPORT_URL}
      />
    </>
  );
}
