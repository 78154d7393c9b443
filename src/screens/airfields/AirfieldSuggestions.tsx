import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirfieldRow } from './AirfieldRow';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import {
  useFavouriteAirfields,
  useHomeAirfield,
  useRecentAirfields,
} from '../../state/airfields/myAirfields';
import type { Airfield } from '../../utils/airfields/types';

interface AirfieldSuggestionsProps {
  query: string;
  onSelect?(airfield: Airfield): void;
}

/** Fills a search without results: the pilot's own airfields before typing, a message after. */
export function AirfieldSuggestions({ query, onSelect }: AirfieldSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const home = useHomeAirfield();
  const favourites = useFavouriteAirfields();
  const recents = useRecentAirfields();
  const groups = [
    { title: t('airfields.home'), airfields: home ? [home] : [] },
    {
      title: t('airfields.search.recent'),
      airfields: recents.filter((airfield) => airfield !== home && !favourites.includes(airfield)),
    },
    { title: t('airfields.filters.favourites'), airfields: favourites },
  ].filter(({ airfields }) => airfields.length > 0);

  if (query.trim() !== '') {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        title={t('airfields.search.noResultsTitle')}
        message={t('airfields.search.noResultsMessage', { query: query.trim() })}
      />
    );
  }
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('airfields.search.hintTitle')}
        message={t('airfields.search.hintMessage')}
      />
    );
  }
  return groups.map(({ title, airfields }) => (
    <Section key={title} title={title}>
      <ListCard>
        {airfields.map((airfield) => (
          <AirfieldRow key={airfield.id} airfield={airfield} onSelect={onSelect} />
        ))}
      </ListCard>
    </Section>
  ));
}
