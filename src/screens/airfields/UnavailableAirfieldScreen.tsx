import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useGuideSyncQuery } from '../../state/airfields/guide';

/** Replaces a screen whose airfield is not in the guide, and syncs in case it is new. */
export function UnavailableAirfieldScreen(): ReactNode {
  const { t } = useTranslation();
  const syncQuery = useGuideSyncQuery();
  return (
    <Screen title={t('airfields.origin.airfield')}>
      {syncQuery.isFetching ? (
        <ListSkeleton />
      ) : (
        <QueryContent query={syncQuery}>
          {() => (
            <EmptyState
              icon="map-marker-off-outline"
              title={t('airfields.page.unavailableTitle')}
              message={t('airfields.page.unavailableMessage')}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
