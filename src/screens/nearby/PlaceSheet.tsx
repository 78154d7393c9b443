import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { openLink } from '../../components/links';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useUnits } from '../../state/preferences';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { describeOffset } from '../../utils/geo/compass';
import type { Coordinates } from '../../utils/geo/coordinates';
import { buildDirectionsUrl, getGroundUnits } from '../../utils/nearby/places';

interface PlaceSheetProps {
  title: string;
  airfield: Airfield;
  position: Coordinates;
  address?: string;
  /** Rows that follow the location. */
  children: ReactNode;
  onClose(): void;
}

/** The details of a place near `airfield`, with directions to it. */
export function PlaceSheet({
  airfield,
  position,
  address,
  children,
  ...sheet
}: PlaceSheetProps): ReactNode {
  const { t } = useTranslation();
  const offset = describeOffset(airfield, position, getGroundUnits(useUnits()));
  const url = buildDirectionsUrl(airfield, position, Platform.OS === 'ios' ? 'apple' : 'google');
  return (
    <Sheet {...sheet}>
      <ListCard>
        <ListRow
          icon="map-marker-outline"
          title={t('nearby.fromAirfield', { offset, name: getShortName(airfield) })}
          caption={address}
        />
        {children}
      </ListCard>
      <Button icon="directions" label={t('nearby.directions')} onPress={() => openLink(url)} />
    </Sheet>
  );
}
