import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { VenueRow } from './VenueRow';
import { VenueSourceNote } from './VenueSourceNote';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { ScrollContent } from '../../../components/Screen';
import { SectionHeader } from '../../../components/Section';
import { useAirfields } from '../../../state/airfields/guide';
import { useHospitalityQuery } from '../../../state/nearby/places';
import { listAirfieldsInRange } from '../../../utils/airfields/range';
import type { Airfield } from '../../../utils/airfields/types';
import type { Schemas } from '../../../utils/api/types';
import type { Coordinates } from '../../../utils/geo/coordinates';
import { AirfieldRow } from '../../airfields/AirfieldRow';
import { OriginChips } from '../../airfields/search/OriginChips';
import { OriginPrompt } from '../../airfields/search/OriginPrompt';
import type { SearchOrigin } from '../../airfields/search/useSearchOrigin';

const AIRFIELD_COUNT = 20;
const VENUES_PER_AIRFIELD = 2;

interface DestinationCardProps {
  airfield: Airfield;
  entry: Schemas['AirfieldVenues'];
  position: Coordinates;
}

function DestinationCard({ airfield, entry, position }: DestinationCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <AirfieldRow airfield={airfield} origin={airfield === position ? undefined : position} />
      {entry.venues.map((venue) => (
        <VenueRow key={venue.id} airfield={airfield} venue={venue} isCompact />
      ))}
      {entry.venueCount > entry.venues.length && (
        <ListRow
          title={t('nearby.food.showAll', { count: entry.venueCount })}
          onPress={() => navigation.navigate('Food', { airfieldId: airfield.id })}
        />
      )}
    </ListCard>
  );
}

function Destinations({
  origin,
  position,
}: {
  origin: SearchOrigin;
  position: Coordinates;
}): ReactNode {
  const { t } = useTranslation();
  const guide = useAirfields();
  const airfields = useMemo(() => {
    const others = listAirfieldsInRange(guide, position, Infinity).slice(0, AIRFIELD_COUNT);
    return origin.airfield ? [origin.airfield, ...others] : others;
  }, [guide, position, origin.airfield]);
  const query = useHospitalityQuery(
    airfields.map(({ id }) => id),
    VENUES_PER_AIRFIELD,
  );
  return (
    <QueryContent query={query}>
      {({ airfields: entries, isSample }) =>
        entries.length === 0 ? (
          <EmptyState
            icon="silverware-fork-knife"
            title={t('nearby.food.emptyTitle')}
            message={t('nearby.food.emptySearchMessage')}
          />
        ) : (
          <>
            <SectionHeader
              title={t('airfields.range.nearestFirst')}
              detail={isSample ? t('common.sampleData') : undefined}
            />
            {airfields.map((airfield) => {
              const entry = entries.find(({ airfieldId }) => airfieldId === airfield.id);
              return (
                entry && (
                  <DestinationCard
                    key={airfield.id}
                    airfield={airfield}
                    entry={entry}
                    position={position}
                  />
                )
              );
            })}
            <VenueSourceNote />
          </>
        )
      }
    </QueryContent>
  );
}

/** The Search tab that lists the nearest airfields, each with its closest places to eat. */
export function FoodSearch({ origin }: { origin: SearchOrigin }): ReactNode {
  if (!origin.position) return <OriginPrompt origin={origin} />;
  return (
    <ScrollContent>
      <OriginChips origin={origin} />
      <Destinations origin={origin} position={origin.position} />
    </ScrollContent>
  );
}
