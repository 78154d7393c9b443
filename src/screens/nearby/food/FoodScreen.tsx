import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VenueMap } from './VenueMap';
import { VenueRow } from './VenueRow';
import { VenueSourceNote } from './VenueSourceNote';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { SampleDataLabel } from '../../../components/SampleDataLabel';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useAirfield } from '../../../state/airfields/guide';
import { useHospitalityQuery } from '../../../state/nearby/places';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield } from '../../../utils/airfields/types';
import type { Schemas } from '../../../utils/api/types';
import { groupBy } from '../../../utils/collections';
import { computeDistanceNm } from '../../../utils/geo/coordinates';
import { WALKING_DISTANCE_NM } from '../../../utils/nearby/places';
import { UnavailableAirfieldScreen } from '../../airfields/UnavailableAirfieldScreen';
import type { ScreenProps } from '../../navigation/types';

function NoVenues({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = { kind: 'airfield', airfieldId: airfield.id } as const;
  return (
    <EmptyState
      icon="silverware-fork-knife"
      title={t('nearby.food.emptyTitle')}
      message={t('nearby.food.emptyMessage', { name: getShortName(airfield) })}
      action={{
        label: t('nearby.food.searchNearby'),
        onPress: () => navigation.navigate('AirfieldSearch', { tab: 'food', origin }),
      }}
    />
  );
}

interface VenueSectionsProps {
  airfield: Airfield;
  entry: Schemas['AirfieldVenues'];
}

function VenueSections({ airfield, entry: { venues, venueCount } }: VenueSectionsProps): ReactNode {
  const { t } = useTranslation();
  const venuesByRange = groupBy(venues, (venue) =>
    computeDistanceNm(airfield, venue) <= WALKING_DISTANCE_NM ? 'walk' : 'further',
  );
  return (
    <>
      <VenueMap airfield={airfield} venues={venues} />
      {[...venuesByRange].map(([range, rangeVenues]) => (
        <Section key={range} title={t(`nearby.food.${range}`)}>
          <ListCard>
            {rangeVenues.map((venue) => (
              <VenueRow key={venue.id} airfield={airfield} venue={venue} />
            ))}
          </ListCard>
        </Section>
      ))}
      {venueCount > venues.length && (
        <Text variant="caption" align="center">
          {t('nearby.food.truncated', { shownCount: venues.length, venueCount })}
        </Text>
      )}
      <VenueSourceNote />
    </>
  );
}

export function FoodScreen({ route }: ScreenProps<'Food'>): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(route.params.airfieldId);
  const query = useHospitalityQuery([route.params.airfieldId]);
  if (!airfield) return <UnavailableAirfieldScreen />;
  return (
    <Screen
      title={t('nearby.food.title', { name: getShortName(airfield) })}
      actions={query.data?.isSample && <SampleDataLabel />}
    >
      <QueryContent query={query}>
        {({ airfields: [entry] }) =>
          entry ? (
            <VenueSections airfield={airfield} entry={entry} />
          ) : (
            <NoVenues airfield={airfield} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
