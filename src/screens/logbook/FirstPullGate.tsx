import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListSkeleton } from '../../components/Skeleton';
import { useHasPulledLogbook, useLogbookSyncQuery } from '../../state/logbook/syncQuery';
import { describeError } from '../../utils/api/errors';

/** Keeps an account's logbook from looking empty before its first page has downloaded. */
export function FirstPullGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const hasPulled = useHasPulledLogbook();
  const { error, isFetching, refetch } = useLogbookSyncQuery();
  if (hasPulled) return children;
  if (isFetching) return <ListSkeleton rowCount={4} />;
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('sync.notDownloaded')}
          message={describeError(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {children}
    </>
  );
}
