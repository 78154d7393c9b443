import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/layout';
import { useLogbookOwnerEmail, useRecordSyncStatus } from '../../state/logbook/records';

/** Renders nothing for a synced record, or in a guest's logbook, where nothing syncs. */
export function SyncStatusBadge({ recordId }: { recordId: string }): ReactNode {
  const { t } = useTranslation();
  const status = useRecordSyncStatus(recordId);
  const isGuest = useLogbookOwnerEmail() === null;
  if (status === 'synced' || isGuest) return null;
  return (
    <Row style={{ marginTop: 4 }}>
      <Badge
        tone={status === 'pending' ? 'neutral' : 'warning'}
        label={t(`sync.status.${status}`)}
      />
    </Row>
  );
}
