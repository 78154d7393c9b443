import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { LinkButton } from '../../../components/LinkButton';
import { ListRow } from '../../../components/ListRow';
import { useFavouriteAirfields } from '../../../state/airfields/myAirfields';
import type { AirfieldFilter } from '../../../utils/airfields/filters';

const CHIPS: { filter: AirfieldFilter; icon?: IconName }[] = [
  { filter: 'favourites', icon: 'star-outline' },
  { filter: 'cafe', icon: 'coffee-outline' },
  { filter: 'fuel', icon: 'gas-station-outline' },
  { filter: 'hardRunway' },
  { filter: 'grassRunway' },
];

export function FilterChips({
  filters,
  onToggle,
}: {
  filters: AirfieldFilter[];
  onToggle(filter: AirfieldFilter): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {CHIPS.map(({ filter, icon }) => (
        <Chip
          key={filter}
          icon={icon}
          label={t(`airfields.filters.${filter}`)}
          isSelected={filters.includes(filter)}
          onPress={() => onToggle(filter)}
        />
      ))}
    </ChipRow>
  );
}

export function NoMatchesCard({
  filters,
  onClear,
}: {
  filters: AirfieldFilter[];
  onClear(): void;
}): ReactNode {
  const { t } = useTranslation();
  const lacksFavourites = useFavouriteAirfields().length === 0 && filters.includes('favourites');
  return (
    <ListCard>
      <ListRow
        icon={lacksFavourites ? 'star-outline' : 'filter-outline'}
        title={t(lacksFavourites ? 'airfields.map.noFavourites' : 'airfields.map.noMatches')}
        trailing={<LinkButton label={t('common.clear')} onPress={onClear} />}
      />
    </ListCard>
  );
}
