import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { useNowMs } from '../../state/clock';
import { useSyncProblems, useUnsyncedRecordCount } from '../../state/logbook/records';
import { isQuotaError, useLogbookSyncQuery } from '../../state/logbook/syncQuery';
import { describeError } from '../../utils/api/errors';
import { formatUpdateTime } from '../../utils/time/relativeTimes';

export function BackupStatusRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLogbookSyncQuery();
  const problemCount = useSyncProblems().length;
  const unsyncedCount = useUnsyncedRecordCount();
  const nowMs = useNowMs();

  if (problemCount > 0) {
    return (
      <ListRow
        icon="cloud-alert-outline"
        tone="warning"
        title={t('sync.problems', { count: problemCount })}
        onPress={() => navigation.navigate('SyncProblems')}
      />
    );
  }
  if (isQuotaError(query.error)) {
    return (
      <ListRow
        icon="cloud-alert-outline"
        tone="warning"
        title={t('sync.full')}
        caption={describeError(query.error)}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <ListRow
        icon="cloud-off-outline"
        tone="warning"
        title={unsyncedCount > 0 ? t('sync.unsent', { count: unsyncedCount }) : t('sync.failed')}
        caption={describeError(query.error)}
        trailing={<LinkButton label={t('common.retry')} onPress={query.refetch} />}
      />
    );
  }
  if (query.isFetching || query.isPending || unsyncedCount > 0) {
    return <ListRow icon="cloud-sync-outline" title={t('sync.backingUp')} />;
  }
  return (
    <ListRow
      icon="cloud-check-outline"
      tone="success"
      title={t('sync.backedUp')}
      caption={t('sync.checkedAt', { time: formatUpdateTime(query.dataUpdatedAt, nowMs) })}
    />
  );
}
