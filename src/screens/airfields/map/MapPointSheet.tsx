import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useAirfields } from '../../../state/airfields/guide';
import { formatCoordinates } from '../../../utils/airfields/labels';
import { listAirfieldsInRange } from '../../../utils/airfields/range';
import type { Airfield } from '../../../utils/airfields/types';
import type { Coordinates } from '../../../utils/geo/coordinates';
import { AirfieldRow } from '../AirfieldRow';

const NEAREST_COUNT = 4;

interface MapPointSheetProps {
  point: Coordinates;
  layerToggle: { label: string; onPress(): void };
  onClose(): void;
}

/** The menu for a long press on the map. */
export function MapPointSheet({ point, layerToggle, onClose }: MapPointSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nearest = listAirfieldsInRange(useAirfields(), point, Infinity).slice(0, NEAREST_COUNT);

  function toggleLayer(): void {
    onClose();
    layerToggle.onPress();
  }

  function openRange(): void {
    onClose();
    navigation.navigate('AirfieldSearch', { tab: 'range', origin: { kind: 'point', point } });
  }

  function openAirfield({ id }: Airfield): void {
    onClose();
    navigation.navigate('Airfield', { airfieldId: id });
  }

  return (
    <Sheet title={formatCoordinates(point)} onClose={onClose}>
      <ListCard>
        <ListRow
          icon="layers-outline"
          title={layerToggle.label}
          hasChevron={false}
          onPress={toggleLayer}
        />
        <ListRow
          icon="radius-outline"
          title={t('airfields.map.rangeFromPoint')}
          onPress={openRange}
        />
      </ListCard>
      {nearest.length > 0 && (
        <Section title={t('airfields.map.nearest')}>
          <ListCard>
            {nearest.map((airfield) => (
              <AirfieldRow
                key={airfield.id}
                airfield={airfield}
                origin={point}
                onSelect={openAirfield}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Sheet>
  );
}
