import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { Figure } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useUnits } from '../../../state/preferences';
import type { Airfield } from '../../../utils/airfields/types';
import { describeOffset } from '../../../utils/geo/compass';
import {
  convertToTitleCase,
  describePriceAge,
  findE5Price,
  type Forecourt,
  formatFuelPrice,
  type FuelPrice,
  listPrices,
} from '../../../utils/nearby/fuelPrices';
import { getGroundUnits } from '../../../utils/nearby/places';
import { PlaceSheet } from '../PlaceSheet';

function PriceFigure({ price, hasGrade }: { price: FuelPrice; hasGrade?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column align="flex-end">
      {hasGrade && <Text variant="caption">{price.grade}</Text>}
      <Figure {...formatFuelPrice(price)} />
      {!price.isPlausible && (
        <Text variant="captionStrong" color="warning">
          {t('nearby.fuel.implausible')}
        </Text>
      )}
    </Column>
  );
}

interface ForecourtRowProps {
  airfield: Airfield;
  forecourt: Forecourt;
  nowMs: number;
}

/** Shows the E5 price, and opens a sheet with every grade. */
export function ForecourtRow({ airfield, forecourt, nowMs }: ForecourtRowProps): ReactNode {
  const { t } = useTranslation();
  const offset = describeOffset(airfield, forecourt, getGroundUnits(useUnits()));
  const [isOpen, setIsOpen] = useState(false);
  const name = convertToTitleCase(forecourt.name);
  const e5Price = findE5Price(forecourt);
  return (
    <>
      <ListRow
        title={name}
        caption={e5Price ? `${offset}\n${describePriceAge(e5Price, nowMs)}` : offset}
        trailing={
          e5Price ? (
            <PriceFigure price={e5Price} hasGrade />
          ) : (
            <Text variant="caption">{t('nearby.fuel.noE5')}</Text>
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlaceSheet
          title={name}
          airfield={airfield}
          position={forecourt}
          address={convertToTitleCase(forecourt.address ?? '')}
          onClose={() => setIsOpen(false)}
        >
          {listPrices(forecourt).map((price) => (
            <ListRow
              key={price.grade}
              title={t(`nearby.fuel.grades.${price.grade}`)}
              caption={describePriceAge(price, nowMs)}
              trailing={<PriceFigure price={price} />}
            />
          ))}
        </PlaceSheet>
      )}
    </>
  );
}
