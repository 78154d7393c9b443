import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { IcaoSign } from '../../components/IcaoSign';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAirfields } from '../../state/airfields/guide';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { useRecords } from '../../state/logbook/records';
import { searchAirfields } from '../../utils/airfields/search';
import { removeDuplicates } from '../../utils/collections';
import type { Flight } from '../../utils/logbook/records';
import {
  createRouteEnd,
  getArrival,
  getDeparture,
  getRouteEndName,
  type RouteEnd,
} from '../../utils/logbook/routeEnds';

const MAX_SUGGESTION_COUNT = 8;
const RECENT_FLIGHT_COUNT = 50;

function listRecentRouteEnds(flights: Flight[]): RouteEnd[] {
  const ends = flights
    .slice(0, RECENT_FLIGHT_COUNT)
    .flatMap((flight) => [getArrival(flight), getDeparture(flight)]);
  return removeDuplicates(ends, (end) => end.text).filter((end) => end.text !== '');
}

interface RouteEndSheetProps {
  title: string;
  onSelect(end: RouteEnd): void;
  onClose(): void;
}

export function RouteEndSheet({ title, onSelect, onClose }: RouteEndSheetProps): ReactNode {
  const { t } = useTranslation();
  const airfields = useAirfields();
  const flights = useRecords('flight');
  const findAirfield = useAirfieldFinder();
  const [query, setQuery] = useState('');
  const text = query.trim();
  const suggestions = listSuggestions().slice(0, MAX_SUGGESTION_COUNT);

  function listSuggestions(): RouteEnd[] {
    const recentEnds = listRecentRouteEnds(flights);
    if (text === '') return recentEnds;
    const unlistedEnds = recentEnds.filter(
      (end) => !findAirfield(end) && end.text.toLowerCase().includes(text.toLowerCase()),
    );
    return [...unlistedEnds, ...searchAirfields(airfields, text).map(createRouteEnd)];
  }

  function selectEnd(end: RouteEnd): void {
    onClose();
    onSelect(end);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      toolbar={
        <SearchField
          autoFocus
          label={t('flightForm.searchAirfields')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <ListCard>
        {suggestions.map((end) => {
          const airfield = findAirfield(end);
          return (
            <ListRow
              key={`${end.airfieldId}:${end.text}`}
              title={getRouteEndName(end, findAirfield)}
              caption={airfield?.town ?? undefined}
              trailing={airfield?.icao && <IcaoSign code={airfield.icao} />}
              hasChevron={false}
              onPress={() => selectEnd(end)}
            />
          );
        })}
        {text !== '' && (
          <ListRow
            icon="pencil-outline"
            title={t('flightForm.useText', { text })}
            caption={t('flightForm.useTextCaption')}
            hasChevron={false}
            onPress={() => selectEnd({ text, airfieldId: null })}
          />
        )}
      </ListCard>
      {text === '' && suggestions.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('flightForm.searchHint')}
        </Text>
      )}
    </Sheet>
  );
}
