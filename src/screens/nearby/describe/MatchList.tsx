import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { SectionHeader } from '../../../components/Section';
import { useAirfieldsById } from '../../../state/airfields/guide';
import { useMatchesQuery } from '../../../state/nearby/describedSearch';
import { getShortName } from '../../../utils/airfields/names';
import { keepMatchingRunways, type SearchFilters } from '../../../utils/nearby/searchFilters';
import { AirfieldList } from '../../airfields/AirfieldList';
import { OriginChips } from '../../airfields/search/OriginChips';
import type { SearchOrigin } from '../../airfields/search/useSearchOrigin';

const NO_IDS: string[] = [];

export function MatchList({
  filters,
  origin,
}: {
  filters: SearchFilters;
  origin: SearchOrigin;
}): ReactNode {
  const { t } = useTranslation();
  const query = useMatchesQuery(filters, origin.position);
  const airfields = useAirfieldsById(query.data?.airfieldIds ?? NO_IDS).filter(
    (airfield) => airfield !== origin.airfield,
  );
  // Each row describes its airfield's main runway, which may not be the one that matched.
  const rows = airfields.map((airfield) => keepMatchingRunways(airfield, filters));
  const header = (
    <>
      <OriginChips origin={origin} />
      <QueryContent query={query}>
        {() =>
          airfields.length === 0 ? (
            <EmptyState
              icon="map-search-outline"
              title={t('nearby.describe.noMatchTitle')}
              message={t('nearby.describe.noMatchMessage')}
            />
          ) : (
            <SectionHeader
              title={t('airfields.count', { count: airfields.length })}
              detail={
                origin.airfield &&
                t('nearby.describe.from', { name: getShortName(origin.airfield) })
              }
            />
          )
        }
      </QueryContent>
    </>
  );
  return <AirfieldList airfields={rows} origin={origin.position ?? undefined} header={header} />;
}
