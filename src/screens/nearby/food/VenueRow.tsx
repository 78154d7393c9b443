import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { VENUE_ICONS } from './venueIcons';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/layout';
import { callPhone } from '../../../components/links';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { Figure } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useUnits } from '../../../state/preferences';
import type { Airfield } from '../../../utils/airfields/types';
import { joinDetails, preventLineBreaks } from '../../../utils/format/text';
import { formatDistance, joinMeasurement } from '../../../utils/format/units';
import { computeDistanceNm } from '../../../utils/geo/coordinates';
import { listOpeningHours } from '../../../utils/nearby/openingHours';
import { getGroundUnits, type Venue } from '../../../utils/nearby/places';
import { PlaceSheet } from '../PlaceSheet';

interface VenueRowProps {
  airfield: Airfield;
  venue: Venue;
  /** Leaves the hours and phone number to the sheet. */
  isCompact?: boolean;
}

export function VenueRow({ airfield, venue, isCompact }: VenueRowProps): ReactNode {
  const { t } = useTranslation();
  const units = getGroundUnits(useUnits());
  const [isOpen, setIsOpen] = useState(false);
  const { name, kind, phone, openingHours } = venue;
  const hours = listOpeningHours(openingHours ?? '').join('\n');
  const distance = formatDistance(computeDistanceNm(airfield, venue), units);
  const details: Partial<ListRowProps> = isCompact
    ? {
        leading: (
          <Column align="center" style={styles.icon}>
            <Icon name={VENUE_ICONS[kind]} size={20} color="textSecondary" />
          </Column>
        ),
        trailing: <Text variant="caption">{joinMeasurement(distance)}</Text>,
      }
    : {
        icon: VENUE_ICONS[kind],
        caption:
          joinDetails(t(`nearby.food.kinds.${kind}`), phone && preventLineBreaks(phone)) +
          (hours && `\n${hours}`),
        trailing: <Figure {...distance} />,
      };
  return (
    <>
      <ListRow title={name} {...details} hasChevron={false} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PlaceSheet
          title={name}
          airfield={airfield}
          position={venue}
          onClose={() => setIsOpen(false)}
        >
          <ListRow
            icon="clock-outline"
            title={t('airfields.visiting.openingHours')}
            caption={hours || t('common.unknown')}
          />
          {phone && (
            <ListRow
              icon="phone-outline"
              title={t('common.callNamed', { name: phone })}
              onPress={() => callPhone(phone)}
            />
          )}
        </PlaceSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ icon: { width: 32 } });
