import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ExpiredSessionBanner } from './ExpiredSessionBanner';
import type { IconName } from './Icon';
import { SignInPrompt } from './SignInPrompt';
import { ListSkeleton } from './Skeleton';
import { describeError, hasErrorCode, isAccessError, isConnectionError } from '../utils/api/errors';
import { formatUpdateTime } from '../utils/time/relativeTimes';

/** "Offline – last updated hh:mm". Renders nothing unless the last refresh of `query` failed. */
export function StaleDataBanner({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return null;
  const time = formatUpdateTime(query.dataUpdatedAt, query.errorUpdatedAt);
  if (hasErrorCode(query.error, 'session_expired'))
    return <ExpiredSessionBanner message={t('common.sessionExpired', { time })} />;
  return (
    <Banner
      icon="cloud-off-outline"
      message={t(isConnectionError(query.error) ? 'common.offline' : 'common.refreshFailed', {
        time,
      })}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

interface QueryErrorProps {
  query: UseQueryResult;
  icon?: IconName;
  title?: string;
  message?: string;
}

export function QueryError({ query, ...overrides }: QueryErrorProps): ReactNode {
  const { t } = useTranslation();
  if (hasErrorCode(query.error, 'session_expired')) {
    return (
      <SignInPrompt
        icon="account-clock-outline"
        title={t('common.loadFailed')}
        message={describeError(query.error)}
      />
    );
  }
  const isOffline = hasErrorCode(query.error, 'offline');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.noSignal' : 'common.loadFailed')}
      message={describeError(query.error)}
      {...overrides}
      action={{
        label: t('common.retry'),
        variant: 'surface',
        onPress: query.refetch,
        isBusy: query.isFetching,
      }}
    />
  );
}

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** The loading, error and offline states of `query`. Stored data outlasts a failed refresh. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (isAccessError(query.error)) return <QueryError query={query} />;
  if (query.data === undefined) return query.error ? <QueryError query={query} /> : skeleton;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
