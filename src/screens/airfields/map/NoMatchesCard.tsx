import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { LinkButton } from '../../../components/LinkButton';
import { ListRow } from '../../../components/ListRow';
import { useFavouriteAirfields } from '../../../state/airfields/myAirfields';
import type { AirfieldFilter } from '../../../utils/airfields/filters';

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
