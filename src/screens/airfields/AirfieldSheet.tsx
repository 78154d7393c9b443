import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AirfieldRow } from './AirfieldRow';
import { AirfieldSuggestions } from './AirfieldSuggestions';
import { MissingGuideCard } from './MissingGuideCard';
import { ListCard } from '../../components/Card';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useAirfields } from '../../state/airfields/guide';
import { searchAirfields } from '../../utils/airfields/search';
import type { Airfield } from '../../utils/airfields/types';

const MAX_RESULT_COUNT = 20;

interface AirfieldSheetProps {
  title: string;
  onSelect(airfield: Airfield): void;
  onClose(): void;
}

/** Picks an airfield from the guide. It closes when one is selected. */
export function AirfieldSheet({ title, onSelect, onClose }: AirfieldSheetProps): ReactNode {
  const { t } = useTranslation();
  const airfields = useAirfields();
  const [query, setQuery] = useState('');
  const results = searchAirfields(airfields, query).slice(0, MAX_RESULT_COUNT);

  function selectAirfield(airfield: Airfield): void {
    onClose();
    onSelect(airfield);
  }

  const searchField = (
    <SearchField
      autoFocus
      label={t('airfields.search.label')}
      value={query}
      onChangeText={setQuery}
    />
  );
  return (
    <Sheet title={title} toolbar={searchField} onClose={onClose}>
      {airfields.length === 0 && <MissingGuideCard />}
      {results.length === 0 ? (
        <AirfieldSuggestions query={query} onSelect={selectAirfield} />
      ) : (
        <ListCard>
          {results.map((airfield) => (
            <AirfieldRow key={airfield.id} airfield={airfield} onSelect={selectAirfield} />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
